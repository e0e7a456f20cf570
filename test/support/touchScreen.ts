/** Real touch events, through the Chrome DevTools Protocol, for browser tests and benchmarks. */
import type { Page } from '@playwright/test';

interface Finger {
  id: number;
  x: number;
  y: number;
}

export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Finger[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  /** Puts the fingers down at progress 0, moves them to progress 1, and leaves them down. */
  async function slideFingers(
    getFingers: (progress: number) => Finger[],
    stepCount: number,
  ): Promise<Finger[]> {
    await sendTouches('touchStart', getFingers(0));
    for (let step = 1; step <= stepCount; step += 1)
      await sendTouches('touchMove', getFingers(step / stepCount));
    return getFingers(1);
  }

  return {
    /** Two fingers either side of `center`, whose distance from it goes from `fromRadius` to `toRadius`. */
    startPinch: (center: Omit<Finger, 'id'>, fromRadius: number, toRadius: number, stepCount = 8) =>
      slideFingers((progress) => {
        const radius = fromRadius + (toRadius - fromRadius) * progress;
        return [-radius, radius].map((offset, id) => ({ id, x: center.x + offset, y: center.y }));
      }, stepCount),
    startDrag: ({ x, y }: Omit<Finger, 'id'>, deltaX: number, deltaY: number) =>
      slideFingers((progress) => [{ id: 0, x: x + deltaX * progress, y: y + deltaY * progress }], 8),
    moveFingers: (fingers: Finger[]) => sendTouches('touchMove', fingers),
    /** Lifts every finger by default. */
    liftFingers: (fingers: Finger[] = []) => sendTouches('touchEnd', fingers),
  };
}

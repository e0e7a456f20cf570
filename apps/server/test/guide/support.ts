/** The guide stand-in with a spy on its handler. */
import { afterAll, afterEach, vi } from 'vitest';
import { startSourceStandIns } from '../../../../dev/sources/server';

/** Call at the top level of a test file. */
export async function setUpGuideSource() {
  const { environment, guide, stop } = await startSourceStandIns();
  const nearby = vi.spyOn(guide.handlers, 'nearby');
  afterEach(() => {
    nearby.mockReset();
  });
  afterAll(stop);
  return { nearby, environment: guide.getEnvironment(environment.GUIDE_URL) };
}

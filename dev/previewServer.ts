/** The Expo development server that serves the browser preview, with fast refresh. */
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../apps/server/src/core/operatorError';
import { PREVIEW_DIRECTORY, spawnExpo } from './expoCli';

const STARTUP_CHECK_INTERVAL_MS = 250;

export function startPreviewServer(
  previewUrl: string,
  apiUrl: string,
  { isLoopback }: { isLoopback: boolean },
) {
  const args = ['start', '--web', '--port', new URL(previewUrl).port, isLoopback ? '--localhost' : '--lan'];
  const child = spawnExpo(PREVIEW_DIRECTORY, args, { environment: { EXPO_PUBLIC_API_URL: apiUrl } });
  const exit = once(child, 'exit');
  process.on('exit', () => child.kill());

  const fetchText = async (path: string) => (await fetch(previewUrl + path)).text();

  async function fetchPageWhenUp(): Promise<string> {
    while (child.exitCode === null) {
      const [result] = await Promise.allSettled([fetch(previewUrl)]);
      if (result.status === 'fulfilled') return result.value.text();
      await sleep(STARTUP_CHECK_INTERVAL_MS);
    }
    throw new OperatorError(`The preview server exited with code ${child.exitCode}.`);
  }

  return {
    /** Requests the bundle and its lazy chunks, so that the page opens at once for the developer. */
    async waitForBundle(): Promise<void> {
      const bundlePath = /<script src="([^"]+)"/.exec(await fetchPageWhenUp())?.[1] ?? '';
      const bundle = await fetchText(bundlePath);
      const chunkPaths = new Set(bundle.match(/(?<=")\/[\w@./-]+\.bundle\?[^"]+/g));
      await Promise.all([...chunkPaths].map(fetchText));
    },
    async stop(): Promise<void> {
      child.kill();
      await exit;
    },
  };
}

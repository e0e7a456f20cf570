/** Runs the Expo CLI without telemetry or any request to Expo's servers. */
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('preview', import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_WEB_SETUP: '0',
  BROWSER: 'none',
};

interface ExpoOptions {
  environment?: Record<string, string>;
  stdio?: StdioOptions;
}

export function spawnExpo(projectDirectory: string, args: string[], options: ExpoOptions = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.environment },
    stdio: options.stdio ?? ['ignore', 'ignore', 'inherit'],
  });
}

/** Runs a command to its end and throws if it fails. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  options?: ExpoOptions,
): Promise<void> {
  const child = spawnExpo(projectDirectory, args, options);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${child.exitCode}`);
}

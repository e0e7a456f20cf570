/** Decides which failures are defects worth a crash report, and words a failure for the user. */
import { ApiError, ConnectionError } from '@planeside/domain/errors';
import { i18n } from '../locales/i18n';
import type { Platform } from '../platform/platform';

type Reporter = Pick<Platform, 'crashReporter'>;

/** A lost connection or a refusal by the API is normal operation and is shown, not reported. */
export function reportFailure({ crashReporter }: Reporter, operation: string, error: unknown): void {
  const isExpected = error instanceof ConnectionError || (error instanceof ApiError && error.status < 500);
  if (!isExpected) crashReporter.recordError(error, operation);
}

/** Lets `task` finish on its own and reports its failure. */
export function runInBackground(platform: Reporter, operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => reportFailure(platform, operation, error));
}

export function describeFailure(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return i18n.t(error instanceof ConnectionError ? 'common.connectionFailure' : 'common.unknownFailure');
}

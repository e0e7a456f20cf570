/** Crash reports through Firebase Crashlytics. Every error passes through `redactError` first. */
import type * as CrashlyticsSdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { redactError } from '../../utils/redactError';
import type { CrashReporter } from '../platform';

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(id: number, error: unknown): void;
    }): void;
  };
}

const consoleReporter: CrashReporter = {
  recordError: (error, operation) =>
    console.error(operation, __DEV__ ? error : redactError(error, operation)),
};

/** Also starts reporting uncaught errors. A build without Firebase files logs to the console instead. */
export function startCrashReporter(): CrashReporter {
  // Crashlytics sends nothing from a debug build, where the developer needs the original errors.
  if (__DEV__ || Constants.expoConfig?.extra?.hasFirebase !== true) return consoleReporter;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its native code is linked only in builds with Firebase files
  const sdk = require('@react-native-firebase/crashlytics') as typeof CrashlyticsSdk;
  const crashlytics = sdk.getCrashlytics();
  const reporter: CrashReporter = {
    recordError: (error, operation) => sdk.recordError(crashlytics, redactError(error, operation), operation),
  };

  // `getCrashlytics` installed a global handler that would report the error's message as it is.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error, 'uncaught error'), isFatal),
  );
  // The SDK tracks rejections of the `promise` package only, not of Hermes's own promises.
  (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reporter.recordError(error, 'unhandled rejection'),
  });
  return reporter;
}

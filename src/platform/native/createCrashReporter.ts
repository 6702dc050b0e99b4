import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../deviceServices';

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+|\(native\))\)?$/;

/** Keeps the type and the frames. A message can quote a name, a phone number or a SQL value. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);
  const redactedError = new Error(error.name);
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.filter(line => STACK_FRAME_PATTERN.test(line));
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

/** Firebase is linked only into builds that have its configuration file (react-native.config.js). */
export function createCrashReporter(): CrashReporter {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    // eslint-disable-next-line no-console -- the device log is the only destination in this build
    return { recordError: error => console.error(redactError(error)) };
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing throws when unlinked
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  // Crashlytics has just installed a global handler, which would send uncaught errors whole.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  }
  return { recordError: error => firebase.recordError(crashlytics, redactError(error)) };
}

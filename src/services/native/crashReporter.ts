import { TurboModuleRegistry } from 'react-native';

import { redactError } from '../redactError';
import type { CrashReporter } from '../types';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

const DISABLED_CRASH_REPORTER: CrashReporter = { setUserId() {}, recordError() {} };

/** Reports to Crashlytics if the build includes Firebase and isn't a debug build. */
export function createCrashReporter(): CrashReporter {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return DISABLED_CRASH_REPORTER;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading throws when unlinked.
  const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    return DISABLED_CRASH_REPORTER;
  }

  // getCrashlytics has installed a global handler, which would send messages unredacted.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return {
    setUserId: (userId) => void firebase.setUserId(crashlytics, userId ?? ''),
    recordError: (error) => firebase.recordError(crashlytics, redactError(error)),
  };
}

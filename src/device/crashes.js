import { TurboModuleRegistry } from 'react-native';
import { scrubError } from './scrubError.js';

export function startCrashReports() {
  // A build made without its Firebase file leaves Firebase unlinked.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return { record() {} };
  }
  const {
    getCrashlytics,
    recordError,
  } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics() has installed a handler that uploads messages word for word.
  const upload = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    upload(scrubError('uncaught', error), isFatal),
  );

  return {
    record: (code, error) => recordError(crashlytics, scrubError(code, error)),
  };
}

import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../src/types/adapters';

export function createCrashReporter(): CrashReporter {
  // A build without a Firebase project's files has no app, and getCrashlytics would throw.
  if (getApps().length === 0) {
    return { setUserId() {}, reportError: error => console.error(error) };
  }
  const crashlytics = getCrashlytics();
  return {
    setUserId: userId => setUserId(crashlytics, userId ?? ''),
    reportError: error => recordError(crashlytics, error),
  };
}

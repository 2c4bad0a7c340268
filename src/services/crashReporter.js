import { getCrashlytics, recordError, setUserId } from "@react-native-firebase/crashlytics";

async function callCrashlytics(operation) {
  try {
    await operation(getCrashlytics());
  } catch {
    // Crash reporting must never affect the app, so its own failures are dropped.
  }
}

export function createCrashReporter() {
  // The first getCrashlytics() call installs the handler for fatal JavaScript errors.
  callCrashlytics(() => {});

  return {
    recordError(error) {
      callCrashlytics((crashlytics) => recordError(crashlytics, error));
    },
    /** @param {string} delegateId An empty string clears it. */
    setUserId(delegateId) {
      callCrashlytics((crashlytics) => setUserId(crashlytics, delegateId));
    },
  };
}

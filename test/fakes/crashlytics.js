import { createFakeState } from "./fakeState";

export const crashlytics = createFakeState(() => ({
  /** False in a build without the Firebase configuration file. */
  isConfigured: true,
  hasFatalErrorHandler: false,
  userId: "",
  reports: [],
}));

jest.doMock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics() {
    if (!crashlytics.isConfigured) throw new Error("No Firebase App '[DEFAULT]' has been created");
    crashlytics.hasFatalErrorHandler = true;
    return crashlytics;
  },
  recordError({ reports, userId }, error) {
    reports.push({ userId, error });
  },
  // It never settles, so a caller that awaited it would hang.
  setUserId: (instance, userId) => new Promise(() => Object.assign(instance, { userId })),
}));

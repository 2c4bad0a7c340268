import { createFakeState } from "./fakeState";
import { registerNativeModule } from "./nativeModules";

const SECURITY_LEVELS = { none: 0, passcode: 1, biometrics: 3 };

export const biometrics = createFakeState(() => ({
  /** @type {keyof typeof SECURITY_LEVELS} */
  enrollment: "biometrics",
  /** The open prompt, as `{options, resolve}`, or null. */
  prompt: null,
}));

/** Without `error`, one of the native module's error codes, the authentication succeeds. */
export function closePrompt(error) {
  const { resolve } = biometrics.prompt;
  biometrics.prompt = null;
  resolve({ success: !error, error });
}

registerNativeModule("ExpoLocalAuthentication", {
  getEnrolledLevelAsync: async () => SECURITY_LEVELS[biometrics.enrollment],
  async authenticateAsync(options) {
    if (biometrics.prompt) return { success: false, error: "app_cancel" };
    const minLevel = SECURITY_LEVELS[options.disableDeviceFallback ? "biometrics" : "passcode"];
    if (SECURITY_LEVELS[biometrics.enrollment] < minLevel) {
      return { success: false, error: "not_enrolled" };
    }
    return new Promise((resolve) => {
      biometrics.prompt = { options, resolve };
    });
  },
});

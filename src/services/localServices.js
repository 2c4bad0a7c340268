import { openSettings } from "expo-linking";

import { createBiometrics } from "./biometrics";
import { createDisplay } from "./display";
import { createSecureStorage } from "./secureStorage";
import { createSelfieFiles } from "./selfieFiles";

/** The adapters that need only the phone, and no Apple or Google account. */
export function createLocalServices() {
  return {
    biometrics: createBiometrics(),
    display: createDisplay(),
    secureStorage: createSecureStorage(),
    selfieFiles: createSelfieFiles(),
    openSystemSettings: () => openSettings(),
  };
}

const SELFIE_KEY = "standIn.selfie";
/** Set it in localStorage to "passcode" or "none" to preview a phone without biometrics. */
const ENROLLMENT_KEY = "standIn.enrollment";

function createBrowserSecureStorage() {
  const getStorageKey = (key) => `standIn.secure.${key}`;

  return {
    getItem: async (key) => localStorage.getItem(getStorageKey(key)),
    setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
    removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
  };
}

function createBrowserBiometrics() {
  return {
    getEnrollment: async () => localStorage.getItem(ENROLLMENT_KEY) ?? "biometrics",
    authenticateOwner: async ({ labels }) =>
      window.confirm(labels.promptMessage) ? "success" : "cancelled",
  };
}

function createBrowserSelfieFiles() {
  return {
    findSelfie(selfieUrl) {
      const stored = JSON.parse(localStorage.getItem(SELFIE_KEY));
      return stored?.selfieUrl === selfieUrl ? stored.dataUri : null;
    },
    saveSelfie(selfieUrl, bytes) {
      const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
      const dataUri = `data:image/jpeg;base64,${base64}`;
      localStorage.setItem(SELFIE_KEY, JSON.stringify({ selfieUrl, dataUri }));
      return dataUri;
    },
    deleteSelfie: () => localStorage.removeItem(SELFIE_KEY),
    deleteCapture: async (uri) => URL.revokeObjectURL(uri),
    createUploadPart: async (uri) => (await fetch(uri)).blob(),
  };
}

// A browser controls neither brightness nor screen capture.
function createBrowserDisplay() {
  const ignoreCall = async () => {};

  return {
    raiseBrightness: ignoreCall,
    restoreBrightness: ignoreCall,
    preventSleep: ignoreCall,
    allowSleep: ignoreCall,
    preventCapture: ignoreCall,
    allowCapture: ignoreCall,
  };
}

/** Replaces createLocalServices in the browser preview. */
export function createBrowserServices() {
  return {
    biometrics: createBrowserBiometrics(),
    display: createBrowserDisplay(),
    secureStorage: createBrowserSecureStorage(),
    selfieFiles: createBrowserSelfieFiles(),
    openSystemSettings: async () => window.alert("On a phone, this opens the system settings."),
  };
}

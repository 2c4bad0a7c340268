import { createStore } from "zustand/vanilla";

export function createLockStore({ services: { biometrics } }, { profile }) {
  return createStore((set, get) => ({
    /** @type {null | "none" | "passcode" | "biometrics"} Null until it is read. */
    enrollment: null,
    isPrompting: false,

    async refreshEnrollment() {
      const enrollment = await biometrics.getEnrollment();
      set({ enrollment });
      return enrollment;
    },

    /**
     * Resolves with whether the phone's owner is present. The operating system counts the
     * biometric attempts within one prompt; when they fail, a second prompt offers the passcode.
     */
    async verifyOwner({ labels, prefersPasscode }) {
      if (get().isPrompting) return false;
      set({ isPrompting: true });
      try {
        const enrollment = await get().refreshEnrollment();
        if (enrollment === "none") return false;
        if (enrollment === "biometrics" && !prefersPasscode) {
          const result = await biometrics.authenticateOwner({ labels, isPasscodeAllowed: false });
          if (result !== "failed") return result === "success";
        }
        const result = await biometrics.authenticateOwner({ labels, isPasscodeAllowed: true });
        return result === "success";
      } finally {
        set({ isPrompting: false });
      }
    },

    /** Call only after an SMS sign-in, which stands in for the prompt that cannot be shown. */
    async disableUnusableLock() {
      const { delegate, updateProfile } = profile.getState();
      if (delegate.biometricLock && (await get().refreshEnrollment()) === "none") {
        await updateProfile({ biometricLock: false });
      }
    },
  }));
}

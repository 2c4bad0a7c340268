import { createStore } from "zustand/vanilla";

import { confirmUserStayed } from "./userPresence";

export function createLockStore({ services: { biometrics } }, { profile }) {
  /** The system counts the biometric attempts of one prompt; a second one offers the passcode. */
  async function showPrompts({ labels, startsWithBiometrics }) {
    if (startsWithBiometrics) {
      const result = await biometrics.authenticateOwner({ labels, isPasscodeAllowed: false });
      if (result !== "failed") return result;
    }
    return biometrics.authenticateOwner({ labels, isPasscodeAllowed: true });
  }

  return createStore((set, get) => ({
    /** @type {null | "none" | "passcode" | "biometrics"} Null until it is read. */
    enrollment: null,
    isPrompting: false,

    async refreshEnrollment() {
      const enrollment = await biometrics.getEnrollment();
      set({ enrollment });
      return enrollment;
    },

    /** Resolves with whether the phone's owner is present. */
    async verifyOwner({ labels, prefersPasscode }) {
      if (get().isPrompting) return false;
      set({ isPrompting: true });
      try {
        const enrollment = await get().refreshEnrollment();
        if (enrollment === "none") return false;
        const startsWithBiometrics = enrollment === "biometrics" && !prefersPasscode;
        const result = await showPrompts({ labels, startsWithBiometrics });
        return result === "success" && (await confirmUserStayed());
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

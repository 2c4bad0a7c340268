import * as LocalAuthentication from "expo-local-authentication";

const CANCELLATION_ERRORS = ["user_cancel", "system_cancel", "app_cancel"];

export function createBiometrics() {
  return {
    /** @returns {Promise<"none" | "passcode" | "biometrics">} */
    async getEnrollment() {
      const level = await LocalAuthentication.getEnrolledLevelAsync();
      if (level === LocalAuthentication.SecurityLevel.NONE) return "none";
      return level === LocalAuthentication.SecurityLevel.SECRET ? "passcode" : "biometrics";
    },

    /** @returns {Promise<"success" | "cancelled" | "failed">} */
    async authenticateOwner({ labels, isPasscodeAllowed }) {
      const result = await LocalAuthentication.authenticateAsync({
        ...labels,
        disableDeviceFallback: !isPasscodeAllowed,
      });
      if (result.success) return "success";
      return CANCELLATION_ERRORS.includes(result.error) ? "cancelled" : "failed";
    },
  };
}

import { isDelegate } from "@/features/profile/profile.api";
import { isString } from "@/lib/storage/validation";

export function requestCode(apiClient, phone) {
  return apiClient.requestWithoutSession({ method: "POST", url: "/auth/code", data: { phone } });
}

/** @returns {Promise<{token: string, delegate: import("@/lib/api/schema").Delegate}>} */
export function verifyCode(apiClient, phone, code) {
  return apiClient.requestWithoutSession({
    method: "POST",
    url: "/auth/verify",
    data: { phone, code },
    isValid: ({ token, delegate }) => isString(token) && isDelegate(delegate),
  });
}

/** @returns {Promise<{token: string}>} */
export function refreshToken(apiClient) {
  return apiClient.request({
    method: "POST",
    url: "/auth/refresh",
    isValid: ({ token }) => isString(token),
  });
}

export function deleteSession(apiClient, token) {
  return apiClient.requestWithoutSession({ method: "DELETE", url: "/auth/session", token });
}

export function deleteDelegate(apiClient) {
  // Not cancellable: the deletion makes concurrent requests fail with 401 before it returns.
  return apiClient.request({ method: "DELETE", url: "/me", signal: undefined });
}

import { hasStringFields, isString, isTimestamp } from "@/lib/storage/validation";

/** @typedef {import("@/lib/api/schema").Delegate} Delegate */

const TRANSFER_TIMEOUT_MS = 60_000;

export function isDelegate(value) {
  return (
    hasStringFields(value, ["id", "phone", "displayName"]) &&
    typeof value.biometricLock === "boolean" &&
    (value.selfieUrl === null || (isString(value.selfieUrl) && isTimestamp(value.selfieCapturedAt)))
  );
}

function isJpeg(buffer) {
  const [firstByte, secondByte] = new Uint8Array(buffer);
  return firstByte === 0xff && secondByte === 0xd8;
}

/** @returns {Promise<Delegate>} */
export function fetchDelegate(apiClient) {
  return apiClient.request({ url: "/me", isValid: isDelegate });
}

/** @returns {Promise<Delegate>} */
export function updateDelegate(apiClient, changes) {
  return apiClient.request({ method: "PUT", url: "/me", data: changes, isValid: isDelegate });
}

/** @returns {Promise<Delegate>} */
export function uploadSelfie(apiClient, filePart, onProgress) {
  const formData = new FormData();
  formData.append("selfie", filePart);
  return apiClient.request({
    method: "PUT",
    url: "/me/selfie",
    data: formData,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    isValid: isDelegate,
  });
}

export async function downloadSelfie(apiClient, selfieUrl) {
  const buffer = await apiClient.request({
    url: selfieUrl,
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
    isValid: isJpeg,
  });
  return new Uint8Array(buffer);
}

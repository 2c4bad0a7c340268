/** @typedef {import("@/lib/api/schema").Delegate} Delegate */

const TRANSFER_TIMEOUT_MS = 60_000;

/** @returns {Promise<Delegate>} */
export function fetchDelegate(apiClient) {
  return apiClient.request({ url: "/me" });
}

/** @returns {Promise<Delegate>} */
export function updateDelegate(apiClient, changes) {
  return apiClient.request({ method: "PUT", url: "/me", data: changes });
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
  });
}

export async function downloadSelfie(apiClient, selfieUrl) {
  const buffer = await apiClient.request({
    url: selfieUrl,
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(buffer);
}

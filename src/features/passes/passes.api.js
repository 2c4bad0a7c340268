/** @typedef {import("@/lib/api/schema").Pass} Pass */
/** @typedef {import("@/lib/api/schema").Pickup} Pickup */

function getPassPath(passId) {
  return `/passes/${encodeURIComponent(passId)}`;
}

/** @returns {Promise<{passes: Pass[], serverTime: string}>} */
export function fetchPasses(apiClient) {
  return apiClient.request({ url: "/passes" });
}

/** @returns {Promise<{pass: Pass, latestPickup: Pickup | null, serverTime: string}>} */
export function fetchPass(apiClient, passId) {
  return apiClient.request({ url: getPassPath(passId) });
}

/** @returns {Promise<{secret: string, rotationEpoch: number}>} */
export function fetchSecret(apiClient, passId) {
  return apiClient.request({ url: `${getPassPath(passId)}/secret` });
}

export function deletePass(apiClient, passId) {
  return apiClient.request({ method: "DELETE", url: getPassPath(passId) });
}

import { isPickup } from "@/features/pickups/pickupPages";
import { isArrayOf, isTimestamp } from "@/lib/storage/validation";

import { isPass } from "./passCache";
import { isSecret } from "./secretStorage";

/** @typedef {import("@/lib/api/schema").Pass} Pass */
/** @typedef {import("@/lib/api/schema").Pickup} Pickup */

function getPassPath(passId) {
  return `/passes/${encodeURIComponent(passId)}`;
}

/** @returns {Promise<{passes: Pass[], serverTime: string}>} */
export function fetchPasses(apiClient) {
  return apiClient.request({
    url: "/passes",
    isValid: ({ passes, serverTime }) => isArrayOf(passes, isPass) && isTimestamp(serverTime),
  });
}

/** @returns {Promise<{pass: Pass, latestPickup: Pickup | null, serverTime: string}>} */
export function fetchPass(apiClient, passId) {
  return apiClient.request({
    url: getPassPath(passId),
    isValid: ({ pass, latestPickup, serverTime }) =>
      isPass(pass) && (latestPickup === null || isPickup(latestPickup)) && isTimestamp(serverTime),
  });
}

/** @returns {Promise<{secret: string, rotationEpoch: number}>} */
export function fetchSecret(apiClient, passId) {
  return apiClient.request({ url: `${getPassPath(passId)}/secret`, isValid: isSecret });
}

export function deletePass(apiClient, passId) {
  return apiClient.request({ method: "DELETE", url: getPassPath(passId) });
}

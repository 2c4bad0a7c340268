import { isPickupPage } from "./pickupPages";

/**
 * @typedef {{pickups: import("@/lib/api/schema").Pickup[], nextCursor: string | null}} PickupPage
 * @returns {Promise<PickupPage>}
 */
export function fetchPickups(apiClient, cursor) {
  return apiClient.request({ url: "/pickups", params: { cursor }, isValid: isPickupPage });
}

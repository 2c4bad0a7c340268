import { isChild, PASS_TYPES } from "@/features/passes/passCache";
import { hasStringFields, isArrayOf, isString, isTimestamp } from "@/lib/storage/validation";

/** @typedef {import("./pickups.api").PickupPage} PickupPage */

export function isPickup(value) {
  return (
    hasStringFields(value, ["id", "identityCheck", "schoolName", "schoolTimezone"]) &&
    isTimestamp(value.at) &&
    PASS_TYPES.includes(value.passType) &&
    isArrayOf(value.children, isChild)
  );
}

export function isPickupPage({ pickups, nextCursor }) {
  return isArrayOf(pickups, isPickup) && (nextCursor === null || isString(nextCursor));
}

/**
 * Puts a fresh first page in front of the loaded pickups. Older pages stay, and with them the
 * scroll position, unless there would be a gap between them and `firstPage`.
 *
 * @param {PickupPage} loaded
 * @param {PickupPage} firstPage
 * @returns {PickupPage}
 */
export function mergeFirstPage(loaded, firstPage) {
  const lastId = firstPage.pickups.at(-1)?.id;
  const overlapIndex = loaded.pickups.findIndex((pickup) => pickup.id === lastId);
  if (overlapIndex === -1) return firstPage;
  return {
    pickups: [...firstPage.pickups, ...loaded.pickups.slice(overlapIndex + 1)],
    nextCursor: loaded.nextCursor,
  };
}

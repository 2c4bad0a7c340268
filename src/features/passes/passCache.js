import { hasStringFields, isArrayOf, isString, isTimestamp } from "@/lib/storage/validation";

export const PASS_TYPES = ["blue", "red", "orange", "indigo"];

/** Android cannot read an AsyncStorage entry over about 2 MB, and ended passes accumulate. */
const MAX_CACHED_ENDED_PASSES = 200;

export function isChild(value) {
  return hasStringFields(value, ["id", "firstName", "lastInitial", "classLabel"]);
}

function isSchool(value) {
  return (
    hasStringFields(value, ["id", "name", "timezone", "regularHoursStart", "regularHoursEnd"]) &&
    isArrayOf(value.schoolDays, Number.isInteger) &&
    isArrayOf(value.closedDates, isString)
  );
}

function isOptionalTimestamp(value) {
  return value === null || isTimestamp(value);
}

export function isPass(value) {
  return (
    hasStringFields(value, ["id", "state"]) &&
    Number.isInteger(value.rotationEpoch) &&
    [value.validFrom, value.updatedAt].every(isTimestamp) &&
    [value.validUntil, value.revokedAt, value.lastPickupAt].every(isOptionalTimestamp) &&
    PASS_TYPES.includes(value.type) &&
    hasStringFields(value.family, ["id", "parentDisplayName"]) &&
    isSchool(value.school) &&
    isArrayOf(value.children, isChild)
  );
}

export function isPassCache({ passes, lastCheckedAtMs }) {
  return (
    isArrayOf(passes, isPass) && (lastCheckedAtMs === null || Number.isFinite(lastCheckedAtMs))
  );
}

/** Returns every active pass and the most recently ended ones, in their original order. */
export function selectPassesToCache(passes) {
  const excludedPasses = new Set(
    passes
      .filter((pass) => pass.state !== "active")
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
      .slice(MAX_CACHED_ENDED_PASSES),
  );
  return passes.filter((pass) => !excludedPasses.has(pass));
}

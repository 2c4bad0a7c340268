import { isSameDay } from "@/lib/time/zonedTime";

import { getPassDisplayState } from "./displayState";

export function wasUsedToday(pass, nowMs) {
  return (
    pass.lastPickupAt !== null &&
    isSameDay(Date.parse(pass.lastPickupAt), nowMs, pass.school.timezone)
  );
}

// A pass reports its pickup sooner than the history does; the history also covers removed passes.
function getChildIdsPickedUpToday({ passes, pickups, nowMs }) {
  const usedPasses = passes.filter((pass) => wasUsedToday(pass, nowMs));
  const releases = pickups.filter(
    ({ identityCheck, at, schoolTimezone }) =>
      identityCheck === "passed" && isSameDay(Date.parse(at), nowMs, schoolTimezone),
  );
  const children = [...usedPasses, ...releases].flatMap((record) => record.children);
  return new Set(children.map((child) => child.id));
}

/**
 * Returns another usable pass at the school of `currentPass` that lists a child not yet picked up
 * today, or null. It prefers a pass for a different child, and searches onwards from
 * `currentPass`, so repeated use visits every child.
 */
export function findNextPass({ currentPass, passes, pickups, secrets, nowMs }) {
  const schoolPasses = passes.filter((pass) => pass.school.id === currentPass.school.id);
  const pickedUpIds = getChildIdsPickedUpToday({ passes: schoolPasses, pickups, nowMs });
  const currentChildIds = new Set(currentPass.children.map((child) => child.id));
  const currentIndex = schoolPasses.findIndex((pass) => pass.id === currentPass.id);
  const otherPasses = [
    ...schoolPasses.slice(currentIndex + 1),
    ...schoolPasses.slice(0, currentIndex),
  ];

  function findUsablePass(matchesChild) {
    return otherPasses.find(
      (pass) =>
        pass.children.some(matchesChild) &&
        getPassDisplayState(pass, nowMs, secrets[pass.id]) === "usable",
    );
  }

  return (
    findUsablePass(({ id }) => !pickedUpIds.has(id) && !currentChildIds.has(id)) ??
    findUsablePass(({ id }) => !pickedUpIds.has(id)) ??
    null
  );
}

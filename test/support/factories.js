import { randomUUID } from "node:crypto";

/** A Tuesday, 15:00 at the school. */
export const NOW_MS = Date.parse("2027-01-12T15:00:00-06:00");

export const SECRET = { secret: "ab".repeat(32), rotationEpoch: 1, isStored: true };

export function buildSchool(fields) {
  return {
    id: "school-1",
    name: "Maple Grove Elementary",
    timezone: "America/Chicago",
    regularHoursStart: "07:30",
    regularHoursEnd: "16:00",
    schoolDays: [1, 2, 3, 4, 5],
    closedDates: [],
    ...fields,
  };
}

export function buildChild(firstName) {
  return { id: `child-${firstName}`, firstName, lastInitial: "T", classLabel: "Grade 1" };
}

/** By default, a blue pass for Mia that is usable at NOW_MS. */
export function buildPass(fields) {
  return {
    id: randomUUID(),
    type: "blue",
    state: "active",
    validFrom: "2027-01-04T08:00:00-06:00",
    validUntil: null,
    rotationEpoch: 1,
    revokedAt: null,
    revocationReason: null,
    lastPickupAt: null,
    updatedAt: "2027-01-04T08:00:00-06:00",
    family: { id: "family-1", parentDisplayName: "Elena Torres" },
    school: buildSchool(),
    children: [buildChild("Mia")],
    ...fields,
  };
}

/** By default, Mia's release an hour before NOW_MS. */
export function buildPickup(fields) {
  return {
    id: randomUUID(),
    at: "2027-01-12T14:00:00-06:00",
    identityCheck: "passed",
    passType: "blue",
    children: [buildChild("Mia")],
    schoolName: "Maple Grove Elementary",
    schoolTimezone: "America/Chicago",
    ...fields,
  };
}

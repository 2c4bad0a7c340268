import { DAY_MS } from "@/lib/time/durations";

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

function getTimestampInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

/**
 * Creates a delegate with a pass in every display state. It is between 14:00 and 15:00 in
 * `timezone`, so one school is open and the other has closed. Only the open one has checked the
 * selfie.
 */
export async function seedAccount({ backend, roster, timezone }) {
  const createSchool = (name, regularHours) =>
    backend.createSchool({ name, timezone, regularHours, schoolDays: EVERY_WEEKDAY });
  const [openSchool, closedSchool, delegate] = await Promise.all([
    createSchool(roster.openSchoolName, "07:30-16:00"),
    createSchool(roster.closedSchoolName, "07:30-13:00"),
    backend.createDelegate(),
  ]);
  const [singleChildFamily, groupFamily, closedSchoolFamily] = await Promise.all([
    backend.createFamily(openSchool, roster.singleChildFamily),
    backend.createFamily(openSchool, roster.groupFamily),
    backend.createFamily(closedSchool, roster.closedSchoolFamily),
  ]);
  const { delegateName } = roster;

  function createPass(family, fields) {
    return backend.createPass(family, delegate, { delegateName, ...fields });
  }

  function createInvitation({ phone = delegate.phone, ...fields } = {}) {
    return backend.createInvitation(groupFamily, phone, { delegateName, ...fields });
  }

  async function recordPickup(pass, identityCheck) {
    const { staff } = pass.school.id === openSchool.id ? openSchool : closedSchool;
    return staff.recordPickup(await backend.buildQrPayload(pass.id), identityCheck);
  }

  const passes = {
    used: await createPass(singleChildFamily, { type: "red" }),
    revoked: await createPass(groupFamily),
    expired: await createPass(groupFamily, { type: "red" }),
    regularHours: await createPass(groupFamily, { type: "orange" }),
    notYetValid: await createPass(closedSchoolFamily, {
      type: "red",
      validFrom: getTimestampInDays(4),
      validUntil: getTimestampInDays(6),
    }),
    red: await createPass(closedSchoolFamily, {
      type: "red",
      childIds: [closedSchoolFamily.children[1].id],
      validUntil: getTimestampInDays(2),
    }),
    orange: await createPass(closedSchoolFamily, {
      type: "orange",
      validUntil: getTimestampInDays(0.25),
    }),
    indigo: await createPass(groupFamily, { type: "indigo" }),
    blue: await createPass(singleChildFamily, { validUntil: getTimestampInDays(150) }),
  };
  await groupFamily.parent.revokePass(passes.revoked.id);
  await backend.queryDatabase("UPDATE passes SET valid_from = $2, valid_until = $3 WHERE id = $1", [
    passes.expired.id,
    getTimestampInDays(-5),
    getTimestampInDays(-3),
  ]);
  const seenPickup = await recordPickup(passes.used);

  return {
    delegate,
    parent: groupFamily.parent,
    passes,
    seenPickup,
    createInvitation,
    recordPickup,
  };
}

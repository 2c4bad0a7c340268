import { WEEK_MS } from "@/lib/time/durations";

import { buildPass, buildSchool, NOW_MS, SECRET } from "../../../test/support/factories";
import { fc } from "../../../test/support/fastCheck";
import { getPassDisplayState } from "./displayState";

function getTimestamp(offsetMs) {
  return new Date(NOW_MS + offsetMs).toISOString();
}

test.each([
  ["revoked", { state: "revoked", validUntil: getTimestamp(-1) }],
  ["used", { state: "used", validUntil: getTimestamp(-1) }],
  ["expired", { state: "expired" }],
  ["expired", { type: "orange", validUntil: getTimestamp(0) }],
  ["notYetValid", { type: "orange", validFrom: getTimestamp(1) }],
  ["regularHours", { type: "orange", rotationEpoch: 2 }],
  ["secretMissing", { rotationEpoch: 2 }],
  ["usable", { validFrom: getTimestamp(0), validUntil: getTimestamp(1) }],
])("the first state that applies is %s for %j", (expectedState, fields) => {
  expect(getPassDisplayState(buildPass(fields), NOW_MS, SECRET)).toBe(expectedState);
});

test("an orange pass is usable all day when the school is closed", () => {
  const pass = buildPass({ type: "orange", school: buildSchool({ closedDates: ["2027-01-12"] }) });

  expect(getPassDisplayState(pass, NOW_MS, SECRET)).toBe("usable");
});

test("any other pass is usable exactly when it is active, valid and has a current secret", () => {
  const cases = fc.record({
    type: fc.constantFrom("blue", "red", "indigo"),
    state: fc.constantFrom("active", "active", "used", "revoked", "expired"),
    offsetMs: fc.integer({ min: -WEEK_MS, max: 2 * WEEK_MS }),
    secretEpoch: fc.constantFrom(undefined, 1, 2, 3),
  });
  const validity = { validFrom: getTimestamp(0), validUntil: getTimestamp(WEEK_MS) };

  fc.assert(
    fc.property(cases, ({ type, state, offsetMs, secretEpoch }) => {
      const pass = buildPass({ type, state, rotationEpoch: 2, ...validity });
      const secret = secretEpoch && { ...SECRET, rotationEpoch: secretEpoch };
      expect(getPassDisplayState(pass, NOW_MS + offsetMs, secret) === "usable").toBe(
        state === "active" && offsetMs >= 0 && offsetMs < WEEK_MS && secretEpoch >= 2,
      );
    }),
  );
});

import {
  buildChild,
  buildPass,
  buildPickup,
  buildSchool,
  NOW_MS,
  SECRET,
} from "../../../test/support/factories";
import { fc } from "../../../test/support/fastCheck";
import { findNextPass } from "./nextPass";

const MIA_PASS = buildPass();
const TODAY = "2027-01-12T00:00:00-06:00";
const YESTERDAY = "2027-01-11T23:59:00-06:00";

function buildChildPass(firstName, fields) {
  return buildPass({ children: [buildChild(firstName)], ...fields });
}

function findPassAfter(currentPass, passes, pickups = []) {
  const secrets = Object.fromEntries(passes.map(({ id }) => [id, SECRET]));
  return findNextPass({ currentPass, passes, pickups, secrets, nowMs: NOW_MS });
}

test.each([
  ["at another school", { school: buildSchool({ id: "school-2" }) }],
  ["that is revoked", { state: "revoked" }],
  ["that is orange, during school hours", { type: "orange" }],
  ["without its current secret", { rotationEpoch: 2 }],
  ["that was used today", { lastPickupAt: TODAY }],
])("skips a pass %s", (_, fields) => {
  expect(findPassAfter(MIA_PASS, [MIA_PASS, buildChildPass("Ada", fields)])).toBeNull();
});

test.each([
  ["released today on another pass", { at: TODAY }, false],
  ["released yesterday, in the school's time zone", { at: YESTERDAY }, true],
  ["not released after a failed identity check", { identityCheck: "failed" }, true],
])("decides for a child who was %s", (_, pickupFields, isOffered) => {
  const adaPass = buildChildPass("Ada");
  const pickups = [buildPickup({ children: adaPass.children, ...pickupFields })];

  expect(findPassAfter(MIA_PASS, [MIA_PASS, adaPass], pickups)).toBe(isOffered ? adaPass : null);
});

test("prefers another child to a second pass for the same child", () => {
  const [secondMiaPass, adaPass] = [buildPass({ type: "red" }), buildChildPass("Ada")];

  expect(findPassAfter(MIA_PASS, [MIA_PASS, secondMiaPass, adaPass])).toBe(adaPass);
  expect(findPassAfter(MIA_PASS, [MIA_PASS, secondMiaPass])).toBe(secondMiaPass);
});

test("following it from any pass visits every child", () => {
  const nameLists = fc.array(fc.constantFrom("Ada", "Kofi", "Mia", "Zuri"), { minLength: 2 });

  fc.assert(
    fc.property(nameLists, fc.nat(), (names, startIndex) => {
      const passes = names.map((name) => buildChildPass(name));
      let pass = passes[startIndex % passes.length];
      const visitedNames = names.map(() => {
        pass = findPassAfter(pass, passes);
        return pass.children[0].firstName;
      });
      expect(new Set(visitedNames)).toEqual(new Set(names));
    }),
  );
});

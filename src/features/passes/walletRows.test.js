import { buildPass, NOW_MS } from "../../../test/support/factories";
import { fc } from "../../../test/support/fastCheck";
import { buildWalletRows } from "./walletRows";

const FIELDS_BY_AVAILABILITY = {
  expired: { validUntil: "2027-01-11T00:00:00Z" },
  revoked: { state: "revoked" },
  used: { state: "used" },
  notYetValid: { validFrom: "2027-02-01T00:00:00Z" },
  regularHours: { type: "orange" },
  usable: {},
};

function buildFamilyPass(familyId, availability) {
  return buildPass({ ...FIELDS_BY_AVAILABILITY[availability], family: { id: familyId } });
}

function listRowNames(passes, filter) {
  return buildWalletRows(passes, filter, NOW_MS).map((row) => row.availability ?? row.family.id);
}

test.each([
  ["all", ["usable", "regularHours", "notYetValid", "expired", "revoked", "used"]],
  ["active", ["usable", "regularHours", "notYetValid"]],
  ["used", ["used"]],
  ["revoked", ["revoked"]],
])("the filter %s lists %j", (filter, expectedNames) => {
  const passes = Object.keys(FIELDS_BY_AVAILABILITY).map((name) => buildFamilyPass("torres", name));

  expect(listRowNames(passes, filter)).toEqual(["torres", ...expectedNames]);
});

test("a family with a usable pass comes first, and one without a match has no heading", () => {
  const passes = [buildFamilyPass("torres", "used"), buildFamilyPass("okafor", "usable")];

  expect(listRowNames(passes, "all")).toEqual(["okafor", "usable", "torres", "used"]);
  expect(listRowNames(passes, "used")).toEqual(["torres", "used"]);
});

test("every pass appears once, under the only heading of its own family", () => {
  const anyPass = fc
    .tuple(fc.constantFrom("a", "b", "c"), fc.constantFrom(...Object.keys(FIELDS_BY_AVAILABILITY)))
    .map((parameters) => buildFamilyPass(...parameters));

  fc.assert(
    fc.property(fc.array(anyPass), (passes) => {
      const rows = buildWalletRows(passes, "all", NOW_MS);
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
      for (const pass of passes) {
        const rowsAbove = rows.slice(0, rows.findIndex((row) => row.pass === pass) + 1);
        expect(rowsAbove.findLast((row) => row.family).family.id).toBe(pass.family.id);
      }
    }),
  );
});

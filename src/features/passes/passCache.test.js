import { buildPass, NOW_MS } from "../../../test/support/factories";
import { isPass, selectPassesToCache } from "./passCache";

test("isPass accepts a field that a later server adds", () => {
  expect(isPass(buildPass({ note: "Use the side gate" }))).toBe(true);
});

test.each([
  { type: "green" },
  { validFrom: "yesterday" },
  { validUntil: "" },
  { rotationEpoch: "1" },
  { school: null },
  { family: {} },
  { children: [null] },
])("isPass rejects %j", (fields) => {
  expect(isPass(buildPass(fields))).toBe(false);
});

test("the cache keeps every active pass and the 200 most recently ended ones", () => {
  const activePasses = Array.from({ length: 300 }, () => buildPass());
  const endedPasses = Array.from({ length: 201 }, (_, index) =>
    buildPass({ state: "used", updatedAt: new Date(NOW_MS + index).toISOString() }),
  );

  expect(selectPassesToCache([...endedPasses, ...activePasses])).toEqual([
    ...endedPasses.slice(1),
    ...activePasses,
  ]);
});

import { schoolHours } from "../../../server/internal/model/testdata/gate_rules.json";
import { isOffHours } from "./schoolHours";

test.each(schoolHours)("decides like the server: $name", ({ school, at, expectedIsOffHours }) => {
  expect(isOffHours(school, Date.parse(at))).toBe(expectedIsOffHours);
});

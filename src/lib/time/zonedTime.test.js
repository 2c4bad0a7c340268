import { fc } from "../../../test/support/fastCheck";
import { MINUTE_MS } from "./durations";
import { countCalendarDays, getZonedTime, isSameDay } from "./zonedTime";

test("getZonedTime agrees with arithmetic in a zone that has a fixed offset", () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2020), max: Date.UTC(2050) }), (timeMs) => {
      const shifted = new Date(timeMs + 345 * MINUTE_MS);
      expect(getZonedTime(timeMs, "Asia/Kathmandu")).toEqual({
        date: shifted.toISOString().slice(0, 10),
        time: shifted.toISOString().slice(11, 16),
        isoWeekday: shifted.getUTCDay() || 7,
      });
    }),
  );
});

test("midnight is 00:00, not 24:00", () => {
  expect(getZonedTime(Date.parse("2027-01-12T00:00:00-06:00"), "America/Chicago").time).toBe(
    "00:00",
  );
});

test("an unknown zone is read as the phone's zone", () => {
  expect(getZonedTime(0, "America/Newly_Named")).toEqual(getZonedTime(0));
});

test.each([
  ["a 25-hour day", "2027-11-07T00:00:00-05:00", "2027-11-07T23:59:00-06:00", 0],
  ["a 23-hour day", "2027-03-14T00:00:00-06:00", "2027-03-15T00:00:00-05:00", 1],
  ["midnight, backwards", "2027-01-01T00:00:00-06:00", "2026-12-31T23:59:00-06:00", -1],
])("counts calendar days across %s", (_, from, to, expectedCount) => {
  const parameters = [Date.parse(from), Date.parse(to), "America/Chicago"];

  expect(countCalendarDays(...parameters)).toBe(expectedCount);
  expect(isSameDay(...parameters)).toBe(expectedCount === 0);
});

import { NOW_MS } from "../../test/support/factories";
import { createTextContext, replaceNoBreakSpaces } from "../../test/support/textContext";

function formatTimestamp(methodName, timestamp, phoneSettings) {
  const { dateFormatter } = createTextContext(phoneSettings);
  const context = { timeZone: "America/Chicago", nowMs: NOW_MS };
  return replaceNoBreakSpaces(dateFormatter[methodName](Date.parse(timestamp), context));
}

// It is 15:00 on Tuesday, January 12, 2027 at the school.
test.each([
  ["formatTime", "2027-01-12T00:05:00-06:00", "12:05 AM"],
  ["formatDate", "2026-12-31T23:00:00-06:00", "Dec 31, 2026"],
  ["formatDateTimePhrase", "2027-01-12T23:59:00-06:00", "today at 11:59 PM"],
  ["formatDateTimePhrase", "2027-01-13T08:00:00-06:00", "tomorrow at 8:00 AM"],
  ["formatDateTimePhrase", "2027-01-07T15:05:00-06:00", "on Jan 7 at 3:05 PM"],
  ["formatDayHeading", "2027-01-12T00:00:00-06:00", "Today"],
  ["formatDayHeading", "2027-01-11T23:59:00-06:00", "Yesterday"],
  ["formatDayHeading", "2027-01-08T15:00:00-06:00", "Friday, January 8"],
])("%s(%s) is '%s' in the school's time zone", (methodName, timestamp, expectedText) => {
  expect(formatTimestamp(methodName, timestamp)).toBe(expectedText);
});

test("follows the phone's region and its 24-hour setting", () => {
  const phoneSettings = { locale: "en-GB", uses24hourClock: true };

  expect(formatTimestamp("formatDateTime", "2027-01-07T15:05:00-06:00", phoneSettings)).toBe(
    "7 Jan, 15:05",
  );
});

test.each([
  ["13:05", false, "hoy a la 1:05"],
  ["13:05", true, "hoy a las 13:05"],
  ["14:05", false, "hoy a las 2:05"],
])(
  "Spanish chooses the article for %s (24-hour clock: %s)",
  (time, uses24hourClock, expectedText) => {
    const phoneSettings = { locale: "es-US", uses24hourClock };

    expect(
      formatTimestamp("formatDateTimePhrase", `2027-01-12T${time}:00-06:00`, phoneSettings),
    ).toContain(expectedText);
  },
);

import { buildPass, buildSchool } from "../../../test/support/factories";
import { createTextContext, replaceNoBreakSpaces } from "../../../test/support/textContext";
import { getSchoolHoursText, getStatusText, getValidityText } from "./passText";

// It is 15:00 on Tuesday, January 12, 2027 at the school.
const textContext = createTextContext();

test.each([
  ["No end date", {}],
  ["From Jan 13, no end date", { validFrom: "2027-01-13T08:00:00-06:00" }],
  ["Today until 11:30 PM", { validUntil: "2027-01-12T23:30:00-06:00" }],
  ["Until Jan 12", { validUntil: "2027-01-13T00:00:00-06:00" }],
  ["Until Jan 15, 4:00 PM", { validUntil: "2027-01-15T16:00:00-06:00" }],
  ["Until Jun 11", { validUntil: "2027-06-11T16:00:00-05:00" }],
  ["Until Jun 9, 2028", { validUntil: "2028-06-10T00:00:00-05:00" }],
  ["Jan 4 – Jan 8", { validUntil: "2027-01-09T00:00:00-06:00" }],
  ["Jan 14", { validFrom: "2027-01-14T00:00:00-06:00", validUntil: "2027-01-15T00:00:00-06:00" }],
  [
    "Jan 14, 2:00 PM – 5:00 PM",
    { validFrom: "2027-01-14T14:00:00-06:00", validUntil: "2027-01-14T17:00:00-06:00" },
  ],
  ["Jan 4 – Jan 7", { state: "revoked", revokedAt: "2027-01-07T20:00:00-06:00" }],
  ["Jan 4", { state: "used", lastPickupAt: "2027-01-04T15:00:00-06:00" }],
  [
    "Jan 7",
    { state: "revoked", validFrom: "2027-02-01T08:00:00Z", revokedAt: "2027-01-07T20:00:00Z" },
  ],
])("the validity reads '%s' for %j", (expectedText, fields) => {
  expect(replaceNoBreakSpaces(getValidityText(buildPass(fields), textContext))).toBe(expectedText);
});

test.each([
  ["Active", "usable", {}],
  ["Expired", "expired", {}],
  ["After 4:00 PM", "regularHours", {}],
  ["Starts 7:00 PM", "notYetValid", { validFrom: "2027-01-12T19:00:00-06:00" }],
  ["Starts Jan 13", "notYetValid", { validFrom: "2027-01-13T08:00:00-06:00" }],
])("the chip reads '%s' for %s", (expectedText, availability, fields) => {
  const text = getStatusText(buildPass(fields), availability, textContext);

  expect(replaceNoBreakSpaces(text)).toBe(expectedText);
});

test.each([
  [[1, 2, 3, 4, 5], "Mon – Fri\n7:30 AM – 4:00 PM"],
  [[7, 1, 3], "Mon, Wed, Sun\n7:30 AM – 4:00 PM"],
  [[], "No school days"],
])("the school days %j read %j", (schoolDays, expectedText) => {
  const text = getSchoolHoursText(buildSchool({ schoolDays }), textContext);

  expect(replaceNoBreakSpaces(text)).toBe(expectedText);
});

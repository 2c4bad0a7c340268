import { getZonedTime } from "@/lib/time/zonedTime";

/**
 * Mirrors the server's rule, because the phone decides offline whether an orange pass opens.
 *
 * @param {import("@/lib/api/schema").School} school
 */
export function isOffHours(school, nowMs) {
  const { date, time, isoWeekday } = getZonedTime(nowMs, school.timezone);
  const isSchoolDay = school.schoolDays.includes(isoWeekday) && !school.closedDates.includes(date);
  return !(isSchoolDay && school.regularHoursStart <= time && time < school.regularHoursEnd);
}

import { getDateTimeFormat } from "./dateTimeFormat";
import { DAY_MS } from "./durations";

/**
 * The wall-clock reading of `timeMs` in `timeZone` (the device's zone when undefined).
 *
 * @returns {{date: string, time: string, isoWeekday: number}} As YYYY-MM-DD, HH:MM and 1 to 7.
 */
export function getZonedTime(timeMs, timeZone) {
  const parts = getDateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  }).formatToParts(timeMs);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  const date = `${year}-${month}-${day}`;
  return { date, time: `${hour}:${minute}`, isoWeekday: new Date(date).getUTCDay() || 7 };
}

/** The number of midnights in `timeZone` between `fromMs` and `toMs`; negative when reversed. */
export function countCalendarDays(fromMs, toMs, timeZone) {
  const fromDate = getZonedTime(fromMs, timeZone).date;
  const toDate = getZonedTime(toMs, timeZone).date;
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function isSameDay(firstMs, secondMs, timeZone) {
  return (
    Math.abs(firstMs - secondMs) < 2 * DAY_MS &&
    countCalendarDays(firstMs, secondMs, timeZone) === 0
  );
}

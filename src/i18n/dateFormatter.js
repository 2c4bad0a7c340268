import { getDateTimeFormat } from "@/lib/time/dateTimeFormat";
import { countCalendarDays, getZonedTime } from "@/lib/time/zonedTime";

/**
 * Each method takes a time in milliseconds and a context `{timeZone, nowMs}`. Without `timeZone`
 * it uses the phone's zone.
 */
export function createDateFormatter({ locale, uses24hourClock, t }) {
  const hourCycle = { true: "h23", false: "h12" }[uses24hourClock];

  function formatTime(timeMs, { timeZone }) {
    const options = { hour: "numeric", minute: "2-digit", hourCycle, timeZone };
    // No-break spaces keep "3:05 PM" on one line.
    return getDateTimeFormat(locale, options).format(timeMs).replace(/\s/g, "\u00a0");
  }

  function formatCalendarDate(timeMs, { timeZone, nowMs }, fields) {
    const getYear = (valueMs) => getZonedTime(valueMs, timeZone).date.slice(0, 4);
    const year = getYear(timeMs) === getYear(nowMs) ? undefined : "numeric";
    return getDateTimeFormat(locale, { ...fields, day: "numeric", year, timeZone }).format(timeMs);
  }

  function formatDate(timeMs, context) {
    return formatCalendarDate(timeMs, context, { month: "short" });
  }

  function formatDateTime(timeMs, context) {
    return `${formatDate(timeMs, context)}, ${formatTime(timeMs, context)}`;
  }

  /** "at 3:05 PM". Spanish takes a singular article for one o'clock, hence the count. */
  function formatAtTime(formattedTime) {
    return t("time.at", { time: formattedTime, count: parseInt(formattedTime, 10) });
  }

  return {
    formatTime,
    formatDate,
    formatDateTime,
    formatAtTime,

    /** Formats a school's "HH:MM". */
    formatWallTime: (time) => formatTime(Date.parse(`1970-01-01T${time}:00Z`), { timeZone: "UTC" }),

    formatWeekday: (isoWeekday) =>
      // 1 January 2024 was a Monday.
      getDateTimeFormat(locale, { weekday: "short", timeZone: "UTC" }).format(
        Date.UTC(2024, 0, isoWeekday),
      ),

    /** For use inside a sentence: "today at 3:05 PM" or "on Jan 7 at 3:05 PM". */
    formatDateTimePhrase(timeMs, context) {
      const atTime = formatAtTime(formatTime(timeMs, context));
      const dayCount = countCalendarDays(context.nowMs, timeMs, context.timeZone);
      if (dayCount === 0) return t("time.todayAt", { atTime });
      if (dayCount === 1) return t("time.tomorrowAt", { atTime });
      return t("time.onDateAt", { date: formatDate(timeMs, context), atTime });
    },

    formatDayHeading(timeMs, context) {
      const dayCount = countCalendarDays(context.nowMs, timeMs, context.timeZone);
      if (dayCount === 0) return t("time.today");
      if (dayCount === -1) return t("time.yesterday");
      const heading = formatCalendarDate(timeMs, context, { weekday: "long", month: "long" });
      return heading[0].toUpperCase() + heading.slice(1);
    },
  };
}

import { WEEK_MS } from "@/lib/time/durations";
import { getZonedTime, isSameDay } from "@/lib/time/zonedTime";

/** The last parameter of each function here is `{t, dateFormatter, nowMs}`. */

export const PASS_TYPE_KEYS = {
  blue: { label: "passType.blue.label", description: "passType.blue.description" },
  red: { label: "passType.red.label", description: "passType.red.description" },
  orange: { label: "passType.orange.label", description: "passType.orange.description" },
  indigo: { label: "passType.indigo.label", description: "passType.indigo.description" },
};

const STATUS_KEYS = {
  usable: "status.active",
  used: "status.used",
  revoked: "status.revoked",
  expired: "status.expired",
};

export function getStatusText(pass, availability, { t, dateFormatter, nowMs }) {
  const timeZone = pass.school.timezone;
  if (availability === "regularHours") {
    return t("status.after", { time: dateFormatter.formatWallTime(pass.school.regularHoursEnd) });
  }
  if (availability === "notYetValid") {
    const startMs = Date.parse(pass.validFrom);
    const { formatTime, formatDate } = dateFormatter;
    const formatStart = isSameDay(startMs, nowMs, timeZone) ? formatTime : formatDate;
    return t("status.starts", { start: formatStart(startMs, { timeZone, nowMs }) });
  }
  return t(STATUS_KEYS[availability]);
}

function formatDateRange(startMs, endMs, dateFormatter, context) {
  const startDate = dateFormatter.formatDate(Math.min(startMs, endMs), context);
  const endDate = dateFormatter.formatDate(endMs, context);
  return startDate === endDate ? endDate : `${startDate} – ${endDate}`;
}

/** A short form of the validity window. For a used or revoked pass, the window that it had. */
export function getValidityText(pass, { t, dateFormatter, nowMs }) {
  const { formatDate, formatDateTime, formatTime } = dateFormatter;
  const timeZone = pass.school.timezone;
  const context = { timeZone, nowMs };
  const startMs = Date.parse(pass.validFrom);
  const hasStarted = startMs <= nowMs;

  const endedAt = { used: pass.lastPickupAt, revoked: pass.revokedAt }[pass.state];
  if (endedAt) return formatDateRange(startMs, Date.parse(endedAt), dateFormatter, context);

  if (!pass.validUntil) {
    if (hasStarted) return t("validity.noEnd");
    return t("validity.fromNoEnd", { date: formatDate(startMs, context) });
  }

  const endMs = Date.parse(pass.validUntil);
  // validUntil is exclusive, so an end at midnight belongs to the day before.
  const lastValidMs = endMs - 1;
  if (!hasStarted && isSameDay(startMs, endMs, timeZone)) {
    return `${formatDateTime(startMs, context)} – ${formatTime(endMs, context)}`;
  }
  if (!hasStarted || endMs <= nowMs) {
    return formatDateRange(startMs, lastValidMs, dateFormatter, context);
  }
  if (isSameDay(endMs, nowMs, timeZone)) {
    return t("validity.todayUntil", { time: formatTime(endMs, context) });
  }
  const needsTime = endMs - nowMs < WEEK_MS && getZonedTime(endMs, timeZone).time !== "00:00";
  const end = needsTime ? formatDateTime(endMs, context) : formatDate(lastValidMs, context);
  return t("validity.until", { end });
}

export function getSchoolHoursText(school, { t, dateFormatter }) {
  const { formatWallTime, formatWeekday } = dateFormatter;
  const days = [...school.schoolDays].sort();
  if (days.length === 0) return t("gate.noSchoolDays");

  const isRange = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  const daysText = isRange
    ? `${formatWeekday(days[0])} – ${formatWeekday(days.at(-1))}`
    : days.map(formatWeekday).join(", ");
  const start = formatWallTime(school.regularHoursStart);
  return `${daysText}\n${start} – ${formatWallTime(school.regularHoursEnd)}`;
}

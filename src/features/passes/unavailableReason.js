/**
 * Explains a display state that has no QR.
 *
 * @param {import("@/lib/api/schema").Pass} pass
 * @param {Exclude<import("./displayState").DisplayState, "usable">} displayState
 * @returns {{title: string, body: string}}
 */
export function getUnavailableReason(pass, displayState, { t, dateFormatter, nowMs }) {
  const { formatAtTime, formatDateTimePhrase, formatWallTime } = dateFormatter;
  const context = { timeZone: pass.school.timezone, nowMs };
  const formatWhen = (timestamp) => formatDateTimePhrase(Date.parse(timestamp), context);

  // An event reports a state before the refetch brings its timestamp.
  function describeEnd(titleKey, detailKey, timestamp) {
    const detail = timestamp ? `${t(detailKey, { when: formatWhen(timestamp) })} ` : "";
    return { title: t(titleKey), body: detail + t("gate.askForNewPass") };
  }

  switch (displayState) {
    case "revoked": {
      const detailKey =
        pass.revocationReason === "school" ? "gate.revokedBySchool" : "gate.revokedByParent";
      return describeEnd("status.revoked", detailKey, pass.revokedAt);
    }
    case "used":
      return describeEnd("status.used", "gate.usedDetail", pass.lastPickupAt);
    case "expired":
      return describeEnd("status.expired", "gate.expiredDetail", pass.validUntil);
    case "notYetValid":
      return {
        title: t("gate.notYetValidTitle"),
        body: t("gate.notYetValidBody", { when: formatWhen(pass.validFrom) }),
      };
    case "regularHours": {
      const atTime = formatAtTime(formatWallTime(pass.school.regularHoursEnd));
      return { title: t("gate.regularHoursTitle"), body: t("gate.regularHoursBody", { atTime }) };
    }
    case "secretMissing":
      return { title: t("gate.secretMissingTitle"), body: t("gate.secretMissingBody") };
    default:
      throw new RangeError(`displayState "${displayState}" has no unavailable reason`);
  }
}

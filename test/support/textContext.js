import { createDateFormatter } from "@/i18n/dateFormatter";
import { createI18n } from "@/i18n/i18n";

import { NOW_MS } from "./factories";

export function createTextContext({ locale = "en-US", uses24hourClock = false } = {}) {
  const { t } = createI18n(locale.split("-")[0]);
  return { t, dateFormatter: createDateFormatter({ locale, uses24hourClock, t }), nowMs: NOW_MS };
}

export function replaceNoBreakSpaces(text) {
  return text.replaceAll("\u00a0", " ");
}

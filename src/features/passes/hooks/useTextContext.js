import { useTranslation } from "react-i18next";

import { useDateFormatter } from "@/providers/LocaleProvider";

/** The last argument of the functions in passText.js and unavailableReason.js. */
export function useTextContext(nowMs) {
  const { t } = useTranslation();
  return { t, dateFormatter: useDateFormatter(), nowMs };
}

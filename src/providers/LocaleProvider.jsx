import { useCalendars, useLocales } from "expo-localization";
import { createContext, useContext, useMemo } from "react";
import { I18nextProvider } from "react-i18next";

import { resolveLanguage } from "@/features/preferences/language";
import { createDateFormatter } from "@/i18n/dateFormatter";
import { createI18n } from "@/i18n/i18n";

import { usePreferenceStore } from "./appContext";

const DateFormatterContext = createContext(null);

/** @returns {ReturnType<typeof createDateFormatter>} */
export function useDateFormatter() {
  return useContext(DateFormatterContext);
}

export function LocaleProvider({ children }) {
  const preference = usePreferenceStore((state) => state.language);
  const deviceLocales = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const language = resolveLanguage(preference, deviceLocales);
  // Words follow the app's language; their order and the clock follow the phone's region.
  const locale = [language, deviceLocales[0].regionCode].filter(Boolean).join("-");

  const i18n = useMemo(() => createI18n(language), [language]);
  const dateFormatter = useMemo(
    () => createDateFormatter({ locale, uses24hourClock, t: i18n.t }),
    [i18n, locale, uses24hourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <DateFormatterContext value={dateFormatter}>{children}</DateFormatterContext>
    </I18nextProvider>
  );
}

// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance } from "i18next";

import en from "./locales/en.json";
import es from "./locales/es.json";

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

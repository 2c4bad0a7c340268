export const SUPPORTED_LANGUAGES = ["en", "es"];

/**
 * @param {string} preference A supported language, or "auto" to follow the phone.
 * @param {import("expo-localization").Locale[]} deviceLocales In the user's order of preference.
 */
export function resolveLanguage(preference, deviceLocales) {
  const candidates = [preference, ...deviceLocales.map((locale) => locale.languageCode)];
  return candidates.find((language) => SUPPORTED_LANGUAGES.includes(language)) ?? "en";
}

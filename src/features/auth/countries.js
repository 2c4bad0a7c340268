import { getCountries, getCountryCallingCode } from "libphonenumber-js/min";
import englishNames from "react-phone-number-input/locale/en.json";
import spanishNames from "react-phone-number-input/locale/es.json";

const NAMES_BY_LANGUAGE = { en: englishNames, es: spanishNames };
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);

function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();
}

/** @param {string} code An ISO 3166-1 alpha-2 code. */
export function getCountry(code, language) {
  return {
    code,
    name: NAMES_BY_LANGUAGE[language][code],
    prefix: `+${getCountryCallingCode(code)}`,
    flag: String.fromCodePoint(
      ...Array.from(code, (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
    ),
  };
}

/**
 * Matches `query` against names (ignoring case and accents), country codes and prefixes. Names
 * that start with it come first.
 */
export function searchCountries(query, language) {
  const searchText = normalizeSearchText(query);
  const searchPrefix = `+${searchText.replace(/^(\+|00)\s*/, "")}`;
  const getRank = ({ sortName }) => (sortName.startsWith(searchText) ? 0 : 1);
  return getCountries()
    .map((code) => getCountry(code, language))
    .map((country) => ({ ...country, sortName: normalizeSearchText(country.name) }))
    .filter(
      ({ code, sortName, prefix }) =>
        sortName.includes(searchText) ||
        code.toLowerCase() === searchText ||
        prefix.startsWith(searchPrefix),
    )
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || (first.sortName < second.sortName ? -1 : 1),
    );
}

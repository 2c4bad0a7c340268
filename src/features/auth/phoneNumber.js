import {
  AsYouType,
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from "libphonenumber-js/min";

const MAX_DIALED_LENGTH = 20;

/** @typedef {{country: string, text: string}} PhoneInput */

/** @returns {PhoneInput} */
export function createPhoneInput(regionCode) {
  return { country: isSupportedCountry(regionCode ?? "") ? regionCode : "US", text: "" };
}

/**
 * Formats `text` as it is typed. A complete international number also selects its country.
 *
 * @param {PhoneInput} previous
 * @returns {PhoneInput}
 */
export function updatePhoneInput(previous, text) {
  const dialed = parseIncompletePhoneNumber(text).slice(0, MAX_DIALED_LENGTH);
  const international = parsePhoneNumberFromString(dialed);
  if (international?.country && international.isValid()) {
    return { country: international.country, text: international.formatNational() };
  }

  // Formatting would restore a deleted ")", so that backspace deletes the digit before it.
  const isPunctuationDeleted =
    text === previous.text.slice(0, -1) && dialed === parseIncompletePhoneNumber(previous.text);
  const remaining = isPunctuationDeleted ? dialed.slice(0, -1) : dialed;
  return { country: previous.country, text: new AsYouType(previous.country).input(remaining) };
}

/**
 * Returns the E.164 number, or null when its length is impossible. The server decides validity,
 * because its numbering data can be newer than an installed app's.
 *
 * @param {PhoneInput} phoneInput
 */
export function parsePhoneInput({ country, text }) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhone(e164Phone) {
  return new AsYouType().input(e164Phone);
}

import { parseDigits } from "libphonenumber-js/min";

export const CODE_LENGTH = 6;

function parseCode(text) {
  return text.match(/\b\d{6}\b/)?.[0] ?? parseDigits(text).slice(0, CODE_LENGTH);
}

/**
 * Returns the code's digits from typed text, a spaced code or a whole pasted message. A pasted
 * code replaces `previousCode`, and so does a digit typed after a complete one, so neither a
 * partial nor a rejected code need be deleted first.
 */
export function updateCodeInput(previousCode, text) {
  if (!text.startsWith(previousCode)) return parseCode(text);
  const addedDigits = parseCode(text.slice(previousCode.length));
  const code = previousCode + addedDigits;
  return code.length > CODE_LENGTH ? addedDigits : code;
}

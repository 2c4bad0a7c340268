import { parseDigits } from "libphonenumber-js/min";

export const CODE_LENGTH = 6;

/**
 * Returns the code's digits from typed text, a spaced code or a whole pasted message. Input after
 * a complete `previousCode` starts a new code, so a rejected one need not be deleted first.
 */
export function updateCodeInput(previousCode, text) {
  const isAppended = previousCode.length === CODE_LENGTH && text.startsWith(previousCode);
  const newText = isAppended ? text.slice(CODE_LENGTH) : text;
  const code = newText.match(/\b\d{6}\b/)?.[0] ?? parseDigits(newText).slice(0, CODE_LENGTH);
  return isAppended && code === "" ? previousCode : code;
}

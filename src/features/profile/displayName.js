export const MAX_NAME_LENGTH = 100;

export function normalizeName(text) {
  return text.replace(/\s+/g, " ").trim();
}

/** Returns the translation key of the name's problem, or null. Length is in code points. */
export function getNameErrorKey(name) {
  if (name === "") return "settings.nameEmpty";
  return [...name].length > MAX_NAME_LENGTH ? "settings.nameTooLong" : null;
}

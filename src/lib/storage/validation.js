export function isString(value) {
  return typeof value === "string";
}

export function isTimestamp(value) {
  return isString(value) && !Number.isNaN(Date.parse(value));
}

export function hasStringFields(value, fieldNames) {
  return fieldNames.every((fieldName) => isString(value?.[fieldName]));
}

export function isArrayOf(value, isElement) {
  return Array.isArray(value) && value.every(isElement);
}

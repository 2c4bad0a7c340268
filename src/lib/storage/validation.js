export function isString(value) {
  return typeof value === "string";
}

export function hasStringFields(value, fieldNames) {
  return fieldNames.every((fieldName) => isString(value?.[fieldName]));
}

export function isArrayOf(value, isElement) {
  return Array.isArray(value) && value.every(isElement);
}

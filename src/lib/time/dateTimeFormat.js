// Constructing a formatter costs far more than using one, and every card formats several dates.
const formatCache = new Map();

function createDateTimeFormat(locale, options) {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    // An older phone rejects a newer zone name. At the gate, its own zone is the school's.
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: undefined });
  }
}

/** A memoised `new Intl.DateTimeFormat(locale, options)`. */
export function getDateTimeFormat(locale, options) {
  const cacheKey = JSON.stringify([locale, options]);
  if (!formatCache.has(cacheKey)) {
    formatCache.set(cacheKey, createDateTimeFormat(locale, options));
  }
  return formatCache.get(cacheKey);
}

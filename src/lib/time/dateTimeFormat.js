// Constructing a formatter costs far more than using one, and every card formats several dates.
const formatCache = new Map();

/** A memoised `new Intl.DateTimeFormat(locale, options)`. */
export function getDateTimeFormat(locale, options) {
  const cacheKey = JSON.stringify([locale, options]);
  if (!formatCache.has(cacheKey)) {
    formatCache.set(cacheKey, new Intl.DateTimeFormat(locale, options));
  }
  return formatCache.get(cacheKey);
}

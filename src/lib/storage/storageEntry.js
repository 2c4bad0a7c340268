/** Increase it together with a migration in `read`; docs/app.md lists the stored formats. */
export const STORAGE_FORMAT_VERSION = 1;

/**
 * One versioned JSON value in AsyncStorage or secure storage. No method rejects: the server holds
 * the original of everything stored, so a storage failure is reported and the app continues.
 *
 * @param {object} options
 * @param {{getItem: Function, setItem: Function, removeItem: Function}} options.storage
 * @param {string} options.key
 * @param {(data: unknown) => boolean} options.isValid
 * @param {(error: Error) => void} options.reportError
 */
export function createStorageEntry({ storage, key, isValid, reportError }) {
  // The cause is reduced to its name because a JSON syntax error quotes the stored text.
  function reportFailure(operation, cause) {
    reportError(new Error(`storage ${operation} failed: key=${key} cause=${cause.name}`));
  }

  return {
    /** Resolves with null when the value is absent, unreadable or corrupt. */
    async read() {
      try {
        const text = await storage.getItem(key);
        if (!text) return null;
        const { version, data } = JSON.parse(text);
        return version === STORAGE_FORMAT_VERSION && isValid(data) ? data : null;
      } catch (error) {
        reportFailure("read", error);
        return null;
      }
    },

    /** Resolves with whether `data` was stored. */
    async write(data) {
      try {
        await storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }));
        return true;
      } catch (error) {
        reportFailure("write", error);
        return false;
      }
    },

    async remove() {
      try {
        await storage.removeItem(key);
      } catch (error) {
        reportFailure("remove", error);
      }
    },
  };
}

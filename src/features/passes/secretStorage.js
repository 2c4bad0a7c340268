import { createSerialQueue } from "@/lib/async/serialQueue";
import { isArrayOf, isString } from "@/lib/storage/validation";

export function isSecret({ secret, rotationEpoch }) {
  return /^[0-9a-f]{64}$/.test(secret) && Number.isInteger(rotationEpoch);
}

/** One secure entry per pass, plus an index, because secure storage cannot list its keys. */
export function createSecretStorage({ createCacheEntry, createSecureEntry }) {
  const indexEntry = createCacheEntry("secretIndex", (data) => isArrayOf(data, isString));
  // Ordering guarantees that a sign-out deletes a secret whose write was still pending.
  const enqueueTask = createSerialQueue();

  function getSecretEntry(passId) {
    return createSecureEntry(`secret.${passId}`, isSecret);
  }

  return {
    readSecret: (passId) => getSecretEntry(passId).read(),

    /** `passId` must be among those last given to retainSecrets. */
    writeSecret: (passId, secret) => enqueueTask(() => getSecretEntry(passId).write(secret)),

    /** @param {Set<string>} passIds The secrets of all other passes are deleted. */
    retainSecrets: (passIds) =>
      enqueueTask(async () => {
        const indexedIds = (await indexEntry.read()) ?? [];
        const obsoleteIds = indexedIds.filter((passId) => !passIds.has(passId));
        await Promise.all(obsoleteIds.map((passId) => getSecretEntry(passId).remove()));
        await (passIds.size > 0 ? indexEntry.write([...passIds]) : indexEntry.remove());
      }),
  };
}

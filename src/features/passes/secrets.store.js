import { createStore } from "zustand/vanilla";

import { isConnectionError } from "@/lib/api/apiError";
import { coalesceCalls } from "@/lib/async/coalesceCalls";

import { isSecretCurrent } from "./displayState";
import { fetchSecret } from "./passes.api";
import { createSecretStorage } from "./secretStorage";

/** @typedef {{secret: string, rotationEpoch: number, isStored: boolean}} PassSecret */

export function isSecretStored(pass, secret) {
  return isSecretCurrent(pass, secret) && secret.isStored;
}

/** Secrets load after launch, not during it: secure storage is slow, and the Wallet shows none. */
export function createSecretStore(dependencies) {
  const { apiClient, reportError } = dependencies;
  const storage = createSecretStorage(dependencies);
  let activePassesById = new Map();

  return createStore((set, get) => {
    function isSecretNeeded(pass) {
      return activePassesById.has(pass.id) && !isSecretStored(pass, get().secrets[pass.id]);
    }

    /** Returns false when the pass has ended, or a newer secret arrived, during the load. */
    function applySecret(passId, secret) {
      const { secrets } = get();
      if (!activePassesById.has(passId)) return false;
      if (secrets[passId]?.rotationEpoch > secret.rotationEpoch) return false;
      set({ secrets: { ...secrets, [passId]: secret } });
      return true;
    }

    async function loadStoredSecret(pass) {
      if (!isSecretNeeded(pass)) return;
      const secret = await storage.readSecret(pass.id);
      if (secret) applySecret(pass.id, { ...secret, isStored: true });
    }

    async function downloadSecret(pass) {
      if (!isSecretNeeded(pass)) return;
      const secret = await fetchSecret(apiClient, pass.id);
      if (!isSecretNeeded(pass) || !applySecret(pass.id, { ...secret, isStored: false })) return;
      applySecret(pass.id, { ...secret, isStored: await storage.writeSecret(pass.id, secret) });
    }

    function trackPasses(passes) {
      const activePasses = passes.filter((pass) => pass.state === "active");
      activePassesById = new Map(activePasses.map((pass) => [pass.id, pass]));
      const entries = Object.entries(get().secrets);
      set({ secrets: Object.fromEntries(entries.filter(([id]) => activePassesById.has(id))) });
      return storage.retainSecrets(new Set(activePassesById.keys()));
    }

    return {
      /** @type {Record<string, PassSecret>} By pass id. */
      secrets: {},

      /** Sets which passes need a secret, and deletes the secrets of all others. */
      trackPasses,

      /** Loads the secret of one pass without waiting for the prefetch to reach it. */
      async loadSecret(pass) {
        await loadStoredSecret(pass);
        await downloadSecret(pass);
      },

      prefetchSecrets: coalesceCalls(async () => {
        for (const pass of activePassesById.values()) await loadStoredSecret(pass);
        for (const pass of activePassesById.values()) {
          try {
            await downloadSecret(pass);
          } catch (error) {
            if (isConnectionError(error)) return;
            reportError(error);
          }
        }
      }),
    };
  });
}

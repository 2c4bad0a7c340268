import { createStore } from "zustand/vanilla";

import { CLIENT_ERROR_CODES } from "@/lib/api/apiError";
import { coalesceCalls } from "@/lib/async/coalesceCalls";

import { isPassCache, selectPassesToCache } from "./passCache";
import { deletePass, fetchPass, fetchPasses } from "./passes.api";
import { createPassMerger } from "./passMerger";

const EMPTY_STATE = {
  /** @type {import("@/lib/api/schema").Pass[]} */
  passes: [],
  /** Server time of the latest successful GET /passes, or null before the first. */
  lastCheckedAtMs: null,
  isCached: false,
  isRefreshing: false,
  refreshError: null,
};

export function createPassStore({ apiClient, createCacheEntry }, { clock, secrets, pickups }) {
  const cacheEntry = createCacheEntry("passes", isPassCache);
  const { synchronizeWith } = clock.getState();
  let merger = createPassMerger();

  return createStore((set, get) => {
    async function saveState(changes) {
      set(changes);
      const { passes, lastCheckedAtMs } = get();
      secrets.getState().trackPasses(passes);
      const cache = { passes: selectPassesToCache(passes), lastCheckedAtMs };
      set({ isCached: await cacheEntry.write(cache) });
    }

    function applyPass(passId, pass, sequence = merger.takeSequence()) {
      const passes = merger.mergePass(get().passes, passId, pass, sequence);
      if (passes !== get().passes) saveState({ passes });
    }

    return {
      ...EMPTY_STATE,

      refreshPasses: coalesceCalls(async () => {
        const sequence = merger.takeSequence();
        set({ isRefreshing: true });
        try {
          const response = await synchronizeWith(() => fetchPasses(apiClient));
          saveState({
            passes: merger.mergeList(get().passes, response.passes, sequence),
            lastCheckedAtMs: Date.parse(response.serverTime),
            refreshError: null,
          });
        } catch (error) {
          if (error.code !== CLIENT_ERROR_CODES.cancelled) set({ refreshError: error });
          throw error;
        } finally {
          set({ isRefreshing: false });
        }
      }),

      async refreshPass(passId) {
        const sequence = merger.takeSequence();
        try {
          const { pass, latestPickup } = await synchronizeWith(() => fetchPass(apiClient, passId));
          applyPass(passId, pass, sequence);
          if (latestPickup) pickups.getState().setLatestPickup(latestPickup);
        } catch (error) {
          if (error.code === "notFound") applyPass(passId, null, sequence);
          throw error;
        }
      },

      addPass: (pass) => applyPass(pass.id, pass),

      /** Applies a state from an event before the refetch, so that the QR disappears at once. */
      endPass(passId, state) {
        const pass = get().passes.find(({ id }) => id === passId);
        if (pass?.state === "active") applyPass(passId, { ...pass, state });
      },

      async removePass(passId) {
        try {
          await deletePass(apiClient, passId);
        } catch (error) {
          // A retry after a lost response finds the pass already removed.
          if (error.code !== "notFound") throw error;
        }
        applyPass(passId, null);
      },

      async restoreState() {
        const cache = await cacheEntry.read();
        if (!cache) return;
        set({ ...cache, isCached: true });
        secrets.getState().trackPasses(cache.passes);
      },

      eraseState() {
        merger = createPassMerger();
        set(EMPTY_STATE);
        return Promise.all([cacheEntry.remove(), secrets.getState().trackPasses([])]);
      },
    };
  });
}

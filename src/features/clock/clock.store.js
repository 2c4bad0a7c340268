import { createStore } from "zustand/vanilla";

import { correctClockOffset } from "./clockOffset";

export function createClockStore({ createCacheEntry }) {
  const cacheEntry = createCacheEntry("clockOffsetMs", Number.isFinite);

  return createStore((set, get) => ({
    offsetMs: 0,

    getNowMs: () => Date.now() + get().offsetMs,

    /** Runs `sendRequest`, whose result holds `serverTime`, and corrects the offset from it. */
    async synchronizeWith(sendRequest) {
      const sentAtMs = Date.now();
      const response = await sendRequest();
      const offsetMs = correctClockOffset(get().offsetMs, {
        serverTimeMs: Date.parse(response.serverTime),
        sentAtMs,
        receivedAtMs: Date.now(),
      });
      if (offsetMs !== get().offsetMs) {
        set({ offsetMs });
        cacheEntry.write(offsetMs);
      }
      return response;
    },

    async restoreState() {
      set({ offsetMs: (await cacheEntry.read()) ?? 0 });
    },
  }));
}

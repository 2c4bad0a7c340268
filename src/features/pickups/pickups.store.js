import { createStore } from "zustand/vanilla";

import { CLIENT_ERROR_CODES } from "@/lib/api/apiError";
import { coalesceCalls } from "@/lib/async/coalesceCalls";
import { isArrayOf, isString } from "@/lib/storage/validation";

import { isPickupPage, mergeFirstPage } from "./pickupPages";
import { fetchPickups } from "./pickups.api";

const MAX_SEEN_PICKUP_IDS = 50;

const EMPTY_STATE = {
  /** @type {import("@/lib/api/schema").Pickup[]} Newest first. Only the first page is cached. */
  pickups: [],
  nextCursor: null,
  hasLoaded: false,
  refreshError: null,
  latestPickupsByPassId: {},
  seenPickupIds: [],
};

export function createPickupStore({ apiClient, createCacheEntry }) {
  const pageEntry = createCacheEntry("pickups", isPickupPage);
  const seenEntry = createCacheEntry("seenPickupIds", (data) => isArrayOf(data, isString));

  return createStore((set, get) => ({
    ...EMPTY_STATE,

    refreshPickups: coalesceCalls(async () => {
      try {
        const firstPage = await fetchPickups(apiClient);
        set({ ...mergeFirstPage(get(), firstPage), hasLoaded: true, refreshError: null });
        pageEntry.write(firstPage);
      } catch (error) {
        if (error.code !== CLIENT_ERROR_CODES.cancelled) set({ refreshError: error });
        throw error;
      }
    }),

    async loadNextPage() {
      const cursor = get().nextCursor;
      if (!cursor) return;
      const page = await fetchPickups(apiClient, cursor);
      if (get().nextCursor !== cursor) return;
      set({ pickups: [...get().pickups, ...page.pickups], nextCursor: page.nextCursor });
    },

    setLatestPickup(pickup) {
      const { latestPickupsByPassId } = get();
      const current = latestPickupsByPassId[pickup.passId];
      if (current && Date.parse(current.at) >= Date.parse(pickup.at)) return;
      set({ latestPickupsByPassId: { ...latestPickupsByPassId, [pickup.passId]: pickup } });
    },

    markPickupSeen(pickupId) {
      const seenPickupIds = [pickupId, ...get().seenPickupIds].slice(0, MAX_SEEN_PICKUP_IDS);
      set({ seenPickupIds });
      seenEntry.write(seenPickupIds);
    },

    async restoreState() {
      const [page, seenPickupIds] = await Promise.all([pageEntry.read(), seenEntry.read()]);
      set({ ...page, hasLoaded: page !== null, seenPickupIds: seenPickupIds ?? [] });
    },

    eraseState() {
      set(EMPTY_STATE);
      return Promise.all([pageEntry.remove(), seenEntry.remove()]);
    },
  }));
}

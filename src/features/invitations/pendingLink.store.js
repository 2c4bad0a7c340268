import { createStore } from "zustand/vanilla";

import { isString } from "@/lib/storage/validation";

/**
 * Holds an invitation that was opened before sign-in and the selfie. It is persisted because the
 * system may end the app while the user reads the code in Messages.
 */
export function createPendingLinkStore({ createCacheEntry }) {
  const cacheEntry = createCacheEntry("pendingInvitationToken", isString);

  return createStore((set) => ({
    token: null,

    saveToken(token) {
      set({ token });
      cacheEntry.write(token);
    },

    clearToken() {
      set({ token: null });
      cacheEntry.remove();
    },

    async restoreState() {
      set({ token: await cacheEntry.read() });
    },
  }));
}

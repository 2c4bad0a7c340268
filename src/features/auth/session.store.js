import { createStore } from "zustand/vanilla";

import { coalesceCalls } from "@/lib/async/coalesceCalls";
import { isString } from "@/lib/storage/validation";
import { WEEK_MS } from "@/lib/time/durations";

import { deleteDelegate, deleteSession, refreshToken } from "./auth.api";

/**
 * Owns the token and the lifetime of the account's data. Each of `accountStores` persists data of
 * the signed-in delegate, and has the actions restoreState and eraseState.
 */
export function createSessionStore(
  { apiClient, createSecureEntry },
  { accountStores, onSessionEnd },
) {
  const sessionEntry = createSecureEntry(
    "session",
    ({ token, receivedAtMs }) => isString(token) && Number.isFinite(receivedAtMs),
  );
  const pendingSignOutEntry = createSecureEntry("pendingSignOutToken", isString);

  function eraseAccountState() {
    return Promise.all(accountStores.map((store) => store.getState().eraseState()));
  }

  return createStore((set, get) => {
    function saveToken(token) {
      const session = { token, receivedAtMs: Date.now() };
      set({ ...session, endReason: null });
      return sessionEntry.write(session);
    }

    async function endSession(endReason) {
      apiClient.cancelSessionRequests();
      set({ token: null, receivedAtMs: null, endReason });
      onSessionEnd(endReason);
      await Promise.all([sessionEntry.remove(), eraseAccountState()]);
    }

    return {
      token: null,
      receivedAtMs: null,
      /** @type {null | "signedOut" | "unauthorized" | "accountDeleted"} */
      endReason: null,
      pendingSignOutToken: null,

      eraseAccountState,
      saveToken,

      renewToken: coalesceCalls(async () => {
        const { token, receivedAtMs } = get();
        // The absolute value covers a device clock that was ahead when the token arrived.
        if (!token || Math.abs(Date.now() - receivedAtMs) < WEEK_MS) return;
        const response = await refreshToken(apiClient);
        await saveToken(response.token);
      }),

      /** Works offline: completeSignOut ends the server's session later. */
      async signOut() {
        const { token } = get();
        if (!token) return;
        set({ pendingSignOutToken: token });
        await Promise.all([pendingSignOutEntry.write(token), endSession("signedOut")]);
      },

      completeSignOut: coalesceCalls(async () => {
        const token = get().pendingSignOutToken;
        if (!token) return;
        try {
          await deleteSession(apiClient, token);
        } catch (error) {
          if (error.status !== 401) throw error;
        }
        if (get().pendingSignOutToken !== token) return;
        set({ pendingSignOutToken: null });
        await pendingSignOutEntry.remove();
      }),

      async deleteAccount() {
        await deleteDelegate(apiClient);
        await endSession("accountDeleted");
      },

      async handleUnauthorized() {
        if (get().token) await endSession("unauthorized");
      },

      async restoreState() {
        const [session, pendingSignOutToken] = await Promise.all([
          sessionEntry.read(),
          pendingSignOutEntry.read(),
        ]);
        set({ pendingSignOutToken });
        if (!session) return;
        if (session.token === pendingSignOutToken) {
          // The app was terminated during a sign-out.
          await endSession("signedOut");
          return;
        }
        await Promise.all(accountStores.map((store) => store.getState().restoreState()));
        set(session);
      },
    };
  });
}

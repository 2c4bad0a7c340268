import { createStore } from "zustand/vanilla";

import { isEndedState } from "@/features/passes/displayState";
import { openEventSocket } from "@/lib/api/eventSocket";

/** Turns socket events and pushes into refetches. Its promises never reject. */
export function createEventStore({ apiClient, reportError }, stores) {
  const { session, profile, passes, invitations, pickups } = stores;
  const pickupListeners = new Set();

  function refreshWallet() {
    return Promise.all([
      passes.getState().refreshPasses().catch(reportError),
      invitations.getState().refreshInvitations().catch(reportError),
    ]);
  }

  function refreshHistory() {
    return pickups.getState().refreshPickups().catch(reportError);
  }

  function refreshAccount() {
    return Promise.all([
      refreshWallet(),
      refreshHistory(),
      profile.getState().refreshProfile().catch(reportError),
      session.getState().renewToken().catch(reportError),
    ]);
  }

  function handleEvent(event) {
    if (event.type === "pass.updated" && isEndedState(event.state)) {
      passes.getState().endPass(event.passId, event.state);
    }
    if (event.type === "pickup.recorded") {
      pickupListeners.forEach((listener) => listener());
      refreshHistory();
    }
    refreshWallet();
  }

  return createStore(() => ({
    refreshWallet,
    refreshHistory,
    refreshAccount,
    handleEvent,

    /** Returns the function that closes the socket. */
    connectEvents: () =>
      openEventSocket({
        baseUrl: apiClient.baseUrl,
        getToken: () => session.getState().token,
        onEvent: handleEvent,
        // Events sent while disconnected are not replayed.
        onReady: refreshAccount,
        // The refetch gets the 401 that signs the user out.
        onSessionEnd: refreshWallet,
      }),

    subscribeToPickups(listener) {
      pickupListeners.add(listener);
      return () => pickupListeners.delete(listener);
    },
  }));
}

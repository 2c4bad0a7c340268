import { createStore } from "zustand/vanilla";

export function createConnectionStore() {
  return createStore((set) => ({
    /** False only when the operating system reports no network at all. */
    hasNetwork: true,
    /** False when the latest request failed to connect or timed out. */
    isServerReachable: true,
    setHasNetwork: (hasNetwork) => set({ hasNetwork }),
    setServerReachable: (isServerReachable) => set({ isServerReachable }),
  }));
}

export function selectIsOffline({ hasNetwork, isServerReachable }) {
  return !hasNetwork || !isServerReachable;
}

import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

/** @returns {ReturnType<import("./createAppContext").createAppContext>} */
export function useAppContext() {
  return useContext(AppContext);
}

function createStoreHook(storeName) {
  return function useNamedStore(selector) {
    return useStore(useAppContext().stores[storeName], selector);
  };
}

export const useClockStore = createStoreHook("clock");
export const useConnectionStore = createStoreHook("connection");
export const useEventStore = createStoreHook("events");
export const useInvitationStore = createStoreHook("invitations");
export const useLockStore = createStoreHook("lock");
export const usePassStore = createStoreHook("passes");
export const usePendingLinkStore = createStoreHook("pendingLink");
export const usePickupStore = createStoreHook("pickups");
export const usePreferenceStore = createStoreHook("preferences");
export const useProfileStore = createStoreHook("profile");
export const usePushStore = createStoreHook("push");
export const useSecretStore = createStoreHook("secrets");
export const useSessionStore = createStoreHook("session");
export const useSignInStore = createStoreHook("signIn");

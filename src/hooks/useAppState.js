import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

export function useAppState() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}

/** "inactive" counts as the foreground: the app is still visible under a system prompt. */
export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}

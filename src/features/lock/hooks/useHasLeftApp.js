import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAppContext } from "@/providers/appContext";

/**
 * True while the user is outside the app. The unlock prompt does not count, although it makes iOS
 * report "inactive" and Android's passcode screen reports "background".
 */
export function useHasLeftApp() {
  const { lock } = useAppContext().stores;
  const [hasLeftApp, setHasLeftApp] = useState(AppState.currentState === "background");

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") setHasLeftApp(false);
      if (appState === "background" && !lock.getState().isPrompting) setHasLeftApp(true);
    });
    return () => subscription.remove();
  }, [lock]);

  return hasLeftApp;
}

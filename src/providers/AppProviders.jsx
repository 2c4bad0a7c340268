import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { restoreStores } from "@/features/createStores";
import { useIsForeground } from "@/hooks/useAppState";
import { FONT_SOURCES } from "@/theme/fonts";

import { AppContext } from "./appContext";
import { createAppContext } from "./createAppContext";
import { LocaleProvider } from "./LocaleProvider";
import { ThemeProvider } from "./ThemeProvider";

function useIsRestored({ stores, reportError }) {
  const [isRestored, setIsRestored] = useState(false);
  // iOS can start the app while the phone is locked, when the keychain is unreadable.
  const shouldRestore = useIsForeground() && !isRestored;

  useEffect(() => {
    if (!shouldRestore) return;
    restoreStores(stores)
      .catch(reportError)
      .finally(() => setIsRestored(true));
  }, [reportError, shouldRestore, stores]);

  return isRestored;
}

/** Keeps the splash screen until the fonts and the persisted state are loaded. */
export function AppProviders({ services, apiUrl, children }) {
  const [appContext] = useState(() => createAppContext({ services, apiUrl }));
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = useIsRestored(appContext) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={appContext}>
      <ThemeProvider>
        <LocaleProvider>{children}</LocaleProvider>
      </ThemeProvider>
    </AppContext>
  );
}

import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useAppState } from "@/hooks/useAppState";
import { useAppContext } from "@/providers/appContext";

/** Prepares the display for a scanner while the QR is on screen, and undoes it afterwards. */
export function useGateDisplay(hasQr) {
  const { services, reportError } = useAppContext();
  const { display } = services;
  const isShowingQr = useIsFocused() && hasQr;
  // iOS ignores a brightness change from the background, so it is restored when "inactive".
  const isAppActive = useAppState() === "active";

  useEffect(() => {
    if (!isShowingQr || !isAppActive) return undefined;
    display.raiseBrightness().catch(reportError);
    display.preventSleep().catch(reportError);
    return () => {
      display.restoreBrightness().catch(reportError);
      display.allowSleep().catch(reportError);
    };
  }, [display, isAppActive, isShowingQr, reportError]);

  // Capture stays blocked in the background, which also blanks Android's app switcher preview.
  useEffect(() => {
    if (!isShowingQr) return undefined;
    display.preventCapture().catch(reportError);
    return () => {
      display.allowCapture().catch(reportError);
    };
  }, [display, isShowingQr, reportError]);
}

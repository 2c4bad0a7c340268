import { useEffect, useReducer } from "react";

import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { useClockStore } from "@/providers/appContext";

/**
 * Returns the server-corrected time of this render, and renders again at every multiple of
 * `intervalMs` while the screen is visible. The time is never kept in state, so the first render
 * after the app was suspended is already current.
 */
export function useNowMs(intervalMs) {
  const { getNowMs, offsetMs } = useClockStore((state) => state);
  const isVisible = useIsScreenVisible();
  const [tickCount, incrementTickCount] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (!isVisible) return undefined;
    const timerId = setTimeout(incrementTickCount, intervalMs - (getNowMs() % intervalMs));
    return () => clearTimeout(timerId);
  }, [getNowMs, intervalMs, isVisible, offsetMs, tickCount]);

  return getNowMs();
}

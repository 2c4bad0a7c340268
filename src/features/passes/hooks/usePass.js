import { useIsFocused } from "expo-router";
import { useCallback, useEffect } from "react";

import { useLoadAttempt } from "@/hooks/useLoadAttempt";
import { usePolling } from "@/hooks/usePolling";
import { useEventStore, usePassStore } from "@/providers/appContext";

/** A half-open socket reports nothing, so polling bounds how long a revoked QR stays visible. */
const POLL_INTERVAL_MS = 3_000;

/** Returns the cached pass, if any, and keeps it current while the screen is visible. */
export function usePass(passId) {
  const pass = usePassStore((state) => state.passes.find(({ id }) => id === passId));
  const refreshPass = usePassStore((state) => state.refreshPass);
  const subscribeToPickups = useEventStore((state) => state.subscribeToPickups);
  const { attemptLoad, error } = useLoadAttempt(
    useCallback(() => refreshPass(passId), [passId, refreshPass]),
  );

  usePolling(attemptLoad, POLL_INTERVAL_MS, useIsFocused());
  useEffect(() => subscribeToPickups(attemptLoad), [attemptLoad, subscribeToPickups]);

  return { pass, error, attemptLoad };
}

import { useEffect } from "react";

import { useIsForeground } from "@/hooks/useAppState";
import { useConnectionStore, useEventStore } from "@/providers/appContext";

/** Refetches the account and holds the event socket while the app is in the foreground. */
export function useLiveUpdates() {
  const { connectEvents, refreshAccount } = useEventStore((state) => state);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground || !hasNetwork) return undefined;
    refreshAccount();
    return connectEvents();
  }, [connectEvents, hasNetwork, isForeground, refreshAccount]);
}

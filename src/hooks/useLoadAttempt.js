import { useCallback, useState } from "react";

import { useAppContext } from "@/providers/appContext";

/** Tracks a load that repeats by itself: its error stays until an attempt succeeds. */
export function useLoadAttempt(load) {
  const { reportError } = useAppContext();
  const [error, setError] = useState(null);

  const attemptLoad = useCallback(async () => {
    try {
      await load();
      setError(null);
    } catch (loadError) {
      reportError(loadError);
      setError(loadError);
    }
  }, [load, reportError]);

  return { attemptLoad, error };
}

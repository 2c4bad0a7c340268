import { usePolling } from "@/hooks/usePolling";
import { useConnectionStore, useSessionStore } from "@/providers/appContext";

const RETRY_INTERVAL_MS = 15_000;

/** Ends the server's session after a sign-out, retrying until the server has answered. */
export function usePendingSignOut() {
  const isPending = useSessionStore((state) => state.pendingSignOutToken !== null);
  const completeSignOut = useSessionStore((state) => state.completeSignOut);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);

  usePolling(completeSignOut, RETRY_INTERVAL_MS, isPending && hasNetwork);
}

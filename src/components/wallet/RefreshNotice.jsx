import { ErrorNotice, Notice } from "@/components/common/Notice";
import { useOfflineText } from "@/components/pass/useOfflineText";
import { useNowMs } from "@/features/clock/hooks/useNowMs";
import { isConnectionError } from "@/lib/api/apiError";
import { MINUTE_MS } from "@/lib/time/durations";
import { usePassStore } from "@/providers/appContext";

/** Says why the cached passes may be out of date. */
export function RefreshNotice() {
  const offlineText = useOfflineText(useNowMs(MINUTE_MS));
  const error = usePassStore((state) =>
    state.lastCheckedAtMs === null ? null : state.refreshError,
  );

  if (offlineText) return <Notice tone="warning" icon="wifi-off" text={offlineText} />;
  return error && !isConnectionError(error) && <ErrorNotice error={error} />;
}

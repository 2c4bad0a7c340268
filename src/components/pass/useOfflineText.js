import { useTranslation } from "react-i18next";

import { selectIsOffline } from "@/features/connection/connection.store";
import { isSameDay } from "@/lib/time/zonedTime";
import { useConnectionStore, usePassStore } from "@/providers/appContext";
import { useDateFormatter } from "@/providers/LocaleProvider";

/** The text of the offline banner, or null while online or before the first check. */
export function useOfflineText(nowMs) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useDateFormatter();
  const isOffline = useConnectionStore(selectIsOffline);
  const lastCheckedAtMs = usePassStore((state) => state.lastCheckedAtMs);

  if (!isOffline || lastCheckedAtMs === null) return null;
  const formatCheckTime = isSameDay(lastCheckedAtMs, nowMs) ? formatTime : formatDateTime;
  return t("wallet.offline", { time: formatCheckTime(lastCheckedAtMs, { nowMs }) });
}

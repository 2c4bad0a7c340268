import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { selectIsOffline } from "@/features/connection/connection.store";
import { useIsForeground } from "@/hooks/useAppState";
import { useForegroundTask } from "@/hooks/useForegroundTask";
import { useAppContext, useConnectionStore, usePushStore } from "@/providers/appContext";

/** Registers the device token on every launch, foregrounding, reconnection and token change. */
export function usePushRegistration() {
  const { t } = useTranslation();
  const { reportError } = useAppContext();
  const { channel, permission, refreshPermission } = usePushStore((state) => state);
  const isOffline = useConnectionStore(selectIsOffline);
  const canRegister = useIsForeground() && !isOffline && permission === "granted";

  useForegroundTask(refreshPermission);

  useEffect(() => {
    channel.configure(t("notifications.channelName")).catch(reportError);
  }, [channel, reportError, t]);

  useEffect(() => {
    if (!canRegister) return undefined;
    return channel.onToken((token) => channel.register(token).catch(reportError));
  }, [canRegister, channel, reportError]);
}

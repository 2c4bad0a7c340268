import { useTranslation } from "react-i18next";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useAppContext, usePushStore } from "@/providers/appContext";

import { MenuItem } from "./MenuItem";

export function NotificationItem() {
  const { t } = useTranslation();
  const { openSystemSettings } = useAppContext().services;
  const { permission, requestPermission } = usePushStore((state) => state);
  const change = useAsyncAction(
    permission === "undetermined" ? requestPermission : openSystemSettings,
  );
  const isOn = permission === "granted";

  return (
    <MenuItem
      icon={isOn ? "bell" : "bell-off"}
      title={t("notifications.title")}
      value={isOn ? t("notifications.on") : t("notifications.off")}
      onPress={() => change.run()}
    />
  );
}

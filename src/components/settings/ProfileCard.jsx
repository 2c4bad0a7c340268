import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { SelfieThumbnail } from "@/components/common/SelfieThumbnail";
import { formatPhone } from "@/features/auth/phoneNumber";
import { useClockStore, useProfileStore } from "@/providers/appContext";
import { useDateFormatter } from "@/providers/LocaleProvider";

import { MenuItem } from "./MenuItem";

export function ProfileCard({ onEditName, onRetake }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const delegate = useProfileStore((state) => state.delegate);
  const getNowMs = useClockStore((state) => state.getNowMs);

  // Sign-out erases the profile one render before the route guard removes this screen.
  if (!delegate) return null;
  const date = formatDate(Date.parse(delegate.selfieCapturedAt), { nowMs: getNowMs() });

  return (
    <Card>
      <MenuItem
        leading={<SelfieThumbnail />}
        title={delegate.displayName || t("settings.addName")}
        subtitle={formatPhone(delegate.phone)}
        value={t("settings.edit")}
        onPress={onEditName}
      />
      <MenuItem
        icon="camera"
        title={t("settings.retake")}
        subtitle={t("settings.selfieTaken", { date })}
        onPress={onRetake}
      />
    </Card>
  );
}

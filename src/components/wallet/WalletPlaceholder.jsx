import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { LoadFailure } from "@/components/common/LoadFailure";
import { Skeleton } from "@/components/common/Skeleton";
import { StatusMessage } from "@/components/common/StatusMessage";
import { useInvitationStore, usePassStore } from "@/providers/appContext";

const EMPTY_FILTER_KEYS = {
  active: "wallet.emptyFilter.active",
  used: "wallet.emptyFilter.used",
  revoked: "wallet.emptyFilter.revoked",
};

/** What the Wallet shows in place of cards. */
export function WalletPlaceholder({ filter, onPaste, onRetry, onShowAll }) {
  const { t } = useTranslation();
  const { passes, lastCheckedAtMs, refreshError } = usePassStore((state) => state);
  const invitationCount = useInvitationStore((state) => state.invitations.length);

  if (passes.length > 0) {
    return (
      <StatusMessage icon="filter" tone="neutral" title={t(EMPTY_FILTER_KEYS[filter])}>
        <Button variant="secondary" label={t("wallet.showAll")} onPress={onShowAll} />
      </StatusMessage>
    );
  }
  if (lastCheckedAtMs === null) {
    if (!refreshError) return <Skeleton cardCount={3} hasBand />;
    return <LoadFailure title={t("wallet.loadFailed")} error={refreshError} onRetry={onRetry} />;
  }
  if (invitationCount > 0) {
    return (
      <StatusMessage
        icon="mail"
        title={t("wallet.waitingTitle", { count: invitationCount })}
        body={t("wallet.waitingBody", { count: invitationCount })}
      />
    );
  }
  return (
    <StatusMessage icon="credit-card" title={t("wallet.emptyTitle")} body={t("wallet.emptyBody")}>
      <Button icon="clipboard" label={t("addPass.paste")} onPress={onPaste} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t("wallet.emptyHint")}
      </AppText>
    </StatusMessage>
  );
}

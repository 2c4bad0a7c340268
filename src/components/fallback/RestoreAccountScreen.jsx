import { useTranslation } from "react-i18next";

import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { Skeleton } from "@/components/common/Skeleton";
import { SignOutButton } from "@/components/settings/SignOut";
import { Wordmark } from "@/components/sign-in/Wordmark";
import { useLoadAttempt } from "@/hooks/useLoadAttempt";
import { usePolling } from "@/hooks/usePolling";
import { useProfileStore } from "@/providers/appContext";

const RETRY_INTERVAL_MS = 10_000;

/** Shown when the phone has a session but has lost its cached profile. */
export function RestoreAccountScreen() {
  const { t } = useTranslation();
  const { attemptLoad, error } = useLoadAttempt(useProfileStore((state) => state.refreshProfile));
  usePolling(attemptLoad, RETRY_INTERVAL_MS, true);

  return (
    <Page footer={error && <SignOutButton />}>
      <Wordmark />
      {error ? (
        <LoadFailure title={t("wallet.loadFailed")} error={error} onRetry={attemptLoad} />
      ) : (
        <Skeleton cardCount={3} hasBand />
      )}
    </Page>
  );
}

import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { Skeleton } from "@/components/common/Skeleton";
import { StatusMessage } from "@/components/common/StatusMessage";
import { hideToast } from "@/components/common/Toasts";
import { LockGate } from "@/components/lock/LockGate";
import { returnToWallet } from "@/components/navigation/navigation";
import { TopBar } from "@/components/navigation/TopBar";
import { usePass } from "@/features/passes/hooks/usePass";

import { PassView } from "./PassView";

const UNKNOWN_PASS_CODES = ["notFound", "invalidRequest"];

function PassLoader({ passId }) {
  const { t } = useTranslation();
  const { pass, error, attemptLoad } = usePass(passId);

  if (pass) return <PassView pass={pass} />;
  if (UNKNOWN_PASS_CODES.includes(error?.code)) {
    return (
      <Page
        header={<TopBar />}
        footer={<Button label={t("common.goToWallet")} onPress={returnToWallet} />}
      >
        <StatusMessage
          icon="credit-card"
          tone="neutral"
          title={t("gate.missingTitle")}
          body={t("gate.askForNewPass")}
        />
      </Page>
    );
  }
  return (
    <Page header={<TopBar />}>
      {error ? (
        <LoadFailure title={t("gate.loadFailed")} error={error} onRetry={attemptLoad} />
      ) : (
        <Skeleton cardCount={1} hasBand />
      )}
    </Page>
  );
}

export function PassDetailScreen() {
  const { t } = useTranslation();
  const { passId } = useLocalSearchParams();
  // A toast from the previous screen would cover the ticket.
  useEffect(hideToast, []);

  // "Next pass" changes only `passId`, so the gate stays mounted and does not prompt again.
  return (
    <LockGate title={t("lock.passTitle")}>
      <PassLoader key={passId} passId={passId} />
    </LockGate>
  );
}

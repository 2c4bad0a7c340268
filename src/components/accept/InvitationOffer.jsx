import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Confirmation } from "@/components/common/Confirmation";
import { ErrorNotice } from "@/components/common/Notice";
import { OfflineNotice } from "@/components/common/OfflineNotice";
import { Page } from "@/components/common/Page";
import { Sheet } from "@/components/common/Sheet";
import { showToast } from "@/components/common/Toasts";
import { returnToWallet } from "@/components/navigation/navigation";
import { TopBar } from "@/components/navigation/TopBar";
import { isInvitationRefusal } from "@/features/invitations/invitationRefusals";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import {
  useAppContext,
  useConnectionStore,
  useInvitationStore,
  usePushStore,
} from "@/providers/appContext";

import { InvitationDetails } from "./InvitationDetails";
import { InvitationRefusal } from "./InvitationRefusal";

export function InvitationOffer({ invitation: { token, pass } }) {
  const { t } = useTranslation();
  const { reportError } = useAppContext();
  const { acceptInvitation, declineInvitation } = useInvitationStore((state) => state);
  const requestPushPermission = usePushStore((state) => state.requestPermission);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const [isDeclineOpen, setIsDeclineOpen] = useState(false);
  const closeDecline = () => setIsDeclineOpen(false);

  const accept = useAsyncAction(async () => {
    await acceptInvitation(token);
    showToast(t("accept.accepted"));
    returnToWallet();
    requestPushPermission().catch(reportError);
  });

  async function declinePass() {
    await declineInvitation(token);
    closeDecline();
    showToast(t("accept.declined"));
    returnToWallet();
  }

  if (isInvitationRefusal(accept.error)) return <InvitationRefusal error={accept.error} />;

  const footer = (
    <>
      {hasNetwork && <ErrorNotice error={accept.error} />}
      <OfflineNotice text={t("accept.offline")} />
      <Button
        label={t("accept.accept")}
        isBusy={accept.isPending}
        isDisabled={!hasNetwork}
        onPress={accept.run}
      />
      <Button
        variant="secondary"
        label={t("accept.decline")}
        isDisabled={!hasNetwork || accept.isPending}
        onPress={() => setIsDeclineOpen(true)}
      />
    </>
  );

  return (
    <Page header={<TopBar isModal title={t("accept.title")} />} footer={footer}>
      <InvitationDetails pass={pass} />
      <Sheet onClose={closeDecline}>
        {isDeclineOpen && (
          <Confirmation
            icon="x-circle"
            title={t("accept.declineTitle")}
            body={t("accept.declineBody", { name: pass.issuerName })}
            confirmLabel={t("accept.declineConfirm")}
            onConfirm={declinePass}
            onClose={closeDecline}
          />
        )}
      </Sheet>
    </Page>
  );
}

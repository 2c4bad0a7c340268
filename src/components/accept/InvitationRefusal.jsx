import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { StatusMessage } from "@/components/common/StatusMessage";
import { returnToWallet } from "@/components/navigation/navigation";
import { TopBar } from "@/components/navigation/TopBar";
import { formatPhone } from "@/features/auth/phoneNumber";
import { INVITATION_REFUSALS } from "@/features/invitations/invitationRefusals";
import { useProfileStore } from "@/providers/appContext";

export function InvitationRefusal({ error }) {
  const { t } = useTranslation();
  const phone = useProfileStore((state) => state.delegate?.phone ?? "");
  const { icon, tone, adviceKey } = INVITATION_REFUSALS[error.code];
  // The server's message for notFound is the same for every kind of resource.
  const title = error.code === "notFound" ? t("accept.notFoundTitle") : error.serverMessage;

  return (
    <Page
      header={<TopBar isModal />}
      footer={<Button label={t("common.goToWallet")} onPress={returnToWallet} />}
    >
      <StatusMessage
        icon={icon}
        tone={tone}
        title={title}
        body={t(adviceKey, { phone: formatPhone(phone) })}
      />
    </Page>
  );
}

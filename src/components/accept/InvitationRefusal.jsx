import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { StatusMessage } from "@/components/common/StatusMessage";
import { returnToWallet } from "@/components/navigation/navigation";
import { TopBar } from "@/components/navigation/TopBar";
import { formatPhone } from "@/features/auth/phoneNumber";
import { INVITATION_REFUSALS } from "@/features/invitations/invitationRefusals";
import { useProfileStore } from "@/providers/appContext";

function getRefusalTexts({ code, serverMessage }, phone, t) {
  const unbrokenPhone = formatPhone(phone).replaceAll(" ", "\u00a0");
  const body = t(INVITATION_REFUSALS[code].adviceKey, { phone: unbrokenPhone });
  // The server's message for notFound is the same for every kind of resource.
  if (code === "notFound") return { title: t("accept.notFoundTitle"), body };
  // Its message for invitationDeclined includes the advice.
  if (code === "invitationDeclined") return { title: t("accept.declined"), body: serverMessage };
  return { title: serverMessage, body };
}

export function InvitationRefusal({ error }) {
  const { t } = useTranslation();
  const phone = useProfileStore((state) => state.delegate?.phone ?? "");
  const { icon, tone } = INVITATION_REFUSALS[error.code];

  return (
    <Page
      header={<TopBar isModal />}
      footer={<Button label={t("common.goToWallet")} onPress={returnToWallet} />}
    >
      <StatusMessage icon={icon} tone={tone} {...getRefusalTexts(error, phone, t)} />
    </Page>
  );
}

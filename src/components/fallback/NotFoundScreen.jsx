import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { StatusMessage } from "@/components/common/StatusMessage";
import { closeScreen } from "@/components/navigation/navigation";
import { HOME_ROUTES_BY_STAGE } from "@/config/routes";
import { useAccountStage } from "@/features/auth/hooks/useAccountStage";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const homeRoute = HOME_ROUTES_BY_STAGE[useAccountStage()];

  return (
    <Page footer={<Button label={t("fallback.goHome")} onPress={() => closeScreen(homeRoute)} />}>
      <StatusMessage
        icon="compass"
        tone="neutral"
        title={t("fallback.notFoundTitle")}
        body={t("fallback.notFoundBody")}
      />
    </Page>
  );
}

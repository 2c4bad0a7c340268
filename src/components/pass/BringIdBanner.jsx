import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Notice";

export function BringIdBanner({ palette }) {
  const { t } = useTranslation();

  return (
    <Banner
      icon="user-check"
      title={`${t("gate.bringId")}.`}
      text={t("gate.bringIdReason")}
      palette={palette}
    />
  );
}

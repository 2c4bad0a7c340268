import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/common/IconButton";
import { useTextFit } from "@/components/common/useTextFit";
import { TopBar } from "@/components/navigation/TopBar";
import { summarizeChildren } from "@/components/pass/summarizeChildren";
import { PASS_TYPE_KEYS } from "@/features/passes/passText";

export function GateHeader({ pass, passStyle, onOpenInfo }) {
  const { t } = useTranslation();
  const typeLabel = t(PASS_TYPE_KEYS[pass.type].label);
  // On a short screen, the ticket names its children only after scrolling.
  const titles = useTextFit().isShort
    ? { title: summarizeChildren(pass.children, t), subtitle: typeLabel }
    : { title: typeLabel };
  const infoButton = (
    <IconButton
      icon="info"
      label={t("gate.infoTitle")}
      passStyle={passStyle}
      onPress={onOpenInfo}
    />
  );

  return <TopBar {...titles} passStyle={passStyle} action={infoButton} />;
}

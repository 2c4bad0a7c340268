import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { FadeIn } from "@/components/common/FadeIn";
import { TwoToneTitle } from "@/components/common/Headings";
import { Notice } from "@/components/common/Notice";
import { useTextFit } from "@/components/common/useTextFit";
import { useSessionStore } from "@/providers/appContext";

import { PassStack } from "./PassStack";
import { Wordmark } from "./Wordmark";

function getSessionEndNotice(endReason, t) {
  if (endReason === "accountDeleted") {
    return { tone: "success", icon: "check-circle", text: t("signIn.accountDeleted") };
  }
  if (endReason !== "unauthorized") return null;
  return {
    tone: "warning",
    icon: "log-out",
    title: t("signIn.signedOutTitle"),
    text: t("signIn.signedOutBody"),
  };
}

function Introduction() {
  const { t } = useTranslation();

  return (
    <>
      <FadeIn index={1}>
        <TwoToneTitle firstLine={t("signIn.titleFirst")} secondLine={t("signIn.titleSecond")} />
      </FadeIn>
      <FadeIn index={2}>
        <AppText color="textSecondary">{t("signIn.intro")}</AppText>
      </FadeIn>
    </>
  );
}

/** Everything above the phone field. With very large text, a notice replaces the introduction. */
export function Welcome() {
  const { t } = useTranslation();
  const { isVeryNarrow } = useTextFit();
  const endReason = useSessionStore((state) => state.endReason);
  const notice = getSessionEndNotice(endReason, t);

  return (
    <>
      <Wordmark />
      {notice && <Notice {...notice} />}
      <PassStack />
      {!(notice && isVeryNarrow) && <Introduction />}
    </>
  );
}

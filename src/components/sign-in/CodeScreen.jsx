import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { TwoToneTitle } from "@/components/common/Headings";
import { IconButton } from "@/components/common/IconButton";
import { IconTile } from "@/components/common/IconTile";
import { ErrorNotice, Notice } from "@/components/common/Notice";
import { OfflineNotice } from "@/components/common/OfflineNotice";
import { Page } from "@/components/common/Page";
import { TextButton } from "@/components/common/TextButton";
import { useTextFit } from "@/components/common/useTextFit";
import { closeScreen } from "@/components/navigation/navigation";
import { ROUTES } from "@/config/routes";
import { formatPhone } from "@/features/auth/phoneNumber";
import { CODE_LENGTH } from "@/features/auth/signInCode";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useConnectionStore, useSignInStore } from "@/providers/appContext";

import { CodeField } from "./CodeField";
import { ResendButton } from "./ResendButton";

function CodeError({ error }) {
  const { t } = useTranslation();

  if (error?.code !== "wrongCode") return <ErrorNotice error={error} />;
  const text =
    error.triesLeft > 0 ? t("code.triesLeft", { count: error.triesLeft }) : t("code.noTriesLeft");
  return <Notice tone="danger" title={t("code.incorrect")} text={text} />;
}

function CodeIntro({ phone }) {
  const { t } = useTranslation();
  const { isShort, isVeryNarrow } = useTextFit();
  const isKeyboardVisible = useIsKeyboardVisible();
  const changePhone = () => closeScreen(ROUTES.signIn);

  return (
    <>
      <IconButton icon="chevron-left" label={t("common.back")} onPress={changePhone} />
      {!isShort && !isKeyboardVisible && <IconTile icon="message-square" size="large" />}
      <TwoToneTitle firstLine={t("code.titleFirst")} secondLine={t("code.titleSecond")} />
      <View>
        <AppText color="textSecondary">{t("code.sentTo")}</AppText>
        <View style={[styles.phoneRow, !isVeryNarrow && styles.tightRow]}>
          <AppText variant="bodyStrong">{formatPhone(phone)}</AppText>
          <TextButton label={t("code.change")} onPress={changePhone} />
        </View>
      </View>
    </>
  );
}

export function CodeScreen() {
  const { t } = useTranslation();
  const { phone, sendCode, submitCode } = useSignInStore((state) => state);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const [code, setCode] = useState("");
  const submit = useAsyncAction(submitCode);
  const resend = useAsyncAction(async () => {
    submit.clearError();
    setCode("");
    await sendCode(phone);
  });
  // Submitting a rejected code again would only spend another try.
  const isRejected = submit.error?.status === 401;

  function changeCode(nextCode) {
    if (nextCode === code || submit.isPending) return;
    setCode(nextCode);
    submit.clearError();
    resend.clearError();
    if (nextCode.length === CODE_LENGTH && hasNetwork) submit.run(nextCode);
  }

  if (!phone) return <Redirect href={ROUTES.signIn} />;

  const error = submit.error ?? resend.error;
  const footer = (
    <>
      <OfflineNotice text={t("code.offline")} />
      <Button
        label={t("code.submit")}
        isBusy={submit.isPending}
        isDisabled={code.length < CODE_LENGTH || isRejected || !hasNetwork}
        onPress={() => submit.run(code)}
      />
    </>
  );

  return (
    <Page footer={footer} hasFieldError={error !== null}>
      <CodeIntro phone={phone} />
      <CodeField value={code} isRejected={isRejected} onChange={changeCode} />
      <CodeError error={error} />
      <ResendButton isBusy={resend.isPending} isDisabled={!hasNetwork} onPress={resend.run} />
    </Page>
  );
}

const styles = StyleSheet.create({
  phoneRow: {
    alignItems: "center",
    columnGap: 14,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  // The touch target of "Change" is taller than its text.
  tightRow: { marginVertical: -10 },
});

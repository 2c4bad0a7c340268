import { getLocales } from "expo-localization";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { OfflineNotice } from "@/components/common/OfflineNotice";
import { Page } from "@/components/common/Page";
import { useTextFit } from "@/components/common/useTextFit";
import { ROUTES } from "@/config/routes";
import { createPhoneInput, parsePhoneInput } from "@/features/auth/phoneNumber";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { getErrorText } from "@/i18n/errorText";
import { useConnectionStore, useSignInStore } from "@/providers/appContext";

import { PhoneField } from "./PhoneField";
import { Welcome } from "./Welcome";

export function SignInScreen() {
  const { t } = useTranslation();
  const sendCode = useSignInStore((state) => state.sendCode);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const { isVeryNarrow } = useTextFit();
  const hasRoomForHint = !useIsKeyboardVisible() && !isVeryNarrow;
  const [phoneInput, setPhoneInput] = useState(() => createPhoneInput(getLocales()[0].regionCode));
  const [isInvalid, setIsInvalid] = useState(false);

  const send = useAsyncAction(async () => {
    const phone = parsePhoneInput(phoneInput);
    setIsInvalid(phone === null);
    if (phone === null) return;
    await sendCode(phone);
    router.navigate(ROUTES.code);
  });

  function changePhoneInput(nextInput) {
    setPhoneInput(nextInput);
    setIsInvalid(false);
    send.clearError();
  }

  const errorText = isInvalid
    ? t("signIn.invalidPhone")
    : send.error && getErrorText(send.error, t);
  const footer = (
    <>
      <OfflineNotice text={t("signIn.offline")} />
      <Button
        label={t("signIn.send")}
        isBusy={send.isPending}
        isDisabled={!hasNetwork}
        onPress={send.run}
      />
      {hasNetwork && hasRoomForHint && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t("signIn.sendHint")}
        </AppText>
      )}
    </>
  );

  return (
    <Page footer={footer} hasFieldError={Boolean(errorText)}>
      <Welcome />
      <PhoneField
        value={phoneInput}
        errorText={errorText}
        onChange={changePhoneInput}
        onSubmit={() => hasNetwork && send.run()}
      />
    </Page>
  );
}

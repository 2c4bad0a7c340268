import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { SheetContent } from "@/components/common/SheetContent";
import { TextField } from "@/components/common/TextField";

/** `link` is the result of useInvitationLink. */
export function AddPassForm({ link, onPaste, onClose }) {
  const { t } = useTranslation();
  const footer =
    link.text.trim() === "" ? (
      <Button icon="clipboard" label={t("addPass.paste")} onPress={onPaste} />
    ) : (
      <Button label={t("addPass.open")} onPress={link.submitText} />
    );

  return (
    <SheetContent title={t("addPass.title")} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">{t("addPass.intro")}</AppText>
      <TextField
        label={t("addPass.label")}
        errorText={link.errorKey && t(link.errorKey)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        inputMode="url"
        value={link.text}
        onChangeText={link.changeText}
        onSubmitEditing={link.submitText}
      />
    </SheetContent>
  );
}

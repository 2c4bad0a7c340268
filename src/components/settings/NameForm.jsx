import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { SheetContent } from "@/components/common/SheetContent";
import { TextField } from "@/components/common/TextField";
import { showToast } from "@/components/common/Toasts";
import { getNameErrorKey, MAX_NAME_LENGTH, normalizeName } from "@/features/profile/displayName";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { getErrorText } from "@/i18n/errorText";
import { useProfileStore } from "@/providers/appContext";

/** The parent holds `draft` (null when unedited), so closing the sheet loses no typed text. */
export function NameForm({ draft, onChangeDraft, onClose }) {
  const { t } = useTranslation();
  const savedName = useProfileStore((state) => state.delegate?.displayName ?? "");
  const updateProfile = useProfileStore((state) => state.updateProfile);
  const [errorKey, setErrorKey] = useState(null);
  const text = draft ?? savedName;

  const save = useAsyncAction(async () => {
    const displayName = normalizeName(text);
    const nameErrorKey = getNameErrorKey(displayName);
    setErrorKey(nameErrorKey);
    if (nameErrorKey) return;
    await updateProfile({ displayName });
    showToast(t("settings.nameSaved"));
    onChangeDraft(null);
    onClose();
  });

  function changeText(nextText) {
    onChangeDraft(nextText);
    setErrorKey(null);
    save.clearError();
  }

  const requestErrorText = save.error && getErrorText(save.error, t);

  return (
    <SheetContent
      title={t("settings.nameTitle")}
      onClose={onClose}
      footer={<Button label={t("settings.save")} isBusy={save.isPending} onPress={save.run} />}
    >
      <AppText color="textSecondary">{t("settings.nameIntro")}</AppText>
      <TextField
        label={t("settings.nameLabel")}
        errorText={errorKey ? t(errorKey, { maxLength: MAX_NAME_LENGTH }) : requestErrorText}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={save.run}
      />
    </SheetContent>
  );
}

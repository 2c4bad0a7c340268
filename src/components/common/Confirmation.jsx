import { useTranslation } from "react-i18next";

import { useAsyncAction } from "@/hooks/useAsyncAction";

import { Button } from "./Button";
import { ErrorNotice } from "./Notice";
import { SheetContent } from "./SheetContent";
import { StatusMessage } from "./StatusMessage";

/** Sheet content that asks before `onConfirm` runs, and stays open to show its error. */
export function Confirmation({
  icon,
  tone = "danger",
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const confirm = useAsyncAction(onConfirm);

  return (
    <SheetContent
      footer={
        <>
          <ErrorNotice error={confirm.error} />
          <Button
            variant={tone === "danger" ? "danger" : "primary"}
            label={confirmLabel}
            isBusy={confirm.isPending}
            onPress={confirm.run}
          />
          <Button
            variant="secondary"
            label={t("common.cancel")}
            isDisabled={confirm.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <StatusMessage icon={icon} tone={tone} title={title} body={body} />
    </SheetContent>
  );
}

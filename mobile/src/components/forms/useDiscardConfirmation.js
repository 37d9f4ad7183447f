import { useTranslation } from "react-i18next";

import { useConfirm } from "../common";

/** Returns `confirmDiscard(message)`, which resolves with true if unsaved input may be dropped. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (message = t("forms.discardMessage")) =>
    confirm({
      title: t("forms.discardTitle"),
      message,
      confirmLabel: t("forms.discard"),
      cancelLabel: t("forms.keepEditing"),
      isDestructive: true,
    });
}

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../common";

/** Asks before the screen is left with unsaved changes, unless `isSavingRef.current` is true. */
export function useDiscardGuard(hasChanges, isSavingRef) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSavingRef?.current ||
      (await confirm({
        title: t("forms.discardTitle"),
        message: t("forms.discardMessage"),
        confirmLabel: t("forms.discard"),
        cancelLabel: t("forms.keepEditing"),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
}

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../common";

/**
 * Asks before the screen is left with unsaved changes, unless `isSavingRef.current` is true.
 * `onLeave` runs if the screen is then left.
 */
export function useDiscardGuard(hasChanges, isSavingRef, onLeave) {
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
    if (!mayLeave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });
}

import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useDiscardConfirmation } from "./useDiscardConfirmation";

/**
 * Asks before the screen is left with unsaved changes, unless `isSavingRef.current` is true.
 * `onLeave` runs if the screen is then left.
 */
export function useDiscardGuard(hasChanges, isSavingRef, onLeave) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave = isSavingRef?.current || (await confirmDiscard());
    if (!mayLeave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showToast } from "../components/common/Toast";
import { useStore } from "../context/StoreContext";
import { isUnitToDo } from "../domain/inspections";
import { listUnits } from "../queries/inspections";
import { getNotesConflict } from "../queries/interventions";
import { playHaptic } from "../utils/haptics";

/**
 * Returns `checkReadyToSign()`. It resolves with true if nothing blocks signing. Otherwise it opens
 * the cause, which is a notes conflict or the first incomplete item, and resolves with false.
 */
export function useSigningCheck(interventionId) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();

  return async function checkReadyToSign() {
    if (await getNotesConflict(store, interventionId)) {
      showToast(t("notes.conflictBlocksSigning"), "warning");
      navigation.popTo("Intervention", { interventionId, tab: "notes" });
      return false;
    }

    const blockedUnit = (await listUnits(store, interventionId)).find(isUnitToDo);
    if (!blockedUnit) return true;
    playHaptic("error");
    navigation.navigate("Inspection", {
      inspectionId: blockedUnit.id,
      focusItemKey: blockedUnit.blockers[0].item_key,
      showsBlockers: true,
    });
    return false;
  };
}

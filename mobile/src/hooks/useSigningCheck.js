import { useNavigation } from "@react-navigation/native";

import { useStore } from "../context/StoreContext";
import { isUnitToDo } from "../domain/inspections";
import { listUnits } from "../queries/inspections";
import { playHaptic } from "../utils/haptics";

/**
 * Returns `checkReadyToSign()`. It resolves with true if nothing blocks signing. Otherwise it opens
 * the first unit that does, scrolled to the cause, and resolves with false.
 */
export function useSigningCheck(interventionId) {
  const store = useStore();
  const navigation = useNavigation();

  return async function checkReadyToSign() {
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

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, IconButton } from "../../../components/common";
import { useStore } from "../../../context/StoreContext";
import { findNextUnit, isUnitToDo } from "../../../domain/inspections";
import { listUnits, useUnits } from "../../../queries/inspections";
import { createUseStyles } from "../../../styles";

/** Scanning and moving on replace this screen, so Back always leads to the list of units. */
export function InspectionFooter({ checklist, showsBlockers }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { inspection } = checklist;
  const { intervention_id: interventionId, equipment_id: equipmentId } = inspection;
  const isUnitDone = !isUnitToDo(checklist);
  // Reading every unit after each answer would be slow in a large visit.
  const { data: units } = useUnits(interventionId, { enabled: isUnitDone });
  const isVisitDone = isUnitDone && units !== undefined && !units.some(isUnitToDo);

  function showUnitList() {
    navigation.popTo("Intervention", { interventionId });
  }

  async function openNextUnit() {
    const nextUnit = findNextUnit(await listUnits(store, interventionId), inspection.id);
    if (nextUnit) {
      navigation.replace("Inspection", { inspectionId: nextUnit.id, showsBlockers });
    } else {
      showUnitList();
    }
  }

  const scanAction = {
    icon: "scan",
    label: t("inspections.scanNext"),
    onPress: () => navigation.replace("Scanner", { interventionId }),
  };
  const [mainAction, sideAction] = isVisitDone
    ? [{ icon: "checkmark", label: t("inspections.finish"), onPress: showUnitList }, scanAction]
    : [
        scanAction,
        { icon: "arrow-forward", label: t("inspections.nextUnit"), onPress: openNextUnit },
      ];

  return (
    <>
      <Button
        variant="secondary"
        icon="flag-outline"
        label={t("inspections.defect")}
        onPress={() => navigation.navigate("RaiseDefect", { equipmentId, interventionId })}
        style={styles.defectButton}
      />
      <Button isFlexible {...mainAction} />
      <IconButton {...sideAction} style={styles.sideButton} />
    </>
  );
}

const useStyles = createUseStyles(({ radii, sizes, spacing }) => ({
  defectButton: { maxWidth: "35%", paddingHorizontal: spacing.md },
  sideButton: { width: sizes.control, height: "auto", borderRadius: radii.button },
}));

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, IconButton } from "../../../components/common";
import { useStore } from "../../../context/StoreContext";
import { findNextUnit } from "../../../domain/inspections";
import { listUnits } from "../../../queries/inspections";
import { createUseStyles } from "../../../styles";

/** Scanning and moving on replace this screen, so Back always leads to the list of units. */
export function InspectionFooter({ inspection, showsBlockers }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { intervention_id: interventionId, equipment_id: equipmentId } = inspection;

  async function openNextUnit() {
    const nextUnit = findNextUnit(await listUnits(store, interventionId), inspection.id);
    if (nextUnit) {
      navigation.replace("Inspection", { inspectionId: nextUnit.id, showsBlockers });
    } else {
      navigation.popTo("Intervention", { interventionId });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="flag-outline"
        label={t("inspections.defect")}
        onPress={() => navigation.navigate("RaiseDefect", { equipmentId, interventionId })}
        style={styles.defectButton}
      />
      <Button
        isFlexible
        icon="scan"
        label={t("inspections.scanNext")}
        onPress={() => navigation.replace("Scanner", { interventionId })}
      />
      <IconButton
        icon="arrow-forward"
        label={t("inspections.nextUnit")}
        onPress={openNextUnit}
        style={styles.nextButton}
      />
    </>
  );
}

const useStyles = createUseStyles(({ radii, sizes, spacing }) => ({
  defectButton: { maxWidth: "35%", paddingHorizontal: spacing.md },
  nextButton: { width: sizes.control, height: "auto", borderRadius: radii.button },
}));

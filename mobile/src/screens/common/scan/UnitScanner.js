import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { openInspection } from "../../../actions/inspections";
import { Button } from "../../../components/common";
import { ScanNotice } from "../../../components/scan/ScanNotice";
import { useAction } from "../../../hooks/useAction";
import { getErrorMessage } from "../../../utils/errorMessages";
import { playHaptic } from "../../../utils/haptics";
import { EquipmentScanner } from "./EquipmentScanner";

/** Opens the checklist of a scanned unit in place of itself, so Back leads to the list of units. */
export function UnitScanner({ intervention, site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState(null);
  const openChecklist = useAction(openInspection, { showsErrorToast: false });
  const interventionId = intervention.id;

  async function openUnit(equipment, read) {
    const { isSaved, result, error } = await openChecklist.run({
      interventionId,
      equipmentId: equipment.id,
      isScanned: read.source !== "keyboard",
    });
    if (isSaved) {
      navigation.replace("Inspection", { inspectionId: result });
    } else {
      playHaptic("error");
      setRefusal({ equipment, error });
    }
  }

  const refusalNotice = refusal && (
    <ScanNotice
      icon="alert"
      title={refusal.equipment.type}
      detail={getErrorMessage(refusal.error)}
      onClose={() => setRefusal(null)}
    >
      <Button icon="scan" label={t("scan.again")} onPress={() => setRefusal(null)} />
      <Button
        variant="secondary"
        label={t("scan.showEquipment")}
        onPress={() =>
          navigation.navigate("EquipmentDetail", { equipmentId: refusal.equipment.id })
        }
      />
    </ScanNotice>
  );
  return (
    <EquipmentScanner
      title={site?.name ?? t("scan.title")}
      hint={t("scan.unitHint")}
      siteId={intervention.site_id}
      result={refusalNotice}
      onOpen={openUnit}
      onCreate={(formParams) =>
        navigation.replace("EquipmentForm", { ...formParams, interventionId })
      }
      onBack={navigation.goBack}
    />
  );
}

import { useTranslation } from "react-i18next";

import { EquipmentScanner } from "./scan/EquipmentScanner";

export function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <EquipmentScanner
      title={t("scan.title")}
      hint={t("scan.hint")}
      onOpen={(equipment) => navigation.navigate("EquipmentDetail", { equipmentId: equipment.id })}
      onCreate={(formParams) => navigation.navigate("EquipmentForm", formParams)}
    />
  );
}

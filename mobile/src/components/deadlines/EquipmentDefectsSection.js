import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useEquipmentDefects } from "../../queries/defects";
import { Button, RowCard, SectionHeader } from "../common";
import { DefectRow } from "./DefectRow";

export function EquipmentDefectsSection({ equipment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const defects = useEquipmentDefects(equipment.id).data ?? [];
  return (
    <>
      {defects.length > 0 && (
        <>
          <SectionHeader title={t("defects.openDefects")} />
          <RowCard>
            {defects.map((defect) => (
              <DefectRow key={defect.id} defect={defect} />
            ))}
          </RowCard>
        </>
      )}
      {!equipment.retired_on && (
        <Button
          variant="secondary"
          icon="flag-outline"
          label={t("defects.raise")}
          onPress={() => navigation.navigate("RaiseDefect", { equipmentId: equipment.id })}
        />
      )}
    </>
  );
}

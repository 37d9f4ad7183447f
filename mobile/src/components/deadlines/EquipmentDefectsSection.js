import { useTranslation } from "react-i18next";

import { useEquipmentDefects } from "../../queries/defects";
import { RowCard, SectionHeader } from "../common";
import { DefectRow } from "./DefectRow";
import { RaiseDefectButton } from "./RaiseDefectButton";

export function EquipmentDefectsSection({ equipment }) {
  const { t } = useTranslation();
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
      {!equipment.retired_on && <RaiseDefectButton equipmentId={equipment.id} />}
    </>
  );
}

import { useTranslation } from "react-i18next";

import { useEquipmentDefects } from "../../queries/defects";
import { Card, Divider, SectionHeader } from "../common";
import { DefectRow } from "./DefectRow";
import { RepairSwitch } from "./RepairSwitch";

/** A unit's open defects during a visit, and those that the visit repaired. */
export function UnitDefectsSection({ intervention, equipment, isEditable }) {
  const { t } = useTranslation();
  const defects = useEquipmentDefects(equipment.id, intervention.id).data ?? [];
  return (
    <>
      {defects.length > 0 && <SectionHeader title={t("defects.title")} />}
      {defects.map((defect) => (
        <Card key={defect.id}>
          <DefectRow defect={defect} interventionId={intervention.id} />
          {isEditable && !defect.resolved_at && (
            <>
              <Divider />
              <RepairSwitch defect={defect} interventionId={intervention.id} />
            </>
          )}
        </Card>
      ))}
    </>
  );
}

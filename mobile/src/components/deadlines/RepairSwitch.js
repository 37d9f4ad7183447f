import { useTranslation } from "react-i18next";

import { setDefectRepair } from "../../actions/defects";
import { useAction } from "../../hooks/useAction";
import { SwitchField } from "../forms";

/** Marks an open defect as repaired in an intervention that the user may edit. */
export function RepairSwitch({ defect, interventionId }) {
  const { t } = useTranslation();
  const setRepair = useAction(setDefectRepair);
  return (
    <SwitchField
      label={t("defects.repairedInVisit")}
      hint={t("defects.repairedInVisitHint")}
      value={defect.resolved_intervention_id === interventionId}
      onChange={(isRepaired) =>
        setRepair.run({ defectId: defect.id, interventionId: isRepaired ? interventionId : null })
      }
    />
  );
}

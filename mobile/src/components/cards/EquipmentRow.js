import { useTranslation } from "react-i18next";

import { getEquipmentIconName, getEquipmentIdentifier } from "../../domain/equipment";
import { getEarliestDue, getEquipmentState } from "../../domain/unitStates";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../queries/useToday";
import { joinDetails } from "../../utils/formatter";
import { ListRow, StatusChip } from "../common";

/** The tone of each result of `getEquipmentState`. */
export const EQUIPMENT_STATE_TONES = {
  retired: "neutral",
  defective: "error",
  overdue: "error",
  not_reached: "warning",
  due_soon: "warning",
  later: "brand",
};

/**
 * A ListRow for one unit, with its state or due date as a chip. It reads `UNIT_STATE_COLUMNS` and
 * `site_name` from `equipment` where a query adds them. Other props override the row's.
 */
export function EquipmentRow({ equipment, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const state = getEquipmentState(equipment, today);
  const tone = EQUIPMENT_STATE_TONES[state];
  const label =
    state === "due_soon" || state === "later"
      ? formatDate(getEarliestDue(equipment), state === "later" ? "medium" : "short")
      : t(`equipment.states.${state}`);
  return (
    <ListRow
      recordId={equipment.id}
      icon={getEquipmentIconName(equipment.type)}
      tone={tone}
      title={equipment.type}
      subtitle={joinDetails(
        equipment.site_name,
        getEquipmentIdentifier(equipment),
        equipment.location,
      )}
      trailing={<StatusChip label={label} tone={tone} />}
      {...rowProps}
    />
  );
}

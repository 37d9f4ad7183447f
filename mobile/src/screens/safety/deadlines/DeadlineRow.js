import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EquipmentRow } from "../../../components/cards/EquipmentRow";
import { Text } from "../../../components/common";
import { DueChip } from "../../../components/deadlines/DueChip";
import { getEquipmentIdentifier } from "../../../domain/equipment";
import {
  getEarliestDue,
  isFlagState,
  listUnitStates,
  UNIT_STATE_TONES,
} from "../../../domain/unitStates";
import { joinDetails } from "../../../utils/formatter";

/** A unit that failed its last check is not green, even after its defect was closed. */
export function DeadlineRow({ unit, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const states = listUnitStates(unit, today);
  const dueDate = getEarliestDue(unit);
  const hasClosedFailure = unit.last_outcome === "failed" && !unit.has_open_defect;
  const tone = hasClosedFailure && states[0] === "later" ? "brand" : UNIT_STATE_TONES[states[0]];
  const remarks = [
    dueDate !== unit.next_due && unit.further_label,
    ...states.filter(isFlagState).map((state) => t(`deadlines.states.${state}`)),
    hasClosedFailure && t("deadlines.closedFailure"),
  ].filter(Boolean);
  const hasOnlyFlags = states.every(isFlagState);
  return (
    <EquipmentRow
      equipment={unit}
      tone={tone}
      subtitle={joinDetails(getEquipmentIdentifier(unit) ?? unit.location, unit.site_name)}
      trailing={
        <DueChip isShort dueDate={dueDate} today={today} tone={hasOnlyFlags ? "neutral" : tone} />
      }
      onPress={() => navigation.navigate("EquipmentDetail", { equipmentId: unit.id })}
    >
      {remarks.length > 0 && (
        <Text variant="captionStrong" tone={tone}>
          {joinDetails(...remarks)}
        </Text>
      )}
    </EquipmentRow>
  );
}

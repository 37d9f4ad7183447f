import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow, StatusChip } from "../../../components/common";
import { UnitReminders } from "../../../components/deadlines/UnitReminders";
import { getEquipmentIconName, getEquipmentIdentifier } from "../../../domain/equipment";
import { isUnitToDo } from "../../../domain/inspections";
import { OUTCOME_APPEARANCES } from "../../../styles/outcomeAppearances";
import { joinDetails } from "../../../utils/formatter";

const NOTE_BLOCKER_REASONS = ["out_of_range", "note_missing"];

function getChipProps(t, unit, { isFinished, isUnsigned }) {
  if (unit.isWithdrawn) return { tone: "neutral", label: t("interventions.withdrawn") };
  if (isUnsigned) return { tone: "warning", label: t("interventions.notInReport") };
  if (isFinished && !unit.outcome) return { tone: "neutral", label: t("inspections.notChecked") };
  if (
    isUnitToDo(unit) &&
    unit.blockers.every(({ reason }) => NOTE_BLOCKER_REASONS.includes(reason))
  ) {
    return { tone: "warning", label: t("interventions.noteNeeded") };
  }
  if (unit.outcome) {
    return { tone: OUTCOME_APPEARANCES[unit.outcome].tone, label: t(`outcomes.${unit.outcome}`) };
  }
  const { answeredCount, itemCount } = unit;
  return answeredCount > 0
    ? { label: t("interventions.unitProgress", { answeredCount, itemCount }) }
    : { tone: "neutral", label: t("interventions.filters.toDo") };
}

export const UnitRow = memo(function UnitRow({ unit, collaboratorName, isFinished, isUnsigned }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { equipment, outcome, answeredCount, itemCount } = unit;
  const isIncompleteDefect = outcome === "failed" && isUnitToDo(unit) && answeredCount < itemCount;
  return (
    <ListRow
      {...(OUTCOME_APPEARANCES[outcome] ?? { icon: getEquipmentIconName(equipment.type) })}
      title={equipment.type}
      subtitle={joinDetails(
        getEquipmentIdentifier(equipment),
        collaboratorName
          ? t("interventions.isOnUnit", { name: collaboratorName })
          : equipment.location,
        isIncompleteDefect && t("interventions.unitProgress", { answeredCount, itemCount }),
      )}
      trailing={
        collaboratorName && isUnitToDo(unit) ? (
          <Avatar name={collaboratorName} />
        ) : (
          <StatusChip {...getChipProps(t, unit, { isFinished, isUnsigned })} />
        )
      }
      onPress={() => navigation.navigate("Inspection", { inspectionId: unit.id })}
    >
      {!isFinished && (unit.hasUnrepairedDefect || unit.unfulfilledDeadline) && (
        <UnitReminders unit={unit} />
      )}
    </ListRow>
  );
});

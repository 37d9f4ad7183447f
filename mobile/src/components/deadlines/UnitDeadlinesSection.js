import { useTranslation } from "react-i18next";

import { setDeadlineFulfilled } from "../../actions/equipmentDeadlines";
import { isUnreachedOutcome } from "../../domain/checklists";
import { useAction } from "../../hooks/useAction";
import { useEquipmentDeadlines } from "../../queries/equipmentDeadlines";
import { useToday } from "../../queries/useToday";
import { CheckboxIcon, ListRow, RowCard, SectionHeader, Text } from "../common";
import { DueChip } from "./DueChip";

/** Lets the technician tick the further deadlines that this visit fulfils, even before they are due. */
export function UnitDeadlinesSection({ inspection, equipment, isEditable }) {
  const { t } = useTranslation();
  const today = useToday();
  const setFulfilled = useAction(setDeadlineFulfilled);
  const isFulfilled = ({ id }) => inspection.fulfilled_deadline_ids?.includes(id) ?? false;
  const deadlines = (useEquipmentDeadlines(equipment.id).data ?? []).filter(
    (deadline) => isFulfilled(deadline) || (isEditable && deadline.next_due),
  );
  if (deadlines.length === 0 || isUnreachedOutcome(inspection.outcome)) return null;

  function renderDeadline(deadline) {
    const isChecked = isFulfilled(deadline);
    const input = { inspectionId: inspection.id, deadlineId: deadline.id, isFulfilled: !isChecked };
    return (
      <ListRow
        key={deadline.id}
        role="checkbox"
        aria-checked={isChecked}
        title={deadline.label}
        subtitle={isChecked && t("furtherDeadlines.fulfilled")}
        leading={<CheckboxIcon isChecked={isChecked} />}
        trailing={
          isEditable && deadline.next_due && <DueChip dueDate={deadline.next_due} today={today} />
        }
        onPress={isEditable ? () => setFulfilled.run(input) : undefined}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t("furtherDeadlines.title")} />
      {isEditable && <Text variant="caption">{t("furtherDeadlines.tickHint")}</Text>}
      <RowCard>{deadlines.map(renderDeadline)}</RowCard>
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getDeadlineBucket } from "../../domain/dates";
import { isOfficeRole } from "../../domain/roles";
import { UNIT_STATE_TONES } from "../../domain/unitStates";
import { useFormat } from "../../hooks/useFormat";
import { useEquipmentDeadlines } from "../../queries/equipmentDeadlines";
import { useCurrentUser } from "../../queries/users";
import { useToday } from "../../queries/useToday";
import { joinDetails } from "../../utils/formatter";
import { ListRow, RowCard, SectionHeader, StatusChip, Text } from "../common";
import { DueChip } from "./DueChip";

function FurtherDeadlineRow({ deadline, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { interval_months: monthCount, last_done: lastDone, next_due: nextDue } = deadline;
  return (
    <ListRow
      icon="hourglass"
      tone={nextDue ? UNIT_STATE_TONES[getDeadlineBucket(nextDue, today)] : "neutral"}
      title={deadline.label}
      subtitle={joinDetails(
        monthCount
          ? t("furtherDeadlines.interval", { count: monthCount })
          : t("furtherDeadlines.once"),
        lastDone && t("equipment.lastDone", { date: formatDate(lastDone, "medium") }),
      )}
      trailing={
        nextDue ? (
          <DueChip dueDate={nextDue} today={today} />
        ) : (
          <StatusChip tone="neutral" label={t("common.done")} />
        )
      }
      onPress={onPress}
    />
  );
}

export function EquipmentDeadlinesSection({ equipment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = isOfficeRole(useCurrentUser()?.role);
  const { data: deadlines } = useEquipmentDeadlines(equipment.id);
  if (equipment.retired_on || !deadlines || (deadlines.length === 0 && !canEdit)) return null;

  const openForm = (deadlineId) =>
    navigation.navigate("DeadlineForm", { equipmentId: equipment.id, deadlineId });
  const addAction = { icon: "add", label: t("common.add"), onPress: () => openForm() };
  return (
    <>
      <SectionHeader title={t("furtherDeadlines.title")} action={canEdit && addAction} />
      {deadlines.length === 0 ? (
        <Text variant="caption">{t("furtherDeadlines.empty")}</Text>
      ) : (
        <RowCard>
          {deadlines.map((deadline) => (
            <FurtherDeadlineRow
              key={deadline.id}
              deadline={deadline}
              onPress={canEdit ? () => openForm(deadline.id) : undefined}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}

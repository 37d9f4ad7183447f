import { useNavigation } from "@react-navigation/native";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import { useTranslation } from "react-i18next";

import {
  Avatar,
  CardList,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  Row,
  StatusChip,
} from "../../../components/common";
import { RoundProgressBar } from "../../../components/rounds/RoundProgressBar";
import { RoundStatusChip } from "../../../components/rounds/RoundStatusChip";
import { useRoundText } from "../../../components/rounds/useRoundText";
import { useFormat } from "../../../hooks/useFormat";
import { useTheme } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

export function WeekList({ rounds, selectedDate, newRoundAction }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatTechnicians } = useRoundText();
  const listedRounds = rounds.filter((round) => !selectedDate || round.date === selectedDate);
  const sections = Object.entries(groupBy(listedRounds, "date")).map(([date, dayRounds]) => ({
    key: date,
    title: formatDate(date, "weekday"),
    detail: t("rounds.roundCount", { count: dayRounds.length }),
    items: sortBy(dayRounds, (round) => formatTechnicians(round.technician_ids)),
  }));
  return (
    <CardList
      sections={sections}
      sectionVariant="eyebrow"
      renderItem={(round) => <RoundRow round={round} />}
      empty={
        <EmptyState
          icon="calendar"
          title={t(selectedDate ? "rounds.week.emptyDayTitle" : "rounds.week.emptyTitle")}
          message={t("rounds.week.emptyMessage")}
          action={newRoundAction}
        />
      }
    />
  );
}

function RoundRow({ round }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStopSummary, formatTechnicians, listTechnicianNames } = useRoundText();
  const { spacing } = useTheme();
  const [firstName] = listTechnicianNames(round.technician_ids);
  const skippedCount = round.stops.filter((stop) => stop.state === "skipped").length;
  return (
    <ListRow
      title={formatTechnicians(round.technician_ids)}
      subtitle={joinDetails(round.name, formatStopSummary(round))}
      leading={
        firstName ? (
          <Avatar name={firstName} size="large" />
        ) : (
          <IconTile icon="person-add" tone="warning" />
        )
      }
      onPress={() => navigation.navigate("RoundDetail", { roundId: round.id })}
    >
      <Column gap="sm" style={{ paddingTop: spacing.sm }}>
        {round.status === "in_progress" && <RoundProgressBar round={round} />}
        <Row gap="xs" isWrapping>
          <RoundStatusChip status={round.status} />
          {skippedCount > 0 && (
            <StatusChip tone="warning" label={t("rounds.week.skipped", { skippedCount })} />
          )}
        </Row>
      </Column>
    </ListRow>
  );
}

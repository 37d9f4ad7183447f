import { useNavigation } from "@react-navigation/native";
import sortBy from "lodash/sortBy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Icon, Text, Touchable } from "../../../components/common";
import { VirtualList } from "../../../components/common/VirtualList";
import { RoundProgressBar } from "../../../components/rounds/RoundProgressBar";
import { ROUND_STATUS_APPEARANCES } from "../../../components/rounds/RoundStatusChip";
import { useRoundText } from "../../../components/rounds/useRoundText";
import { useFormat } from "../../../hooks/useFormat";
import { useUsersById } from "../../../queries/users";
import { createUseStyles, useTheme } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

/** Lists every active technician and any other member with a round, then the unassigned rounds. */
function buildRows(users, rounds, unassignedName) {
  const memberRows = sortBy(users, "name")
    .map((user) => ({
      technicianId: user.id,
      name: user.name,
      isTechnician: user.active && user.role === "technician",
      rounds: rounds.filter((round) => round.technician_ids.includes(user.id)),
    }))
    .filter((row) => row.isTechnician || row.rounds.length > 0);
  const unassignedRounds = rounds.filter((round) => round.technician_ids.length === 0);
  return [...memberRows, { name: unassignedName, rounds: unassignedRounds }];
}

export function WeekGrid({ dates, rounds, today }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const rows = buildRows(Object.values(useUsersById()), rounds, t("rounds.unassigned"));

  function renderRow({ item: row }) {
    return (
      <View style={styles.row}>
        <View style={styles.nameCell}>
          {Boolean(row.technicianId) && <Avatar name={row.name} />}
          <Text variant="captionStrong" numberOfLines={3}>
            {row.name}
          </Text>
        </View>
        {dates.map((date) => (
          <DayCell key={date} row={row} date={date} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.nameCell} />
        {dates.map((date) => (
          <View key={date} style={[styles.cell, styles.dateCell, date === today && styles.today]}>
            <Text
              variant="chip"
              align="center"
              color={date === today ? "brandText" : "textSecondary"}
            >
              {formatDate(date, "weekdayShort")}
            </Text>
          </View>
        ))}
      </View>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.technicianId ?? "unassigned"}
      />
    </View>
  );
}

function DayCell({ row, date }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const rounds = row.rounds.filter((round) => round.date === date);
  const cellLabel = joinDetails(row.name, formatDate(date, "weekday"));
  return (
    <View style={styles.cell}>
      {rounds.map((round) => (
        <RoundTile key={round.id} round={round} cellLabel={cellLabel} />
      ))}
      {rounds.length === 0 && (
        <Touchable
          accessibilityLabel={joinDetails(t("rounds.editor.newTitle"), cellLabel)}
          onPress={() =>
            navigation.navigate("RoundEditor", { date, technicianId: row.technicianId })
          }
          style={styles.addTarget}
        >
          <Icon name="add" color="inputBorder" />
        </Touchable>
      )}
    </View>
  );
}

function RoundTile({ round, cellLabel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStopSummary } = useRoundText();
  const { tone, icon } = ROUND_STATUS_APPEARANCES[round.status];
  const { fill } = useTheme().tones[tone];
  const title = round.name ?? round.stops[0]?.site.name ?? t("rounds.round");
  const summary = formatStopSummary(round);
  return (
    <Touchable
      accessibilityLabel={joinDetails(
        cellLabel,
        title,
        t(`rounds.status.${round.status}`),
        summary,
      )}
      onPress={() => navigation.navigate("RoundDetail", { roundId: round.id })}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Icon name={icon} size="small" tone={tone} />
      <Text variant="chip" color="textPrimary" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" tone={tone}>
        {summary}
      </Text>
      {round.status === "in_progress" && <RoundProgressBar round={round} />}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  grid: {
    flex: 1,
    marginHorizontal: spacing.page,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  row: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.divider },
  nameCell: { width: 104, justifyContent: "center", gap: spacing.xs, padding: spacing.md },
  cell: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderStartWidth: 1,
    borderColor: colors.divider,
  },
  dateCell: { justifyContent: "center", paddingVertical: spacing.md },
  today: { backgroundColor: colors.brandTint },
  addTarget: { flex: 1, minHeight: 88, alignItems: "center", justifyContent: "center" },
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm, borderRadius: radii.small },
}));

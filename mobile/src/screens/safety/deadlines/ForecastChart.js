import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, SectionHeader, Text } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";
import { useMonthlyDueCounts } from "../../../queries/deadlines";
import { createUseStyles } from "../../../styles";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

function MonthBar({ month, dueCount, maxCount }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dueCount) / maxCount);
  // A column is three characters wide.
  const countText =
    dueCount < 1000
      ? formatNumber(dueCount)
      : t("deadlines.forecast.thousands", { number: Math.round(dueCount / 1000) });
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${formatDate(month, "month")}: ${formatNumber(dueCount)}`}
      style={styles.column}
    >
      {dueCount > 0 && (
        <Text variant="tabLabel" color="textPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {countText}
        </Text>
      )}
      <View style={[styles.bar, dueCount === 0 && styles.emptyBar, { height }]} />
      <Text variant="tabLabel" color="textSecondary">
        {formatDate(month, "monthNarrow")}
      </Text>
    </View>
  );
}

/** How many deadlines fall into each of the next 12 months. */
export function ForecastChart({ today, filter }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { data: months } = useMonthlyDueCounts({ today, filter });
  if (!months) return null;
  const maxCount = Math.max(1, ...months.map(({ dueCount }) => dueCount));
  const lastMonth = formatDate(months.at(-1).month, "month");
  return (
    <>
      <SectionHeader title={t("deadlines.forecast.title")} />
      <Card>
        <Text variant="caption">{t("deadlines.forecast.caption", { lastMonth })}</Text>
        <View style={styles.chart}>
          {months.map((month) => (
            <MonthBar key={month.month} {...month} maxCount={maxCount} />
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  bar: { width: "70%", borderRadius: spacing.xs, backgroundColor: colors.brand },
  emptyBar: { backgroundColor: colors.divider },
}));

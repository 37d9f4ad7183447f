import countBy from "lodash/countBy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Row, Text, Touchable } from "../../../components/common";
import { parseDateOnly } from "../../../domain/dates";
import { getWeekday } from "../../../domain/planPeriods";
import { useFormat } from "../../../hooks/useFormat";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

/** Filters the week to one day; pressing that day again shows them all. A dot marks rounds. */
export function DayStrip({ dates, rounds, today, selectedDate, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const roundCountByDate = countBy(rounds, "date");

  function renderDay(date) {
    const isSelected = date === selectedDate;
    const roundCount = roundCountByDate[date] ?? 0;
    const highlightColor = isSelected ? "onBrand" : date === today && "brandText";
    return (
      <Touchable
        key={date}
        accessibilityLabel={joinDetails(
          formatDate(date, "weekday"),
          t("rounds.roundCount", { count: roundCount }),
        )}
        aria-selected={isSelected}
        onPress={() => onChange(isSelected ? null : date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
      >
        <Text
          variant="chip"
          color={highlightColor || "textSecondary"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(`rounds.weekdays.${getWeekday(date)}`)}
        </Text>
        <Text variant="rowTitle" color={highlightColor || "textPrimary"} numberOfLines={1}>
          {parseDateOnly(date).getDate()}
        </Text>
        <View
          style={[styles.dot, roundCount > 0 && (isSelected ? styles.onBrandDot : styles.brandDot)]}
        />
      </Touchable>
    );
  }

  return <Row gap="xxs">{dates.map(renderDay)}</Row>;
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  day: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  today: { backgroundColor: colors.brandTint },
  selectedDay: { backgroundColor: colors.brand },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  brandDot: { backgroundColor: colors.brandText },
  onBrandDot: { backgroundColor: colors.onBrand },
}));

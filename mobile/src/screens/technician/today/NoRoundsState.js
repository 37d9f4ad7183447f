import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";

export function NoRoundsState({ nextRoundDate, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();

  if (nextRoundDate) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="calendar"
        title={t("rounds.today.nothingToday")}
        message={t("rounds.today.nextRoundOn", { date: formatDate(nextRoundDate, "weekday") })}
        action={{
          label: t("rounds.upcoming.title"),
          onPress: () => navigation.navigate("UpcomingRounds"),
        }}
      />
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      icon="today"
      title={t("rounds.today.emptyTitle")}
      message={t("rounds.today.emptyMessage")}
      secondaryAction={{
        icon: "business-outline",
        label: t("rounds.today.browseSites"),
        onPress: () => navigation.navigate("Sites"),
      }}
    />
  );
}

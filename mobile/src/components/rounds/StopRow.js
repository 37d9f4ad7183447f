import { useTranslation } from "react-i18next";

import { isStopFinished } from "../../domain/stops";
import { joinDetails } from "../../utils/formatter";
import { IconTile, ListRow, StatusChip, Text } from "../common";
import { useRoundText } from "./useRoundText";

export const STOP_STATE_APPEARANCES = {
  planned: { tone: "neutral" },
  next: { tone: "brand" },
  in_progress: { tone: "brand", icon: "construct" },
  awaiting_signature: { tone: "warning", icon: "create" },
  closed: { tone: "success", icon: "checkmark" },
  skipped: { tone: "warning", icon: "play-skip-forward" },
};

export function StopRow({ stop, number, isNext, userLocation, onPress }) {
  const { t } = useTranslation();
  const { formatWindow, formatDistanceTo } = useRoundText();
  const state = isNext && stop.state === "planned" ? "next" : stop.state;
  const { tone, icon } = STOP_STATE_APPEARANCES[state];
  const timeWindow =
    formatWindow(stop) ?? (isStopFinished(stop.state) ? null : t("rounds.anyTime"));
  return (
    <ListRow
      title={stop.site.name}
      subtitle={joinDetails(timeWindow, formatDistanceTo(stop.site, userLocation))}
      leading={<IconTile icon={icon} text={number} tone={icon ? tone : "brand"} />}
      trailing={<StatusChip label={t(`rounds.stopState.${state}`)} tone={tone} />}
      onPress={onPress}
    >
      {state === "skipped" && (
        <Text variant="caption" tone="warning" numberOfLines={2}>
          {stop.skip_reason}
        </Text>
      )}
    </ListRow>
  );
}

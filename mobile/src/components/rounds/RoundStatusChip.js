import { useTranslation } from "react-i18next";

import { StatusChip } from "../common";

export const ROUND_STATUS_APPEARANCES = {
  planned: { tone: "neutral", icon: "calendar-outline" },
  in_progress: { tone: "brand", icon: "construct-outline" },
  done: { tone: "success", icon: "checkmark" },
};

export function RoundStatusChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`rounds.status.${status}`)} {...ROUND_STATUS_APPEARANCES[status]} />;
}

import { useTranslation } from "react-i18next";

import { StatusChip } from "../common";

const SEND_STATE_APPEARANCES = {
  unsent: { tone: "neutral", icon: "mail-outline" },
  queued: { tone: "warning", icon: "time-outline" },
  sent: { tone: "success", icon: "checkmark" },
  failed: { tone: "error", icon: "alert-circle-outline" },
};

/** @param {{ sendState: "unsent" | "queued" | "sent" | "failed" }} props */
export function SendStateChip({ sendState }) {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`documents.sendStates.${sendState}`)}
      {...SEND_STATE_APPEARANCES[sendState]}
    />
  );
}

import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { useSyncStatus } from "../../queries/syncState";
import { createUseStyles } from "../../styles";
import { Column, Row, Text } from "../common";
import { SendStateChip } from "./SendStateChip";

function getExplanationKey(delivery, isOnline) {
  if (delivery.send_state === "failed") return `documents.deliveryErrors.${delivery.error_code}`;
  if (delivery.send_state === "sent") return null;
  if (!isOnline) return "documents.queuedOffline";
  return delivery.attempt_count > 1 ? "documents.retrying" : null;
}

/** One mailing in a RowCard: its recipients, its state and why it has not been sent. */
export function DeliveryRow({ delivery }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const explanationKey = getExplanationKey(delivery, isOnline);
  return (
    <Column gap="xs" style={styles.row}>
      <Row isSpread isWrapping>
        <Text variant="caption">{formatDateTime(delivery.sent_at ?? delivery.created_at)}</Text>
        <SendStateChip sendState={delivery.send_state} />
      </Row>
      <Text variant="label">{delivery.recipients.join("\n")}</Text>
      {explanationKey && (
        <Text variant="caption" tone={delivery.send_state === "failed" ? "error" : undefined}>
          {t(explanationKey)}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ row: { paddingVertical: spacing.md } }));

import { useTranslation } from "react-i18next";

import { Card, Column, IconTile, Row, Text } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";

/** Says when and how a closed or cancelled intervention ended. */
export function FinishedCard({ intervention, report }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isClosed = intervention.status === "closed";
  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={isClosed ? "lock-closed" : "close"}
          tone={isClosed ? "success" : "neutral"}
        />
        <Column isFlexible gap="xxs">
          <Text variant="rowTitle">
            {report
              ? t("interventions.signedBy", { name: report.signer_name })
              : t(`interventionStatuses.${intervention.status}`)}
          </Text>
          {intervention.closed_at && (
            <Text variant="caption">{formatDateTime(intervention.closed_at)}</Text>
          )}
        </Column>
      </Row>
      <Text variant="caption">{t("interventions.finishedHint")}</Text>
    </Card>
  );
}

import { useTranslation } from "react-i18next";

import { Card, Divider, Row, StatusChip, Text } from "../../../components/common";
import { DEFECT_STATUS_APPEARANCES, SeverityChip } from "../../../components/deadlines/DefectRow";
import { PhotoThumbnail } from "../../../components/media/PhotoThumbnail";
import { getDefectStatus } from "../../../domain/defects";
import { useFormat } from "../../../hooks/useFormat";
import { useOrganisation, useUsersById } from "../../../queries/users";
import { joinDetails } from "../../../utils/formatter";

export function DefectSummary({ defect }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const usersById = useUsersById();
  const timeZone = useOrganisation()?.time_zone;
  const status = getDefectStatus(defect);
  const describeEvent = (key, timestamp, userId) =>
    joinDetails(t(key, { date: formatDateTime(timestamp, timeZone) }), usersById[userId]?.name);

  return (
    <Card>
      <Row isWrapping>
        <StatusChip
          {...DEFECT_STATUS_APPEARANCES[status]}
          label={t(`defects.statuses.${status}`)}
        />
        <SeverityChip severity={defect.severity} />
      </Row>
      <Text selectable variant="rowTitle">
        {defect.description}
      </Text>
      {defect.photo_ids.length > 0 && (
        <Row isWrapping>
          {defect.photo_ids.map((photoId, index) => (
            <PhotoThumbnail
              key={photoId}
              attachmentId={photoId}
              label={t("inspections.photoLabel", { number: index + 1 })}
            />
          ))}
        </Row>
      )}
      <Divider />
      <Text variant="caption">
        {describeEvent("defects.raisedOn", defect.raised_at, defect.raised_by)}
      </Text>
      {defect.resolved_at && (
        <Text variant="caption">
          {describeEvent("defects.closedOn", defect.resolved_at, defect.dismissed_by)}
        </Text>
      )}
      {defect.dismissal_reason && <Text>{defect.dismissal_reason}</Text>}
    </Card>
  );
}

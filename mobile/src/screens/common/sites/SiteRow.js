import { useTranslation } from "react-i18next";

import { ListRow, Row, StatusChip } from "../../../components/common";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

export function SiteRow({ site, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { overdue_count: overdueCount, defective_count: defectiveCount } = site;
  const summary = site.retired_on
    ? t("retirement.retired")
    : t("sites.unitCount", { count: site.equipment_count });
  return (
    <ListRow
      recordId={site.id}
      icon={site.retired_on ? "archive" : "business"}
      tone={site.retired_on ? "neutral" : "brand"}
      title={site.name}
      subtitle={joinDetails(summary, site.address)}
      onPress={onPress}
    >
      {overdueCount + defectiveCount > 0 && (
        <Row isWrapping gap="xs" style={styles.chips}>
          {overdueCount > 0 && (
            <StatusChip
              tone="error"
              icon="alarm-outline"
              label={t("sites.overdueCount", { count: overdueCount })}
            />
          )}
          {defectiveCount > 0 && (
            <StatusChip
              tone="error"
              icon="flag-outline"
              label={t("sites.defectCount", { count: defectiveCount })}
            />
          )}
        </Row>
      )}
    </ListRow>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ chips: { paddingTop: spacing.xs } }));

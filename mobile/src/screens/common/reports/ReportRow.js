import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, Row, StatusChip } from "../../../components/common";
import { SendStateChip } from "../../../components/documents/SendStateChip";
import { useFormat } from "../../../hooks/useFormat";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

/** `report` is a row of `listReports`. */
export function ReportRow({ report }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { failed_count: failedCount, unreached_count: unreachedCount } = report;
  return (
    <ListRow
      recordId={report.id}
      icon="document-text"
      title={report.site_name ?? t("reportDocument.title")}
      subtitle={joinDetails(formatDate(report.signed_at, "short"), report.signer_name)}
      onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
    >
      <Row isWrapping gap="xs" style={styles.chips}>
        <SendStateChip sendState={report.send_state} />
        {failedCount > 0 && (
          <StatusChip
            tone="error"
            icon="flag-outline"
            label={t("reports.defectCount", { count: failedCount })}
          />
        )}
        {unreachedCount > 0 && (
          <StatusChip
            tone="warning"
            icon="remove-circle-outline"
            label={t("reports.unreached", { unitCount: unreachedCount })}
          />
        )}
        {report.is_additional && (
          <StatusChip tone="warning" icon="copy-outline" label={t("reports.additionalTitle")} />
        )}
      </Row>
    </ListRow>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ chips: { marginTop: spacing.xs } }));

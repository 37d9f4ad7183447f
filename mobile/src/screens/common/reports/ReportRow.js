import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, Text } from "../../../components/common";
import { SendStateChip } from "../../../components/documents/SendStateChip";
import { useFormat } from "../../../hooks/useFormat";
import { joinDetails } from "../../../utils/formatter";

function getTone(report) {
  if (report.failed_count > 0) return "error";
  return report.unreached_count > 0 || report.is_additional ? "warning" : "brand";
}

/** `report` is a row of `listReports`. */
export function ReportRow({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const tone = getTone(report);
  const findings = joinDetails(
    report.failed_count > 0 && t("reports.defectCount", { count: report.failed_count }),
    report.unreached_count > 0 && t("reports.unreached", { unitCount: report.unreached_count }),
    report.is_additional && t("reports.additionalTitle"),
  );
  return (
    <ListRow
      icon="document-text"
      tone={tone}
      title={report.site_name ?? t("reportDocument.title")}
      subtitle={joinDetails(formatDate(report.signed_at, "short"), report.signer_name)}
      trailing={<SendStateChip sendState={report.send_state} />}
      onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
    >
      {Boolean(findings) && (
        <Text variant="captionStrong" tone={tone}>
          {findings}
        </Text>
      )}
    </ListRow>
  );
}

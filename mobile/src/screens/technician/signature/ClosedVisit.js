import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ListRow, Row, RowCard, Screen } from "../../../components/common";
import { IssuedInvoiceRow } from "../../../components/documents/IssuedInvoiceRow";
import { SendStateChip } from "../../../components/documents/SendStateChip";
import { useFormat } from "../../../hooks/useFormat";
import { useLeaveVisitAction } from "../../../hooks/useLeaveVisitAction";
import { useDeliveries } from "../../../queries/deliveries";
import { useReport } from "../../../queries/reports";

const COLLECTION_ROUTE = "CollectPayment";

function DocumentRows({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatList } = useFormat();
  const delivery = useDeliveries(report.id).data?.[0];
  const { invoice } = report;
  return (
    <RowCard>
      <ListRow
        icon="document-text"
        title={t("reports.report")}
        subtitle={delivery && formatList(delivery.recipients)}
        onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
      >
        <Row>
          <SendStateChip sendState={delivery?.send_state ?? "unsent"} />
        </Row>
      </ListRow>
      {invoice && <IssuedInvoiceRow invoice={invoice} />}
    </RowCard>
  );
}

/** Confirms the closing and offers what follows: `nextRoute`, the payment or the next stop. */
export function ClosedVisit({ visit, nextRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportQuery = useReport(visit.closingReport.id);
  const roundId = visit.round?.id;
  const leaveAction = useLeaveVisitAction(roundId);
  const isPaymentDue = ["issued", "partly_paid"].includes(reportQuery.data?.invoice?.status);

  function getMainAction() {
    const openRoute = (routeName) => () =>
      navigation.replace(routeName, { interventionId: visit.intervention.id, roundId });
    if (nextRoute && nextRoute !== COLLECTION_ROUTE) {
      return { label: t("common.continue"), onPress: openRoute(nextRoute) };
    }
    if (!isPaymentDue) return null;
    const onPress = openRoute(COLLECTION_ROUTE);
    return { label: t("signature.collectPayment"), icon: "cash-outline", onPress };
  }

  const mainAction = getMainAction();
  const footer = (
    <>
      {mainAction && <Button variant="secondary" {...leaveAction} icon={undefined} />}
      <Button isFlexible {...(mainAction ?? leaveAction)} />
    </>
  );
  return (
    <Screen
      isNarrow
      title={t("signature.title")}
      subtitle={visit.site.name}
      query={reportQuery}
      footer={footer}
    >
      {(report) => (
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t("signature.closedTitle")}
          message={t("signature.closedMessage", { signerName: report.signer_name })}
        >
          <DocumentRows report={report} />
        </EmptyState>
      )}
    </Screen>
  );
}

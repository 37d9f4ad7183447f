import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { billInFollowUp } from "../../../actions/attention";
import { Divider, KeyValueRow, ListRow, showToast } from "../../../components/common";
import { useMoneyFormat } from "../../../components/money/useMoneyFormat";
import { calculateLineMinor } from "../../../domain/invoices";
import { useFormat } from "../../../hooks/useFormat";
import { useInterventionInvoice } from "../../../queries/invoices";
import { AttentionGroup } from "./AttentionGroup";
import { useGroupCaption } from "./useGroupCaption";

function VisitRow({ icon, group }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={group.site_name}
      subtitle={useGroupCaption(group)}
      onPress={() => navigation.navigate("Intervention", { interventionId: group.intervention_id })}
    />
  );
}

/** Parts and time that reached the server but were not in the signed report. */
export function UnbilledWork({ group, onSettle }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const formatAmount = useMoneyFormat();
  const { lines, labour_minutes: labourMinutes } = group.content;

  const billAction = {
    icon: "receipt-outline",
    label: t("attention.bill"),
    onPress: () =>
      onSettle({
        title: t("attention.bill"),
        message: t("attention.billMessage"),
        defaultNote: t("attention.billNote"),
        action: (store, note) => billInFollowUp(store, { group, note }),
        onSaved: () => showToast(t("attention.billToast"), "success"),
      }),
  };
  return (
    <AttentionGroup
      group={group}
      explanation={t("attention.unbilledExplanation")}
      actions={[billAction]}
      onSettle={onSettle}
    >
      <VisitRow icon="cart" group={group} />
      <Divider />
      {lines.map((line) => (
        <KeyValueRow
          key={line.id}
          label={t("orders.line", { qty: line.qty, name: line.name })}
          value={formatAmount(calculateLineMinor(line))}
        />
      ))}
      {labourMinutes > 0 && (
        <KeyValueRow label={t("billing.labour")} value={formatDuration(labourMinutes)} />
      )}
    </AttentionGroup>
  );
}

/** A second signature on a visit that a colleague had closed. */
export function AdditionalReport({ group, onSettle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useMoneyFormat();
  const { data: invoice } = useInterventionInvoice(group.intervention_id);
  const { report_id: reportId, signer_name: signerName, billing } = group.content;

  const compareAction = {
    variant: "tinted",
    icon: "document-text-outline",
    label: t("attention.openSecondReport"),
    onPress: () => navigation.navigate("ReportDetail", { reportId }),
  };
  return (
    <AttentionGroup
      group={group}
      explanation={t("reports.additionalMessage")}
      actions={[compareAction]}
      onSettle={onSettle}
    >
      <VisitRow icon="create" group={group} />
      <Divider />
      <KeyValueRow label={t("attention.signedBy")} value={signerName} />
      <KeyValueRow
        label={t("attention.signedTotal")}
        value={formatAmount(billing?.total_minor ?? 0)}
      />
      <KeyValueRow
        label={t("attention.invoicedTotal")}
        value={formatAmount(invoice?.total_minor ?? 0)}
      />
    </AttentionGroup>
  );
}

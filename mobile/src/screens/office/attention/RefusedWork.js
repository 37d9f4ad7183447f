import { useNavigation } from "@react-navigation/native";
import uniq from "lodash/uniq";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { recordRefusedCollection } from "../../../actions/attention";
import { Button, Divider, ListRow } from "../../../components/common";
import { METHOD_ICONS } from "../../../components/money/CollectionRow";
import { InvoiceRow } from "../../../components/money/InvoiceRow";
import { useMoneyFormat } from "../../../components/money/useMoneyFormat";
import { EntryRow } from "../../../components/sync/EntryRow";
import { useFormat } from "../../../hooks/useFormat";
import { useInterventionInvoice } from "../../../queries/invoices";
import { useRow } from "../../../queries/storeQuery";
import { useUsersById } from "../../../queries/users";
import { getErrorMessage } from "../../../utils/errorMessages";
import { joinDetails } from "../../../utils/formatter";
import { AttentionGroup } from "./AttentionGroup";
import { useGroupCaption } from "./useGroupCaption";

const COLLAPSED_ENTRY_COUNT = 2;

/** The server's error speaks to whoever did the work; the office has its own words for some. */
function explainRefusal({ code, details }, t) {
  return t(`attention.refusals.${code}`, { defaultValue: getErrorMessage({ code, details }) });
}

/** Money that was taken although the server could not put it on the invoice. */
export function RefusedCollection({ group, onSettle }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const collector = useUsersById()[group.user_id];
  const { data: invoice } = useInterventionInvoice(group.intervention_id);
  const formatAmount = useMoneyFormat(invoice?.currency);
  const { payload: payment, error } = group.content;
  const amountMinor = Math.min(payment.amount_minor, invoice?.outstanding_minor ?? 0);
  const excessMinor = payment.amount_minor - amountMinor;
  const amounts = { amount: formatAmount(amountMinor), excess: formatAmount(excessMinor) };

  const recordAction = amountMinor > 0 && {
    icon: "cash-outline",
    label: t("attention.record", amounts),
    onPress: () =>
      onSettle({
        title: t("attention.record", amounts),
        message: t(excessMinor > 0 ? "attention.recordPart" : "attention.recordAll", amounts),
        defaultNote: t(excessMinor > 0 ? "attention.partNote" : "attention.allNote", amounts),
        action: (store, note) =>
          recordRefusedCollection(store, { group, note, invoice, amountMinor }),
      }),
  };
  return (
    <AttentionGroup
      group={group}
      explanation={explainRefusal(error, t)}
      actions={[recordAction]}
      onSettle={onSettle}
    >
      <ListRow
        icon={METHOD_ICONS[payment.method]}
        tone="warning"
        title={joinDetails(
          formatAmount(payment.amount_minor),
          t(`collections.methods.${payment.method}`),
        )}
        subtitle={joinDetails(
          collector?.name,
          formatDateTime(payment.collected_at),
          payment.reference,
        )}
      />
      {invoice && (
        <>
          <Divider />
          <InvoiceRow invoice={invoice} />
        </>
      )}
    </AttentionGroup>
  );
}

function convertToEntry({ id, created_at: createdAt, content }) {
  const { table, row_id: rowId, op, payload } = content;
  return { id, table, rowId, op, payload, createdAt };
}

/** Answers, parts, time and the like that one member's device could not add to one visit. */
export function RefusedEntries({ group, onSettle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { items, intervention_id: interventionId, site_id: siteId } = group;
  const { data: intervention } = useRow("interventions", interventionId);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ENTRY_COUNT);
  const explanations = uniq(items.map(({ content }) => explainRefusal(content.error, t)));

  const followUpAction = intervention?.status === "closed" && {
    variant: "tinted",
    icon: "git-branch-outline",
    label: t("attention.startFollowUp"),
    onPress: () => navigation.navigate("NewIntervention", { siteId, followUpOfId: interventionId }),
  };
  return (
    <AttentionGroup
      group={group}
      explanation={explanations.join("\n")}
      actions={[followUpAction]}
      onSettle={onSettle}
    >
      <ListRow
        icon="close-circle"
        tone="error"
        title={group.site_name ?? t("attention.fieldWork")}
        subtitle={useGroupCaption(group)}
        onPress={intervention && (() => navigation.navigate("Intervention", { interventionId }))}
      />
      <Divider />
      {shownItems.map((item) => (
        <EntryRow key={item.id} showsContent tone="neutral" entry={convertToEntry(item)} />
      ))}
      {shownItems.length < items.length && (
        <Button
          variant="text"
          label={t("attention.showAll", { total: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </AttentionGroup>
  );
}

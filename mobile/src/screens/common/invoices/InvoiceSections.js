import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  Column,
  KeyValueRow,
  ListRow,
  RowCard,
  SectionHeader,
  Text,
} from "../../../components/common";
import { CollectionRow } from "../../../components/money/CollectionRow";
import { BilledWorkCard } from "../../../components/money/PricedRows";
import { useMoneyFormat } from "../../../components/money/useMoneyFormat";
import { useFormat } from "../../../hooks/useFormat";
import { useUsersById } from "../../../queries/users";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

export function ChargesSection({ invoice }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const formatAmount = useMoneyFormat(invoice.currency);
  const taxLabel = t("billing.tax", { rate: formatNumber(invoice.tax_rate_pct) });
  return (
    <>
      <SectionHeader title={t("invoices.charges")} />
      <BilledWorkCard billing={invoice}>
        <Column gap="sm" style={styles.totals}>
          <KeyValueRow label={t("billing.net")} value={formatAmount(invoice.net_minor)} />
          <KeyValueRow label={taxLabel} value={formatAmount(invoice.tax_minor)} />
          <KeyValueRow
            isTotal
            label={t("billing.total")}
            value={formatAmount(invoice.total_minor)}
          />
        </Column>
      </BilledWorkCard>
    </>
  );
}

export function PaymentsSection({ invoice, collections }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const usersById = useUsersById();
  if (collections.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("invoices.payments")} />
      <RowCard>
        {collections.map((collection) => (
          <CollectionRow
            key={collection.id}
            collection={collection}
            currency={invoice.currency}
            title={t(`collections.methods.${collection.method}`)}
            subtitle={joinDetails(
              formatDate(collection.collected_at, "short"),
              usersById[collection.collected_by]?.name,
              collection.reference,
            )}
          />
        ))}
      </RowCard>
    </>
  );
}

export function CreditNotesSection({ invoice, creditNotes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useMoneyFormat(invoice.currency);
  if (creditNotes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("creditNotes.title")} />
      <RowCard>
        {creditNotes.map((creditNote) => (
          <ListRow
            key={creditNote.id}
            icon="arrow-undo"
            tone="warning"
            title={creditNote.number ?? t("reports.numberPending")}
            subtitle={creditNote.reason}
            trailing={<Text variant="rowTitle">{formatAmount(creditNote.total_minor)}</Text>}
            onPress={() => navigation.navigate("CreditNoteDetail", { creditNoteId: creditNote.id })}
          />
        ))}
      </RowCard>
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ totals: { paddingVertical: spacing.md } }));

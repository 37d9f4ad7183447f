import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { setInterventionBillable } from "../../actions/interventions";
import { addPartLine } from "../../actions/partLines";
import { buildEstimatePdfSource } from "../../documents/money/pdfSources";
import { buildBilling, hasRates } from "../../domain/billing";
import { isUnfinished } from "../../domain/interventions";
import { useAction } from "../../hooks/useAction";
import { useLabour } from "../../hooks/useLabour";
import { usePartLines } from "../../queries/parts";
import { useRow } from "../../queries/storeQuery";
import { useOrganisation } from "../../queries/users";
import {
  Banner,
  Card,
  EmptyState,
  IconButton,
  QueryState,
  Row,
  RowCard,
  SectionHeader,
} from "../common";
import { PdfButtons } from "../documents/PdfButtons";
import { SwitchField } from "../forms";
import { BillingTotalsCard } from "./BillingTotalsCard";
import { CollectPaymentButton } from "./CollectPaymentButton";
import { InterventionOrders, SubmitOrderButton } from "./InterventionOrders";
import { PartLineRow } from "./PartLineRow";
import { PartLineSheet } from "./PartLineSheet";
import { PartSearch } from "./PartSearch";
import { LabourRow } from "./PricedRows";

/** The running estimate, or null for a visit that is finished or not billable. */
function useEstimate(intervention, site, partLines) {
  const organisation = useOrganisation();
  const { timeEntries, now } = useLabour(intervention.id);
  if (!site || !intervention.is_billable || !isUnfinished(intervention)) return null;
  if (!hasRates(organisation)) return null;
  return buildBilling({ organisation, site, partLines, timeEntries, now });
}

function AddPartField({ interventionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = useAction(addPartLine);
  const scanButton = (
    <IconButton
      icon="barcode-outline"
      variant="plain"
      label={t("parts.scan")}
      onPress={() => navigation.navigate("Scanner", { purpose: "part", interventionId })}
    />
  );
  return (
    <PartSearch trailing={scanButton} onSelect={(part) => add.run({ interventionId, part })} />
  );
}

function BillableSwitch({ intervention }) {
  const { t } = useTranslation();
  const setBillable = useAction(setInterventionBillable);
  return (
    <Card>
      <SwitchField
        label={t("parts.chargeVisit")}
        hint={t("parts.chargeVisitHint")}
        value={intervention.is_billable}
        onChange={(isBillable) => setBillable.run({ interventionId: intervention.id, isBillable })}
      />
    </Card>
  );
}

function PartsContent({ intervention, isEditable, lines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: site } = useRow("sites", intervention.site_id);
  const estimate = useEstimate(intervention, site, lines);
  const [editedLine, setEditedLine] = useState(null);
  const hasUnorderedLines = lines.some((line) => !line.order_id);

  return (
    <>
      {isEditable && <AddPartField interventionId={intervention.id} />}
      {lines.length === 0 && (
        <EmptyState
          isCompact
          icon="construct-outline"
          title={t("parts.noLinesTitle")}
          message={isEditable ? t("parts.noLinesMessage") : undefined}
        />
      )}
      {(lines.length > 0 || estimate) && (
        <RowCard>
          {lines.map((line) => (
            <PartLineRow key={line.id} line={line} onEdit={isEditable ? setEditedLine : null} />
          ))}
          {estimate && (
            <LabourRow billing={estimate} onPress={() => navigation.setParams({ tab: "time" })} />
          )}
        </RowCard>
      )}
      {estimate && <BillingTotalsCard title={t("billing.estimate")} billing={estimate} />}
      {!intervention.is_billable && <Banner message={t("parts.visitNotBillable")} />}
      {isEditable && hasUnorderedLines && <SubmitOrderButton intervention={intervention} />}
      <CollectPaymentButton intervention={intervention} isEditable={isEditable} />
      {isEditable && <BillableSwitch intervention={intervention} />}
      {estimate?.total_minor > 0 && (
        <>
          <SectionHeader title={t("parts.estimateForCustomer")} />
          <Row gap="md">
            <PdfButtons
              openVariant="tinted"
              pdfSource={buildEstimatePdfSource({ billing: estimate, site })}
            />
          </Row>
        </>
      )}
      <InterventionOrders interventionId={intervention.id} />
      {editedLine && <PartLineSheet line={editedLine} onClose={() => setEditedLine(null)} />}
    </>
  );
}

export function PartsTab({ intervention, isEditable }) {
  return (
    <QueryState query={usePartLines(intervention.id)}>
      {(lines) => (
        <PartsContent intervention={intervention} isEditable={isEditable} lines={lines} />
      )}
    </QueryState>
  );
}

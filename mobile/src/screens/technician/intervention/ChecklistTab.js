import { useIsFocused, useNavigation } from "@react-navigation/native";
import groupBy from "lodash/groupBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { openInspection } from "../../../actions/inspections";
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  NoMatchState,
  QueryState,
} from "../../../components/common";
import { SiteDefectsCard } from "../../../components/deadlines/SiteDefectsCard";
import { EquipmentPickerSheet } from "../../../components/forms/EquipmentPicker";
import { CollectPaymentButton } from "../../../components/money/CollectPaymentButton";
import { filterUnits } from "../../../domain/inspections";
import { isUnfinished } from "../../../domain/interventions";
import { canReadPrices } from "../../../domain/roles";
import { useAction } from "../../../hooks/useAction";
import { useUnits } from "../../../queries/inspections";
import { useClosingReport } from "../../../queries/interventions";
import { useSyncStatus } from "../../../queries/syncState";
import { useCurrentUser } from "../../../queries/users";
import { ChecklistToolbar } from "./ChecklistToolbar";
import { FinishedCard } from "./FinishedCard";
import { ProgressCard } from "./ProgressCard";
import { RelatedRecords } from "./RelatedRecords";
import { UnitFilters } from "./UnitFilters";
import { UnitRow } from "./UnitRow";

const NO_FILTER = { filterName: null, searchText: "" };

function groupBySystem(units) {
  return Object.entries(groupBy(units, "equipment.system_id")).map(([key, items]) => ({
    key,
    title: items[0].systemName,
    items,
  }));
}

/** Details of other people's and of older interventions load only while online. */
function OfflineDetailsState() {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  if (isOnline) return null;
  return (
    <EmptyState
      isCompact
      icon="cloud-offline-outline"
      tone="neutral"
      title={t("interventions.offlineTitle")}
      message={t("interventions.offlineMessage")}
    />
  );
}

function UnitList({ units, intervention, isEditable, collaborators, onAddEquipment }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const report = useClosingReport(intervention.id);
  const [filter, setFilter] = useState(NO_FILTER);
  const signedIds = report?.content && new Set(report.content.inspections.map(({ id }) => id));
  const isFinished = !isUnfinished(intervention);
  const activeCollaborators = isFinished ? [] : collaborators;
  const hasUnits = units.length > 0;

  const header = (
    <>
      {isFinished ? (
        <FinishedCard intervention={intervention} report={report} />
      ) : (
        <ProgressCard units={units} collaborators={collaborators} />
      )}
      {!isFinished && !isEditable && (
        <Banner tone="neutral" icon="eye-outline" message={t("interventions.viewOnly")} />
      )}
      <RelatedRecords intervention={intervention} />
      {isUnfinished(intervention) && <SiteDefectsCard intervention={intervention} />}
      <ChecklistToolbar
        intervention={intervention}
        isEditable={isEditable}
        searchText={filter.searchText}
        onSearch={(searchText) => setFilter({ ...filter, searchText })}
        onAddEquipment={onAddEquipment}
      />
      {hasUnits && (
        <UnitFilters
          units={units}
          filterName={filter.filterName}
          isFinished={isFinished}
          onChange={(filterName) => setFilter({ ...filter, filterName })}
        />
      )}
    </>
  );
  const footer = (
    <>
      {isEditable && (
        <Button
          variant="tinted"
          icon="add"
          label={t("interventions.addEquipment")}
          onPress={onAddEquipment}
        />
      )}
      {!isEditable && !hasUnits && <OfflineDetailsState />}
      {canReadPrices(role) && (
        <CollectPaymentButton intervention={intervention} isEditable={isEditable} />
      )}
    </>
  );

  return (
    <CardList
      sections={groupBySystem(filterUnits(units, filter))}
      sectionVariant="eyebrow"
      header={header}
      footer={footer}
      empty={hasUnits ? <NoMatchState isCompact onClear={() => setFilter(NO_FILTER)} /> : null}
      renderItem={(unit) => (
        <UnitRow
          unit={unit}
          collaboratorName={
            activeCollaborators.find(({ inspectionId }) => inspectionId === unit.id)?.name
          }
          isFinished={isFinished}
          isUnsigned={Boolean(signedIds) && !signedIds.has(unit.id)}
        />
      )}
    />
  );
}

export function ChecklistTab(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: interventionId, site_id: siteId } = props.intervention;
  // Paused under an open unit, so that the cost of an answer does not grow with the unit count.
  const unitsQuery = useUnits(interventionId, { enabled: useIsFocused() });
  const open = useAction(openInspection);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function addEquipment(equipment) {
    setIsPickerOpen(false);
    const { isSaved, result } = await open.run({ interventionId, equipmentId: equipment.id });
    if (isSaved) navigation.navigate("Inspection", { inspectionId: result });
  }

  return (
    <QueryState query={unitsQuery} loading={null}>
      {(units) => (
        <>
          <UnitList {...props} units={units} onAddEquipment={() => setIsPickerOpen(true)} />
          {isPickerOpen && (
            <EquipmentPickerSheet
              title={t("interventions.addEquipment")}
              siteId={siteId}
              selectedIds={units.map((unit) => unit.equipment.id)}
              onSelect={addEquipment}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

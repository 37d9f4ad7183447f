import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Banner, Screen } from "../../components/common";
import { UnitDeadlinesSection } from "../../components/deadlines/UnitDeadlinesSection";
import { UnitDefectsSection } from "../../components/deadlines/UnitDefectsSection";
import { isUnreachedOutcome } from "../../domain/checklists";
import { getEquipmentIdentifier } from "../../domain/equipment";
import { useCollaborators } from "../../hooks/useCollaborators";
import { useEditableIntervention } from "../../hooks/useEditableIntervention";
import { useFormat } from "../../hooks/useFormat";
import { useChecklist } from "../../queries/inspections";
import { useClosingReport } from "../../queries/interventions";
import { joinDetails } from "../../utils/formatter";
import { BlockerBanner } from "./inspection/BlockerBanner";
import { InspectionFooter } from "./inspection/InspectionFooter";
import { ItemCard } from "./inspection/ItemCard";
import { OutcomeCard } from "./inspection/OutcomeCard";
import { UnitActions } from "./inspection/UnitActions";
import { UnitStatus } from "./inspection/UnitStatus";

/** Scrolls to the view that gets `onFocusedLayout`, once. */
function useScrollToFocusedItem() {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [focusedTop, setFocusedTop] = useState(null);

  useEffect(() => {
    if (focusedTop === null) return;
    scrollRef.current?.scrollTo({ y: focusedTop, animated: !isMotionReduced });
  }, [focusedTop, isMotionReduced]);

  function onFocusedLayout({ nativeEvent: { layout } }) {
    setFocusedTop((top) => top ?? layout.y);
  }

  return { scrollRef, onFocusedLayout };
}

/** One unit's checklist. `showsBlockers` marks everything that keeps it from being signed. */
export function InspectionScreen({ route }) {
  const { inspectionId, focusItemKey, showsBlockers = Boolean(focusItemKey) } = route.params;
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const checklistQuery = useChecklist(inspectionId);
  const checklist = checklistQuery.data;
  const { inspection, equipment } = checklist ?? {};
  const { intervention, isEditable } = useEditableIntervention(inspection?.intervention_id);
  const signedInspections = useClosingReport(inspection?.intervention_id)?.content?.inspections;
  const signedInspection = signedInspections?.find(({ id }) => id === inspectionId);
  const collaboratorNames = useCollaborators(inspection?.intervention_id, inspectionId)
    .filter((collaborator) => collaborator.inspectionId === inspectionId)
    .map(({ name }) => name);
  const { scrollRef, onFocusedLayout } = useScrollToFocusedItem();

  function renderChecklist() {
    const isUnreached = isUnreachedOutcome(inspection.outcome);
    const hasItems = checklist.itemCount > 0;
    const sectionProps = { intervention, inspection, equipment, isEditable };
    return (
      <>
        {signedInspections && !signedInspection && (
          <Banner tone="warning" message={t("inspections.notInReportMessage")} />
        )}
        {collaboratorNames.length > 0 && (
          <Banner
            icon="people-outline"
            message={t("inspections.sharedUnit", { names: formatList(collaboratorNames) })}
          />
        )}
        {isUnreached || !hasItems ? (
          <OutcomeCard
            checklist={checklist}
            isEditable={isEditable}
            showsBlockers={showsBlockers}
          />
        ) : (
          <UnitStatus checklist={checklist} isEditable={isEditable} />
        )}
        {!isUnreached &&
          checklist.itemRows.map((row) => (
            <View
              key={row.item.key}
              onLayout={row.item.key === focusItemKey ? onFocusedLayout : undefined}
            >
              <ItemCard
                {...row}
                inspectionId={inspectionId}
                isEditable={isEditable}
                showsBlockers={showsBlockers}
                signedAnswers={signedInspection?.answers}
              />
            </View>
          ))}
        <UnitDefectsSection {...sectionProps} />
        <UnitDeadlinesSection {...sectionProps} />
        <UnitActions checklist={checklist} isEditable={isEditable} />
      </>
    );
  }

  return (
    <Screen
      isNarrow
      title={equipment?.type ?? t("inspections.title")}
      subtitle={equipment && joinDetails(getEquipmentIdentifier(equipment), equipment.location)}
      query={checklistQuery}
      scrollRef={scrollRef}
      toolbar={
        isEditable &&
        showsBlockers &&
        checklist.blockers.length > 0 && <BlockerBanner checklist={checklist} />
      }
      footer={
        isEditable && <InspectionFooter checklist={checklist} showsBlockers={showsBlockers} />
      }
    >
      {() => intervention && renderChecklist()}
    </Screen>
  );
}

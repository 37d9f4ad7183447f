import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EquipmentRow } from "../../../components/cards/EquipmentRow";
import { Button, Column, ListRow, Screen, showToast } from "../../../components/common";
import { EquipmentPickerSheet } from "../../../components/forms/EquipmentPicker";
import { PlanLegend } from "../../../components/plans/PlanLegend";
import { useStyledMarkers } from "../../../components/plans/useStyledMarkers";
import { buildMarker } from "../../../domain/floorPlans";
import { canDoFieldWork } from "../../../domain/roles";
import { useCurrentUser } from "../../../queries/users";
import { joinDetails } from "../../../utils/formatter";
import { playHaptic } from "../../../utils/haptics";
import { PlanCanvas } from "./PlanCanvas";
import { PlanNotices } from "./PlanNotices";
import { PlanToolbar, TOOL_ICONS } from "./PlanToolbar";
import { RevisionsSheet } from "./RevisionsSheet";
import { usePlanEditor } from "./usePlanEditor";

/** Shows and edits a loaded plan. The unit `equipmentId` is selected, or waits to be placed. */
export function PlanWorkspace({ plan, site, units, storedDraft, equipmentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = canDoFieldWork(useCurrentUser().role);
  const editor = usePlanEditor({ plan, units, storedDraft });
  const markers = useStyledMarkers(editor.drawing.markers, units);
  const [selectedId, setSelectedId] = useState(equipmentId ?? null);
  const selectedUnit = units.find((unit) => unit.id === selectedId);
  const isSelectionPlaced = markers.some((marker) => marker.equipment_id === selectedId);
  const unplacedUnit = canEdit && !isSelectionPlaced ? selectedUnit : undefined;
  const [tool, setTool] = useState(unplacedUnit ? "marker" : "pan");
  const [newMarkerPoint, setNewMarkerPoint] = useState(null);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  function addStep(step) {
    playHaptic("selection");
    editor.addStep(step);
  }

  function placeMarker(unit, point) {
    setNewMarkerPoint(null);
    setSelectedId(unit.id);
    addStep({ placedMarker: buildMarker(unit.id, point) });
  }

  function handleEmptyTap(point) {
    if (tool !== "marker") setSelectedId(null);
    else if (unplacedUnit) placeMarker(unplacedUnit, point);
    else setNewMarkerPoint(point);
  }

  function changeTool(nextTool) {
    setTool(nextTool);
    setSelectedId(null);
  }

  function undoStep() {
    editor.undoStep();
    setSelectedId(null);
  }

  async function savePlan() {
    if (!(await editor.saveSteps())) return;
    playHaptic("success");
    showToast(t("plans.saved"));
  }

  const footer = (
    <Column isFlexible gap="xs">
      {isSelectionPlaced ? (
        <EquipmentRow
          equipment={selectedUnit}
          onPress={() => navigation.push("EquipmentDetail", { equipmentId: selectedId })}
        />
      ) : (
        <ListRow
          icon={TOOL_ICONS[tool]}
          title={unplacedUnit?.type ?? t(`plans.tools.${tool}`)}
          subtitle={t(unplacedUnit ? "plans.hints.placeUnit" : `plans.hints.${tool}`)}
        />
      )}
      {canEdit ? (
        <Button
          label={t("plans.save")}
          disabled={!editor.hasChanges}
          isLoading={editor.isSaving}
          onPress={savePlan}
        />
      ) : (
        <Button
          variant="tinted"
          icon="time-outline"
          label={t("plans.history")}
          onPress={() => setIsHistoryOpen(true)}
        />
      )}
    </Column>
  );
  const editAction = {
    icon: "create-outline",
    label: t("plans.edit"),
    onPress: () => navigation.navigate("FloorPlanForm", { planId: plan.id }),
  };

  return (
    <Screen
      isWide
      layout="fixed"
      title={plan.name}
      subtitle={joinDetails(t("plans.revision", { revision: plan.revision }), site?.name)}
      action={canEdit ? editAction : undefined}
      footer={footer}
    >
      <PlanNotices plan={plan} hasChanges={editor.hasChanges} />
      <PlanCanvas
        plan={plan}
        markers={markers}
        strokes={editor.drawing.strokes}
        tool={tool}
        selectedId={selectedId}
        onSelect={setSelectedId}
        onEmptyTap={handleEmptyTap}
        onStep={addStep}
      />
      <PlanLegend markers={markers} />
      {canEdit && (
        <PlanToolbar
          tool={tool}
          canUndo={editor.hasChanges}
          onToolChange={changeTool}
          onUndo={undoStep}
          onShowHistory={() => setIsHistoryOpen(true)}
        />
      )}
      {newMarkerPoint && (
        <EquipmentPickerSheet
          title={t("plans.chooseUnit")}
          siteId={plan.site_id}
          selectedIds={markers.map((marker) => marker.equipment_id)}
          onSelect={(unit) => placeMarker(unit, newMarkerPoint)}
          onClose={() => setNewMarkerPoint(null)}
        />
      )}
      {isHistoryOpen && <RevisionsSheet plan={plan} onClose={() => setIsHistoryOpen(false)} />}
    </Screen>
  );
}

import { useMemo, useState } from "react";

import { saveFloorPlan } from "../../../actions/floorPlans";
import { showErrorToast } from "../../../components/common";
import { useDiscardGuard } from "../../../components/forms";
import { useStore } from "../../../context/StoreContext";
import {
  applyPlanEdits,
  assertDrawingWithinLimits,
  getPlanDrawing,
  summarizeSteps,
} from "../../../domain/floorPlans";
import { useAction } from "../../../hooks/useAction";
import { getPlanDraftKey } from "../../../queries/floorPlans";

/**
 * Keeps the user's steps apart from the plan and shows them on top of it, so an incoming change
 * never replaces them. They are also stored as a draft, in case the system ends the app.
 */
export function usePlanEditor({ plan, units, storedDraft }) {
  const store = useStore();
  const saveAction = useAction(saveFloorPlan);
  const [steps, setSteps] = useState(storedDraft?.steps ?? []);
  const [baseRevision, setBaseRevision] = useState(storedDraft?.baseRevision ?? plan.revision);
  const hasChanges = steps.length > 0;

  // The user's own save becomes the base, under whichever number the server gives it.
  if (!hasChanges && plan.updated_by === store.userId && plan.revision !== baseRevision) {
    setBaseRevision(plan.revision);
  }

  const drawing = useMemo(
    () => applyPlanEdits(getPlanDrawing(plan, units), summarizeSteps(steps)),
    [plan, units, steps],
  );

  function replaceSteps(nextSteps) {
    if (saveAction.isPending) return;
    setSteps(nextSteps);
    const draft = nextSteps.length > 0 ? { baseRevision, steps: nextSteps } : null;
    store.setDraft(getPlanDraftKey(plan.id), draft).catch(showErrorToast);
  }

  function addStep(step) {
    try {
      if (step.placedMarker || step.addedStroke) {
        assertDrawingWithinLimits(applyPlanEdits(drawing, summarizeSteps([step])));
      }
      replaceSteps([...steps, step]);
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function saveSteps() {
    const edits = summarizeSteps(steps);
    const { isSaved } = await saveAction.run({ planId: plan.id, baseRevision, edits });
    if (isSaved) setSteps([]);
    return isSaved;
  }

  useDiscardGuard(hasChanges, null, () => replaceSteps([]));

  return {
    drawing,
    hasChanges,
    isSaving: saveAction.isPending,
    addStep,
    undoStep: () => replaceSteps(steps.slice(0, -1)),
    saveSteps,
  };
}

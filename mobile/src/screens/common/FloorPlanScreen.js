import { useTranslation } from "react-i18next";

import { Banner, Screen } from "../../components/common";
import { useAction } from "../../hooks/useAction";
import { useDraft } from "../../queries/drafts";
import { getPlanDraftKey, usePlanDetail, useStoredPlanDraft } from "../../queries/floorPlans";
import { PlanWorkspace } from "./floorPlan/PlanWorkspace";

const deleteDraft = (store, draftKey) => store.setDraft(draftKey, null);

function OrphanedDraftNotice({ planId }) {
  const { t } = useTranslation();
  const draftKey = getPlanDraftKey(planId);
  const discard = useAction(deleteDraft);
  if (!useDraft(draftKey).data) return null;
  return (
    <Banner
      tone="warning"
      message={t("plans.deletedWithChanges")}
      action={{ label: t("forms.discard"), onPress: () => discard.run(draftKey) }}
    />
  );
}

function DraftLoader({ detail, equipmentId }) {
  const draftQuery = useStoredPlanDraft(detail.plan.id);
  if (!draftQuery.isSuccess) return <Screen title={detail.plan.name} query={draftQuery} />;
  return <PlanWorkspace {...detail} storedDraft={draftQuery.data} equipmentId={equipmentId} />;
}

export function FloorPlanScreen({ route }) {
  const { planId, equipmentId } = route.params;
  const { t } = useTranslation();
  const detailQuery = usePlanDetail(planId);
  if (detailQuery.data) {
    return <DraftLoader key={planId} detail={detailQuery.data} equipmentId={equipmentId} />;
  }
  return (
    <Screen
      title={t("plans.title")}
      query={detailQuery}
      toolbar={detailQuery.isSuccess && <OrphanedDraftNotice planId={planId} />}
    />
  );
}

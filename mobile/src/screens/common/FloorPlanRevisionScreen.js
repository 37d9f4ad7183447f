import { useTranslation } from "react-i18next";

import { Banner, Screen } from "../../components/common";
import { PlanView } from "../../components/plans/PlanView";
import { useStyledMarkers } from "../../components/plans/useStyledMarkers";
import { useFormat } from "../../hooks/useFormat";
import { usePlanDetail } from "../../queries/floorPlans";
import { useRow } from "../../queries/storeQuery";
import { useUsersById } from "../../queries/users";

function RevisionView({ plan, units, revision }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const author = useUsersById()[revision.created_by];
  const markers = useStyledMarkers(revision.markers, units, { showsState: false });
  return (
    <>
      <Banner
        icon="time-outline"
        message={t("plans.revisionNotice", {
          name: author?.name,
          time: formatDateTime(revision.created_at),
        })}
      />
      <PlanView plan={plan} markers={markers} strokes={revision.strokes} />
    </>
  );
}

export function FloorPlanRevisionScreen({ route }) {
  const { planId, revisionId } = route.params;
  const { t } = useTranslation();
  const detailQuery = usePlanDetail(planId);
  const revisionQuery = useRow("floor_plan_revisions", revisionId);
  const revision = revisionQuery.data;
  return (
    <Screen
      isWide
      layout="fixed"
      title={revision ? t("plans.revision", { revision: revision.revision }) : t("plans.title")}
      subtitle={detailQuery.data?.plan.name}
      query={revision ? detailQuery : revisionQuery}
    >
      {(detail) => <RevisionView {...detail} revision={revision} />}
    </Screen>
  );
}

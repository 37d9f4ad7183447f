import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, RowCard } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";
import { useFollowUps, useRepairedDefects } from "../../../queries/interventions";
import { joinDetails } from "../../../utils/formatter";

/** The defects that the intervention repairs, the one that it follows up, and its follow-ups. */
export function RelatedRecords({ intervention }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const defects = useRepairedDefects(intervention.id).data ?? [];
  const followUps = useFollowUps(intervention.id).data ?? [];
  const originalId = intervention.follow_up_of_id;
  const openIntervention = (interventionId) => navigation.push("Intervention", { interventionId });
  if (defects.length === 0 && followUps.length === 0 && !originalId) return null;

  return (
    <RowCard>
      {defects.map((defect) => (
        <ListRow
          key={defect.id}
          icon="construct"
          tone="warning"
          title={t("interventions.repairOf", { type: defect.equipment.type })}
          subtitle={defect.description}
          onPress={() => navigation.navigate("DefectDetail", { defectId: defect.id })}
        />
      ))}
      {originalId && (
        <ListRow
          icon="git-branch-outline"
          title={t("interventions.original")}
          subtitle={t("interventions.originalHint")}
          onPress={() => openIntervention(originalId)}
        />
      )}
      {followUps.map((followUp) => (
        <ListRow
          key={followUp.id}
          icon="git-branch-outline"
          title={t("interventions.followUp")}
          subtitle={joinDetails(
            formatDate(followUp.created_at, "medium"),
            t(`interventionStatuses.${followUp.status}`),
          )}
          onPress={() => openIntervention(followUp.id)}
        />
      ))}
    </RowCard>
  );
}

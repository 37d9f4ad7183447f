import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { canDoFieldWork } from "../../domain/roles";
import { useSitePlans } from "../../queries/floorPlans";
import { useCurrentUser } from "../../queries/users";
import { createUseStyles } from "../../styles";
import { joinDetails } from "../../utils/formatter";
import { Button, EmptyState, ListRow, QueryState, RowCard, StatusChip } from "../common";
import { AttachmentImage } from "../media/AttachmentImage";

const THUMBNAIL_SIZE = 88;

function PlanRow({ plan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<AttachmentImage attachmentId={plan.image_attachment_id} style={styles.thumbnail} />}
      title={plan.name}
      subtitle={joinDetails(
        t("plans.revision", { revision: plan.revision }),
        t("plans.markerCount", { count: plan.marker_count }),
      )}
      trailing={
        plan.has_draft ? (
          <StatusChip tone="warning" icon="create-outline" label={t("plans.unsaved")} />
        ) : undefined
      }
      onPress={() => navigation.navigate("FloorPlan", { planId: plan.id })}
    />
  );
}

export function SitePlansSection({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = canDoFieldWork(useCurrentUser().role);
  const plansQuery = useSitePlans(site.id);
  const addPlan = {
    icon: "add",
    label: t("plans.add"),
    onPress: () => navigation.navigate("FloorPlanForm", { siteId: site.id }),
  };
  return (
    <QueryState query={plansQuery}>
      {(plans) =>
        plans.length === 0 ? (
          <EmptyState
            icon="map"
            title={t("plans.emptyTitle")}
            message={t(canEdit ? "plans.emptyMessage" : "plans.emptyReadOnly")}
            action={canEdit ? addPlan : undefined}
          />
        ) : (
          <>
            <RowCard>
              {plans.map((plan) => (
                <PlanRow key={plan.id} plan={plan} />
              ))}
            </RowCard>
            {canEdit && <Button variant="tinted" {...addPlan} />}
          </>
        )
      }
    </QueryState>
  );
}

const useStyles = createUseStyles(({ colors, radii }) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));

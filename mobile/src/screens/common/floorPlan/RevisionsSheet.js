import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner, CardList, ListRow, Sheet, Skeleton, StatusChip } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";
import { usePlanRevisions } from "../../../queries/floorPlans";
import { useUsersById } from "../../../queries/users";
import { joinDetails } from "../../../utils/formatter";

/** Mount it while it is open. */
export function RevisionsSheet({ plan, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const usersById = useUsersById();
  const history = usePlanRevisions(plan.id);

  function openRevision(revisionId) {
    onClose();
    navigation.navigate("FloorPlanRevision", { planId: plan.id, revisionId });
  }

  function renderRevision({ id, revision, created_by, created_at }) {
    return (
      <ListRow
        icon="layers"
        title={t("plans.revision", { revision })}
        subtitle={joinDetails(usersById[created_by]?.name, formatDateTime(created_at))}
        trailing={revision === plan.revision && <StatusChip label={t("plans.current")} />}
        onPress={() => openRevision(id)}
      />
    );
  }

  return (
    <Sheet isVisible layout="list" title={t("plans.history")} onClose={onClose}>
      <CardList
        items={history.revisions}
        renderItem={renderRevision}
        header={
          history.isIncomplete && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message={t("plans.historyIncomplete")}
              action={{ label: t("common.retry"), onPress: history.retry }}
            />
          )
        }
        empty={history.isLoading ? <Skeleton rowCount={3} /> : null}
        onEndReached={history.loadMore}
      />
    </Sheet>
  );
}

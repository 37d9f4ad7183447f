import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { dismissEntries } from "../../../actions/outboxEntries";
import { Banner } from "../../../components/common";
import { useAction } from "../../../hooks/useAction";
import { useRowEntries } from "../../../queries/syncState";
import { useCurrentUser, useUsersById } from "../../../queries/users";
import { getErrorMessage } from "../../../utils/errorMessages";

/** The most pressing of a refused save, a merged save and a colleague's new revision. */
export function PlanNotices({ plan, hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const author = useUsersById()[plan.updated_by];
  const entries = useRowEntries("floor_plans", plan.id);
  const dismiss = useAction(dismissEntries);
  const [seenRevision, setSeenRevision] = useState(plan.revision);
  const refusedEntry = entries.find(({ status }) => status === "rejected" || status === "failed");
  const conflicts = entries.filter(({ status }) => status === "conflict");

  if (refusedEntry) {
    return (
      <Banner
        tone="error"
        title={t("plans.refusedTitle")}
        message={getErrorMessage(refusedEntry.error)}
        action={{ label: t("common.open"), onPress: () => navigation.navigate("SyncLog") }}
      />
    );
  }
  if (conflicts.length > 0) {
    return (
      <Banner
        tone="warning"
        message={getErrorMessage(conflicts.at(-1).error)}
        action={{ label: t("plans.dismiss"), onPress: () => dismiss.run(conflicts) }}
      />
    );
  }
  if (plan.revision <= seenRevision || plan.updated_by === user.id) return null;
  return (
    <Banner
      icon="people-outline"
      message={t(hasChanges ? "plans.savedByOtherWhileEditing" : "plans.savedByOther", {
        name: author?.name,
        revision: plan.revision,
      })}
      action={{ label: t("plans.dismiss"), onPress: () => setSeenRevision(plan.revision) }}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { dismissEntries, retryEntries } from "../../../actions/outboxEntries";
import { Banner, Button, Column, Row, useConfirm } from "../../../components/common";
import { getClosedInterventionId } from "../../../domain/entryGroups";
import { useAction } from "../../../hooks/useAction";
import { useRow } from "../../../queries/storeQuery";
import { createUseStyles } from "../../../styles";
import { getErrorMessage } from "../../../utils/errorMessages";

/** Says why the first entry of a group was refused, and how many depend on it. */
export function GroupReason({ entries }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [{ error, status }] = entries;
  return (
    <Column style={styles.block}>
      <Banner
        tone={status === "conflict" ? "warning" : "error"}
        title={getErrorMessage(error)}
        message={entries.length > 1 && t("sync.affectedCount", { count: entries.length })}
      />
    </Column>
  );
}

/** The decisions that settle a group from groupRefusedEntries. */
export function GroupActions({ entries }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const retry = useAction(retryEntries);
  const dismiss = useAction(dismissEntries);
  const [cause] = entries;
  const { data: closedIntervention } = useRow("interventions", getClosedInterventionId(cause));
  const isNotesConflict = cause.status === "conflict" && cause.table === "interventions";

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t("sync.discardTitle", { count: entries.length }),
      message: t("sync.discardMessage"),
      confirmLabel: t("sync.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismiss.run(entries);
    }
  }

  function moveToFollowUp() {
    navigation.navigate("NewIntervention", {
      siteId: closedIntervention.site_id,
      followUpOfId: closedIntervention.id,
      movedEntryIds: entries.map(({ id }) => id),
    });
  }

  function openNotes() {
    navigation.navigate("Intervention", { interventionId: cause.rowId, tab: "notes" });
  }

  if (cause.isApplied) {
    return (
      <Column style={styles.block}>
        <Button
          variant="tinted"
          label={t("sync.acknowledge")}
          onPress={() => dismiss.run(entries)}
        />
      </Column>
    );
  }
  return (
    <Column style={styles.block}>
      {closedIntervention && (
        <Button
          icon="git-branch-outline"
          label={t("sync.moveToFollowUp")}
          onPress={moveToFollowUp}
        />
      )}
      <Row>
        <Button
          isFlexible
          size="compact"
          variant="tinted"
          label={t(isNotesConflict ? "sync.compareNotes" : "common.retry")}
          onPress={isNotesConflict ? openNotes : () => retry.run(entries)}
        />
        <Button
          isFlexible
          size="compact"
          variant="dangerTinted"
          label={t("sync.discard")}
          onPress={confirmDiscard}
        />
      </Row>
    </Column>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  block: { paddingVertical: spacing.md },
}));

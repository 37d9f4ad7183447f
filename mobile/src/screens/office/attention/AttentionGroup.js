import { useTranslation } from "react-i18next";

import { settleAttentionGroup } from "../../../actions/attention";
import { Banner, Button, Column, Text } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";
import { useUsersById } from "../../../queries/users";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

export function AttentionRowFrame({ children }) {
  return (
    <Column gap="sm" style={useStyles().frame}>
      {children}
    </Column>
  );
}

/**
 * Frames the content of a group with its `explanation` and `actions` (Button props), or with how
 * it was settled. `onSettle` opens a NoteSheet with the given props.
 */
export function AttentionGroup({ group, explanation, actions = [], onSettle, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const usersById = useUsersById();

  function settleWithNote() {
    onSettle({
      title: t("attention.settle"),
      message: t(`attention.settleMessages.${group.category}`),
      action: (store, note) => settleAttentionGroup(store, { group, note }),
    });
  }

  if (group.settled_at) {
    const settledBy = usersById[group.settled_by]?.name;
    return (
      <AttentionRowFrame>
        {children}
        <Banner
          tone="success"
          title={joinDetails(settledBy, formatDateTime(group.settled_at))}
          message={group.settlement_note ?? t("attention.acceptedOnRetry")}
        />
      </AttentionRowFrame>
    );
  }
  return (
    <AttentionRowFrame>
      {children}
      <Text variant="captionStrong" tone="warning">
        {explanation}
      </Text>
      {actions.filter(Boolean).map((action) => (
        <Button key={action.label} size="compact" {...action} />
      ))}
      <Button
        size="compact"
        variant="secondary"
        icon="checkmark"
        label={t("attention.settle")}
        onPress={settleWithNote}
      />
    </AttentionRowFrame>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ frame: { paddingBottom: spacing.lg } }));

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { useEntryDetails } from "../../queries/entryDetails";
import { useOrganisation } from "../../queries/users";
import { createUseStyles } from "../../styles";
import { describeEntryFields, getEntrySubject, getEntryTitle } from "../../utils/entryText";
import { KeyValueRow, ListRow, Row, Text } from "../common";
import { AttachmentImage } from "../media/AttachmentImage";

const ICON_BY_TABLE = {
  attachments: "attach",
  checklist_answers: "checkbox",
  checklist_templates: "list",
  collections: "cash",
  defects: "warning",
  deliveries: "mail",
  equipment: "cube",
  floor_plan_revisions: "map",
  floor_plans: "map",
  inspections: "clipboard",
  interventions: "construct",
  part_lines: "cart",
  part_orders: "cart",
  reports: "document-text",
  round_stops: "location",
  rounds: "calendar",
  sites: "business",
  systems: "git-network",
  time_entries: "time",
  users: "person",
};
/** A longer value reads better under its label than beside it. */
const MAX_INLINE_VALUE_LENGTH = 32;

function EntryContent({ entry, details }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useOrganisation();
  const fields = describeEntryFields(entry, details, { t, format, currency });
  if (fields.length + details.photoIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.content}>
      {fields.map(({ label, text }, index) =>
        text.length > MAX_INLINE_VALUE_LENGTH ? (
          <View key={index}>
            <Text>{label}</Text>
            <Text selectable variant="label">
              {text}
            </Text>
          </View>
        ) : (
          <KeyValueRow key={index} label={label} value={text} />
        ),
      )}
      {details.photoIds.length > 0 && (
        <Row isWrapping>
          {details.photoIds.map((attachmentId) => (
            <AttachmentImage
              key={attachmentId}
              attachmentId={attachmentId}
              label={t("sync.photoCount", { count: 1 })}
              style={styles.photo}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

/**
 * Shows an entry `{id, table, rowId, op, payload, createdAt}` in the user's words: what was done,
 * to what and when, and with showsContent also the values that were entered.
 */
export function EntryRow({ entry, tone, showsContent, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { data: details } = useEntryDetails(entry);
  return (
    <View>
      <ListRow
        icon={ICON_BY_TABLE[entry.table] ?? "create"}
        tone={tone}
        title={getEntryTitle(entry, t)}
        subtitle={details && getEntrySubject(details)}
        {...rowProps}
      >
        <Text variant="caption">{formatDateTime(entry.createdAt)}</Text>
      </ListRow>
      {showsContent && details && <EntryContent entry={entry} details={details} />}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  content: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  photo: { width: 88, height: 88, borderRadius: radii.tile },
}));

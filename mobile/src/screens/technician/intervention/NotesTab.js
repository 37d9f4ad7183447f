import { useTranslation } from "react-i18next";

import { saveNotes } from "../../../actions/notes";
import { Banner, Card, EmptyState, Input, Text } from "../../../components/common";
import { Field } from "../../../components/forms";
import { MAX_NOTES_LENGTH } from "../../../domain/interventions";
import { useAction } from "../../../hooks/useAction";
import { useTextDraft } from "../../../hooks/useTextDraft";
import { useClosingReport, useNotesConflict } from "../../../queries/interventions";
import { createUseStyles } from "../../../styles";
import { NotesConflict } from "./NotesConflict";

function NotesEditor({ intervention }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const save = useAction(saveNotes);
  const draftProps = useTextDraft({
    savedText: intervention.notes,
    onSave: (text, baseText) => save.run({ interventionId: intervention.id, text, baseText }),
  });
  return (
    <Field label={t("notes.label")} hint={t("notes.hint")}>
      <Input
        multiline
        accessibilityLabel={t("notes.label")}
        placeholder={t("notes.placeholder")}
        maxLength={MAX_NOTES_LENGTH}
        style={styles.input}
        {...draftProps}
      />
    </Field>
  );
}

function ReadOnlyNotes({ intervention }) {
  const { t } = useTranslation();
  const content = useClosingReport(intervention.id)?.content;
  const isUnsigned = Boolean(content) && (content.notes ?? "").trim() !== intervention.notes.trim();
  if (!intervention.notes) {
    return <EmptyState icon="document-text" tone="neutral" title={t("notes.empty")} />;
  }
  return (
    <>
      {isUnsigned && <Banner tone="warning" message={t("notes.notInReport")} />}
      <Card>
        <Text selectable>{intervention.notes}</Text>
      </Card>
    </>
  );
}

export function NotesTab({ intervention, isEditable }) {
  const conflict = useNotesConflict(intervention.id);
  if (conflict) return <NotesConflict interventionId={intervention.id} conflict={conflict} />;
  const Notes = isEditable ? NotesEditor : ReadOnlyNotes;
  return <Notes intervention={intervention} />;
}

const useStyles = createUseStyles(() => ({ input: { minHeight: 260 } }));

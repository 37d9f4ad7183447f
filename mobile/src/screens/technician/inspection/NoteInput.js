import { useTranslation } from "react-i18next";

import { Input } from "../../../components/common";
import { MAX_NOTE_LENGTH } from "../../../domain/checklists";
import { useTextDraft } from "../../../hooks/useTextDraft";
import { createUseStyles } from "../../../styles";

/** A text input that saves by itself. `onSave(text)` resolves with `{ isSaved }`. */
export function NoteInput({ savedText, onSave, ...inputProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const draftProps = useTextDraft({ savedText: savedText ?? "", onSave });
  return (
    <Input
      multiline
      maxLength={MAX_NOTE_LENGTH}
      accessibilityLabel={t("inspections.note")}
      placeholder={t("inspections.typeHere")}
      style={styles.input}
      {...draftProps}
      {...inputProps}
    />
  );
}

const useStyles = createUseStyles(() => ({ input: { minHeight: 76 } }));

import { useForm } from "react-hook-form";

import { useAction } from "../../hooks/useAction";
import { Button, ErrorBanner, Sheet, Text } from "../common";
import { FormTextField, getFieldRules } from "../forms";

/**
 * Confirms an action that is recorded with a note; mount it while open. It runs
 * `action(store, note)`, then `onSaved(result)`.
 */
export function NoteSheet(props) {
  const { title, message, label, defaultNote = "", confirmLabel, isDestructive } = props;
  const { action, onSaved, onClose } = props;
  const form = useForm({ defaultValues: { note: defaultNote } });
  const save = useAction(action, { showsErrorToast: false });

  async function saveNote({ note }) {
    const { isSaved, result } = await save.run(note);
    if (!isSaved) return;
    onClose();
    onSaved?.(result);
  }

  const footer = (
    <Button
      isFlexible
      variant={isDestructive ? "danger" : "primary"}
      label={confirmLabel}
      isLoading={save.isPending}
      onPress={() => form.handleSubmit(saveNote)()}
    />
  );
  return (
    <Sheet isVisible title={title} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={label}
        rules={getFieldRules("CollectionReversal", "reversal_reason")}
      />
      <ErrorBanner error={save.error} />
    </Sheet>
  );
}

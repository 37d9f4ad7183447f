import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { addTime, correctTime, removeTime } from "../../../actions/timeEntries";
import { Button, ErrorBanner, Sheet, useConfirm } from "../../../components/common";
import { buildFieldRules, FormNumberField } from "../../../components/forms";
import { sumLabourMinutes } from "../../../domain/labour";
import { parseReading } from "../../../domain/numberInput";
import { useAction } from "../../../hooks/useAction";

const MAX_TYPED_MINUTES = 24 * 60;
const MINUTES_RULES = buildFieldRules({
  required: true,
  isInteger: true,
  minimum: 1,
  maximum: MAX_TYPED_MINUTES,
});

/** Adds typed time, or corrects or removes `timeEntry`. Mount it while it is open. */
export function TimeSheet({ interventionId, timeEntry, now, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const save = useAction(timeEntry ? correctTime : addTime, { showsErrorToast: false });
  const remove = useAction(removeTime);
  const { control, handleSubmit } = useForm({
    defaultValues: { minutes: timeEntry ? String(sumLabourMinutes([timeEntry], now)) : "" },
  });

  const submitMinutes = handleSubmit(async ({ minutes }) => {
    const { isSaved } = await save.run({
      interventionId,
      timeEntry,
      minutes: parseReading(minutes),
    });
    if (isSaved) onClose();
  });

  async function confirmRemoval() {
    onClose();
    const isConfirmed = await confirm({
      title: t("time.removeTitle"),
      message: t("time.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await remove.run(timeEntry.id);
  }

  const footer = (
    <>
      {timeEntry && (
        <Button variant="dangerTinted" label={t("common.remove")} onPress={confirmRemoval} />
      )}
      <Button
        isFlexible
        label={t("common.save")}
        isLoading={save.isPending}
        onPress={submitMinutes}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={t(timeEntry ? "time.correct" : "time.add")}
      footer={footer}
      onClose={onClose}
    >
      <ErrorBanner error={save.error} />
      <FormNumberField
        autoFocus
        isInteger
        isLarge
        selectTextOnFocus
        control={control}
        name="minutes"
        label={t("time.minutes")}
        rules={MINUTES_RULES}
        onSubmitEditing={submitMinutes}
      />
    </Sheet>
  );
}

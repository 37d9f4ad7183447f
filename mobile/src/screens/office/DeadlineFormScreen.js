import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  createEquipmentDeadline,
  deleteEquipmentDeadline,
  updateEquipmentDeadline,
} from "../../actions/equipmentDeadlines";
import { Button, FilterChip, FilterChipRow, useConfirm } from "../../components/common";
import {
  FormDateField,
  FormNumberField,
  FormScreen,
  FormTextField,
  getFieldRules,
} from "../../components/forms";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { useStore } from "../../context/StoreContext";
import { addMonthsToDate } from "../../domain/dates";
import { parseReading } from "../../domain/numberInput";
import { useAction } from "../../hooks/useAction";
import { useToday } from "../../queries/useToday";

const SCHEMA_NAME = "EquipmentDeadlineCreate";
const LABEL_KEYS = ["overhaul", "pressureTest", "endOfLife"];
const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function DeleteButton({ deadline, onDeleted }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useAction(deleteEquipmentDeadline);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("furtherDeadlines.deleteTitle", { label: deadline.label }),
      message: t("furtherDeadlines.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await remove.run(deadline.id)).isSaved) onDeleted();
  }

  return (
    <Button
      variant="dangerTinted"
      icon="trash-outline"
      label={t("furtherDeadlines.delete")}
      onPress={confirmDeletion}
    />
  );
}

function DeadlineForm({ navigation, title, equipmentId, deadline }) {
  const { t } = useTranslation();
  const store = useStore();
  const today = useToday();
  const form = useForm({
    defaultValues: {
      label: deadline?.label ?? "",
      interval_months: String(deadline?.interval_months ?? ""),
      last_done: deadline?.last_done ?? null,
      next_due: deadline?.next_due ?? null,
    },
  });
  const intervalRules = getFieldRules(SCHEMA_NAME, "interval_months", { isInteger: true });
  const hasNoNextDue = deadline?.next_due === null;

  /** An existing due date is replaced only by one that follows from `last_done`. */
  function proposeNextDue() {
    const { interval_months: monthText, last_done: lastDone } = form.getValues();
    const monthCount = parseReading(monthText);
    const isValid = monthCount && !intervalRules.validate.limits(monthText);
    if (!isValid || (deadline && !lastDone)) return;
    form.setValue("next_due", addMonthsToDate(lastDone ?? today, monthCount), CHANGE_OPTIONS);
  }

  async function saveDeadline(fields) {
    const values = { ...fields, interval_months: parseReading(fields.interval_months) };
    if (deadline) {
      await updateEquipmentDeadline(store, { deadline, values });
    } else {
      await createEquipmentDeadline(store, { equipmentId, values });
    }
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveDeadline}>
      <FormTextField
        name="label"
        label={t("furtherDeadlines.label")}
        rules={getFieldRules(SCHEMA_NAME, "label")}
      />
      <FilterChipRow>
        {LABEL_KEYS.map((key) => t(`starterChecklists.deadlines.${key}`)).map((label) => (
          <FilterChip
            key={label}
            label={label}
            onPress={() => form.setValue("label", label, CHANGE_OPTIONS)}
          />
        ))}
      </FilterChipRow>
      <FormNumberField
        isInteger
        name="interval_months"
        label={t("furtherDeadlines.months")}
        hint={t("furtherDeadlines.monthsHint")}
        rules={{ ...intervalRules, onChange: proposeNextDue }}
      />
      <FormDateField
        isClearable
        name="last_done"
        label={t("furtherDeadlines.lastDone")}
        rules={{
          validate: (date) => !date || date <= today || t("errors.last_done_in_future"),
          onChange: proposeNextDue,
        }}
      />
      <FormDateField
        name="next_due"
        label={t("furtherDeadlines.nextDue")}
        rules={{ required: !hasNoNextDue && t("forms.required") }}
      />
      {deadline && <DeleteButton deadline={deadline} onDeleted={navigation.goBack} />}
    </FormScreen>
  );
}

export function DeadlineFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { equipmentId, deadlineId } = route.params;
  const title = t(deadlineId ? "furtherDeadlines.edit" : "furtherDeadlines.new");
  return (
    <EditedRowLoader table="equipment_deadlines" rowId={deadlineId} title={title}>
      {(deadline) => (
        <DeadlineForm
          navigation={navigation}
          title={title}
          equipmentId={equipmentId}
          deadline={deadline}
        />
      )}
    </EditedRowLoader>
  );
}

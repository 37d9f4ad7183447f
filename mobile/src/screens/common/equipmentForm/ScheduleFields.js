import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { StarterChecklistsButton } from "../../../components/deadlines/StarterChecklistsButton";
import {
  FormDateField,
  FormNumberField,
  FormSelectField,
  getFieldRules,
} from "../../../components/forms";
import { calculateNextDue } from "../../../domain/dates";
import { parseReading } from "../../../domain/numberInput";
import { isOfficeRole } from "../../../domain/roles";
import { useFormat } from "../../../hooks/useFormat";
import { useChecklistTemplates } from "../../../queries/checklistTemplates";
import { useCurrentUser } from "../../../queries/users";
import { useToday } from "../../../queries/useToday";

/** Returns the due date that saving would give, or null while the interval is invalid. */
function previewNextDue({ equipment, intervalText, lastDone, today, intervalRules }) {
  if (intervalRules.validate.limits(intervalText)) return null;
  const intervalDays = parseReading(intervalText);
  if (equipment?.interval_days === intervalDays && (equipment.last_done ?? null) === lastDone) {
    return equipment.next_due;
  }
  return calculateNextDue({
    interval_days: intervalDays,
    last_done: lastDone,
    created_on: equipment?.created_on ?? today,
  });
}

/** The checklist, the interval and the last maintenance. `equipment` is set when editing. */
export function ScheduleFields({ equipment }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { role } = useCurrentUser();
  const { setValue } = useFormContext();
  const { dirtyFields } = useFormState({ name: "interval_days" });
  const hasTypedInterval = Boolean(dirtyFields.interval_days);
  const [templateId, intervalText, lastDone] = useWatch({
    name: ["checklist_template_id", "interval_days", "last_done"],
  });
  const { data: templates = [], isPending } = useChecklistTemplates();
  const intervalRules = getFieldRules("EquipmentCreate", "interval_days", { isInteger: true });
  const nextDue = previewNextDue({ equipment, intervalText, lastDone, today, intervalRules });

  function proposeInterval({ target }) {
    const template = templates.find(({ id }) => id === target.value);
    if (template?.default_interval_days && !equipment && !hasTypedInterval) {
      setValue("interval_days", String(template.default_interval_days));
    }
  }

  return (
    <>
      <FormSelectField
        isClearable
        name="checklist_template_id"
        label={t("equipment.fields.checklist_template_id")}
        placeholder={t(isPending ? "common.loading" : "equipment.noChecklist")}
        options={templates
          .filter((template) => !template.retired_on || template.id === templateId)
          .map((template) => ({ value: template.id, label: template.name }))}
        rules={{ onChange: proposeInterval }}
      />
      {isOfficeRole(role) && !isPending && templates.length === 0 && <StarterChecklistsButton />}
      <FormNumberField
        isInteger
        name="interval_days"
        label={t("equipment.fields.interval_days")}
        suffix={t("equipment.days")}
        hint={nextDue && t("equipment.nextDueHint", { date: formatDate(nextDue, "long") })}
        rules={intervalRules}
      />
      <FormDateField
        isClearable
        name="last_done"
        label={t("equipment.fields.last_done")}
        placeholder={t("equipment.neverDonePlaceholder")}
        rules={{ validate: (date) => !date || date <= today || t("errors.last_done_in_future") }}
      />
    </>
  );
}

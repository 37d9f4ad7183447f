import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Card, SectionHeader, Text } from "../../../components/common";
import { FormNumberField, FormTextField, getFieldRules } from "../../../components/forms";
import fieldLimits from "../../../services/field-limits.json";

const MAX_DEADLINE_COUNT = fieldLimits.ChecklistTemplateCreate.default_deadlines.maxItems;

export function DefaultDeadlineFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: "default_deadlines" });
  return (
    <>
      <SectionHeader title={t("checklistTemplates.deadlines")} />
      <Text variant="caption">{t("checklistTemplates.deadlinesHint")}</Text>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <FormTextField
            name={`default_deadlines.${index}.label`}
            label={t("checklistTemplates.deadlineLabel")}
            rules={getFieldRules("DefaultDeadline", "label")}
          />
          <FormNumberField
            isInteger
            name={`default_deadlines.${index}.interval_months`}
            label={t("checklistTemplates.deadlineMonths")}
            rules={getFieldRules("DefaultDeadline", "interval_months", { isInteger: true })}
          />
          <Button
            variant="text"
            icon="trash-outline"
            label={t("checklistTemplates.removeDeadline")}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_DEADLINE_COUNT && (
        <Button
          variant="tinted"
          icon="add"
          label={t("checklistTemplates.addDeadline")}
          onPress={() => append({ label: "", interval_months: "" })}
        />
      )}
    </>
  );
}

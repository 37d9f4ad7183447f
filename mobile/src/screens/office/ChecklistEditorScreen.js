import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  createChecklistTemplate,
  setChecklistTemplateRetired,
  updateChecklistTemplate,
} from "../../actions/checklistTemplates";
import { Banner } from "../../components/common";
import {
  FormField,
  FormNumberField,
  FormScreen,
  FormTextField,
  getFieldRules,
} from "../../components/forms";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { RetirementButtons } from "../../components/sites/RetirementButtons";
import { useStore } from "../../context/StoreContext";
import { parseReading } from "../../domain/numberInput";
import { useRow } from "../../queries/storeQuery";
import { DefaultDeadlineFields } from "./checklistEditor/DefaultDeadlineFields";
import { ItemListField } from "./checklistEditor/ItemListField";
import { PreviewSheet } from "./checklistEditor/PreviewSheet";

const SCHEMA_NAME = "ChecklistTemplateCreate";

function buildFormValues(template) {
  return {
    name: template?.name ?? "",
    items: template?.items ?? [],
    default_interval_days: String(template?.default_interval_days ?? ""),
    default_deadlines: (template?.default_deadlines ?? []).map(({ label, interval_months }) => ({
      label,
      interval_months: String(interval_months),
    })),
  };
}

function parseFormValues(values) {
  return {
    ...values,
    default_interval_days: parseReading(values.default_interval_days),
    default_deadlines: values.default_deadlines.map(({ label, interval_months }) => ({
      label: label.trim(),
      interval_months: parseReading(interval_months),
    })),
  };
}

function TemplateRetirement({ templateId }) {
  const store = useStore();
  const { data: template } = useRow("checklist_templates", templateId);
  if (!template) return null;
  return (
    <RetirementButtons
      localeKey="checklistTemplates"
      name={template.name}
      isRetired={Boolean(template.retired_on)}
      onRetire={() => setChecklistTemplateRetired(store, { template, isRetired: true })}
      onRestore={() => setChecklistTemplateRetired(store, { template, isRetired: false })}
    />
  );
}

function ChecklistForm({ navigation, title, template }) {
  const { t } = useTranslation();
  const store = useStore();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const form = useForm({ defaultValues: buildFormValues(template) });

  async function saveTemplate(formValues) {
    const values = parseFormValues(formValues);
    if (template) {
      await updateChecklistTemplate(store, { template, values });
    } else {
      await createChecklistTemplate(store, values);
    }
    navigation.goBack();
  }

  const previewAction = {
    icon: "eye-outline",
    label: t("checklistTemplates.preview"),
    onPress: () => setIsPreviewOpen(true),
  };
  return (
    <FormScreen title={title} form={form} onSubmit={saveTemplate} secondaryAction={previewAction}>
      {template && <Banner message={t("checklistTemplates.versionHint")} />}
      <FormTextField
        name="name"
        label={t("checklistTemplates.name")}
        rules={getFieldRules(SCHEMA_NAME, "name")}
      />
      <FormField
        component={ItemListField}
        name="items"
        rules={{
          required: t("checklistTemplates.itemsRequired"),
          ...getFieldRules(SCHEMA_NAME, "items"),
        }}
      />
      <FormNumberField
        isInteger
        name="default_interval_days"
        label={t("checklistTemplates.defaultInterval")}
        suffix={t("equipment.days")}
        hint={t("checklistTemplates.defaultIntervalHint")}
        rules={getFieldRules(SCHEMA_NAME, "default_interval_days", { isInteger: true })}
      />
      <DefaultDeadlineFields />
      {template && <TemplateRetirement templateId={template.id} />}
      {isPreviewOpen && (
        <PreviewSheet items={form.getValues("items")} onClose={() => setIsPreviewOpen(false)} />
      )}
    </FormScreen>
  );
}

export function ChecklistEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const title = t(templateId ? "checklistTemplates.edit" : "checklistTemplates.new");
  return (
    <EditedRowLoader table="checklist_templates" rowId={templateId} title={title}>
      {(template) => <ChecklistForm navigation={navigation} title={title} template={template} />}
    </EditedRowLoader>
  );
}

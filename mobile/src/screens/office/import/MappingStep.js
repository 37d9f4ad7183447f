import omit from "lodash/omit";
import partition from "lodash/partition";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, ErrorBanner, Screen, Text } from "../../../components/common";
import { ChoiceField, SelectField } from "../../../components/forms";

const DATE_ORDERS = ["day_first", "month_first"];

export function MappingStep({ importState }) {
  const { t } = useTranslation();
  const { name, preview } = importState.file;
  const [mapping, setMapping] = useState(preview.mapping);
  const [dateOrder, setDateOrder] = useState(preview.date_order);
  const [showsAllFields, setShowsAllFields] = useState(false);

  const ambiguousDate = preview.errors.find(({ code }) => code === "ambiguous_date_order");
  const [mainFields, otherFields] = partition(
    preview.fields,
    (field) => field.is_required || field.name in preview.mapping,
  );
  const columnOptions = preview.columns.map(({ title, example }, index) => ({
    value: index,
    label: title || t("imports.mapping.untitledColumn", { number: index + 1 }),
    description: example,
  }));

  function submitMapping() {
    importState.previewFile({ mapping, date_order: dateOrder });
  }

  function renderField({ name: fieldName, is_required: isRequired }) {
    const example = preview.columns[mapping[fieldName]]?.example;
    const isMissing = isRequired && !(fieldName in mapping);
    return (
      <SelectField
        key={fieldName}
        label={t(`imports.fields.${fieldName}`)}
        placeholder={t("imports.mapping.notInFile")}
        options={columnOptions}
        value={mapping[fieldName] ?? null}
        isClearable={!isRequired}
        hint={example ? t("imports.mapping.example", { example }) : undefined}
        error={isMissing ? t("errors.missing_column") : undefined}
        onChange={(index) =>
          setMapping(index === null ? omit(mapping, fieldName) : { ...mapping, [fieldName]: index })
        }
      />
    );
  }

  const isComplete =
    preview.fields.every((field) => !field.is_required || field.name in mapping) &&
    (!ambiguousDate || dateOrder !== null);

  return (
    <Screen
      title={t("imports.mapping.title")}
      subtitle={name}
      isNarrow
      onBack={importState.startAgain}
      footer={
        <Button
          isFlexible
          icon="eye-outline"
          label={t("imports.mapping.submit")}
          disabled={!isComplete}
          isLoading={importState.isReading}
          onPress={submitMapping}
        />
      }
    >
      <ErrorBanner error={importState.error} />
      {ambiguousDate && (
        <Card tone="warning">
          <ChoiceField
            label={t("imports.mapping.dateQuestion", ambiguousDate.details)}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.mapping.${value}`) }))}
            value={dateOrder}
            onChange={setDateOrder}
          />
        </Card>
      )}
      <Text color="textSecondary">
        {t("imports.mapping.description", { count: preview.row_count })}
      </Text>
      {mainFields.map(renderField)}
      {showsAllFields && otherFields.map(renderField)}
      {!showsAllFields && otherFields.length > 0 && (
        <Button
          variant="tinted"
          icon="add"
          label={t("imports.mapping.moreFields")}
          onPress={() => setShowsAllFields(true)}
        />
      )}
    </Screen>
  );
}

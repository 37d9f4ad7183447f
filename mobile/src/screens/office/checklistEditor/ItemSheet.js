import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner, Button, Column, Row, Sheet, Text } from "../../../components/common";
import {
  FormChoiceField,
  FormNumberField,
  FormSwitchField,
  FormTextField,
  getFieldRules,
} from "../../../components/forms";
import { buildItemDraft, ITEM_TYPES } from "../../../domain/checklistItems";
import { parseReading } from "../../../domain/numberInput";
import { createUseStyles } from "../../../styles";
import { ITEM_TYPE_ICONS } from "./itemTypeIcons";

function NumberSettings({ control }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const validateNumber = (text) => !text.trim() || parseReading(text) !== null || t("forms.number");
  const validateOrder = (text, { min }) =>
    (parseReading(text) ?? Infinity) >= (parseReading(min) ?? -Infinity) ||
    t("checklistTemplates.rangeInverted");
  return (
    <>
      <Row style={styles.fieldRow}>
        <Column isFlexible>
          <FormNumberField
            isSigned
            control={control}
            name="min"
            label={t("checklistTemplates.min")}
            rules={{ validate: validateNumber }}
          />
        </Column>
        <Column isFlexible>
          <FormNumberField
            isSigned
            control={control}
            name="max"
            label={t("checklistTemplates.max")}
            rules={{ validate: { validateNumber, validateOrder } }}
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="unit"
            label={t("checklistTemplates.unit")}
            autoCapitalize="none"
            autoCorrect={false}
            rules={getFieldRules("ChecklistItem", "unit")}
          />
        </Column>
      </Row>
      <Text variant="caption">{t("checklistTemplates.rangeHint")}</Text>
    </>
  );
}

/** Edits `item`, or a new item; mount it while it is open. `onSave` gets an item draft. */
export function ItemSheet({ item, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: buildItemDraft(item) });
  const { isDirty } = formState;
  const type = useWatch({ control, name: "type" });
  // iOS presents one modal at a time, so the sheet asks inline instead of with a dialog.
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  return (
    <Sheet
      isVisible
      title={t(item ? "checklistTemplates.editItem" : "checklistTemplates.newItem")}
      onClose={isDirty ? () => setIsAskingToDiscard(true) : onClose}
      toolbar={
        isAskingToDiscard && (
          <Banner
            tone="warning"
            message={t("forms.discardMessage")}
            action={{ label: t("forms.discard"), onPress: onClose }}
          />
        )
      }
      footer={
        <>
          {item && <Button variant="dangerTinted" label={t("common.remove")} onPress={onRemove} />}
          <Button isFlexible label={t("common.done")} onPress={handleSubmit(onSave)} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t("checklistTemplates.label")}
        rules={getFieldRules("ChecklistItem", "label")}
      />
      <FormChoiceField
        control={control}
        name="type"
        label={t("checklistTemplates.type")}
        options={ITEM_TYPES.map((value) => ({
          value,
          label: t(`checklistTemplates.types.${value}`),
          icon: ITEM_TYPE_ICONS[value],
        }))}
      />
      {type === "bool" && (
        <FormChoiceField
          control={control}
          name="expected_value"
          label={t("checklistTemplates.expectedValue")}
          options={[
            { value: true, label: t("common.yes"), tone: "success" },
            { value: false, label: t("common.no"), tone: "success" },
          ]}
        />
      )}
      {type === "number" && <NumberSettings control={control} />}
      <FormSwitchField
        control={control}
        name="required"
        label={t("common.required")}
        hint={t("checklistTemplates.requiredHint")}
      />
    </Sheet>
  );
}

const useStyles = createUseStyles(() => ({ fieldRow: { alignItems: "flex-start" } }));

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { recordValue } from "../../../actions/answers";
import { Input } from "../../../components/common";
import {
  ChoiceField,
  Field,
  SIGNED_KEYBOARD_TYPE,
  useDiscardConfirmation,
} from "../../../components/forms";
import { getExpectedValue } from "../../../domain/checklists";
import { parseReading } from "../../../domain/numberInput";
import { useAction } from "../../../hooks/useAction";
import { useTextDraft } from "../../../hooks/useTextDraft";
import { NoteInput } from "./NoteInput";

function YesNoInput({ item, value, onSave }) {
  const { t } = useTranslation();
  const options = [true, false].map((optionValue) => {
    const isExpected = optionValue === getExpectedValue(item);
    const selectedIcon = isExpected ? "checkmark" : "alert";
    return {
      value: optionValue,
      label: t(optionValue ? "common.yes" : "common.no"),
      tone: isExpected ? "success" : "error",
      icon: optionValue === value ? selectedIcon : undefined,
    };
  });
  return (
    <ChoiceField
      accessibilityLabel={item.label}
      options={options}
      value={value}
      onChange={onSave}
    />
  );
}

function isReadingValid(text) {
  return text.trim() === "" || parseReading(text) !== null;
}

function ReadingInput({ item, value, isFailed, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [refusedText, setRefusedText] = useState(null);

  async function saveReading(text) {
    if (isReadingValid(text)) return onSave(parseReading(text));
    setRefusedText(text);
    return { isSaved: false };
  }

  const draftProps = useTextDraft({
    savedText: String(value ?? ""),
    onSave: saveReading,
    normalizeText: (text) => String(parseReading(text) ?? ""),
  });
  usePreventRemove(!isReadingValid(draftProps.value), async ({ data }) => {
    const message = t("inspections.unsavedReading", { label: item.label, text: draftProps.value });
    if (await confirmDiscard(message)) navigation.dispatch(data.action);
  });
  const isRefused = draftProps.value === refusedText;
  const savedTone = isFailed ? "warning" : undefined;

  return (
    <Field error={isRefused && t("inspections.invalidReading")}>
      <Input
        isLarge
        accessibilityLabel={item.label}
        suffix={item.unit}
        tone={isRefused ? "error" : savedTone}
        keyboardType={(item.min ?? -1) < 0 ? SIGNED_KEYBOARD_TYPE : "decimal-pad"}
        enterKeyHint="done"
        autoCorrect={false}
        {...draftProps}
      />
    </Field>
  );
}

function FreeTextInput({ item, value, onSave }) {
  return (
    <NoteInput
      accessibilityLabel={item.label}
      savedText={value}
      onSave={(text) => onSave(text || null)}
    />
  );
}

const INPUTS_BY_TYPE = { bool: YesNoInput, number: ReadingInput, text: FreeTextInput };

/** The control of a yes/no, number or text item. `value` is null while it is unanswered. */
export function AnswerInput({ inspectionId, item, ...inputProps }) {
  const record = useAction(recordValue);
  const TypedInput = INPUTS_BY_TYPE[item.type];
  const saveValue = (value) => record.run({ inspectionId, itemKey: item.key, value });
  return <TypedInput item={item} onSave={saveValue} {...inputProps} />;
}

export { ChoiceField } from "./ChoiceField";
export { DateField } from "./DateField";
export { Field } from "./Field";
export { buildFieldRules, getFieldRules } from "./fieldRules";
export {
  FormChoiceField,
  FormDateField,
  FormField,
  FormNumberField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from "./FormFields";
export { FormScreen } from "./FormScreen";
export { OptionSheet } from "./OptionSheet";
export { PickerField } from "./PickerField";
export { SelectField } from "./SelectField";
export { SwitchField } from "./SwitchField";
export { NumberField, SIGNED_KEYBOARD_TYPE, TextField } from "./TextField";
export { useDiscardConfirmation } from "./useDiscardConfirmation";
export { useDiscardGuard } from "./useDiscardGuard";

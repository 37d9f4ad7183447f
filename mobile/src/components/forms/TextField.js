import { Platform } from "react-native";

import { Input } from "../common";
import { Field } from "./Field";

/** `onChange` receives the text. Other props go to Input. */
export function TextField({ label, detail, hint, error, tone, value, onChange, ...inputProps }) {
  return (
    <Field label={label} detail={detail} hint={hint} error={error}>
      <Input
        accessibilityLabel={label}
        tone={error ? "error" : tone}
        value={String(value ?? "")}
        onChangeText={onChange}
        {...inputProps}
      />
    </Field>
  );
}

// Decimal keypads have no minus key, and Android shows letters for "numbers-and-punctuation".
export const SIGNED_KEYBOARD_TYPE = Platform.select({
  android: "numeric",
  default: "numbers-and-punctuation",
});

/** The value stays a string, so that no digit is lost. */
export function NumberField({ isInteger, isSigned, ...fieldProps }) {
  const unsignedKeyboardType = isInteger ? "number-pad" : "decimal-pad";
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

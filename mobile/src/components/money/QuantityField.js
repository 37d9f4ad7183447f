import { FormNumberField, getFieldRules } from "../forms";

/** A form field for a typed quantity; read it with `parseReading`. */
export function QuantityField(fieldProps) {
  const rules = getFieldRules("PartLineCreate", "qty", { isInteger: true, minimum: 1 });
  return <FormNumberField isInteger selectTextOnFocus rules={rules} {...fieldProps} />;
}

import chunk from "lodash/chunk";

import { playHaptic } from "../../utils/haptics";
import { Button, Column, Row } from "../common";
import { Field } from "./Field";

const SELECTED_VARIANTS = {
  brand: "primary",
  success: "success",
  warning: "warning",
  error: "danger",
};

/** A few `options` of `{ value, label, icon, tone }` as large buttons, one of them selected. */
export function ChoiceField({
  label,
  accessibilityLabel = label,
  detail,
  hint,
  error,
  options,
  value,
  onChange,
  columnCount = 2,
  disabled,
}) {
  function selectOption(option) {
    playHaptic("selection");
    onChange(option.value);
  }

  return (
    <Field label={label} detail={detail} hint={hint} error={error}>
      <Column gap="sm" role="radiogroup" aria-label={accessibilityLabel}>
        {chunk(options, columnCount).map((rowOptions, rowIndex) => (
          <Row key={rowIndex}>
            {rowOptions.map((option) => (
              <Button
                key={String(option.value)}
                isFlexible
                role="radio"
                aria-checked={option.value === value}
                label={option.label}
                icon={option.icon}
                disabled={disabled}
                variant={
                  option.value === value ? SELECTED_VARIANTS[option.tone ?? "brand"] : "secondary"
                }
                onPress={() => selectOption(option)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

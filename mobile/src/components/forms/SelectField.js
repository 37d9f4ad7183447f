import xor from "lodash/xor";
import { useState } from "react";

import { useFormat } from "../../hooks/useFormat";
import { OptionSheet } from "./OptionSheet";
import { PickerField } from "./PickerField";

/** Chooses one of `options`. `isClearable` lets the user set the value back to null. */
export function SelectField({ options, value, onChange, onSearch, isClearable, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet() {
    setIsOpen(false);
    onSearch?.("");
  }

  return (
    <>
      <PickerField
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          selectedValues={[value]}
          onSearch={onSearch}
          onClose={closeSheet}
          onSelect={(selectedValue) => {
            onChange(selectedValue);
            closeSheet();
          }}
        />
      )}
    </>
  );
}

/** Chooses any number of `options`; the value is an array. */
export function MultiSelectField({ options, value = [], onChange, ...fieldProps }) {
  const { formatList } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter((option) => value.includes(option.value));
  return (
    <>
      <PickerField
        valueText={formatList(selectedOptions.map((option) => option.label))}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          isMultiple
          title={fieldProps.label}
          options={options}
          selectedValues={value}
          onSelect={(toggledValue) => onChange(xor(value, [toggledValue]))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

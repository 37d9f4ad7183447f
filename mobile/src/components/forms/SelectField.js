import { useState } from "react";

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

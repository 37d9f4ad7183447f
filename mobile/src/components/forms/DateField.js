import { useState } from "react";

import { usePlatform } from "../../context/PlatformContext";
import { useFormat } from "../../hooks/useFormat";
import { PickerField } from "./PickerField";

/** The value is `YYYY-MM-DD`, or `HH:MM` with `mode="time"`, or null. */
export function DateField({ mode = "date", value, onChange, isClearable, ...fieldProps }) {
  const { DatePicker } = usePlatform().datePicker;
  const { formatDate, formatTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === "date" ? formatDate : formatTime;
  return (
    <>
      <PickerField
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        valueText={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}

import { useEffect, useState } from "react";

const DEBOUNCE_MS = 150;

/** Returns `value` once it has stopped changing, so that a search does not run for each keystroke. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

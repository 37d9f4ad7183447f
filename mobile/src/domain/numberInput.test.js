import { parseReading } from "./numberInput";

test.each([
  ["0", 0],
  [",5", 0.5],
  ["12.", 12],
  ["\u22123", -3],
  ["۱۲٫۵", 12.5],
  ["\u200F-٥", -5],
])("accepts '%s' as %d", (text, expected) => {
  expect(parseReading(text)).toBe(expected);
});

test.each(["-", ".", "1e3", "0x10", "12 bar", "1 000", "1.000,5", "Infinity", "1234567890123456"])(
  "refuses '%s'",
  (text) => {
    expect(parseReading(text)).toBeNull();
  },
);

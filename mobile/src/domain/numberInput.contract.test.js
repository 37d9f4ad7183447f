import cases from "../../../contract/number-input.json";
import { parseReading } from "./numberInput";

const readingCases = cases.filter(({ kind }) => kind === "reading");

test.each(readingCases)("reads '$text' as $expected", ({ text, expected }) => {
  expect(parseReading(text)).toBe(expected);
});

import vectors from "../../../contract/scan-codes.json";
import { isSameScanCode } from "./scanCodes";

test.each(vectors)("equality of $first and $second is $expected", ({ first, second, expected }) => {
  expect(isSameScanCode(first, second)).toBe(expected);
});

import { createRepeatFilter, getCodeField, REPEAT_DELAY_MS } from "./scanReads";

describe("createRepeatFilter", () => {
  let time;
  let filter;
  beforeEach(() => {
    time = 0;
    filter = createRepeatFilter(() => time);
    filter.acceptCode("EQ-1");
  });

  test("drops the same code during the delay", () => {
    time = REPEAT_DELAY_MS - 1;
    expect(filter.acceptCode("EQ-1")).toBe(false);
  });

  test("accepts the same code after the delay", () => {
    time = REPEAT_DELAY_MS;
    expect(filter.acceptCode("EQ-1")).toBe(true);
  });

  test("accepts another code at once", () => {
    expect(filter.acceptCode("EQ-2")).toBe(true);
  });

  test("drops the same code when the camera has just restarted", () => {
    time = 60_000;
    filter.restartDelay();
    expect(filter.acceptCode("EQ-1")).toBe(false);
  });
});

test.each([
  [{ code: "123", source: "camera", barcodeType: "qr" }, "qr_code"],
  [{ code: "EQ-1", source: "camera", barcodeType: "code128" }, "barcode"],
  [{ code: "04A224B2", source: "nfc" }, "nfc_uid"],
  [{ code: "4006381333931", source: "keyboard" }, "barcode"],
  [{ code: "EQ-1", source: "keyboard" }, "qr_code"],
])("the read %j is stored as %s", (read, expectedField) => {
  expect(getCodeField(read)).toBe(expectedField);
});

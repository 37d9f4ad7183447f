/** Long enough to move the phone away from the label that was just read. */
export const REPEAT_DELAY_MS = 2000;

/** Drops the camera's further reads of the last accepted code for REPEAT_DELAY_MS. */
export function createRepeatFilter(getTime = Date.now) {
  let lastCode = null;
  let delayStartTime = 0;
  return {
    restartDelay() {
      delayStartTime = getTime();
    },
    acceptCode(code) {
      if (code === lastCode && getTime() - delayStartTime < REPEAT_DELAY_MS) return false;
      lastCode = code;
      delayStartTime = getTime();
      return true;
    },
  };
}

/**
 * Returns the equipment field in which a read is stored when it is linked.
 * @param {{ code: string, source: "camera" | "nfc" | "keyboard", barcodeType?: string }} read
 */
export function getCodeField({ code, source, barcodeType }) {
  if (source === "nfc") return "nfc_uid";
  const isBarcode = source === "camera" ? barcodeType !== "qr" : /^[0-9]+$/.test(code);
  return isBarcode ? "barcode" : "qr_code";
}

import { CameraView } from "expo-camera";
import { useCallback, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { createRepeatFilter } from "../../domain/scanReads";

const SCANNER_SETTINGS = {
  barcodeTypes: [
    "qr",
    "datamatrix",
    "aztec",
    "pdf417",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "code128",
    "code39",
    "code93",
    "itf14",
  ],
};

// Shared by all cameras: "Scan next" mounts a new one while the phone still faces the last label.
const repeatFilter = createRepeatFilter();

/** Fills its parent with the camera's picture, and reports each code that comes into view. */
export function BarcodeCamera({ isPaused, isTorchOn, onRead, onError }) {
  const onReadRef = useRef(onRead);
  useEffect(() => {
    onReadRef.current = onRead;
  });
  useEffect(() => repeatFilter.restartDelay(), [isPaused]);

  const reportBarcode = useCallback(({ data, raw, type }) => {
    // On Android, data is a shortened form for display, and raw is what iOS reports as data.
    const code = raw ?? data;
    if (code && repeatFilter.acceptCode(code)) {
      onReadRef.current({ code, source: "camera", barcodeType: type });
    }
  }, []);

  return (
    <CameraView
      testID="barcode-camera"
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={isPaused ? undefined : reportBarcode}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

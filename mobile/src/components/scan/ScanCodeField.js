import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";

import { playHaptic } from "../../utils/haptics";
import { IconButton } from "../common";
import { TextField } from "../forms";
import { CodeScanner } from "./CodeScanner";
import { useNfcReader } from "./useNfcReader";

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false };

/** A TextField that the camera can fill. */
export function ScanCodeField(fieldProps) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const closeScanner = () => setIsScanning(false);

  function fillField({ code }) {
    playHaptic("success");
    fieldProps.onChange(code);
    closeScanner();
  }

  const scanButton = (
    <IconButton
      icon="scan"
      label={t("scan.fillField", { label: fieldProps.label })}
      onPress={() => setIsScanning(true)}
    />
  );
  return (
    <>
      <TextField {...VERBATIM_INPUT_PROPS} {...fieldProps} trailing={scanButton} />
      {isScanning && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={["portrait", "landscape"]}
          onRequestClose={closeScanner}
        >
          <CodeScanner
            isCameraOnly
            title={fieldProps.label}
            hint={t("scan.hint")}
            onRead={fillField}
            onBack={closeScanner}
          />
        </Modal>
      )}
    </>
  );
}

/** A TextField that an NFC tag can fill, where the device reads tags. */
export function NfcUidField(fieldProps) {
  const { t } = useTranslation();
  const { isAvailable, isReading, startReading, cancelReading } = useNfcReader({
    onRead(uid) {
      playHaptic("success");
      fieldProps.onChange(uid);
    },
  });
  const readButton = isAvailable && (
    <IconButton
      icon="radio"
      label={t("scan.nfc.read")}
      isSelected={isReading}
      onPress={isReading ? cancelReading : startReading}
    />
  );
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
      hint={isReading ? t("scan.nfc.hint") : fieldProps.hint}
      trailing={readButton}
    />
  );
}

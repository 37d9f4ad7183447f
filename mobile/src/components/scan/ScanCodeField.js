import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTheme } from "../../styles";
import { playHaptic } from "../../utils/haptics";
import { IconButton } from "../common";
import { AppModal } from "../common/AppModal";
import { SideInsets } from "../common/SideInsets";
import { TextField } from "../forms";
import { CodeScanner } from "./CodeScanner";
import { useNfcReader } from "./useNfcReader";

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false };

/** A TextField that the camera can fill. */
export function ScanCodeField(fieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
        <AppModal onRequestClose={closeScanner}>
          <SideInsets style={{ backgroundColor: colors.cameraBackground }}>
            <CodeScanner
              isCameraOnly
              title={fieldProps.label}
              hint={t("scan.hint")}
              onRead={fillField}
              onBack={closeScanner}
            />
          </SideInsets>
        </AppModal>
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

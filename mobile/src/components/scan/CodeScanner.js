import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { normalizeScanCode } from "../../domain/scanCodes";
import { Button, Card, EmptyState, PermissionDenied, Screen, Sheet } from "../common";
import { BarcodeCamera } from "./BarcodeCamera";
import { CameraControl } from "./CameraControl";
import { ManualCodeForm } from "./ManualCodeForm";
import { ScanNotice } from "./ScanNotice";
import { useCameraAccess } from "./useCameraAccess";
import { useNfcReader } from "./useNfcReader";
import { Viewfinder } from "./Viewfinder";

function CameraProblem({ access, onRetry }) {
  const { t } = useTranslation();
  if (access.isDenied) {
    return (
      <PermissionDenied
        isCompact
        icon="camera"
        title={t("scan.denied.title")}
        message={t("scan.denied.message")}
        canAskAgain={access.canAskAgain}
        onRequest={access.requestPermission}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="camera"
      tone="warning"
      title={t("scan.failed.title")}
      message={t("scan.failed.message")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}

/**
 * A whole screen that reads codes from the camera, NFC and the keyboard.
 * @param {object} props
 * @param {Function} props.onRead gets `{ code, source, barcodeType }`; reads wait for its promise
 * @param {import("react").ReactNode} [props.result] a ScanNotice; the camera pauses while it shows
 * @param {boolean} [props.isCameraOnly] for a form field, which is its own manual entry
 */
export function CodeScanner({ title, hint, result, isCameraOnly, onRead, onBack }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const access = useCameraAccess(isFocused);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const isHandlingReadRef = useRef(false);
  const reportCameraFailure = useCallback(() => setHasCameraFailed(true), []);

  async function handleRead(read) {
    if (isHandlingReadRef.current || !normalizeScanCode(read.code)) return;
    isHandlingReadRef.current = true;
    setIsTyping(false);
    try {
      await onRead({ ...read, code: read.code.trim() });
    } finally {
      isHandlingReadRef.current = false;
    }
  }

  const nfcReader = useNfcReader({
    isActive: isFocused,
    onRead: (code) => handleRead({ code, source: "nfc" }),
  });
  const nfcAction = nfcReader.isAvailable &&
    !isCameraOnly && { icon: "radio", label: t("scan.nfc.read"), onPress: nfcReader.startReading };
  const panel = nfcReader.isReading ? (
    <ScanNotice
      icon="radio"
      tone="brand"
      title={t("scan.nfc.waiting")}
      detail={t("scan.nfc.hint")}
      onClose={nfcReader.cancelReading}
    />
  ) : (
    result
  );

  if (access.isDenied || hasCameraFailed) {
    return (
      <Screen isNarrow title={title} hasSyncBadge={!isCameraOnly} onBack={onBack}>
        <Card>
          {panel || <CameraProblem access={access} onRetry={() => setHasCameraFailed(false)} />}
        </Card>
        {!isCameraOnly && <ManualCodeForm onRead={handleRead} />}
        {nfcAction && <Button variant="secondary" {...nfcAction} />}
      </Screen>
    );
  }

  const camera = isFocused && access.isGranted && (
    <BarcodeCamera
      isPaused={Boolean(panel) || isTyping}
      isTorchOn={isTorchOn}
      onRead={handleRead}
      onError={reportCameraFailure}
    />
  );
  const controls = (
    <>
      <CameraControl
        icon={isTorchOn ? "flashlight" : "flashlight-outline"}
        label={t("scan.torch")}
        isSelected={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      {!isCameraOnly && (
        <CameraControl
          icon="keypad-outline"
          label={t("scan.manual.open")}
          onPress={() => setIsTyping(true)}
        />
      )}
      {nfcAction && <CameraControl {...nfcAction} />}
    </>
  );
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <Viewfinder
        title={title}
        hint={hint}
        camera={camera}
        controls={controls}
        panel={panel}
        hasSyncBadge={!isCameraOnly}
        onBack={onBack}
      />
      <Sheet isVisible={isTyping} title={t("scan.manual.open")} onClose={() => setIsTyping(false)}>
        <ManualCodeForm autoFocus onRead={handleRead} />
      </Sheet>
    </>
  );
}

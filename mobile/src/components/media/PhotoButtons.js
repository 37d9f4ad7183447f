import { useTranslation } from "react-i18next";

import { Button, Column, IconButton, PermissionDenied, Row } from "../common";
import { usePhotoPicker } from "./usePhotoPicker";

/** Explains the `cameraDenial` of usePhotoPicker. */
export function CameraDeniedNotice({ cameraDenial, onRequest }) {
  const { t } = useTranslation();
  if (!cameraDenial) return null;
  return (
    <PermissionDenied
      isCompact
      icon="camera-outline"
      title={t("photos.cameraDeniedTitle")}
      message={t("photos.cameraDeniedMessage")}
      canAskAgain={cameraDenial.canAskAgain}
      onRequest={onRequest}
    />
  );
}

/** "Take photo" and a gallery button. `onPhoto` gets the argument of `store.prepareAttachment`. */
export function PhotoButtons({ onPhoto }) {
  const { t } = useTranslation();
  const { takePhoto, choosePhoto, isSaving, cameraDenial } = usePhotoPicker(onPhoto);
  return (
    <Column>
      <Row>
        <Button
          isFlexible
          variant="secondary"
          icon="camera-outline"
          label={t("photos.take")}
          isLoading={isSaving}
          onPress={takePhoto}
        />
        <IconButton
          icon="images-outline"
          label={t("photos.choose")}
          disabled={isSaving}
          onPress={choosePhoto}
        />
      </Row>
      <CameraDeniedNotice cameraDenial={cameraDenial} onRequest={takePhoto} />
    </Column>
  );
}

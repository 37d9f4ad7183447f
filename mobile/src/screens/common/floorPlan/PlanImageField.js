import { Image } from "expo-image";
import { useTranslation } from "react-i18next";

import { Button, Column, Row } from "../../../components/common";
import { Field } from "../../../components/forms";
import { CameraDeniedNotice } from "../../../components/media/PhotoButtons";
import { usePhotoPicker } from "../../../components/media/usePhotoPicker";
import { createUseStyles } from "../../../styles";
import { convertToPlanSource } from "../../../utils/photos";

/** A form field whose value is the argument of `store.prepareAttachment`, or null. */
export function PlanImageField({ label, hint, error, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const picker = usePhotoPicker(onChange, { convertAsset: convertToPlanSource });
  return (
    <Field label={label} hint={hint} error={error}>
      <Column>
        {value && (
          <Image
            source={{ uri: value.sourceUri }}
            accessibilityLabel={label}
            contentFit="contain"
            style={styles.preview}
          />
        )}
        <Row isWrapping>
          <Button
            isFlexible
            variant="tinted"
            icon="images-outline"
            label={t("attachments.library")}
            isLoading={picker.isSaving}
            onPress={picker.choosePhoto}
          />
          <Button
            isFlexible
            variant="secondary"
            icon="camera-outline"
            label={t("photos.take")}
            disabled={picker.isSaving}
            onPress={picker.takePhoto}
          />
        </Row>
        <CameraDeniedNotice cameraDenial={picker.cameraDenial} onRequest={picker.takePhoto} />
      </Column>
    </Field>
  );
}

const useStyles = createUseStyles(({ colors, radii }) => ({
  preview: {
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.paper,
  },
}));

import { Image } from "expo-image";
import { useTranslation } from "react-i18next";

import { Column, IconButton, Row, Text } from "../../../components/common";
import { PhotoButtons } from "../../../components/media/PhotoButtons";
import { MAX_PHOTOS_PER_ITEM } from "../../../domain/checklists";
import { createUseStyles } from "../../../styles";

const PREVIEW_SIZE = 100;

/** `value` lists photos that are not stored yet, as arguments of `store.prepareAttachment`. */
export function PhotosField({ value: sources, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();

  function renderPhoto(source, index) {
    const label = t("inspections.photoLabel", { number: index + 1 });
    return (
      <Row key={index} gap="xs">
        <Image
          source={{ uri: source.sourceUri }}
          accessibilityLabel={label}
          style={styles.preview}
        />
        <IconButton
          variant="danger"
          icon="trash-outline"
          label={t("photos.remove", { label })}
          onPress={() => onChange(sources.filter((other) => other !== source))}
        />
      </Row>
    );
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t("defects.photos")}</Text>
      {sources.length > 0 && <Row isWrapping>{sources.map(renderPhoto)}</Row>}
      {sources.length < MAX_PHOTOS_PER_ITEM ? (
        <PhotoButtons onPhoto={(source) => onChange([...sources, source])} />
      ) : (
        <Text variant="caption">{t("inspections.photoLimit", { limit: MAX_PHOTOS_PER_ITEM })}</Text>
      )}
    </Column>
  );
}

const useStyles = createUseStyles(({ radii }) => ({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.tile },
}));

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createUseStyles } from "../../styles";
import { Icon, Touchable } from "../common";
import { AttachmentImage } from "./AttachmentImage";
import { UploadStateChip } from "./UploadStateChip";

const THUMBNAIL_SIZE = 100;
const REMOVE_ICON_SIZE = 28;

/** A square photo with its upload state, which opens the viewer. `onRemove` adds a corner button. */
export function PhotoThumbnail({ attachmentId, label, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Touchable
        accessibilityLabel={label}
        onPress={() => navigation.navigate("AttachmentViewer", { attachmentId })}
      >
        <AttachmentImage attachmentId={attachmentId} style={styles.image} />
      </Touchable>
      <View style={styles.uploadState}>
        <UploadStateChip attachmentId={attachmentId} />
      </View>
      {onRemove && (
        <Touchable
          accessibilityLabel={t("photos.remove", { label })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size="small" color="onBrand" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile },
  uploadState: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: spacing.xs,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  removeButton: {
    position: "absolute",
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeIcon: {
    width: REMOVE_ICON_SIZE,
    height: REMOVE_ICON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.cameraControl,
  },
}));

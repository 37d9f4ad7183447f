import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAttachmentUri } from "../../queries/attachmentFiles";
import { createUseStyles } from "../../styles";
import { Icon, Text } from "../common";

/** An image attachment, downloaded if the device lacks it. `style` must give it a size. */
export function AttachmentImage({ attachmentId, label, contentFit = "cover", style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { data: uri, isError } = useAttachmentUri(attachmentId);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={attachmentId}
          // The source is a local file, so a disk cache would store it twice.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isError ? "cloud-download-outline" : "image-outline"} color="textSecondary" />
      )}
      {isError && (
        <Text variant="tabLabel" color="textSecondary" align="center">
          {t("photos.notDownloaded")}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    overflow: "hidden",
    backgroundColor: colors.neutralFill,
  },
}));

import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAttachmentUri } from "../../queries/attachmentFiles";
import { createUseStyles } from "../../styles";
import { convertToLogoSource } from "../../utils/photos";
import { Button, Icon, IconButton, Row, showErrorToast } from "../common";
import { Field } from "../forms";

async function pickLogoImage() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  return canceled ? null : convertToLogoSource(assets[0]);
}

/** `value` is the stored logo's `{ attachmentId }`, a newly picked `{ source }`, or null. */
export function LogoField({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const storedUri = useAttachmentUri(value?.attachmentId).data;
  const uri = value?.source?.sourceUri ?? storedUri;
  const picking = useMutation({
    mutationFn: pickLogoImage,
    onSuccess: (source) => source && onChange({ source }),
    onError: () => showErrorToast({ code: "logo_unreadable" }),
  });

  return (
    <Field label={t("organisation.logo")} hint={t("organisation.logoHint")}>
      <Row gap="md">
        <View style={[styles.frame, Boolean(uri) && styles.paper]}>
          {uri ? (
            <Image
              accessibilityLabel={t("organisation.logo")}
              source={{ uri }}
              contentFit="contain"
              style={styles.image}
            />
          ) : (
            <Icon name="image-outline" size="large" tone="brand" />
          )}
        </View>
        <Button
          isFlexible
          variant="secondary"
          label={t(value ? "organisation.replaceLogo" : "organisation.chooseLogo")}
          onPress={() => picking.mutate()}
        />
        {value && (
          <IconButton
            variant="danger"
            icon="trash-outline"
            label={t("organisation.removeLogo")}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  frame: {
    width: 120,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.brandTint,
  },
  paper: { backgroundColor: colors.paper },
  image: { width: "100%", height: "100%" },
}));

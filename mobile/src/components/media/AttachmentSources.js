import { useNavigation } from "@react-navigation/native";
import { requestRecordingPermissionsAsync } from "expo-audio";
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { attachFile } from "../../actions/attachments";
import { useAction } from "../../hooks/useAction";
import { createUseStyles } from "../../styles";
import { getErrorMessage } from "../../utils/errorMessages";
import {
  Banner,
  Button,
  Column,
  IconTile,
  PermissionDenied,
  Row,
  showErrorToast,
  Text,
  Touchable,
} from "../common";
import { CameraDeniedNotice } from "./PhotoButtons";
import { useAttachFile } from "./useAttachFile";
import { usePhotoPicker } from "./usePhotoPicker";

const CAMERA = {
  name: "camera",
  icon: "videocam-outline",
  request: () => ImagePicker.requestCameraPermissionsAsync(),
};
const MICROPHONE = {
  name: "microphone",
  icon: "mic-outline",
  request: () => requestRecordingPermissionsAsync(),
};

async function pickFromLibrary() {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: true,
  });
  return (assets ?? []).map(({ uri, type, fileName, mimeType }) => ({
    uri,
    fileName: fileName ?? uri.split("/").at(-1),
    // Every library image is converted to a JPEG, whatever its format.
    mimeType: type === "video" ? (mimeType ?? "video/mp4") : "image/jpeg",
  }));
}

async function pickDocuments() {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, fileName: name, mimeType }));
}

function CaptureTile({ icon, label, accessibilityLabel, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} style={styles.tile} {...touchableProps}>
      <IconTile icon={icon} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The ways to add a file to an intervention, with the refusals and denied permissions. */
export function AttachmentSources({ interventionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attachPhoto = useAction(attachFile);
  const attach = useAttachFile(interventionId);
  const photoPicker = usePhotoPicker((source) => attachPhoto.run(interventionId, source));
  const [denial, setDenial] = useState(null);
  const [refusals, setRefusals] = useState([]);

  async function openRecorder(routeName, permissions) {
    for (const permission of permissions) {
      const { granted, canAskAgain } = await permission.request();
      if (!granted) {
        setDenial({ ...permission, canAskAgain, routeName, permissions });
        return;
      }
    }
    setDenial(null);
    navigation.navigate(routeName, { interventionId });
  }

  async function attachPickedFiles(pickFiles) {
    setRefusals([]);
    try {
      for (const file of await pickFiles()) {
        const { error } = await attach.run(file);
        if (error) setRefusals((others) => [...others, { file, error }]);
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Column>
      <Row>
        <CaptureTile
          icon="camera"
          label={t("attachments.kinds.photo")}
          accessibilityLabel={t("photos.take")}
          disabled={photoPicker.isSaving}
          onPress={photoPicker.takePhoto}
        />
        <CaptureTile
          icon="videocam"
          label={t("attachments.kinds.video")}
          accessibilityLabel={t("attachments.recordVideo")}
          onPress={() => openRecorder("VideoRecorder", [CAMERA, MICROPHONE])}
        />
        <CaptureTile
          icon="mic"
          label={t("attachments.kinds.audio")}
          accessibilityLabel={t("attachments.recordAudio")}
          onPress={() => openRecorder("AudioRecorder", [MICROPHONE])}
        />
      </Row>
      <Row>
        <Button
          isFlexible
          variant="tinted"
          size="compact"
          icon="images-outline"
          label={t("attachments.library")}
          disabled={attach.isPending}
          onPress={() => attachPickedFiles(pickFromLibrary)}
        />
        <Button
          isFlexible
          variant="tinted"
          size="compact"
          icon="document-attach-outline"
          label={t("attachments.kinds.document")}
          disabled={attach.isPending}
          onPress={() => attachPickedFiles(pickDocuments)}
        />
      </Row>
      {(attach.isPending || photoPicker.isSaving) && (
        <Banner icon="hourglass-outline" message={t("attachments.adding")} />
      )}
      {refusals.map(({ file, error }) => (
        <Banner
          key={file.uri}
          tone="error"
          title={t("attachments.refused", { fileName: file.fileName })}
          message={getErrorMessage(error)}
        />
      ))}
      <CameraDeniedNotice
        cameraDenial={photoPicker.cameraDenial}
        onRequest={photoPicker.takePhoto}
      />
      {denial && (
        <PermissionDenied
          isCompact
          icon={denial.icon}
          title={t(`attachments.denied.${denial.name}Title`)}
          message={t(`attachments.denied.${denial.name}Message`)}
          canAskAgain={denial.canAskAgain}
          onRequest={() => openRecorder(denial.routeName, denial.permissions)}
        />
      )}
    </Column>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, spacing }) => ({
  tile: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

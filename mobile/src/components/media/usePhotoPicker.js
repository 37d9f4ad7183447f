import * as ImagePicker from "expo-image-picker";
import { useState } from "react";

import { convertToPhotoSource } from "../../utils/photos";
import { showErrorToast } from "../common";

const PICKER_OPTIONS = { mediaTypes: ["images"] };

/**
 * Takes or picks a photo and passes it to `onPhoto` as the argument of `store.prepareAttachment`.
 * `cameraDenial` is the refused permission, for CameraDeniedNotice, or null.
 */
export function usePhotoPicker(onPhoto, { convertAsset = convertToPhotoSource } = {}) {
  const [cameraDenial, setCameraDenial] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  async function runPicker(launchPicker) {
    try {
      const { assets } = await launchPicker(PICKER_OPTIONS);
      if (!assets) return;
      setCameraDenial(null);
      setIsSaving(true);
      await onPhoto(await convertAsset(assets[0]));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSaving(false);
    }
  }

  async function takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    setCameraDenial(permission.granted ? null : permission);
    if (permission.granted) await runPicker(ImagePicker.launchCameraAsync);
  }

  const choosePhoto = () => runPicker(ImagePicker.launchImageLibraryAsync);

  return { takePhoto, choosePhoto, isSaving, cameraDenial };
}

import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { getScaledSize } from "../domain/photos";

// Sharp in a letterhead, and small enough to inline in every PDF.
const MAX_LOGO_EDGE_PX = 600;

/** Resolves with the input of prepareAttachment, or null if cancelled. PNG keeps transparency. */
export async function pickLogoImage() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  if (canceled) return null;

  const original = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
  const resized = await ImageManipulator.manipulate(original)
    .resize(getScaledSize(original, MAX_LOGO_EDGE_PX))
    .renderAsync();
  const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.PNG });
  return {
    sourceUri: uri,
    kind: "photo",
    fileName: "logo.png",
    mimeType: "image/png",
    width,
    height,
  };
}

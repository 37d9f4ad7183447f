import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { CodedError } from "../domain/errors";
import { MAX_PLAN_EDGE_PX } from "../domain/floorPlans";
import { getScaledSize, MAX_PHOTO_EDGE_PX } from "../domain/photos";

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };
const PNG_OPTIONS = { format: SaveFormat.PNG };
// Sharp in a letterhead, and small enough to inline in every PDF.
const MAX_LOGO_EDGE_PX = 600;
const FILE_EXTENSION = /\.[^.]+$/;

async function saveScaledImage(uri, maxEdgePx, saveOptions) {
  // The manipulator applies the EXIF orientation on load, so only its size is the upright size.
  const context = ImageManipulator.manipulate(uri);
  const uprightImage = await context.renderAsync();
  const scaledImage = await context.resize(getScaledSize(uprightImage, maxEdgePx)).renderAsync();
  try {
    return await scaledImage.saveAsync(saveOptions);
  } finally {
    // Garbage collection does not see the native bitmaps, which take about 50 MB a photo.
    [scaledImage, uprightImage, context].forEach((nativeObject) => nativeObject.release());
  }
}

/**
 * Converts a picked image to an upright JPEG whose long edge is at most `maxEdgePx`.
 * @param {{ uri: string, fileName?: ?string }} asset
 * @returns the argument of `store.prepareAttachment`
 */
export async function convertToPhotoSource(asset, maxEdgePx = MAX_PHOTO_EDGE_PX) {
  try {
    const { uri, width, height } = await saveScaledImage(asset.uri, maxEdgePx, JPEG_OPTIONS);
    const fileName = `${(asset.fileName ?? "photo").replace(FILE_EXTENSION, "")}.jpg`;
    return { sourceUri: uri, kind: "photo", fileName, mimeType: "image/jpeg", width, height };
  } catch (cause) {
    throw new CodedError("photo_unreadable", `Cannot convert ${asset.uri} to JPEG`, {}, { cause });
  }
}

async function convertToPngSource(asset, maxEdgePx, fileName) {
  const { uri, width, height } = await saveScaledImage(asset.uri, maxEdgePx, PNG_OPTIONS);
  return { sourceUri: uri, kind: "photo", fileName, mimeType: "image/png", width, height };
}

/** Like `convertToPhotoSource`, but makes a PNG, which keeps a logo's transparency. */
export function convertToLogoSource(asset) {
  return convertToPngSource(asset, MAX_LOGO_EDGE_PX, "logo.png");
}

/** Keeps a PNG as a PNG, because JPEG would turn a drawing's transparent background black. */
export function convertToPlanSource(asset) {
  return asset.mimeType === "image/png"
    ? convertToPngSource(asset, MAX_PLAN_EDGE_PX, "plan.png")
    : convertToPhotoSource(asset, MAX_PLAN_EDGE_PX);
}

// iOS prints only images that are inlined as `data:` URIs.
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// About 300 dots per inch at the printed height. PNG keeps a logo's transparency.
const PHOTO_OPTIONS = { height: 420, format: SaveFormat.JPEG, compress: 0.6 };
const LOGO_OPTIONS = { height: 180, format: SaveFormat.PNG };
// Keeps the PDF below the attachment limit.
const MAX_PHOTO_COUNT = 150;
const DOWNLOAD_TIMEOUT_MS = 6000;

/** Waits for the files that this device lacks, but not so long that a weak signal stops work. */
function downloadMissingFiles(store, attachmentIds) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, DOWNLOAD_TIMEOUT_MS);
    Promise.allSettled(attachmentIds.map((id) => store.fetchAttachmentPath(id))).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function encodeImage(uri, { height, ...saveOptions }) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.resize({ height }).renderAsync();
  try {
    const { base64 } = await image.saveAsync({ ...saveOptions, base64: true });
    return `data:image/${saveOptions.format};base64,${base64}`;
  } finally {
    image.release();
    context.release();
  }
}

/**
 * Returns a Map from attachment id to a downscaled `data:` URI. An image that is not on the device
 * and cannot be downloaded or decoded is left out, so that the document can still be made.
 *
 * @param {{ logoId?: ?string, photoIds?: string[] }} attachmentIds
 */
export async function loadInlineImages(store, { logoId, photoIds = [] }) {
  const attachmentIds = [logoId, ...photoIds.slice(0, MAX_PHOTO_COUNT)].filter(Boolean);
  await downloadMissingFiles(store, attachmentIds);

  const imageUriById = new Map();
  // One at a time, because a decoded photo takes 12 MB.
  for (const attachmentId of attachmentIds) {
    const path = await store.getAttachmentPath(attachmentId);
    if (path === null) continue;
    const options = attachmentId === logoId ? LOGO_OPTIONS : PHOTO_OPTIONS;
    try {
      imageUriById.set(attachmentId, await encodeImage(await store.files.getUri(path), options));
    } catch (error) {
      console.warn(`Attachment ${attachmentId} is not a decodable image: ${error.message}`);
    }
  }
  return imageUriById;
}

/** Returns the logo of `organisation` for `renderLetterhead`, or undefined. */
export async function loadLogoUri(store, { logo_attachment_id: logoId }) {
  return (await loadInlineImages(store, { logoId })).get(logoId);
}

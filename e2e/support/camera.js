// Chromium's fake camera plays a Y4M file, which it opens each time the camera starts.
import { execFileSync } from "node:child_process";
import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import { encode } from "uqr";

import { buildChromiumLaunchOptions } from "../../dev/stack/chromium";
import { ROOT_DIRECTORY } from "../../dev/stack/paths";

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_SIZE = 8;
const WHITE = 235;
const BLACK = 16;
const NEUTRAL_CHROMA = 128;
const VIDEO_PATH = path.join(
  ROOT_DIRECTORY,
  `artifacts/camera/worker-${process.env.TEST_PARALLEL_INDEX}.y4m`,
);

/** For `test.use` in a spec that calls the functions below. */
export const CAMERA_LAUNCH_OPTIONS = buildChromiumLaunchOptions([
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
]);

function showGreyFrame(pixels) {
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  mkdirSync(path.dirname(VIDEO_PATH), { recursive: true });
  // Renaming leaves a running camera with the complete old file.
  writeFileSync(`${VIDEO_PATH}.next`, Buffer.concat([header, pixels, chroma]));
  renameSync(`${VIDEO_PATH}.next`, VIDEO_PATH);
}

export function showEmptyFrame() {
  showGreyFrame(Buffer.alloc(WIDTH * HEIGHT, 60));
}

/** The next camera that starts sees a QR code of `text`. */
export function showQrCode(text) {
  const { data: modules, size } = encode(text);
  const toModuleIndex = (pixel, length) =>
    Math.floor((pixel - length / 2) / MODULE_SIZE + size / 2);
  const pixels = Buffer.alloc(WIDTH * HEIGHT).map((_, index) => {
    const row = modules[toModuleIndex(Math.floor(index / WIDTH), HEIGHT)];
    return row?.[toModuleIndex(index % WIDTH, WIDTH)] ? BLACK : WHITE;
  });
  showGreyFrame(pixels);
}

/** The next camera that starts sees the first label of a sheet, printed at 200 dpi. */
export function showFirstLabel(pdf) {
  const options = `-gray -singlefile -r 200 -x 0 -y 0 -W ${WIDTH} -H ${HEIGHT} -`;
  const image = execFileSync("pdftoppm", options.split(" "), { input: pdf });
  showGreyFrame(image.subarray(-WIDTH * HEIGHT));
}

import { chooseFile } from "./index";
import { openStop } from "./interventions";

const WAV_SAMPLE_RATE = 8000;

export const MANUAL = {
  name: "Pump manual.txt",
  mimeType: "text/plain",
  buffer: Buffer.from("Close valve 2 before servicing."),
};

/** Returns silence as an 8-bit WAV. Players read a container by content, whatever its name. */
export function createClip({ name, mimeType, seconds }) {
  const samples = Buffer.alloc(seconds * WAV_SAMPLE_RATE, 128);
  const header = Buffer.from(
    "52494646" +
      "00000000" +
      "57415645666d7420" +
      "1000000001000100" +
      "401f0000401f0000" +
      "0100080064617461" +
      "00000000",
    "hex",
  );
  header.writeUInt32LE(samples.length + 36, 4);
  header.writeUInt32LE(samples.length, 40);
  return { name, mimeType, buffer: Buffer.concat([header, samples]) };
}

export function pressExactButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function pickFile(page, buttonName, file) {
  return chooseFile(page.getByRole("button", { name: buttonName, exact: true }), file);
}

export async function openAttachmentsTab(page, t) {
  await openStop(page, t);
  await page.getByRole("tab", { name: t("interventions.tabs.attachments") }).click();
}

/** Returns one second of the fake camera's picture as a WebM file. */
export async function createVideo(page) {
  const bytes = await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const recorder = new MediaRecorder(stream, { mimeType: "video/webm" });
    recorder.start();
    setTimeout(() => recorder.stop(), 1000);
    const { data } = await new Promise((resolve) => (recorder.ondataavailable = resolve));
    stream.getTracks().forEach((track) => track.stop());
    return [...new Uint8Array(await data.arrayBuffer())];
  });
  return { name: "pump.webm", mimeType: "video/webm", buffer: Buffer.from(bytes) };
}

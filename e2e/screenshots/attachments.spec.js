import { captureScreen, expect, goOffline, test, waitForUpToDate } from "../support";
import {
  createClip,
  MANUAL,
  openAttachmentsTab,
  pickFile,
  pressExactButton,
} from "../support/attachments";
import { createRotatedPhoto, createStop } from "../support/interventions";

test("the attachments of an intervention", async ({ admin, technician, openDevice, t }) => {
  await createStop(admin, [technician]);
  const page = await openDevice(technician, { permissions: ["camera", "microphone"] });
  const goBack = () => pressExactButton(page, t("common.back"));
  const pickDocument = (file) => pickFile(page, t("attachments.kinds.document"), file);
  await openAttachmentsTab(page, t);
  await page.getByText(t("attachments.emptyTitle")).waitFor();
  await captureScreen(page, "attachments-empty");

  const photo = await createRotatedPhoto(page);
  await pickDocument([photo, photo, MANUAL]);
  await expect(page.getByText(MANUAL.name)).toBeVisible();
  await waitForUpToDate(page);
  await goOffline(page);
  await pickDocument(createClip({ name: "Pump noise.wav", mimeType: "audio/wav", seconds: 42 }));
  await page.getByText("Pump noise.wav").scrollIntoViewIfNeeded();
  await captureScreen(page, "attachments-offline");

  await pressExactButton(page, t("attachments.photoNumber", { number: 1 }));
  await page.getByRole("img", { name: photo.name }).locator("img").waitFor();
  await captureScreen(page, "attachments-photo");
  await goBack();
  await page.getByText("Pump noise.wav").click();
  await page.getByRole("button", { name: t("attachments.play"), exact: true }).waitFor();
  await captureScreen(page, "attachments-audio");
  await goBack();
  await page.getByText(MANUAL.name).click();
  await captureScreen(page, "attachments-document");
  await goBack();

  await pickDocument(createClip({ name: "Tour.mp4", mimeType: "video/mp4", seconds: 125 }));
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "attachments-refused");

  await pressExactButton(page, t("attachments.recordVideo"));
  await expect(page.getByRole("button", { name: t("attachments.startRecording") })).toBeEnabled();
  await captureScreen(page, "attachments-video-recorder");
  await goBack();
  await pressExactButton(page, t("attachments.recordAudio"));
  await pressExactButton(page, t("attachments.startRecording"));
  await expect(page.getByText(t("attachments.recording"), { exact: true })).toBeVisible();
  await captureScreen(page, "attachments-audio-recorder");
});

import {
  expect,
  getSyncBadge,
  goOffline,
  goOnline,
  pullRows,
  test,
  waitForUpToDate,
} from "./support";
import {
  createClip,
  createVideo,
  MANUAL,
  openAttachmentsTab,
  pickFile,
  pressExactButton,
} from "./support/attachments";
import { createRotatedPhoto, createStop } from "./support/interventions";

let page;

test.beforeEach(async ({ admin, technician, secondTechnician, openDevice, t }) => {
  await createStop(admin, [technician, secondTechnician]);
  page = await openDevice(technician, { permissions: ["camera", "microphone"] });
  await openAttachmentsTab(page, t);
  await waitForUpToDate(page);
});

test("acceptance check 12: a 30 MB video is refused with the size limit", async ({
  technician,
}) => {
  const buffer = Buffer.alloc(30 * 1024 * 1024);

  await pickFile(page, "Gallery", { name: "pump.mp4", mimeType: "video/mp4", buffer });

  await expect(page.getByRole("alert")).toContainText("The limit is 25 MB per file.");
  await expect(page.getByText("No attachments yet")).toBeVisible();
  expect(await pullRows(technician, "attachments")).toEqual([]);
});

test("a video over two minutes is refused, also when picked as a document", async () => {
  const video = createClip({ name: "pump.mp4", mimeType: "video/mp4", seconds: 125 });

  await pickFile(page, "Document", video);

  await expect(page.getByRole("alert")).toContainText("The limit is 2 minutes");
});

test("a rotated 4032×3024 photo reaches a colleague as an upright 1536×2048 JPEG", async ({
  secondTechnician,
  openDevice,
  t,
}) => {
  await pickFile(page, "Document", await createRotatedPhoto(page, { width: 4032, height: 3024 }));

  const secondPage = await openDevice(secondTechnician);
  await openAttachmentsTab(secondPage, t);
  await pressExactButton(secondPage, "Photo 1");
  const image = secondPage.getByRole("img", { name: "label.jpg" }).locator("img");
  await expect(image).toHaveJSProperty("naturalWidth", 1536);
  await expect(image).toHaveJSProperty("naturalHeight", 2048);
  const [{ id }] = await pullRows(secondTechnician, "attachments");
  const { data } = await secondTechnician.api.get(`/attachments/${id}`, {
    responseType: "arraybuffer",
  });
  expect(Buffer.from(data).toString("hex", 0, 3)).toBe("ffd8ff");
});

test("a video plays on a colleague's device", async ({ secondTechnician, openDevice, t }) => {
  await pickFile(page, "Gallery", await createVideo(page));
  await expect
    .poll(() => pullRows(secondTechnician, "attachments"))
    .toMatchObject([{ kind: "video", upload_state: "uploaded" }]);

  const secondPage = await openDevice(secondTechnician);
  await openAttachmentsTab(secondPage, t);
  await secondPage.getByRole("button", { name: /^pump\.webm/ }).click();
  await secondPage.locator("video").evaluate((video) => video.play());

  await expect(secondPage.locator("video")).toHaveJSProperty("ended", true);
});

test("an audio clip recorded offline uploads and plays", async ({ technician }) => {
  await goOffline(page);
  await pressExactButton(page, "Record audio");
  await pressExactButton(page, "Start recording");
  await expect(page.getByRole("timer")).toHaveText(/0:0[2-9]/);
  await pressExactButton(page, "Stop and attach");
  await expect(page.getByText("Waiting", { exact: true })).toBeVisible();

  await goOnline(page);
  await waitForUpToDate(page);
  await page.getByRole("button", { name: /^Audio .*m4a/ }).click();
  await pressExactButton(page, "Play");

  await expect(page.getByRole("progressbar")).not.toHaveAttribute("aria-valuenow", "0");
  expect(await pullRows(technician, "attachments")).toMatchObject([
    { kind: "audio", upload_state: "uploaded" },
  ]);
});

test("a file that is added and removed offline leaves nothing to send", async ({ technician }) => {
  await goOffline(page);
  await pickFile(page, "Document", MANUAL);
  await pressExactButton(page, `Remove ${MANUAL.name}`);
  await pressExactButton(page, "Remove");
  await expect(getSyncBadge(page)).toContainText("2 pending");

  await goOnline(page);

  await waitForUpToDate(page);
  expect(await pullRows(technician, "attachments")).toEqual([]);
});

test("a failed upload succeeds after Retry", async ({ technician }) => {
  const refusal = {
    status: 413,
    json: { code: "file_too_large", message: "Refused", details: {} },
  };
  await page.route("**/api/attachments", (route) => route.fulfill(refusal), { times: 1 });
  await pickFile(page, "Document", MANUAL);

  await pressExactButton(page, "Upload failed. Retry");

  await waitForUpToDate(page);
  expect(await pullRows(technician, "attachments")).toMatchObject([{ upload_state: "uploaded" }]);
});

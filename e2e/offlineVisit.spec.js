import { createHash } from "node:crypto";

import {
  expect,
  getSyncBadge,
  goOffline,
  goOnline,
  insertRow,
  pullRows,
  test,
  waitForUpToDate,
} from "./support";
import { pickFile, pressExactButton } from "./support/attachments";
import {
  CHECKLIST_ITEMS,
  createRotatedPhoto,
  createStop,
  openStop,
  openUnit,
} from "./support/interventions";
import { signAndClose } from "./support/signing";

const UNIT_COUNT = 80;
const PHOTO_INTERVAL = 10;
const PHOTO_COUNT = UNIT_COUNT / PHOTO_INTERVAL;
const ANSWER_COUNT = 2 * UNIT_COUNT + PHOTO_COUNT;
// The signature and the report's PDF are files too.
const FILE_COUNT = PHOTO_COUNT + 2;

const getCode = (index) => `FX-${100 + index}`;

async function inspectUnits(page, startIndex, endIndex) {
  const photo = await createRotatedPhoto(page);
  await page.getByRole("searchbox").fill(getCode(startIndex));
  await openUnit(page, getCode(startIndex));
  for (let index = startIndex; index < endIndex; index += 1) {
    await page.getByText(getCode(index)).filter({ visible: true }).first().waitFor();
    await page.getByText("All fine", { exact: true }).click();
    if (index % PHOTO_INTERVAL === 0) {
      await pickFile(page, "Take photo", photo);
      await page.getByRole("button", { name: /^Remove/ }).waitFor();
    }
    await page.getByLabel("Next unit").click();
  }
}

async function hashServerFile(member, attachmentId) {
  const path = `/attachments/${attachmentId}`;
  const { data } = await member.api.get(path, { responseType: "arraybuffer" });
  return createHash("sha256").update(Buffer.from(data)).digest("hex");
}

test("80 units inspected and signed offline, across a restart, reach a second device", async ({
  admin,
  technician,
  secondTechnician,
  openDevice,
  t,
}) => {
  test.slow();
  const items = CHECKLIST_ITEMS.filter(({ type }) => type === "bool" || type === "photo").map(
    (item) => ({ ...item, required: item.type === "bool" }),
  );
  const template = await insertRow(admin, "checklist_templates", { name: "Visual check", items });
  const units = Array.from({ length: UNIT_COUNT }, (_, index) => ({
    qr_code: getCode(index),
    checklist_template_id: template.id,
  }));
  await createStop(admin, [technician, secondTechnician], { units });
  const page = await openDevice(technician);
  await goOffline(page);

  await openStop(page, t);
  await inspectUnits(page, 0, UNIT_COUNT / 2);
  await page
    .getByText(getCode(UNIT_COUNT / 2))
    .filter({ visible: true })
    .first()
    .waitFor();
  await page.reload();
  await openStop(page, t);
  await inspectUnits(page, UNIT_COUNT / 2, UNIT_COUNT);
  await pressExactButton(page, "Sign & close");
  await signAndClose(page, t);
  await expect(getSyncBadge(page)).toContainText("pending");
  await goOnline(page);
  await waitForUpToDate(page);

  const [intervention] = await pullRows(admin, "interventions");
  const { changes } = (await admin.api.get(`/interventions/${intervention.id}`)).data;
  const listRows = (table) =>
    changes.filter((row) => row.table === table).map((row) => row.payload);
  expect(intervention.status).toBe("closed");
  expect(listRows("checklist_answers")).toHaveLength(ANSWER_COUNT);
  expect(listRows("attachments")).toHaveLength(FILE_COUNT);
  for (const { id, sha256 } of listRows("attachments")) {
    expect(await hashServerFile(admin, id)).toBe(sha256);
  }

  const secondPage = await openDevice(secondTechnician);
  await secondPage.getByRole("tab", { name: "Sites" }).click();
  await secondPage.getByRole("button", { name: /Harbour Hotel/ }).click();
  await secondPage.getByRole("tab", { name: "History" }).click();
  await secondPage.getByRole("button", { name: `${UNIT_COUNT} passed` }).click();
  await expect(secondPage.getByRole("button", { name: `Done ${UNIT_COUNT}` })).toBeVisible();
  for (let index = 0; index < UNIT_COUNT; index += PHOTO_INTERVAL) {
    await secondPage.getByRole("searchbox").fill(getCode(index));
    await openUnit(secondPage, getCode(index));
    await expect(secondPage.getByRole("group").getByText("Yes", { exact: true })).toHaveCount(2);
    await expect(secondPage.getByRole("group").locator("img")).toBeVisible();
    await pressExactButton(secondPage, "Back");
  }
});

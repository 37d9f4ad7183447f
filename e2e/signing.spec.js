import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { writeFileSync } from "node:fs";

import {
  createUniqueEmail,
  expect,
  extractPdfText,
  getButton,
  goOffline,
  goOnline,
  pullRows,
  readOpenPdf,
  test,
  waitForUpToDate,
} from "./support";
import { getDate } from "./support/rounds";
import { createCompletedVisit, createJpeg, openSignature, signAndClose } from "./support/signing";

async function receivePdf(mailSink, address) {
  const { attachments } = await mailSink.waitForMessage({ to: address });
  return Buffer.from(attachments[0].contentBase64, "base64");
}

/** The signature is the only pure black in a report; its text has a grey level of 28. */
function countSignaturePixels(pdf) {
  const pixels = execFileSync("pdftoppm", ["-gray", "-r", "72", "-singlefile", "-"], {
    input: pdf,
  });
  return pixels.filter((greyLevel) => greyLevel === 0).length;
}

function countImages(pdf) {
  const listing = execFileSync("pdfimages", ["-list", "-"], { input: pdf, encoding: "utf8" });
  return listing.match(/ jpeg /g).length;
}

async function getStatus(member) {
  return (await pullRows(member, "interventions"))[0]?.status;
}

test("acceptance check 6: signing closes the visit, moves the deadline and mails the PDF", async ({
  admin,
  technician,
  openDevice,
  mailSink,
  t,
}) => {
  const address = createUniqueEmail("facilities");
  await createCompletedVisit({ admin, technician }, { site: { contact_email: address } });
  const page = await openDevice(technician);
  await openSignature(page, t);

  await signAndClose(page, t, "Robin Example");

  const pdf = await receivePdf(mailSink, address);
  const text = extractPdfText(pdf);
  expect(text).toMatch(/Seal and safety pin intact\s+Yes/);
  expect(text).toMatch(/Pressure.*14\.1 bar/);
  expect(text).toContain("Robin Example");
  expect(countSignaturePixels(pdf)).toBeGreaterThan(50);
  expect(await pullRows(admin, "reports")).toMatchObject([
    { pdf_sha256: createHash("sha256").update(pdf).digest("hex") },
  ]);
  expect(await getStatus(admin)).toBe("closed");
  expect(await pullRows(admin, "equipment")).toMatchObject([{ next_due: getDate(180) }]);

  await getButton(page, "Back").click();
  await getButton(page, "Powder 6 kg").click();
  await expect(page.getByText("Seal and safety pin intact")).toBeVisible();
  await expect(page.getByRole("radio", { disabled: false })).toHaveCount(0);
  await expect(page.getByRole("textbox").and(page.locator(":read-write"))).toHaveCount(0);
});

test("a visit signed offline is invoiced and mailed after reconnecting", async ({
  admin,
  technician,
  openDevice,
  mailSink,
  t,
}) => {
  const address = createUniqueEmail("facilities");
  await createCompletedVisit({ admin, technician }, { site: { contact_email: address } });
  const page = await openDevice(technician);
  await goOffline(page);
  await openSignature(page, t);
  await signAndClose(page, t);
  await expect(getButton(page, "Invoice for €85.40 Number pending")).toBeVisible();
  await getButton(page, /^Report/).click();
  await getButton(page, "Open PDF").click();
  const offlinePdf = await readOpenPdf(page);

  await goOnline(page);

  expect((await receivePdf(mailSink, address)).equals(offlinePdf)).toBe(true);
  await expect(getButton(page, "Invoice for €85.40")).toContainText(/\d{4}-0001/);
  await waitForUpToDate(page);
});

test("leaving the signature returns the visit to in progress", async ({
  admin,
  technician,
  openDevice,
  t,
}) => {
  await createCompletedVisit({ admin, technician });
  const page = await openDevice(technician);
  await openSignature(page, t);
  await expect.poll(() => getStatus(admin)).toBe("awaiting_signature");

  await getButton(page, "Back").click();

  await expect.poll(() => getStatus(admin)).toBe("in_progress");
});

test("a refused mail shows as failed and is sent again to another address", async ({
  admin,
  technician,
  openDevice,
  mailSink,
  t,
}) => {
  const [refusedAddress, address] = ["bounce", "facilities"].map(createUniqueEmail);
  await createCompletedVisit({ admin, technician }, { site: { contact_email: refusedAddress } });
  const page = await openDevice(technician);
  await openSignature(page, t);
  await signAndClose(page, t);
  await getButton(page, /^Report/).click();
  await expect(page.getByText("The address was refused.")).toBeVisible({ timeout: 30_000 });

  await getButton(page, "Send again").click();
  await getButton(page, `Remove ${refusedAddress}`).click();
  await getButton(page, "Add a recipient").click();
  await page.getByLabel("Recipient's e-mail address").fill(address);
  await getButton(page, /^Send$/).click();

  expect(extractPdfText(await receivePdf(mailSink, address))).toContain("Harbour Hotel");
});

test("a report of 80 units and 20 photos, signed offline, is complete", async ({
  admin,
  technician,
  openDevice,
  browser,
  t,
}) => {
  const outcomes = Array(80).fill("passed").with(3, "failed").with(50, "not_accessible");
  const photo = await createJpeg(browser, { text: "A", hue: 0, width: 1536, height: 2048 });
  const photos = Array(20).fill(photo);
  const { equipment } = await createCompletedVisit(
    { admin, technician },
    { outcomes, photos, site: { name: "A&B <Nord>" } },
  );
  const page = await openDevice(technician);
  await openSignature(page, t);
  await getButton(page, "Maintenance report").click();
  await expect(page.frameLocator("iframe").locator("img.photo")).toHaveCount(20);
  await getButton(page, /^Close$/).click();
  await goOffline(page);

  await signAndClose(page, t, "Łukasz Иванов 王伟 محمد");

  await getButton(page, /^Report/).click();
  await getButton(page, "Open PDF").click();
  const pdf = await readOpenPdf(page);
  writeFileSync(test.info().outputPath("report.pdf"), pdf);
  const text = extractPdfText(pdf).normalize("NFKC");
  const pages = text.split("\f").slice(0, -1);
  const isUnitSplit = (pageText) =>
    pageText.split("Seal and safety").length !== pageText.split("Photo of the label").length;
  expect(equipment.filter(({ serial }) => !text.includes(serial))).toEqual([]);
  expect([..."ŁukaszИванов王伟محمد"].filter((glyph) => !text.includes(glyph))).toEqual([]);
  expect(text).toContain("A&B <Nord>");
  expect(countImages(pdf)).toBe(20);
  expect(pages.filter(isUnitSplit)).toEqual([]);
  expect(pages.filter((pageText) => pageText.trim() === "")).toEqual([]);
});

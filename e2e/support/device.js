// Helpers for the page that the openDevice fixture returns.
import { expect } from "@playwright/test";

import { translations } from "../../mobile/src/locales";

const SYNC_TIMEOUT_MS = 45_000;
const UP_TO_DATE_PATTERN = new RegExp(
  Object.values(translations)
    .map((translation) => translation.sync.badge.upToDate)
    .join("|"),
);

export function getSyncBadge(page) {
  return page.getByTestId("sync-badge").filter({ visible: true }).last();
}

export function waitForUpToDate(page, { timeout = SYNC_TIMEOUT_MS } = {}) {
  return expect(getSyncBadge(page)).toHaveAccessibleName(UP_TO_DATE_PATTERN, { timeout });
}

/** On a phone, the app's code, fonts and PDF printer need no network. */
function isOnDeviceResource(url) {
  return url.protocol === "http:" && !url.pathname.startsWith("/api/");
}

async function fulfillFromGateway(route) {
  await route.fulfill({ response: await route.fetch() });
}

/** Switches airplane mode on. The app can still reload, print and open documents. */
export async function goOffline(page) {
  await page.context().route(isOnDeviceResource, fulfillFromGateway);
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  await page.context().unroute(isOnDeviceResource, fulfillFromGateway);
}

/** Completes the open date or time picker with "YYYY-MM-DD" or "HH:MM". */
export async function pickDate(page, value) {
  const dialog = page.getByRole("dialog", { name: "Date picker" });
  await dialog.locator("input").fill(value);
  await dialog.getByRole("button", { name: "OK" }).click();
}

/** Clicks locator, and answers the file, photo or camera picker that it opens with file. */
export async function chooseFile(locator, file) {
  const [chooser] = await Promise.all([
    locator.page().waitForEvent("filechooser"),
    locator.click(),
  ]);
  await chooser.setFiles(file);
}

/** Waits for the app to start an NFC read, then presents a tag. */
export async function presentNfcTag(page, uid) {
  await page.waitForFunction(() => window.presentNfcTag);
  await page.evaluate((tagUid) => window.presentNfcTag(tagUid), uid);
}

/** Resolves with the bytes of the PDF that the app has opened, and closes its viewer. */
export async function readOpenPdf(page) {
  const viewer = page.locator("dialog[data-uri]");
  const bytes = await viewer.evaluate(async (dialog) => {
    const response = await fetch(dialog.dataset.uri);
    return new Uint8Array(await response.arrayBuffer());
  });
  await viewer.getByRole("button", { name: "Close" }).click();
  return Buffer.from(bytes);
}

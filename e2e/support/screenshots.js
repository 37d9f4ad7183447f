import path from "node:path";

import { expect, test } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../dev/stack/paths";

/** Saves the page as artifacts/screenshots/<variant>/<name>.png. */
export async function captureScreen(page, name) {
  const variantName = test.info().project.name || "e2e";
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A lazy image on a covered screen never loads.
    const images = [...document.images].filter((image) => image.checkVisibility());
    await Promise.allSettled(images.map((image) => image.decode()));
  });
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, "artifacts/screenshots", variantName, `${name}.png`),
    animations: "disabled",
  });
}

/** Captures the screen once `text` is visible. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

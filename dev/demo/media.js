import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { chromium } from "@playwright/test";

import { buildChromiumLaunchOptions } from "../stack/chromium";
import { createPdfRenderer } from "../stack/pdfRenderer";
import { drawBasementPlan, drawGauge, drawLogo } from "./drawings";

/** Resolves with `{ source, dataUri }`, where `source` is the input of `prepareAttachment`. */
async function renderImage(page, { svg, width, height }, writeFile) {
  await page.setViewportSize({ width, height });
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  const bytes = await page.screenshot({ type: "jpeg", quality: 90 });
  const file = { kind: "photo", fileName: "photo.jpg", mimeType: "image/jpeg", width, height };
  return {
    source: { ...file, sourceUri: await writeFile(bytes) },
    dataUri: `data:image/jpeg;base64,${bytes.toString("base64")}`,
  };
}

/** Resolves with the demo's `images`, and a `print` adapter for the actions that make PDFs. */
export async function createDemoMedia(cleanup) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "roundbook-demo-"));
  cleanup.add(() => fs.rm(directory, { recursive: true }));
  const pdfRenderer = createPdfRenderer();
  cleanup.add(pdfRenderer.stop);

  async function writeFile(bytes) {
    const filePath = path.join(directory, randomUUID());
    await fs.writeFile(filePath, bytes);
    return pathToFileURL(filePath).href;
  }

  async function createPdf(html, { margins }) {
    const { pdf, pageCount } = await pdfRenderer.renderPdf({ html, margins });
    return { uri: await writeFile(pdf), pageCount };
  }

  const browser = await chromium.launch(buildChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    const images = {
      logo: await renderImage(page, drawLogo(), writeFile),
      gauge: await renderImage(page, drawGauge(), writeFile),
      basementPlan: await renderImage(page, drawBasementPlan(), writeFile),
    };
    return { images, print: { createPdf } };
  } finally {
    await browser.close();
  }
}

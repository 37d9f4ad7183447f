import { chromium } from "@playwright/test";

import { buildChromiumLaunchOptions } from "./chromium";

const POINTS_PER_INCH = 72;

function convertMarginsToInches(marginsInPoints = {}) {
  return Object.fromEntries(
    Object.entries(marginsInPoints).map(([side, points]) => [
      side,
      `${points / POINTS_PER_INCH}in`,
    ]),
  );
}

function countPages(pdf) {
  return pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
}

/** Prints HTML to A4 PDFs. Chromium starts with the first document. */
export function createPdfRenderer() {
  const launchOptions = { ...buildChromiumLaunchOptions(), handleSIGINT: false };
  let browserPromise;

  async function renderPdf({ html, margins }) {
    browserPromise ??= chromium.launch(launchOptions);
    // A phone prints without a connection, so a document must inline its images and fonts.
    const page = await (await browserPromise).newPage({ offline: true, javaScriptEnabled: false });
    try {
      await page.setContent(html);
      const margin = convertMarginsToInches(margins);
      const pdf = await page.pdf({ format: "A4", margin, printBackground: true });
      return { pdf, pageCount: countPages(pdf) };
    } finally {
      await page.close();
    }
  }

  async function stop() {
    await (await browserPromise)?.close();
  }

  return { renderPdf, stop };
}

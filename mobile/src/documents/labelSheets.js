import chunk from "lodash/chunk";

import { LABEL_COLUMN_COUNT, LABELS_PER_SHEET } from "../domain/labels";
import { css, html } from "./html";
import { renderPage, renderText } from "./layout";
import { buildQrPath } from "./qrCode";

/** In points, for A4 sheets of 3 × 7 labels of 63.5 × 38.1 mm with 2.5 mm between columns. */
export const LABEL_MARGINS = { top: 43, right: 20.5, bottom: 28, left: 20.5 };

// Sizes are shares of the page's width, because iOS scales the page to the printable area.
const labelStyles = css`
  @page {
    margin: ${LABEL_MARGINS.top}pt ${LABEL_MARGINS.right}pt ${LABEL_MARGINS.bottom}pt;
  }
  .sheet {
    display: grid;
    grid-template-columns: repeat(${LABEL_COLUMN_COUNT}, 32.48%);
    justify-content: space-between;
  }
  .sheet + .sheet {
    break-before: page;
    page-break-before: always;
  }
  .label {
    position: relative;
    aspect-ratio: 635 / 381;
    color: black;
    font-size: 10px;
    line-height: 1.25;
  }
  .label > div {
    position: absolute;
    inset: 6% 4%;
    display: grid;
    grid-template: minmax(0, 1fr) auto / 46% minmax(0, 1fr);
    column-gap: 3%;
    align-items: center;
  }
  .label svg {
    width: 100%;
    height: 100%;
  }
  .label p {
    overflow: hidden;
    max-height: 2.5em;
  }
  .label .type {
    font-size: 1.2em;
    font-weight: 700;
  }
  .label .code {
    grid-column: 1 / -1;
    padding-inline: 3%;
    font:
      700 1.25em/1.3 Menlo,
      monospace;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
`;

function renderLabel(unit) {
  const { path, size } = buildQrPath(unit.qr_code);
  return html`<div class="label">
    <div>
      <svg viewBox="0 0 ${size} ${size}"><path d="${path}" /></svg>
      <div>
        <p class="type">${renderText(unit.type)}</p>
        <p>${renderText(unit.location ?? unit.serial)}</p>
        <p>${renderText(unit.site_name)}</p>
      </div>
      <p class="code" dir="ltr">${unit.qr_code}</p>
    </div>
  </div>`;
}

/** Returns the HTML of one QR label for each of `units`, which all have a `qr_code`. */
export function renderLabelSheets({ units, language, title }) {
  const body = chunk(units, LABELS_PER_SHEET).map(
    (sheetUnits) => html`<div class="sheet">${sheetUnits.map(renderLabel)}</div>`,
  );
  return renderPage({ language, title, body, styles: labelStyles });
}

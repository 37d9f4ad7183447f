import { css } from "./html";

/** In points. iOS takes them as a print option; Android reads the `@page` rule. */
export const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

// System fonts need no loading before printing and fall back to every script that the phone has.
export const pageStyles = css`
  @page {
    size: A4;
    margin: ${PAGE_MARGINS.top}pt ${PAGE_MARGINS.right}pt;
    @bottom-center {
      content: counter(page) " / " counter(pages);
      direction: ltr;
      color: #675a7e;
      font: 10px sans-serif;
    }
  }
  :root {
    --brand: #5b21b6;
    --brand-fill: #f3e8ff;
    --text: #1f1633;
    --muted: #675a7e;
    --divider: #e2d6f3;
    --success: #15803d;
    --success-fill: #f0fdf4;
    --warning: #b45309;
    --warning-fill: #fff7ed;
    --error: #b91c1c;
    --error-fill: #fef2f2;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    background: white;
    color: var(--text);
    font:
      12.5px/1.4 -apple-system,
      Roboto,
      "Noto Sans",
      "Noto Sans Arabic",
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  @media screen {
    body {
      max-width: 760px;
      margin: auto;
      padding: 16px;
      font-size: 14px;
    }
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  h1 {
    color: var(--brand);
    font-size: 1.8em;
    line-height: 1.2;
  }
  h2 {
    margin-bottom: 8px;
    color: var(--brand);
    font-size: 1.2em;
    break-after: avoid;
  }
  h3 {
    font-size: 1.05em;
  }
  section {
    margin-top: 20px;
  }
  bdi {
    white-space: pre-line;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 5px 8px;
    border-bottom: 1px solid var(--divider);
    text-align: start;
    vertical-align: top;
  }
  th {
    background: var(--brand-fill);
    color: var(--brand);
    font-size: 0.9em;
    overflow-wrap: normal;
  }
  tr,
  .unbroken {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .numeric {
    text-align: end;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .muted {
    color: var(--muted);
  }
  .letterhead {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 8px 20px;
    padding-bottom: 14px;
    border-bottom: 3px solid var(--brand);
  }
  .letterhead > * {
    flex: 1 1 220px;
  }
  .letterhead .issuer {
    text-align: end;
  }
  .letterhead img {
    max-width: 160px;
    max-height: 56px;
  }
  @media screen and (max-width: 490px) {
    .letterhead .issuer {
      text-align: start;
    }
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    gap: 10px 20px;
    margin: 16px 0 0;
  }
  .facts > div {
    flex: 1 1 130px;
  }
  .facts dt {
    color: var(--muted);
    font-size: 0.85em;
    font-weight: 700;
  }
  .facts dd {
    margin: 0;
  }
  .badge {
    display: inline-block;
    padding: 2px 10px;
    border: 1px solid;
    border-radius: 20px;
    font-size: 0.9em;
    font-weight: 700;
    white-space: nowrap;
  }
  .brand {
    background: var(--brand-fill);
    color: var(--brand);
  }
  .success {
    background: var(--success-fill);
    color: var(--success);
  }
  .warning {
    background: var(--warning-fill);
    color: var(--warning);
  }
  .error {
    background: var(--error-fill);
    color: var(--error);
  }
`;

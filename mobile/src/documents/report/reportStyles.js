import { css } from "../html";

export const reportStyles = css`
  .tiles {
    display: flex;
    flex-wrap: wrap;
    gap: 10px;
    margin-top: 18px;
  }
  .tiles > div {
    flex: 1 1 120px;
    padding: 10px 14px;
    border-radius: 12px;
    font-weight: 700;
  }
  .tiles .zero {
    border: 1px solid var(--divider);
    color: var(--muted);
  }
  .tiles strong {
    display: block;
    font-size: 2em;
    line-height: 1.15;
  }
  .unit {
    margin-top: 10px;
    padding: 10px 12px 6px;
    border: 1px solid var(--divider);
    border-radius: 12px;
  }
  .unit header {
    display: flex;
    align-items: flex-start;
    justify-content: space-between;
    gap: 12px;
    margin-bottom: 4px;
  }
  .unit > p {
    margin-bottom: 4px;
  }
  .unit td {
    width: 50%;
    padding: 3px 0;
    border-top: 1px solid var(--divider);
    border-bottom: 0;
  }
  .unit td:first-child {
    padding-inline-end: 12px;
  }
  .failing {
    color: var(--error);
    font-weight: 700;
  }
  .photo {
    display: inline-block;
    max-width: 100%;
    height: 130px;
    margin: 4px 0;
    margin-inline-end: 6px;
    border-radius: 8px;
    object-fit: contain;
    vertical-align: top;
    break-inside: avoid;
  }
  .absent-photo {
    display: block;
    color: var(--muted);
    font-style: italic;
  }
  .signature-block {
    break-before: avoid;
  }
  .signature {
    display: flex;
    flex-wrap: wrap;
    gap: 12px 28px;
  }
  .signature > div {
    flex: 1 1 240px;
  }
  .signature p + p {
    margin-top: 4px;
  }
  .signature-line {
    height: 110px;
    margin-bottom: 4px;
    border-bottom: 1px solid var(--text);
  }
  .signature-line img {
    max-width: 100%;
    height: 100%;
  }
`;

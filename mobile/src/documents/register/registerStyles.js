import { css } from "../html";

export const registerStyles = css`
  .counts {
    display: flex;
    gap: 8px;
    margin-top: 16px;
  }
  .counts > div {
    flex: 1;
    padding: 8px 12px;
    border-radius: 12px;
    font-weight: 700;
  }
  .counts strong {
    display: block;
    font-size: 1.6em;
  }
  .unit {
    margin-bottom: 8px;
    padding: 8px 12px;
    border: 1px solid var(--divider);
    border-radius: 12px;
  }
  .unit header,
  .states {
    display: flex;
    align-items: flex-start;
    justify-content: space-between;
    gap: 6px;
  }
  .schedule {
    display: flex;
    flex-wrap: wrap;
    gap: 0 18px;
    margin: 4px 0;
  }
  .late {
    color: var(--error);
  }
  .checks td {
    padding: 3px 0;
    padding-inline-end: 8px;
    border-top: 1px solid var(--divider);
    border-bottom: 0;
  }
  .checks td:nth-child(-n + 2) {
    width: 15%;
  }
  .checks td:nth-child(3) {
    width: 20%;
  }
  .checks .outcome {
    background: none;
    font-weight: 700;
  }
  .defect {
    margin-top: 4px;
    padding: 4px 8px;
    border-radius: 8px;
  }
  code {
    font-size: 9px;
    white-space: nowrap;
  }
  .hint {
    margin-top: 6px;
  }
`;

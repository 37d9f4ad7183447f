// The parts that estimates, invoices, credit notes and receipts share.
import { calculateLineMinor, getLabourMinor } from "../../domain/invoices";
import { getDocumentReference } from "../../domain/reports";
import { i18n } from "../../i18n";
import { getFormatter } from "../../utils/formatter";
import { css, html } from "../html";
import { renderLetterhead, renderPage, renderParty, renderTable, renderText } from "../layout";

const billingStyles = css`
  .numeric bdi {
    white-space: nowrap;
  }
  th:nth-child(2) {
    width: 96px;
  }
  .totals {
    width: 280px;
    margin-block: 12px 0;
    margin-inline-start: auto;
  }
  .totals div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 4px 8px;
  }
  .totals dd {
    margin: 0;
  }
  .totals div:last-child {
    margin-top: 4px;
    padding-block: 8px;
    border-radius: 8px;
    background: var(--brand-fill);
    color: var(--brand);
    font-size: 1.25em;
    font-weight: 700;
  }
  .notice {
    margin-top: 20px;
    padding: 10px 14px;
    border-radius: 8px;
  }
  .amount-received {
    font-size: 2.2em;
    font-weight: 700;
  }
`;

/** The translation and formatting functions of one document. */
export function createDocumentContext(language, currency) {
  const format = getFormatter(language);
  const formatAmount = (amountMinor) => renderText(format.formatMoney(amountMinor, currency));
  return { language, t: i18n.getFixedT(language), format, formatAmount };
}

/** "2027-0014", or "Number pending" with the reference that identifies it meanwhile. */
export function getDocumentNumberText({ id, number }, t) {
  return number ?? t("invoices.pendingWithReference", { reference: getDocumentReference(id) });
}

function formatTaxId(party, t) {
  return party.tax_id && t("moneyDocuments.taxId", { taxId: party.tax_id });
}

export function renderCustomer(customer, { t }) {
  return renderParty([customer.name, customer.address, formatTaxId(customer, t)]);
}

/** Renders `[label, value]` pairs, the last one as the result. */
export function renderTotals(rows) {
  const renderRow = ([label, value]) =>
    html`<div>
      <dt>${label}</dt>
      <dd class="numeric">${value}</dd>
    </div>`;
  return html`<dl class="totals unbroken">${rows.map(renderRow)}</dl>`;
}

export function renderNotice(tone, text) {
  return html`<p class="notice unbroken ${tone}">${text}</p>`;
}

function formatQuantity(text, quantity) {
  return html`<bdi dir="ltr">${quantity < 0 && "-"}${text}</bdi>`;
}

/** The lines, labour and totals of `billing`: an estimate, invoice or credit note with its rates. */
export function renderBilledWork(billing, { t, format, formatAmount }) {
  const columns = [
    { label: t("moneyDocuments.description") },
    { label: t("parts.code") },
    { label: t("parts.quantity"), isNumeric: true },
    { label: t("parts.unitPrice"), isNumeric: true },
    { label: t("collections.amount"), isNumeric: true },
  ];
  const rows = billing.lines.map((line) => [
    renderText(line.name),
    renderText(line.code),
    formatQuantity(format.formatNumber(Math.abs(line.qty)), line.qty),
    formatAmount(line.unit_price_minor),
    formatAmount(calculateLineMinor(line)),
  ]);
  const minutes = billing.labour_minutes;
  const labourRow = [
    t("billing.labour"),
    "",
    [
      formatQuantity(format.formatNumber(Math.abs(minutes)), minutes),
      ` ${t("moneyDocuments.minutes")}`,
    ],
    [formatAmount(billing.labour_rate_minor), ` ${t("moneyDocuments.perHour")}`],
    formatAmount(getLabourMinor(billing)),
  ];
  const taxLabel = t("billing.tax", { rate: format.formatNumber(billing.tax_rate_pct) });
  return html`<section>
    ${renderTable(columns, minutes === 0 ? rows : [...rows, labourRow])}
    ${renderTotals([
      [t("billing.net"), formatAmount(billing.net_minor)],
      [taxLabel, formatAmount(billing.tax_minor)],
      [t("billing.total"), formatAmount(billing.total_minor)],
    ])}
  </section>`;
}

export function renderBillingPage({ title, subtitle, seller, logoUri, body }, { language, t }) {
  const issuer = { ...seller, tax_id: formatTaxId(seller, t) };
  return renderPage({
    language,
    title: `${title} ${subtitle}`,
    styles: billingStyles,
    body: [renderLetterhead({ title, subtitle: renderText(subtitle), issuer, logoUri }), body],
  });
}

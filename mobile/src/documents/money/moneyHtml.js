// `invoice` is a result of `getInvoice`, with its site and balance.
import { getDocumentReference } from "../../domain/reports";
import { html } from "../html";
import { renderFacts, renderParty, renderSection, renderText } from "../layout";
import {
  createDocumentContext,
  getDocumentNumberText,
  renderBilledWork,
  renderBillingPage,
  renderCustomer,
  renderNotice,
  renderTotals,
} from "./billingSections";

function listPartyFacts({ customer, site }, context) {
  const { t } = context;
  return [
    { label: t("moneyDocuments.customer"), value: renderCustomer(customer, context) },
    { label: t("moneyDocuments.site"), value: site && renderParty([site.name, site.address]) },
  ];
}

export function renderEstimateHtml({ billing, site, date, logoUri, language }) {
  const context = createDocumentContext(language, billing.currency);
  const { t, format } = context;
  const body = [
    renderFacts(listPartyFacts({ customer: billing.customer, site }, context)),
    renderBilledWork(billing, context),
    renderNotice("brand", t("moneyDocuments.estimateNotice")),
  ];
  const heading = { title: t("billing.estimate"), subtitle: format.formatDate(date) };
  return renderBillingPage({ ...heading, seller: billing.seller, logoUri, body }, context);
}

export function renderInvoiceHtml({ invoice, logoUri, language }) {
  const context = createDocumentContext(language, invoice.currency);
  const { t, format } = context;
  const body = [
    renderFacts(listPartyFacts(invoice, context)),
    renderFacts([
      { label: t("invoices.issueDate"), value: format.formatDate(invoice.issue_date) },
      { label: t("collections.reference"), value: getDocumentReference(invoice.id) },
    ]),
    renderBilledWork(invoice, context),
    !invoice.number && renderNotice("warning", t("moneyDocuments.pendingNotice")),
  ];
  const heading = { title: t("invoices.invoice"), subtitle: getDocumentNumberText(invoice, t) };
  return renderBillingPage({ ...heading, seller: invoice.seller, logoUri, body }, context);
}

export function renderCreditNoteHtml({ creditNote, invoice, logoUri, language }) {
  const context = createDocumentContext(language, invoice.currency);
  const { t, format } = context;
  const body = [
    renderFacts(listPartyFacts(invoice, context)),
    renderFacts([
      { label: t("invoices.issueDate"), value: format.formatDate(creditNote.issue_date) },
      {
        label: t("creditNotes.correctedInvoice"),
        value: renderText(getDocumentNumberText(invoice, t)),
      },
    ]),
    renderFacts([{ label: t("creditNotes.reason"), value: renderText(creditNote.reason) }]),
    renderBilledWork({ ...invoice, ...creditNote }, context),
    !creditNote.number && renderNotice("warning", t("moneyDocuments.pendingNotice")),
  ];
  const title = t("creditNotes.creditNote");
  const subtitle = getDocumentNumberText(creditNote, t);
  return renderBillingPage({ title, subtitle, seller: invoice.seller, logoUri, body }, context);
}

function renderBalance(invoice, date, { t, format, formatAmount }) {
  const rows = [
    [t("invoices.invoiceTotal"), formatAmount(invoice.total_minor)],
    invoice.credited_minor > 0 && [t("invoices.credited"), formatAmount(invoice.credited_minor)],
    [t("invoices.paid"), formatAmount(invoice.collected_minor)],
    [t("invoices.outstanding"), formatAmount(invoice.outstanding_minor)],
  ];
  const title = t("moneyDocuments.balanceOn", { date: format.formatDate(date) });
  return renderSection(title, renderTotals(rows.filter(Boolean)));
}

/** The balance is that of `date`, the day of printing. */
export function renderReceiptHtml(input) {
  const { collection, invoice, collectorName, date, timeZone, logoUri, language } = input;
  const context = createDocumentContext(language, invoice.currency);
  const { t, format, formatAmount } = context;
  const reversalText =
    collection.reversed_at &&
    t("collections.reversedOn", {
      date: format.formatDate(collection.reversed_at, "long", timeZone),
    });
  const body = [
    html`<div class="notice ${reversalText ? "error" : "success"}">
      <p>${reversalText || t("moneyDocuments.amountReceived")}</p>
      <p class="amount-received">${formatAmount(collection.amount_minor)}</p>
    </div>`,
    renderFacts(listPartyFacts(invoice, context)),
    renderFacts([
      {
        label: t("collections.collectedAt"),
        value: format.formatDateTime(collection.collected_at, timeZone),
      },
      { label: t("collections.collectedBy"), value: collectorName && renderText(collectorName) },
    ]),
    renderFacts([
      { label: t("collections.method"), value: t(`collections.methods.${collection.method}`) },
      {
        label: t("collections.reference"),
        value: collection.reference && renderText(collection.reference),
      },
    ]),
    renderBalance(invoice, date, context),
    renderSection(
      html`${t("invoices.invoice")}: ${renderText(getDocumentNumberText(invoice, t))}`,
      renderBilledWork(invoice, context),
    ),
  ];
  const heading = {
    title: t("collections.receipt"),
    subtitle: getDocumentReference(collection.id),
  };
  return renderBillingPage({ ...heading, seller: invoice.seller, logoUri, body }, context);
}

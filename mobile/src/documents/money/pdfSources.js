// Each function returns a PdfSource (see `usePdfActions`) in the app's current language.
import { getDocumentReference } from "../../domain/reports";
import { i18n } from "../../i18n";
import { getToday } from "../../queries/today";
import { loadLogoUri } from "../inlineImages";
import { buildPdfFileName } from "../pdfFiles";
import {
  renderCreditNoteHtml,
  renderEstimateHtml,
  renderInvoiceHtml,
  renderReceiptHtml,
} from "./moneyHtml";

function buildPdfSource(fileNameParts, renderDocument, input) {
  return {
    fileName: buildPdfFileName(...fileNameParts),
    async renderHtml(store) {
      const organisation = await store.getOrganisation();
      return renderDocument({
        ...input,
        language: i18n.language,
        timeZone: organisation.time_zone,
        date: await getToday(store),
        logoUri: await loadLogoUri(store, organisation),
      });
    },
  };
}

function getFileLabel({ id, number }) {
  return number ?? getDocumentReference(id);
}

export function buildEstimatePdfSource({ billing, site }) {
  const fileNameParts = [i18n.t("billing.estimate"), site.name];
  return buildPdfSource(fileNameParts, renderEstimateHtml, { billing, site });
}

export function buildInvoicePdfSource(invoice) {
  const fileNameParts = [i18n.t("invoices.invoice"), getFileLabel(invoice)];
  return buildPdfSource(fileNameParts, renderInvoiceHtml, { invoice });
}

export function buildCreditNotePdfSource({ creditNote, invoice }) {
  const fileNameParts = [i18n.t("creditNotes.creditNote"), getFileLabel(creditNote)];
  return buildPdfSource(fileNameParts, renderCreditNoteHtml, { creditNote, invoice });
}

export function buildReceiptPdfSource({ collection, invoice, collectorName }) {
  const fileNameParts = [i18n.t("collections.receipt"), getFileLabel(collection)];
  return buildPdfSource(fileNameParts, renderReceiptHtml, { collection, invoice, collectorName });
}

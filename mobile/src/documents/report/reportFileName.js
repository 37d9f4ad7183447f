import { getDocumentReference } from "../../domain/reports";
import { buildPdfFileName } from "../pdfFiles";

export function buildReportFileName({ reportId, siteName, t }) {
  return buildPdfFileName(t("reportDocument.title"), getDocumentReference(reportId), siteName);
}

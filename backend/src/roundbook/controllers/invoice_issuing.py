"""Turns the signed billing into an invoice."""

from roundbook.controllers.document_numbers import allocate_document_number
from roundbook.database.models import Invoice, Report
from roundbook.domain.dates import get_date_in_time_zone
from roundbook.domain.derived_ids import derive_invoice_id
from roundbook.domain.enums import DocumentType, InvoiceStatus
from roundbook.schemas.report_content import SignedBilling
from roundbook.sync.context import WriteContext


def issue_invoice(context: WriteContext, report: Report, billing: SignedBilling) -> None:
    """Issue the invoice at the prices and rates that the signer saw, whatever they are now."""
    issue_date = get_date_in_time_zone(report.signed_at, context.organisation.time_zone)
    context.add(
        Invoice(
            **billing.model_dump(mode="json", exclude={"tax_rate_pct"}),
            tax_rate_pct=billing.tax_rate_pct,
            id=derive_invoice_id(report.id),
            report_id=report.id,
            intervention_id=report.intervention_id,
            site_id=report.site_id,
            number=allocate_document_number(context, DocumentType.INVOICE, issue_date),
            issue_date=issue_date,
            status=InvoiceStatus.ISSUED,
            created_at=context.now,
        )
    )

"""Keeps an invoice's sums and status equal to its collections and credit notes."""

from roundbook.database.models import Invoice
from roundbook.domain.invoices import InvoiceBalance, calculate_invoice_balance


def get_invoice_balance(invoice: Invoice) -> InvoiceBalance:
    return calculate_invoice_balance(
        total_minor=invoice.total_minor,
        collected_minor=invoice.collected_minor,
        credited_minor=invoice.credited_minor,
    )


def adjust_invoice_balance(
    invoice: Invoice, *, collected_minor: int = 0, credited_minor: int = 0
) -> None:
    invoice.collected_minor += collected_minor
    invoice.credited_minor += credited_minor
    invoice.status = get_invoice_balance(invoice).status

"""Corrects an issued invoice, whole or by line, at the invoice's own prices and rates."""

from collections import Counter
from uuid import UUID

from roundbook.controllers.document_numbers import allocate_document_number
from roundbook.controllers.invoice_balances import adjust_invoice_balance
from roundbook.database.base import JsonObject
from roundbook.database.models import CreditNote, Invoice
from roundbook.domain.enums import OFFICE_ROLES, DocumentType, Operation
from roundbook.domain.invoices import Credit, PricedQuantity, calculate_credit_totals
from roundbook.errors.invoices import CreditExceedsInvoiceError, EmptyCreditNoteError
from roundbook.schemas.invoices import CreditNoteCreate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler

# Credit notes have their own series; the prefix keeps its numbers apart from the invoices'.
NUMBER_PREFIX = "CN-"


def _require_uncredited(field: str, quantity: int, uncredited_quantity: int) -> None:
    if quantity > uncredited_quantity:
        raise CreditExceedsInvoiceError(
            field=field, quantity=quantity, uncredited_quantity=uncredited_quantity
        )


def _build_credited_lines(
    invoice: Invoice, earlier_notes: list[CreditNote], payload: CreditNoteCreate
) -> list[JsonObject]:
    uncredited_quantities: Counter[str] = Counter()
    for line in (*invoice.lines, *(line for note in earlier_notes for line in note.lines)):
        uncredited_quantities[line["id"]] += line["qty"]

    invoice_lines = {line["id"]: line for line in invoice.lines}
    credited_lines = []
    for requested_line in payload.lines:
        line_id = str(requested_line.id)
        _require_uncredited("lines.qty", requested_line.qty, uncredited_quantities[line_id])
        uncredited_quantities[line_id] -= requested_line.qty
        credited_lines.append(invoice_lines[line_id] | {"qty": -requested_line.qty})
    return credited_lines


def _build_credit(lines: list[JsonObject], labour_minutes: int) -> Credit:
    quantities = [PricedQuantity(line["qty"], line["unit_price_minor"]) for line in lines]
    return Credit(quantities, labour_minutes)


def issue_credit_note(context: WriteContext, row_id: UUID, payload: CreditNoteCreate) -> None:
    invoice = context.get(Invoice, payload.invoice_id)
    earlier_notes = context.query(CreditNote, CreditNote.invoice_id == invoice.id)
    uncredited_minutes = invoice.labour_minutes + sum(note.labour_minutes for note in earlier_notes)
    _require_uncredited("labour_minutes", payload.labour_minutes, uncredited_minutes)
    lines = _build_credited_lines(invoice, earlier_notes, payload)
    totals = calculate_credit_totals(
        _build_credit(lines, -payload.labour_minutes),
        [_build_credit(note.lines, note.labour_minutes) for note in earlier_notes],
        labour_rate_minor=invoice.labour_rate_minor,
        tax_rate_pct=invoice.tax_rate_pct,
    )
    if totals["total_minor"] == 0:
        raise EmptyCreditNoteError()

    issue_date = context.today
    number = allocate_document_number(context, DocumentType.CREDIT_NOTE, issue_date)
    context.add(
        CreditNote(
            id=row_id,
            invoice_id=invoice.id,
            intervention_id=invoice.intervention_id,
            number=NUMBER_PREFIX + number,
            issue_date=issue_date,
            reason=payload.reason,
            lines=lines,
            labour_minutes=-payload.labour_minutes,
            created_by=context.user.id,
            created_at=context.now,
            **totals,
        )
    )
    adjust_invoice_balance(invoice, credited_minor=-totals["total_minor"])


ENTRY_HANDLERS = (
    EntryHandler(CreditNote, Operation.INSERT, CreditNoteCreate, issue_credit_note, OFFICE_ROLES),
)

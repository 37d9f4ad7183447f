"""The invoices and collections of a period, for the bookkeeper.

A credit note or a reversal is a negative row on its own date, so each amount column sums to the
period's figure and a correction never changes a period that is already booked.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from operator import itemgetter
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from roundbook.controllers.accounting_labels import get_accounting_labels
from roundbook.controllers.invoice_balances import get_invoice_balance
from roundbook.controllers.lookups import get_organisation
from roundbook.database.base import SyncedRow, db
from roundbook.database.models import Collection, CreditNote, Invoice, Organisation, Site, User
from roundbook.domain.dates import get_date_in_time_zone
from roundbook.domain.enums import Language
from roundbook.domain.money import convert_to_major_units
from roundbook.domain.periods import get_period_bounds
from roundbook.schemas.invoices import AccountingExportQuery
from roundbook.spreadsheets.writer import Cell, Sheet, write_csv, write_xlsx

COLUMNS_BY_TABLE = {
    "invoices": (
        *("type", "number", "date", "corrected_invoice", "customer", "tax_id", "site", "currency"),
        *("net", "tax_rate", "tax", "total", "outstanding", "status", "reason"),
    ),
    "collections": (
        *("type", "date", "invoice", "customer", "site", "currency", "amount", "method"),
        *("reference", "collected_by", "reason"),
    ),
}

Record = dict[str, Cell]


@dataclass(frozen=True)
class ExportScope:
    organisation: Organisation
    first_day: date
    last_day: date
    labels: dict[str, str]


def _build_join(model: type[SyncedRow], referencing_column: Any) -> ColumnElement[bool]:
    return and_(model.id == referencing_column, model.org_id == referencing_column.class_.org_id)


def _describe_customer(invoice: Invoice, site_name: str) -> Record:
    return {
        "customer": invoice.customer["name"],
        "tax_id": invoice.customer["tax_id"],
        "site": site_name,
        "currency": invoice.currency,
    }


def _describe_document(document: Invoice | CreditNote, invoice: Invoice, site_name: str) -> Record:
    return _describe_customer(invoice, site_name) | {
        "number": document.number,
        "date": document.issue_date,
        "net": convert_to_major_units(document.net_minor, invoice.currency),
        "tax_rate": invoice.tax_rate_pct,
        "tax": convert_to_major_units(document.tax_minor, invoice.currency),
        "total": convert_to_major_units(document.total_minor, invoice.currency),
    }


def _read_invoice_records(scope: ExportScope) -> Iterable[Record]:
    statement = (
        select(Invoice, Site.name)
        .join(Site, _build_join(Site, Invoice.site_id))
        .where(Invoice.org_id == scope.organisation.id)
        .where(Invoice.issue_date.between(scope.first_day, scope.last_day))
        .order_by(Invoice.created_at, Invoice.number)
    )
    for invoice, site_name in db.session.execute(statement):
        outstanding_minor = get_invoice_balance(invoice).outstanding_minor
        yield _describe_document(invoice, invoice, site_name) | {
            "type": scope.labels["invoice"],
            "outstanding": convert_to_major_units(outstanding_minor, invoice.currency),
            "status": scope.labels[invoice.status],
        }


def _read_credit_note_records(scope: ExportScope) -> Iterable[Record]:
    statement = (
        select(CreditNote, Invoice, Site.name)
        .join(Invoice, _build_join(Invoice, CreditNote.invoice_id))
        .join(Site, _build_join(Site, Invoice.site_id))
        .where(CreditNote.org_id == scope.organisation.id)
        .where(CreditNote.issue_date.between(scope.first_day, scope.last_day))
        .order_by(CreditNote.created_at, CreditNote.number)
    )
    for credit_note, invoice, site_name in db.session.execute(statement):
        yield _describe_document(credit_note, invoice, site_name) | {
            "type": scope.labels["credit_note"],
            "corrected_invoice": invoice.number,
            "reason": credit_note.reason,
        }


def _read_collection_records(scope: ExportScope, *, is_reversal: bool) -> Iterable[Record]:
    time_zone = scope.organisation.time_zone
    start, end = get_period_bounds(scope.first_day, scope.last_day, time_zone)
    booked_at: Any = Collection.reversed_at if is_reversal else Collection.collected_at
    statement = (
        select(Collection, Invoice, Site.name, User.name)
        .join(Invoice, _build_join(Invoice, Collection.invoice_id))
        .join(Site, _build_join(Site, Invoice.site_id))
        .join(User, _build_join(User, Collection.collected_by))
        .where(Collection.org_id == scope.organisation.id, booked_at >= start, booked_at < end)
        .order_by(booked_at)
    )
    for collection, invoice, site_name, user_name in db.session.execute(statement):
        timestamp: datetime = getattr(collection, booked_at.key)
        amount_minor = -collection.amount_minor if is_reversal else collection.amount_minor
        yield _describe_customer(invoice, site_name) | {
            "type": scope.labels["reversal" if is_reversal else "payment"],
            "date": get_date_in_time_zone(timestamp, time_zone),
            "invoice": invoice.number,
            "amount": convert_to_major_units(amount_minor, invoice.currency),
            "method": scope.labels[collection.method],
            "reference": collection.reference,
            "collected_by": user_name,
            "reason": collection.reversal_reason if is_reversal else None,
        }


def _build_sheet(scope: ExportScope, table: str, language: Language) -> Sheet:
    if table == "invoices":
        records = [*_read_invoice_records(scope), *_read_credit_note_records(scope)]
    else:
        records = [
            *_read_collection_records(scope, is_reversal=False),
            *_read_collection_records(scope, is_reversal=True),
        ]
    records.sort(key=itemgetter("date"))
    columns = COLUMNS_BY_TABLE[table]
    return Sheet(
        name=scope.labels[table],
        header=[scope.labels[column] for column in columns],
        rows=[[record.get(column) for column in columns] for record in records],
        is_right_to_left=language is Language.AR,
    )


def export_accounting(org_id: UUID, query: AccountingExportQuery, language: Language) -> bytes:
    organisation = get_organisation(org_id)
    labels = get_accounting_labels(language)
    scope = ExportScope(organisation, query.from_date, query.to_date, labels)
    if query.format == "csv":
        return write_csv(_build_sheet(scope, query.table, language))
    return write_xlsx(_build_sheet(scope, table, language) for table in COLUMNS_BY_TABLE)

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import (
    Base,
    JsonObject,
    MinorUnits,
    SyncedRow,
    build_feed_index,
    build_reference,
)
from roundbook.domain.enums import DocumentType, InvoiceStatus, PaymentMethod


class Invoice(SyncedRow):
    """Immutable except for `status`, `collected_minor` and `credited_minor`."""

    __tablename__ = "invoices"
    __table_args__ = (
        build_feed_index("invoices"),
        build_reference("report_id", "reports"),
        build_reference("intervention_id", "interventions"),
        build_reference("site_id", "sites"),
        UniqueConstraint("number", "org_id"),
        Index(None, "issue_date", "org_id"),
        Index(None, "created_at", "org_id"),
        CheckConstraint("collected_minor BETWEEN 0 AND total_minor", name="collected_within_total"),
    )

    report_id: Mapped[UUID]
    intervention_id: Mapped[UUID] = mapped_column(index=True)
    site_id: Mapped[UUID] = mapped_column(index=True)
    number: Mapped[str]
    issue_date: Mapped[date]
    # Each is {name, address, tax_id}.
    seller: Mapped[JsonObject]
    customer: Mapped[JsonObject]
    currency: Mapped[str]
    lines: Mapped[list[JsonObject]]
    labour_minutes: Mapped[int]
    labour_rate_minor: Mapped[MinorUnits]
    tax_rate_pct: Mapped[Decimal]
    net_minor: Mapped[MinorUnits]
    tax_minor: Mapped[MinorUnits]
    total_minor: Mapped[MinorUnits]
    collected_minor: Mapped[MinorUnits] = mapped_column(default=0)
    credited_minor: Mapped[MinorUnits] = mapped_column(default=0)
    status: Mapped[InvoiceStatus]
    created_at: Mapped[datetime]


class CreditNote(SyncedRow):
    """Quantities, minutes and amounts are negative."""

    __tablename__ = "credit_notes"
    __table_args__ = (
        build_feed_index("credit_notes"),
        build_reference("invoice_id", "invoices"),
        build_reference("created_by", "users"),
        UniqueConstraint("number", "org_id"),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    # Derived from the invoice.
    intervention_id: Mapped[UUID] = mapped_column(index=True)
    number: Mapped[str]
    issue_date: Mapped[date]
    reason: Mapped[str]
    lines: Mapped[list[JsonObject]]
    labour_minutes: Mapped[int]
    net_minor: Mapped[MinorUnits]
    tax_minor: Mapped[MinorUnits]
    total_minor: Mapped[MinorUnits]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]


class Collection(SyncedRow):
    __tablename__ = "collections"
    __table_args__ = (
        build_feed_index("collections"),
        build_reference("invoice_id", "invoices"),
        build_reference("collected_by", "users"),
        Index(None, "collected_at", "org_id"),
        CheckConstraint("amount_minor > 0", name="positive_amount"),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    # Derived from the invoice.
    intervention_id: Mapped[UUID] = mapped_column(index=True)
    amount_minor: Mapped[MinorUnits]
    method: Mapped[PaymentMethod]
    reference: Mapped[str | None]
    collected_at: Mapped[datetime]
    collected_by: Mapped[UUID]
    reversed_at: Mapped[datetime | None]
    reversed_by: Mapped[UUID | None]
    reversal_reason: Mapped[str | None]


class DocumentCounter(Base):
    """The last number issued for a document type in one organisation and year."""

    __tablename__ = "document_counters"

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    document_type: Mapped[DocumentType] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    last_number: Mapped[int]

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import JsonObject, SyncedRow, build_feed_index, build_reference
from roundbook.domain.enums import DocumentType, Language, SendState


class Report(SyncedRow):
    __tablename__ = "reports"
    __table_args__ = (
        build_feed_index("reports"),
        build_reference("intervention_id", "interventions"),
        build_reference("site_id", "sites"),
        build_reference("signed_by", "users"),
        Index(None, "signed_at", "org_id"),
        Index(None, "site_id", "signed_at"),
    )

    intervention_id: Mapped[UUID] = mapped_column(index=True)
    site_id: Mapped[UUID]
    signer_name: Mapped[str]
    signed_at: Mapped[datetime]
    # The user whose device took the signature.
    signed_by: Mapped[UUID]
    # Set when the technician signed because the customer was not available.
    absence_reason: Mapped[str | None]
    signature_attachment_id: Mapped[UUID]
    pdf_attachment_id: Mapped[UUID]
    pdf_sha256: Mapped[str]
    # A second signature on a closed intervention; it has no closing effects.
    is_additional: Mapped[bool] = mapped_column(default=False)
    passed_count: Mapped[int]
    failed_count: Mapped[int]
    unreached_count: Mapped[int]


class ReportContent(SyncedRow):
    """What the signer saw, immutable. `id` equals the report's. Only `billing` holds prices."""

    __tablename__ = "report_contents"
    __table_args__ = (build_feed_index("report_contents"), build_reference("id", "reports"))

    intervention_id: Mapped[UUID] = mapped_column(index=True)
    content: Mapped[JsonObject]
    billing: Mapped[JsonObject | None]


class Delivery(SyncedRow):
    """One sending of a PDF by mail."""

    __tablename__ = "deliveries"
    __table_args__ = (
        build_feed_index("deliveries"),
        build_reference("intervention_id", "interventions"),
        build_reference("attachment_id", "attachments"),
        build_reference("created_by", "users"),
        Index("ix_deliveries_queued", "created_at", postgresql_where=text("send_state = 'queued'")),
        Index(None, "created_by", "created_at"),
    )

    intervention_id: Mapped[UUID] = mapped_column(index=True)
    document_type: Mapped[DocumentType]
    # The id of the report, invoice, credit note or collection.
    document_id: Mapped[UUID] = mapped_column(index=True)
    attachment_id: Mapped[UUID] = mapped_column(index=True)
    is_priced: Mapped[bool]
    recipients: Mapped[list[str]]
    language: Mapped[Language]
    send_state: Mapped[SendState]
    error_code: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # No worker takes the delivery before this time: a running attempt's lease, or a retry delay.
    next_attempt_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    # Set on a failure when it is resent, or when the office dismisses it under Needs attention.
    dismissed_at: Mapped[datetime | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]

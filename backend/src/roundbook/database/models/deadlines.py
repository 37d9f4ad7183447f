from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import Base, SyncedRow, build_feed_index, build_reference
from roundbook.domain.enums import Severity


class EquipmentDeadline(SyncedRow):
    """A deadline beside the routine interval. Without `interval_months` it does not recur."""

    __tablename__ = "equipment_deadlines"
    __table_args__ = (
        build_feed_index("equipment_deadlines"),
        build_reference("equipment_id", "equipment"),
    )

    equipment_id: Mapped[UUID] = mapped_column(index=True)
    label: Mapped[str]
    interval_months: Mapped[int | None]
    last_done: Mapped[date | None]
    # Null once a non-recurring deadline is fulfilled.
    next_due: Mapped[date | None]


class Defect(SyncedRow):
    """Open while `resolved_at` is null."""

    __tablename__ = "defects"
    __table_args__ = (
        build_feed_index("defects"),
        build_reference("equipment_id", "equipment"),
        build_reference("site_id", "sites"),
        build_reference("raised_by", "users"),
        build_reference("raised_intervention_id", "interventions"),
        build_reference("resolved_intervention_id", "interventions"),
        build_reference("dismissed_by", "users"),
        Index("ix_defects_open", "org_id", postgresql_where=text("resolved_at IS NULL")),
    )

    equipment_id: Mapped[UUID] = mapped_column(index=True)
    site_id: Mapped[UUID] = mapped_column(index=True)
    severity: Mapped[Severity]
    description: Mapped[str]
    raised_by: Mapped[UUID]
    raised_at: Mapped[datetime]
    raised_intervention_id: Mapped[UUID | None]
    # Set when a technician marks the defect repaired; signing that intervention sets `resolved_at`.
    resolved_intervention_id: Mapped[UUID | None] = mapped_column(index=True)
    resolved_at: Mapped[datetime | None]
    # Set with `resolved_at` when the office closes the defect without a signed repair.
    dismissed_by: Mapped[UUID | None]
    dismissal_reason: Mapped[str | None]


class DigestDelivery(Base):
    """Records that a user's digest for one week was mailed, or had nothing to report."""

    __tablename__ = "digest_deliveries"
    __table_args__ = (build_reference("user_id", "users"),)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]

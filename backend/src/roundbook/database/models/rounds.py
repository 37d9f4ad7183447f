import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import Base, SyncedRow, build_feed_index, build_reference
from roundbook.domain.enums import RoundStatus


class Round(SyncedRow):
    __tablename__ = "rounds"
    __table_args__ = (build_feed_index("rounds"), Index(None, "date", "org_id"))

    date: Mapped[datetime.date]
    name: Mapped[str | None]
    technician_ids: Mapped[list[UUID]]
    status: Mapped[RoundStatus]


class RoundStop(SyncedRow):
    __tablename__ = "round_stops"
    __table_args__ = (
        build_feed_index("round_stops"),
        build_reference("round_id", "rounds"),
        build_reference("site_id", "sites"),
        build_reference("intervention_id", "interventions"),
    )

    round_id: Mapped[UUID] = mapped_column(index=True)
    site_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int]
    window_start: Mapped[datetime.time | None]
    window_end: Mapped[datetime.time | None]
    # Null selects the site's equipment by due date.
    equipment_ids: Mapped[list[UUID] | None]
    intervention_id: Mapped[UUID | None] = mapped_column(index=True)
    skip_reason: Mapped[str | None]
    # Part of the derived intervention id, so a stop can be restarted after a cancellation.
    cancellation_count: Mapped[int] = mapped_column(default=0)


class StopAssignment(Base):
    """A user who was ever assigned to a stop. Outlives reassignment and the stop's deletion."""

    __tablename__ = "stop_assignments"
    __table_args__ = (build_reference("user_id", "users"),)

    round_stop_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    site_id: Mapped[UUID]

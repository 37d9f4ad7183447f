from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import SyncedRow, build_feed_index, build_reference
from roundbook.domain.enums import InterventionStatus, Outcome


class Intervention(SyncedRow):
    __tablename__ = "interventions"
    __table_args__ = (
        build_feed_index("interventions"),
        build_reference("site_id", "sites"),
        build_reference("created_by", "users"),
        build_reference("follow_up_of_id", "interventions"),
        Index(None, "site_id", "created_at"),
        Index(None, "closed_at", "org_id"),
    )

    site_id: Mapped[UUID]
    # No foreign key: the office may delete a stop that a technician started offline.
    round_stop_id: Mapped[UUID | None]
    follow_up_of_id: Mapped[UUID | None]
    status: Mapped[InterventionStatus]
    started_at: Mapped[datetime | None]
    # Set when the status becomes `closed` or `cancelled`.
    closed_at: Mapped[datetime | None]
    notes: Mapped[str] = mapped_column(default="")
    # Counts saves of `notes` only.
    version: Mapped[int] = mapped_column(default=0)
    is_billable: Mapped[bool] = mapped_column(default=True)
    created_by: Mapped[UUID]
    # Everyone who started the intervention; they keep edit rights after a reassignment.
    creator_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime]


class Inspection(SyncedRow):
    """One equipment in one intervention."""

    __tablename__ = "inspections"
    __table_args__ = (
        build_feed_index("inspections"),
        build_reference("intervention_id", "interventions"),
        build_reference("equipment_id", "equipment"),
        build_reference("checklist_version_id", "checklist_versions"),
    )

    intervention_id: Mapped[UUID] = mapped_column(index=True)
    equipment_id: Mapped[UUID] = mapped_column(index=True)
    checklist_version_id: Mapped[UUID | None]
    # Before signing, null means "derived from the answers". Signing stores the signed outcome.
    outcome: Mapped[Outcome | None]
    note: Mapped[str | None]
    is_scanned: Mapped[bool] = mapped_column(default=False)
    fulfilled_deadline_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # Set by signing on the inspections that are in the signed content.
    signed_at: Mapped[datetime | None]


class ChecklistAnswer(SyncedRow):
    """Append-only. The latest (answered_at, id) of an item is its current answer."""

    __tablename__ = "checklist_answers"
    __table_args__ = (
        build_feed_index("checklist_answers"),
        build_reference("inspection_id", "inspections"),
    )

    # Derived from the inspection.
    intervention_id: Mapped[UUID] = mapped_column(index=True)
    inspection_id: Mapped[UUID] = mapped_column(index=True)
    checklist_version_id: Mapped[UUID]
    item_key: Mapped[str]
    # A boolean, number, string or list of attachment ids, by item type. Null clears the item.
    value: Mapped[Any | None] = mapped_column(JSONB(none_as_null=True))
    note: Mapped[str | None]
    is_not_applicable: Mapped[bool] = mapped_column(default=False)
    replaced_answer_id: Mapped[UUID | None]
    author_id: Mapped[UUID]
    answered_at: Mapped[datetime]


class TimeEntry(SyncedRow):
    """The clock runs while `stopped_at` is null."""

    __tablename__ = "time_entries"
    __table_args__ = (
        build_feed_index("time_entries"),
        build_reference("intervention_id", "interventions"),
        build_reference("user_id", "users"),
    )

    intervention_id: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID]
    started_at: Mapped[datetime]
    stopped_at: Mapped[datetime | None]
    is_manual: Mapped[bool] = mapped_column(default=False)

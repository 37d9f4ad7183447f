from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import JsonObject, SyncedRow, build_feed_index, build_reference


class FloorPlan(SyncedRow):
    """The latest revision: its strokes are `annotations`, its markers the equipment's fields."""

    __tablename__ = "floor_plans"
    __table_args__ = (
        build_feed_index("floor_plans"),
        build_reference("site_id", "sites"),
        build_reference("updated_by", "users"),
    )

    site_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    image_attachment_id: Mapped[UUID]
    image_width: Mapped[int]
    image_height: Mapped[int]
    revision: Mapped[int]
    annotations: Mapped[list[JsonObject]]
    updated_by: Mapped[UUID]
    updated_at: Mapped[datetime]


class FloorPlanRevision(SyncedRow):
    """Markers and strokes of one revision, in coordinates from 0 to 1."""

    __tablename__ = "floor_plan_revisions"
    __table_args__ = (
        build_feed_index("floor_plan_revisions"),
        build_reference("plan_id", "floor_plans"),
        build_reference("created_by", "users"),
        UniqueConstraint("plan_id", "revision", "org_id"),
    )

    plan_id: Mapped[UUID]
    revision: Mapped[int]
    base_revision: Mapped[int]
    markers: Mapped[list[JsonObject]]
    strokes: Mapped[list[JsonObject]]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]

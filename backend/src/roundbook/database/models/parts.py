from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import (
    JsonObject,
    MinorUnits,
    SyncedRow,
    build_feed_index,
    build_reference,
)
from roundbook.domain.enums import OrderStatus


class Part(SyncedRow):
    __tablename__ = "parts"
    __table_args__ = (build_feed_index("parts"),)

    code: Mapped[str]
    name: Mapped[str]
    unit_price_minor: Mapped[MinorUnits]
    # Null when stock is not tracked.
    stock: Mapped[int | None]
    retired_on: Mapped[date | None]


class PartLine(SyncedRow):
    """A part in an intervention, with its code, name and price at the time it was added."""

    __tablename__ = "part_lines"
    __table_args__ = (
        build_feed_index("part_lines"),
        build_reference("intervention_id", "interventions"),
        build_reference("part_id", "parts"),
        build_reference("order_id", "part_orders"),
        CheckConstraint("qty > 0", name="positive_qty"),
    )

    intervention_id: Mapped[UUID] = mapped_column(index=True)
    part_id: Mapped[UUID] = mapped_column(index=True)
    code: Mapped[str]
    name: Mapped[str]
    qty: Mapped[int]
    unit_price_minor: Mapped[MinorUnits]
    is_billable: Mapped[bool] = mapped_column(default=True)
    order_id: Mapped[UUID | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]


class PartOrder(SyncedRow):
    """`lines` holds {part_id, code, name, qty, unit_price_minor}."""

    __tablename__ = "part_orders"
    __table_args__ = (
        build_feed_index("part_orders"),
        build_reference("intervention_id", "interventions"),
        build_reference("site_id", "sites"),
        build_reference("created_by", "users"),
        Index(None, "created_at", "org_id"),
    )

    intervention_id: Mapped[UUID | None] = mapped_column(index=True)
    site_id: Mapped[UUID | None]
    lines: Mapped[list[JsonObject]]
    total_minor: Mapped[MinorUnits]
    status: Mapped[OrderStatus]
    note: Mapped[str | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

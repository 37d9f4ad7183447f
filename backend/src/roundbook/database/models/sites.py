from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import Base, SyncedRow, build_feed_index, build_reference
from roundbook.domain.enums import Outcome


class Site(SyncedRow):
    __tablename__ = "sites"
    __table_args__ = (build_feed_index("sites"),)

    name: Mapped[str]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    contact_name: Mapped[str | None]
    contact_email: Mapped[str | None]
    contact_phone: Mapped[str | None]
    access_notes: Mapped[str | None]
    billing_name: Mapped[str | None]
    billing_address: Mapped[str | None]
    billing_tax_id: Mapped[str | None]
    retired_on: Mapped[date | None]


class System(SyncedRow):
    __tablename__ = "systems"
    __table_args__ = (build_feed_index("systems"), build_reference("site_id", "sites"))

    site_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    kind: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    retired_on: Mapped[date | None]


class Equipment(SyncedRow):
    __tablename__ = "equipment"
    __table_args__ = (
        build_feed_index("equipment"),
        build_reference("system_id", "systems"),
        build_reference("site_id", "sites"),
        build_reference("plan_id", "floor_plans"),
        build_reference("checklist_template_id", "checklist_templates"),
        build_reference("replaced_by_id", "equipment"),
        CheckConstraint("interval_days > 0", name="positive_interval"),
    )

    system_id: Mapped[UUID] = mapped_column(index=True)
    # Derived from the system.
    site_id: Mapped[UUID] = mapped_column(index=True)
    type: Mapped[str]
    serial: Mapped[str | None]
    qr_code: Mapped[str | None]
    barcode: Mapped[str | None]
    nfc_uid: Mapped[str | None]
    location: Mapped[str | None]
    sort_index: Mapped[int] = mapped_column(default=0)
    plan_id: Mapped[UUID | None]
    plan_x: Mapped[float | None]
    plan_y: Mapped[float | None]
    interval_days: Mapped[int]
    last_done: Mapped[date | None]
    next_due: Mapped[date]
    checklist_template_id: Mapped[UUID | None]
    last_outcome: Mapped[Outcome | None]
    # `signed_at` of the report that set `last_outcome`.
    last_outcome_at: Mapped[datetime | None]
    created_on: Mapped[date]
    retired_on: Mapped[date | None]
    replaced_by_id: Mapped[UUID | None]


class ScanCode(Base):
    """Makes a normalised code unique in its organisation across QR, barcode and NFC fields."""

    __tablename__ = "scan_codes"
    __table_args__ = (build_reference("equipment_id", "equipment"),)

    normalized_code: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    equipment_id: Mapped[UUID] = mapped_column(index=True)

"""Who is due a weekly digest, and what it lists."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from roundbook.database.base import db
from roundbook.database.models import (
    Defect,
    DigestDelivery,
    Equipment,
    EquipmentDeadline,
    Organisation,
    Site,
    User,
)
from roundbook.domain.checklists import UNREACHED_OUTCOMES
from roundbook.domain.dates import DUE_SOON_DAY_COUNT
from roundbook.domain.enums import Role
from roundbook.domain.unit_states import UnitState, list_unit_states

RECIPIENT_ROLES = (Role.SAFETY_MANAGER, Role.DISPATCHER)
WEEK_START_HOUR = 7


@dataclass(frozen=True)
class DigestUnit:
    site_name: str
    type: str
    identifier: str | None
    earliest_due: date
    states: list[UnitState]


def get_week_start(now: datetime, time_zone: str) -> date:
    """Return the Monday of the digest week, which starts at `WEEK_START_HOUR` local time."""
    day = (now.astimezone(ZoneInfo(time_zone)) - timedelta(hours=WEEK_START_HOUR)).date()
    return day - timedelta(days=day.weekday())


def list_pending_recipients(organisation: Organisation, week_start: date) -> list[User]:
    delivery = select(DigestDelivery).where(
        DigestDelivery.user_id == User.id, DigestDelivery.week_start == week_start
    )
    statement = User.select_in_organisation(organisation.id).where(
        User.active, User.is_digest_enabled, User.role.in_(RECIPIENT_ROLES), ~delivery.exists()
    )
    return list(db.session.scalars(statement))


def claim_delivery(user: User, week_start: date) -> bool:
    """Insert the week's delivery without committing; return False if it exists.

    A concurrent claim waits for this transaction, so a rollback passes the delivery on to it.
    """
    statement = (
        insert(DigestDelivery)
        .values(user_id=user.id, org_id=user.org_id, week_start=week_start)
        .on_conflict_do_nothing()
        .returning(DigestDelivery.user_id)
    )
    return db.session.scalar(statement) is not None


def list_digest_units(org_id: UUID, today: date) -> list[DigestUnit]:
    """List the units in service whose state is not `LATER`, by due date."""
    further_due = (
        select(func.min(EquipmentDeadline.next_due))
        .where(EquipmentDeadline.org_id == org_id, EquipmentDeadline.equipment_id == Equipment.id)
        .scalar_subquery()
    )
    earliest_due = func.least(Equipment.next_due, further_due)
    has_open_defect = Equipment.id.in_(
        select(Defect.equipment_id).where(Defect.org_id == org_id, Defect.resolved_at.is_(None))
    )
    statement = (
        Equipment.select_in_organisation(org_id)
        .with_only_columns(
            Site.name.label("site_name"),
            Equipment.type,
            func.coalesce(Equipment.qr_code, Equipment.barcode, Equipment.serial).label(
                "identifier"
            ),
            Equipment.last_outcome,
            earliest_due.label("earliest_due"),
            has_open_defect.label("has_open_defect"),
        )
        .select_from(Equipment)
        .join(Site, and_(Site.id == Equipment.site_id, Site.org_id == Equipment.org_id))
        .where(
            Equipment.retired_on.is_(None),
            or_(
                earliest_due <= today + timedelta(days=DUE_SOON_DAY_COUNT),
                has_open_defect,
                Equipment.last_outcome.in_(UNREACHED_OUTCOMES),
            ),
        )
        .order_by("earliest_due", Site.name, Equipment.id)
    )
    return [
        DigestUnit(
            site_name=row.site_name,
            type=row.type,
            identifier=row.identifier,
            earliest_due=row.earliest_due,
            states=list_unit_states(
                earliest_due=row.earliest_due,
                today=today,
                has_open_defect=row.has_open_defect,
                last_outcome=row.last_outcome,
            ),
        )
        for row in db.session.execute(statement)
    ]

"""Reads what the rounds of a date range need on a device."""

from datetime import date
from uuid import UUID

from sqlalchemy import any_, select, true

from roundbook.controllers.intervention_details import read_intervention_changes
from roundbook.database.base import db, is_in_ids
from roundbook.database.models import Intervention, Round, RoundStop, Site, User
from roundbook.domain.enums import OFFICE_ROLES, InterventionStatus
from roundbook.sync.changes import read_changes
from roundbook.sync.visibility import WireChange, filter_changes

RECENT_VISIT_COUNT = 3


def _list_recent_visit_ids(org_id: UUID, site_ids: set[UUID]) -> set[UUID]:
    recent_visits = (
        select(Intervention.id)
        .where(
            Intervention.site_id == Site.id,
            Intervention.org_id == Site.org_id,
            Intervention.status == InterventionStatus.CLOSED,
        )
        .order_by(Intervention.created_at.desc())
        .limit(RECENT_VISIT_COUNT)
        .lateral()
    )
    statement = (
        select(recent_visits.c.id)
        .select_from(Site)
        .join(recent_visits, true())
        .where(Site.org_id == org_id, is_in_ids(Site.id, site_ids))
    )
    return set(db.session.scalars(statement))


def get_round_changes(user: User, from_date: date, to_date: date) -> list[WireChange]:
    """Return the user's rounds with everything that working them offline takes.

    The office also gets every other round, with stops and intervention headers. It fetches the
    details of such an intervention on opening it, so the response does not grow with all the
    organisation's checklists.
    """
    org_id = user.org_id
    statement = select(Round).where(Round.org_id == org_id, Round.date.between(from_date, to_date))
    if user.role not in OFFICE_ROLES:
        statement = statement.where(any_(Round.technician_ids) == user.id)
    rounds = db.session.scalars(statement).all()
    round_ids = {round_.id for round_ in rounds}
    own_round_ids = {round_.id for round_ in rounds if user.id in round_.technician_ids}

    is_listed_stop = is_in_ids(RoundStop.round_id, round_ids)
    stops = db.session.scalars(
        select(RoundStop).where(RoundStop.org_id == org_id, is_listed_stop)
    ).all()
    own_stops = [stop for stop in stops if stop.round_id in own_round_ids]
    detail_ids = {stop.intervention_id for stop in own_stops if stop.intervention_id}
    detail_ids |= _list_recent_visit_ids(org_id, {stop.site_id for stop in own_stops})
    header_ids = {stop.intervention_id for stop in stops if stop.intervention_id} - detail_ids

    changes = [
        *read_changes(Round, org_id, is_in_ids(Round.id, round_ids)),
        *read_changes(RoundStop, org_id, is_listed_stop),
        *read_changes(Intervention, org_id, is_in_ids(Intervention.id, header_ids)),
        *read_intervention_changes(org_id, detail_ids),
    ]
    return filter_changes(user.role, changes)

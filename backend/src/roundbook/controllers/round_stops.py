"""Adds, changes and skips the stops of a round."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from roundbook.controllers.round_status import (
    get_intervention_status,
    list_stops,
    refresh_round_status,
)
from roundbook.database.base import db
from roundbook.database.models import Equipment, Round, RoundStop, Site, StopAssignment
from roundbook.domain.enums import OFFICE_ROLES, OPERATIONS_ROLES, InterventionStatus, Operation
from roundbook.errors.rounds import (
    StopAlreadyStartedError,
    StopEquipmentNotAtSiteError,
    StopNotAssignedError,
    StopSiteRetiredError,
    TooManyStopsError,
)
from roundbook.errors.sync import RowExistsError
from roundbook.schemas.rounds import (
    MAX_STOP_COUNT,
    NewStop,
    RoundStopCreate,
    RoundStopUpdate,
    StopSettings,
)
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def has_work(context: WriteContext, stop: RoundStop) -> bool:
    return get_intervention_status(context, stop) not in (None, InterventionStatus.CANCELLED)


def build_started_error(context: WriteContext, stop: RoundStop) -> StopAlreadyStartedError:
    return StopAlreadyStartedError(stop_id=stop.id, site_name=context.get(Site, stop.site_id).name)


def _check_equipment_is_at_site(context: WriteContext, ids: list[UUID], site: Site) -> None:
    context.preload(Equipment, ids)
    for equipment_id in ids:
        equipment = context.find(Equipment, equipment_id)
        if equipment is None or equipment.site_id != site.id:
            raise StopEquipmentNotAtSiteError(
                equipment_id=equipment_id, site_id=site.id, site_name=site.name
            )


def apply_stop_settings(context: WriteContext, stop: RoundStop, settings: StopSettings) -> None:
    if settings.model_fields_set & {"window_start", "window_end"}:
        stop.window_start = settings.window_start
        stop.window_end = settings.window_end
    if "equipment_ids" in settings.model_fields_set:
        site = context.get(Site, stop.site_id)
        _check_equipment_is_at_site(context, settings.equipment_ids or [], site)
        stop.equipment_ids = settings.equipment_ids or None


def _add_stop(
    context: WriteContext, round_id: UUID, stop_id: UUID, site_id: UUID, position: int
) -> RoundStop:
    if context.find(RoundStop, stop_id) is not None:
        raise RowExistsError(table="round_stops", row_id=stop_id)
    site = context.get(Site, site_id)
    if site.retired_on is not None:
        raise StopSiteRetiredError(site_id=site.id, site_name=site.name)
    return context.add(RoundStop(id=stop_id, round_id=round_id, site_id=site_id, position=position))


def _get_next_position(context: WriteContext, round_id: UUID) -> int:
    return max((stop.position + 1 for stop in list_stops(context, round_id)), default=0)


def append_stops(context: WriteContext, round_id: UUID, new_stops: Sequence[NewStop]) -> None:
    context.preload(RoundStop, (new_stop.id for new_stop in new_stops))
    context.preload(Site, (new_stop.site_id for new_stop in new_stops))
    for position, new_stop in enumerate(new_stops, start=_get_next_position(context, round_id)):
        stop = _add_stop(context, round_id, new_stop.id, new_stop.site_id, position)
        apply_stop_settings(context, stop, new_stop)


def _record_assignments(context: WriteContext, round_: Round, stops: list[RoundStop]) -> None:
    assignments = [
        {
            "round_stop_id": stop.id,
            "user_id": user_id,
            "org_id": context.org_id,
            "site_id": stop.site_id,
        }
        for stop in stops
        for user_id in round_.technician_ids
    ]
    if assignments:
        db.session.execute(insert(StopAssignment).on_conflict_do_nothing(), assignments)


def finalize_round(context: WriteContext, round_: Round) -> None:
    """Check the stop limit, and update what follows from the round's stops and technicians."""
    stops = list_stops(context, round_.id)
    if len(stops) > MAX_STOP_COUNT:
        raise TooManyStopsError(stop_count=len(stops), max_stop_count=MAX_STOP_COUNT)
    _record_assignments(context, round_, stops)
    refresh_round_status(context, round_.id)


def create_stop(context: WriteContext, row_id: UUID, payload: RoundStopCreate) -> None:
    round_ = context.get(Round, payload.round_id)
    position = payload.position
    if position is None:
        position = _get_next_position(context, round_.id)
    stop = _add_stop(context, round_.id, row_id, payload.site_id, position)
    apply_stop_settings(context, stop, payload)
    finalize_round(context, round_)


def update_skip_reason(context: WriteContext, row_id: UUID, payload: RoundStopUpdate) -> None:
    stop = context.get(RoundStop, row_id)
    round_ = context.get(Round, stop.round_id)
    if context.user.role not in OFFICE_ROLES and context.user.id not in round_.technician_ids:
        raise StopNotAssignedError(stop_id=stop.id)
    if payload.skip_reason is not None and has_work(context, stop):
        raise build_started_error(context, stop)
    stop.skip_reason = payload.skip_reason
    refresh_round_status(context, round_.id)


ENTRY_HANDLERS = (
    EntryHandler(RoundStop, Operation.INSERT, RoundStopCreate, create_stop, OFFICE_ROLES),
    EntryHandler(
        RoundStop,
        Operation.UPDATE,
        RoundStopUpdate,
        update_skip_reason,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
)

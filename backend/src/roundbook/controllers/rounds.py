"""Saves a round together with its stops, one entry per save."""

from uuid import UUID

from roundbook.controllers.round_status import list_stops
from roundbook.controllers.round_stops import (
    append_stops,
    apply_stop_settings,
    build_started_error,
    finalize_round,
    has_work,
)
from roundbook.database.models import Round, RoundStop, User
from roundbook.domain.enums import OFFICE_ROLES, OPERATIONS_ROLES, Operation, RoundStatus
from roundbook.errors.rounds import RoundHasStartedStopsError, TechnicianNotAssignableError
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.rounds import RoundCreate, RoundUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import Conflict, EntryHandler

ROUND_FIELDS = {"date", "name", "technician_ids"}


def _check_assignable(context: WriteContext, user_ids: set[UUID]) -> None:
    context.preload(User, user_ids)
    for user_id in user_ids:
        user = context.get(User, user_id)
        if not user.active or user.role not in OPERATIONS_ROLES:
            raise TechnicianNotAssignableError(user_id=user.id, name=user.name)


def create_round(context: WriteContext, row_id: UUID, payload: RoundCreate) -> None:
    _check_assignable(context, set(payload.technician_ids))
    values = payload.model_dump(include=ROUND_FIELDS)
    round_ = context.add(Round(id=row_id, status=RoundStatus.PLANNED, **values))
    append_stops(context, round_.id, payload.stops)
    finalize_round(context, round_)


def _remove_stops(context: WriteContext, stops: list[RoundStop]) -> Conflict | None:
    """Delete the stops that have no work, and report the first one that has."""
    started_stops = [stop for stop in stops if has_work(context, stop)]
    for stop in stops:
        if stop not in started_stops:
            context.delete(stop)
    if not started_stops:
        return None
    context.include(*started_stops)
    return Conflict(build_started_error(context, started_stops[0]), is_applied=True)


def _reorder_stops(stops: list[RoundStop], stop_order: list[UUID]) -> None:
    index_by_id = {stop_id: index for index, stop_id in enumerate(stop_order)}
    ordered_stops = sorted(stops, key=lambda stop: index_by_id.get(stop.id, len(stop_order)))
    for position, stop in enumerate(ordered_stops):
        stop.position = position


def update_round(context: WriteContext, row_id: UUID, payload: RoundUpdate) -> Conflict | None:
    """Ids of stops that a colleague has removed meanwhile are ignored."""
    round_ = context.get(Round, row_id)
    values = payload.model_dump(include=ROUND_FIELDS, exclude_unset=True)
    _check_assignable(context, set(values.get("technician_ids", [])) - set(round_.technician_ids))
    context.update(round_, values)

    stops_by_id = {stop.id: stop for stop in list_stops(context, round_.id)}
    for change in payload.updated_stops:
        if change.id in stops_by_id:
            apply_stop_settings(context, stops_by_id[change.id], change)
    removed_stops = [stop for stop in stops_by_id.values() if stop.id in payload.removed_stop_ids]
    conflict = _remove_stops(context, removed_stops)
    append_stops(context, round_.id, payload.added_stops)
    if payload.stop_order:
        _reorder_stops(list_stops(context, round_.id), payload.stop_order)

    finalize_round(context, round_)
    return conflict


def delete_round(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    round_ = context.get(Round, row_id)
    stops = list_stops(context, round_.id)
    if any(has_work(context, stop) for stop in stops):
        raise RoundHasStartedStopsError(round_id=round_.id)
    for stop in stops:
        context.delete(stop)
    context.delete(round_)


ENTRY_HANDLERS = (
    EntryHandler(Round, Operation.INSERT, RoundCreate, create_round, OFFICE_ROLES),
    EntryHandler(Round, Operation.UPDATE, RoundUpdate, update_round, OFFICE_ROLES),
    EntryHandler(Round, Operation.DELETE, EmptyPayload, delete_round, OFFICE_ROLES),
)

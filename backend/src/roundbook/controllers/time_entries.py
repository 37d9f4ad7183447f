"""Each technician's clocked or typed time in an intervention."""

from datetime import datetime
from uuid import UUID

from roundbook.controllers.intervention_access import get_editable_intervention
from roundbook.database.models import TimeEntry
from roundbook.domain.enums import OFFICE_ROLES, OPERATIONS_ROLES, Operation
from roundbook.errors.interventions import TimeEntryOwnerError, TimeRangeError
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.interventions import TimeEntryCreate, TimeEntryUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def _set_time_range(
    context: WriteContext, entry: TimeEntry, started_at: datetime, stopped_at: datetime | None
) -> None:
    if stopped_at and stopped_at < started_at:
        raise TimeRangeError(started_at=started_at, stopped_at=stopped_at)
    entry.started_at = context.clamp_timestamp(started_at)
    entry.stopped_at = context.clamp_timestamp(stopped_at) if stopped_at else None


def _get_editable_time_entry(context: WriteContext, time_entry_id: UUID) -> TimeEntry:
    entry = context.get(TimeEntry, time_entry_id)
    get_editable_intervention(context, entry.intervention_id)
    if entry.user_id != context.user.id and context.user.role not in OFFICE_ROLES:
        raise TimeEntryOwnerError(time_entry_id=time_entry_id)
    return entry


def stop_running_clocks(context: WriteContext, intervention_id: UUID, stopped_at: datetime) -> None:
    for entry in context.query(TimeEntry, TimeEntry.intervention_id == intervention_id):
        entry.stopped_at = entry.stopped_at or max(entry.started_at, stopped_at)


def create_time_entry(context: WriteContext, row_id: UUID, payload: TimeEntryCreate) -> None:
    intervention = get_editable_intervention(context, payload.intervention_id)
    entry = TimeEntry(
        id=row_id,
        intervention_id=intervention.id,
        user_id=context.user.id,
        is_manual=payload.is_manual,
    )
    _set_time_range(context, entry, payload.started_at, payload.stopped_at)
    context.add(entry)


def update_time_entry(context: WriteContext, row_id: UUID, payload: TimeEntryUpdate) -> None:
    entry = _get_editable_time_entry(context, row_id)
    _set_time_range(
        context,
        entry,
        payload.started_at or entry.started_at,
        payload.stopped_at or entry.stopped_at,
    )
    entry.is_manual = entry.is_manual or payload.is_manual


def delete_time_entry(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    context.delete(_get_editable_time_entry(context, row_id))


ENTRY_HANDLERS = (
    EntryHandler(
        TimeEntry,
        Operation.INSERT,
        TimeEntryCreate,
        create_time_entry,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
    EntryHandler(
        TimeEntry,
        Operation.UPDATE,
        TimeEntryUpdate,
        update_time_entry,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
    EntryHandler(TimeEntry, Operation.DELETE, EmptyPayload, delete_time_entry, OPERATIONS_ROLES),
)

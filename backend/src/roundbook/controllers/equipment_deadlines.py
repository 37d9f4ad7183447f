"""The office's edits of further deadlines. Signing fulfils them."""

from datetime import date
from uuid import UUID

from roundbook.controllers.equipment_rules import get_today
from roundbook.database.models import Equipment, EquipmentDeadline
from roundbook.domain.enums import OFFICE_ROLES, Operation
from roundbook.errors.sites import LastDoneInFutureError
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.equipment_deadlines import EquipmentDeadlineCreate, EquipmentDeadlineUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def _validate_last_done(context: WriteContext, last_done: date | None) -> None:
    today = get_today(context)
    if last_done is not None and last_done > today:
        raise LastDoneInFutureError(last_done=last_done, today=today)


def create_deadline(context: WriteContext, row_id: UUID, payload: EquipmentDeadlineCreate) -> None:
    context.get(Equipment, payload.equipment_id)
    _validate_last_done(context, payload.last_done)
    context.add(EquipmentDeadline(id=row_id, **payload.model_dump()))


def update_deadline(context: WriteContext, row_id: UUID, payload: EquipmentDeadlineUpdate) -> None:
    _validate_last_done(context, payload.last_done)
    context.update(context.get(EquipmentDeadline, row_id), payload.get_set_fields())


def delete_deadline(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    context.delete(context.get(EquipmentDeadline, row_id))


ENTRY_HANDLERS = (
    EntryHandler(
        EquipmentDeadline, Operation.INSERT, EquipmentDeadlineCreate, create_deadline, OFFICE_ROLES
    ),
    EntryHandler(
        EquipmentDeadline, Operation.UPDATE, EquipmentDeadlineUpdate, update_deadline, OFFICE_ROLES
    ),
    EntryHandler(EquipmentDeadline, Operation.DELETE, EmptyPayload, delete_deadline, OFFICE_ROLES),
)

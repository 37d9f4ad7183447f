"""The office's edits of further deadlines. Signing fulfils them."""

from uuid import UUID

from roundbook.controllers.equipment_rules import validate_last_done
from roundbook.database.models import Equipment, EquipmentDeadline
from roundbook.domain.enums import OFFICE_ROLES, Operation
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.equipment_deadlines import EquipmentDeadlineCreate, EquipmentDeadlineUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def create_deadline(context: WriteContext, row_id: UUID, payload: EquipmentDeadlineCreate) -> None:
    context.get(Equipment, payload.equipment_id)
    validate_last_done(payload.last_done, context.today)
    context.add(EquipmentDeadline(id=row_id, **payload.model_dump()))


def update_deadline(context: WriteContext, row_id: UUID, payload: EquipmentDeadlineUpdate) -> None:
    validate_last_done(payload.last_done, context.today)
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

"""The parts of an intervention: one row each, so technicians never overwrite each other."""

from uuid import UUID

from roundbook.controllers.intervention_access import get_editable_intervention
from roundbook.database.models import Part, PartLine
from roundbook.domain.enums import OPERATIONS_ROLES, Operation
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.parts import PartLineCreate, PartLineUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def _get_editable_part_line(context: WriteContext, part_line_id: UUID) -> PartLine:
    part_line = context.get(PartLine, part_line_id)
    get_editable_intervention(context, part_line.intervention_id)
    return part_line


def create_part_line(context: WriteContext, row_id: UUID, payload: PartLineCreate) -> None:
    """Keeps the price that the device showed, even if the part changed or retired meanwhile."""
    get_editable_intervention(context, payload.intervention_id)
    context.get(Part, payload.part_id)
    context.add(
        PartLine(
            **payload.model_dump(exclude={"created_at"}),
            id=row_id,
            created_by=context.user.id,
            created_at=context.clamp_timestamp(payload.created_at),
        )
    )


def update_part_line(context: WriteContext, row_id: UUID, payload: PartLineUpdate) -> None:
    context.update(_get_editable_part_line(context, row_id), payload.get_set_fields())


def delete_part_line(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    """A line that a colleague already removed is accepted."""
    if context.find(PartLine, row_id):
        context.delete(_get_editable_part_line(context, row_id))


ENTRY_HANDLERS = (
    EntryHandler(
        PartLine,
        Operation.INSERT,
        PartLineCreate,
        create_part_line,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
    EntryHandler(
        PartLine,
        Operation.UPDATE,
        PartLineUpdate,
        update_part_line,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
    EntryHandler(PartLine, Operation.DELETE, EmptyPayload, delete_part_line, OPERATIONS_ROLES),
)

"""The parts catalogue. A code is unique among the parts in service; a part is never deleted."""

from uuid import UUID

from roundbook.database.base import db
from roundbook.database.models import Part
from roundbook.domain.enums import OFFICE_ROLES, Operation
from roundbook.domain.scan_codes import normalize_scan_code
from roundbook.errors.parts import DuplicatePartCodeError
from roundbook.schemas.parts import PartCreate, PartUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def _require_unique_code(context: WriteContext, part: Part) -> None:
    other_parts = (
        Part.select_in_organisation(context.org_id)
        .where(Part.retired_on.is_(None), Part.id != part.id)
        .with_only_columns(Part.id, Part.code, Part.name)
    )
    normalized_code = normalize_scan_code(part.code)
    for other in db.session.execute(other_parts):
        if normalize_scan_code(other.code) == normalized_code:
            raise DuplicatePartCodeError(code=part.code, owner_id=other.id, owner_name=other.name)


def create_part(context: WriteContext, row_id: UUID, payload: PartCreate) -> None:
    part = Part(id=row_id, **payload.model_dump())
    _require_unique_code(context, part)
    context.add(part)


def update_part(context: WriteContext, row_id: UUID, payload: PartUpdate) -> None:
    part = context.get(Part, row_id)
    context.update(part, payload.get_set_fields())
    if part.retired_on is None and payload.model_fields_set & {"code", "retired_on"}:
        _require_unique_code(context, part)


ENTRY_HANDLERS = (
    EntryHandler(Part, Operation.INSERT, PartCreate, create_part, OFFICE_ROLES),
    EntryHandler(Part, Operation.UPDATE, PartUpdate, update_part, OFFICE_ROLES),
)

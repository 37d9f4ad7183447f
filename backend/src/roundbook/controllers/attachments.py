"""Attachment rows. Their bytes are in `media`."""

from uuid import UUID

from roundbook.controllers.intervention_access import get_editable_intervention
from roundbook.database.base import SyncedRow
from roundbook.database.models import Attachment, Defect, Inspection, Intervention
from roundbook.domain.enums import ALL_ROLES, OPERATIONS_ROLES, Operation
from roundbook.errors.base import ForbiddenError
from roundbook.errors.sync import RowExistsError
from roundbook.schemas.attachments import AttachmentCreate, AttachmentMetadata, FileFields
from roundbook.schemas.common import EmptyPayload
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def add_attachment(
    context: WriteContext,
    metadata: AttachmentMetadata,
    owner: SyncedRow,
    *,
    intervention_id: UUID | None = None,
    is_priced: bool = False,
) -> Attachment:
    """Store the metadata of a file whose owner the caller has authorised."""
    if context.find(Attachment, metadata.id):
        raise RowExistsError(table="attachments", row_id=metadata.id)
    return context.add(
        Attachment(
            **metadata.model_dump(),
            owner_table=owner.__tablename__,
            owner_id=owner.id,
            intervention_id=intervention_id,
            is_priced=is_priced,
            created_by=context.user.id,
            created_at=context.now,
        )
    )


def create_attachment(context: WriteContext, row_id: UUID, payload: AttachmentCreate) -> None:
    metadata = AttachmentMetadata(
        id=row_id, **payload.model_dump(include=set(FileFields.model_fields))
    )
    if payload.owner_table == "defects":
        defect = context.get(Defect, payload.owner_id)
        if defect.raised_by != context.user.id:
            context.require_role(OPERATIONS_ROLES)
        add_attachment(context, metadata, defect)
        return

    context.require_role(OPERATIONS_ROLES)
    owner: Inspection | Intervention
    if payload.owner_table == "inspections":
        owner = context.get(Inspection, payload.owner_id)
        intervention = get_editable_intervention(context, owner.intervention_id)
    else:
        owner = intervention = get_editable_intervention(context, payload.owner_id)
    add_attachment(context, metadata, owner, intervention_id=intervention.id)


def delete_attachment(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    """Remove a file from an unfinished intervention. Files of other owners are evidence."""
    attachment = context.get(Attachment, row_id)
    is_removable = attachment.owner_table in ("interventions", "inspections")
    if attachment.intervention_id is None or not is_removable:
        raise ForbiddenError(role=context.user.role)
    get_editable_intervention(context, attachment.intervention_id)
    context.delete(attachment)


ENTRY_HANDLERS = (
    EntryHandler(
        Attachment,
        Operation.INSERT,
        AttachmentCreate,
        create_attachment,
        ALL_ROLES,
        is_field_work=True,
    ),
    EntryHandler(Attachment, Operation.DELETE, EmptyPayload, delete_attachment, OPERATIONS_ROLES),
)

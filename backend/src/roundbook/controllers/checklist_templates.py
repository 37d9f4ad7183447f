"""Outbox entries of checklist templates. Items are never edited: each edit adds a version."""

from uuid import UUID, uuid4

from roundbook.controllers.deletion import delete_unreferenced_row
from roundbook.database.models import ChecklistTemplate, ChecklistVersion, Equipment, Inspection
from roundbook.domain.enums import OFFICE_ROLES, Operation
from roundbook.errors.sync import RowExistsError
from roundbook.schemas.checklist_templates import ChecklistTemplateCreate, ChecklistTemplateUpdate
from roundbook.schemas.common import EmptyPayload
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def create_template(context: WriteContext, row_id: UUID, payload: ChecklistTemplateCreate) -> None:
    template = ChecklistTemplate(id=row_id, **payload.model_dump())
    _add_version(context, template, payload.current_version_id, version=1)
    context.add(template)


def update_template(context: WriteContext, row_id: UUID, payload: ChecklistTemplateUpdate) -> None:
    template = context.get(ChecklistTemplate, row_id)
    field_names = payload.model_fields_set - {"current_version_id"}
    context.update(template, payload.model_dump(include=field_names))
    if "items" in field_names:
        current_version = context.get(ChecklistVersion, template.current_version_id)
        _add_version(context, template, payload.current_version_id, current_version.version + 1)


def delete_template(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    template = context.get(ChecklistTemplate, row_id)
    for version in context.query(ChecklistVersion, ChecklistVersion.template_id == row_id):
        delete_unreferenced_row(context, version, Inspection.checklist_version_id)
    delete_unreferenced_row(context, template, Equipment.checklist_template_id)


def _add_version(
    context: WriteContext, template: ChecklistTemplate, version_id: UUID | None, version: int
) -> None:
    version_id = version_id or uuid4()
    if context.find(ChecklistVersion, version_id):
        raise RowExistsError(table="checklist_versions", row_id=version_id)
    template.current_version_id = version_id
    context.add(
        ChecklistVersion(
            id=version_id, template_id=template.id, version=version, items=template.items
        )
    )


ENTRY_HANDLERS = (
    EntryHandler(
        ChecklistTemplate, Operation.INSERT, ChecklistTemplateCreate, create_template, OFFICE_ROLES
    ),
    EntryHandler(
        ChecklistTemplate, Operation.UPDATE, ChecklistTemplateUpdate, update_template, OFFICE_ROLES
    ),
    EntryHandler(ChecklistTemplate, Operation.DELETE, EmptyPayload, delete_template, OFFICE_ROLES),
)

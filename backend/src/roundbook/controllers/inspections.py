"""The equipment of an intervention, with its outcomes."""

from collections import defaultdict
from uuid import UUID

from roundbook.controllers.checklist_answers import add_answer
from roundbook.controllers.intervention_access import get_editable_intervention
from roundbook.database.models import (
    Attachment,
    ChecklistAnswer,
    ChecklistTemplate,
    ChecklistVersion,
    Equipment,
    EquipmentDeadline,
    Inspection,
    Intervention,
)
from roundbook.domain.checklists import Checklist, Item, find_blockers, get_current_answers
from roundbook.domain.derived_ids import derive_inspection_id
from roundbook.domain.enums import OPERATIONS_ROLES, Operation, Outcome
from roundbook.errors.base import NotFoundError
from roundbook.errors.interventions import (
    DerivedIdMismatchError,
    InspectionHasWorkError,
    InterventionIncompleteError,
    OutcomeIsDerivedError,
    SiteMismatchError,
)
from roundbook.errors.sync import RowExistsError
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.interventions import InspectionCreate, InspectionUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def _get_items(context: WriteContext, inspection: Inspection) -> list[Item]:
    if inspection.checklist_version_id is None:
        return []
    return list(context.get(ChecklistVersion, inspection.checklist_version_id).items)


def add_inspection(
    context: WriteContext,
    intervention: Intervention,
    equipment: Equipment,
    checklist_version_id: UUID | None = None,
) -> Inspection:
    """Return the inspection of `equipment`, added if absent. The version defaults to the latest."""
    inspection_id = derive_inspection_id(intervention.id, equipment.id)
    if existing_inspection := context.find(Inspection, inspection_id):
        context.include(existing_inspection)
        return existing_inspection
    if equipment.site_id != intervention.site_id:
        raise SiteMismatchError(
            table="equipment", row_id=equipment.id, site_id=intervention.site_id
        )

    if checklist_version_id:
        context.get(ChecklistVersion, checklist_version_id)
    elif equipment.checklist_template_id:
        template = context.get(ChecklistTemplate, equipment.checklist_template_id)
        checklist_version_id = template.current_version_id
    return context.add(
        Inspection(
            id=inspection_id,
            intervention_id=intervention.id,
            equipment_id=equipment.id,
            checklist_version_id=checklist_version_id,
        )
    )


def require_complete_inspections(context: WriteContext, intervention: Intervention) -> None:
    """Raise for the first inspection that blocks signing. Retired equipment blocks nothing."""
    answers_by_inspection: dict[UUID, list[ChecklistAnswer]] = defaultdict(list)
    for row in context.query(ChecklistAnswer, ChecklistAnswer.intervention_id == intervention.id):
        answers_by_inspection[row.inspection_id].append(row)

    for inspection in context.query(Inspection, Inspection.intervention_id == intervention.id):
        checklist = Checklist(
            outcome=inspection.outcome,
            note=inspection.note,
            items=_get_items(context, inspection),
            current_answers=get_current_answers(answers_by_inspection[inspection.id]),
        )
        blockers = find_blockers(checklist)
        if blockers and not context.get(Equipment, inspection.equipment_id).retired_on:
            raise InterventionIncompleteError(
                inspection_id=inspection.id,
                item_key=blockers[0].item_key,
                reason=blockers[0].reason,
            )


def create_inspection(context: WriteContext, row_id: UUID, payload: InspectionCreate) -> None:
    intervention = get_editable_intervention(context, payload.intervention_id)
    equipment = context.get(Equipment, payload.equipment_id)
    inspection = add_inspection(context, intervention, equipment, payload.checklist_version_id)
    if row_id != inspection.id:
        raise DerivedIdMismatchError(row_id=row_id, expected_id=inspection.id)
    if payload.is_scanned:
        inspection.is_scanned = True


def update_inspection(context: WriteContext, row_id: UUID, payload: InspectionUpdate) -> None:
    inspection = context.get(Inspection, row_id)
    get_editable_intervention(context, inspection.intervention_id)
    if payload.outcome in (Outcome.PASSED, Outcome.FAILED) and _get_items(context, inspection):
        raise OutcomeIsDerivedError(outcome=payload.outcome)
    for deadline_id in payload.fulfilled_deadline_ids:
        if context.get(EquipmentDeadline, deadline_id).equipment_id != inspection.equipment_id:
            raise NotFoundError(table="equipment_deadlines", row_id=deadline_id)

    values = payload.get_set_fields()
    for answer in values.pop("answers", []):
        if context.find(ChecklistAnswer, answer.id):
            raise RowExistsError(table="checklist_answers", row_id=answer.id)
        add_answer(context, answer.id, inspection, answer)
    context.update(inspection, values)


def delete_inspection(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    inspection = context.get(Inspection, row_id)
    get_editable_intervention(context, inspection.intervention_id)
    answers = context.query(ChecklistAnswer, ChecklistAnswer.inspection_id == row_id)
    attachments = context.query(Attachment, Attachment.owner_id == row_id)
    if inspection.outcome or answers or attachments:
        raise InspectionHasWorkError(inspection_id=row_id)
    context.delete(inspection)


ENTRY_HANDLERS = (
    EntryHandler(
        Inspection,
        Operation.INSERT,
        InspectionCreate,
        create_inspection,
        OPERATIONS_ROLES,
        is_field_work=True,
        has_derived_id=True,
    ),
    EntryHandler(
        Inspection,
        Operation.UPDATE,
        InspectionUpdate,
        update_inspection,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
    EntryHandler(Inspection, Operation.DELETE, EmptyPayload, delete_inspection, OPERATIONS_ROLES),
)

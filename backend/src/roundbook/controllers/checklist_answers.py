"""Append-only answers. Most pushed entries are answers, so this module uses only cached lookups."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from roundbook.controllers.attachments import add_attachment
from roundbook.controllers.intervention_access import get_editable_intervention
from roundbook.database.models import Attachment, ChecklistAnswer, ChecklistVersion, Inspection
from roundbook.domain.checklists import Item, matches_item_type
from roundbook.domain.enums import OPERATIONS_ROLES, AttachmentKind, Operation
from roundbook.errors.base import NotFoundError
from roundbook.errors.interventions import InvalidAnswerError, UnknownChecklistItemError
from roundbook.schemas.interventions import AnswerFields, ChecklistAnswerCreate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler

MIN_REPLACEMENT_DELAY = timedelta(milliseconds=1)


def _get_versioned_item(
    context: WriteContext, inspection: Inspection, answer: AnswerFields
) -> tuple[UUID, Item]:
    """Look the item up in the version that the device showed, which may be another one."""
    if inspection.checklist_version_id is not None:
        inspected_version = context.get(ChecklistVersion, inspection.checklist_version_id)
        version = context.get(ChecklistVersion, answer.checklist_version_id or inspected_version.id)
        if version.template_id == inspected_version.template_id:
            for item in version.items:
                if item["key"] == answer.item_key:
                    return version.id, item
    raise UnknownChecklistItemError(inspection_id=inspection.id, item_key=answer.item_key)


def _validate_value(item: Item, answer: AnswerFields) -> None:
    is_valid = answer.value is None or (
        matches_item_type(item, answer.value) and not answer.is_not_applicable
    )
    if answer.photo:
        is_listed = isinstance(answer.value, list) and answer.photo.id in answer.value
        is_valid = is_valid and is_listed and answer.photo.kind is AttachmentKind.PHOTO
    if not is_valid:
        raise InvalidAnswerError(item_key=answer.item_key, item_type=item["type"])


def _find_replaced_answer(
    context: WriteContext, inspection: Inspection, answer: AnswerFields
) -> ChecklistAnswer | None:
    """The replaced answer is absent if the server refused it, which does not void this one."""
    if answer.replaced_answer_id is None:
        return None
    row = context.find(ChecklistAnswer, answer.replaced_answer_id)
    is_same_item = row and row.inspection_id == inspection.id and row.item_key == answer.item_key
    return row if is_same_item else None


def _validate_photo_ids(
    context: WriteContext,
    inspection: Inspection,
    photo_ids: list[UUID],
    replaced_answer: ChecklistAnswer | None,
) -> None:
    replaced_value = replaced_answer.value if replaced_answer else None
    validated_ids = replaced_value if isinstance(replaced_value, list) else []
    for photo_id in photo_ids:
        if str(photo_id) in validated_ids:
            continue
        if context.get(Attachment, photo_id).owner_id != inspection.id:
            raise NotFoundError(table="attachments", row_id=photo_id)


def add_answer(
    context: WriteContext, answer_id: UUID, inspection: Inspection, answer: AnswerFields
) -> None:
    """Store an answer to an inspection that the caller has authorised."""
    version_id, item = _get_versioned_item(context, inspection, answer)
    _validate_value(item, answer)
    replaced_answer = _find_replaced_answer(context, inspection, answer)

    if answer.photo:
        add_attachment(
            context, answer.photo, inspection, intervention_id=inspection.intervention_id
        )
    value: Any = answer.value
    if isinstance(value, list):
        _validate_photo_ids(context, inspection, value, replaced_answer)
        value = [str(photo_id) for photo_id in value]

    # An answer outranks the one that its author saw, whatever the two devices' clocks say.
    answered_at = context.clamp_timestamp(answer.answered_at)
    if replaced_answer:
        answered_at = max(answered_at, replaced_answer.answered_at + MIN_REPLACEMENT_DELAY)

    context.add(
        ChecklistAnswer(
            id=answer_id,
            intervention_id=inspection.intervention_id,
            inspection_id=inspection.id,
            checklist_version_id=version_id,
            item_key=answer.item_key,
            value=value,
            note=answer.note,
            is_not_applicable=answer.is_not_applicable,
            replaced_answer_id=replaced_answer.id if replaced_answer else None,
            author_id=context.user.id,
            answered_at=answered_at,
        )
    )


def create_answer(context: WriteContext, row_id: UUID, payload: ChecklistAnswerCreate) -> None:
    inspection = context.get(Inspection, payload.inspection_id)
    get_editable_intervention(context, inspection.intervention_id)
    add_answer(context, row_id, inspection, payload)


def preload_answers(context: WriteContext, payloads: list[ChecklistAnswerCreate]) -> None:
    context.preload(ChecklistAnswer, filter(None, (item.replaced_answer_id for item in payloads)))
    context.preload(Attachment, (item.photo.id for item in payloads if item.photo))


ENTRY_HANDLERS = (
    EntryHandler(
        ChecklistAnswer,
        Operation.INSERT,
        ChecklistAnswerCreate,
        create_answer,
        OPERATIONS_ROLES,
        is_field_work=True,
        preload=preload_answers,
    ),
)

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool, StrictFloat, StrictInt, StringConstraints

from roundbook.domain.checklists import MAX_NOTE_LENGTH, MAX_PHOTOS_PER_ITEM
from roundbook.domain.enums import InterventionStatus, Outcome
from roundbook.schemas.attachments import AttachmentMetadata
from roundbook.schemas.common import NO_NUL_PATTERN, OMITTED, LongText, RequestModel, Timestamp

MAX_EQUIPMENT_COUNT = 5000
MAX_LIST_LENGTH = 500

NoteText = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH, pattern=NO_NUL_PATTERN)]
# The range of integers that a JavaScript number holds exactly.
WholeReading = Annotated[StrictInt, Field(gt=-(2**53), lt=2**53)]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTOS_PER_ITEM)]


class InterventionCreate(RequestModel):
    """Starts a stop, a follow-up or work outside a round, with one inspection per equipment."""

    site_id: UUID
    round_stop_id: UUID | None = None
    follow_up_of_id: UUID | None = None
    status: Literal[InterventionStatus.OPEN, InterventionStatus.IN_PROGRESS] = (
        InterventionStatus.IN_PROGRESS
    )
    started_at: Timestamp | None = None
    is_billable: bool = True
    equipment_ids: list[UUID] = Field(default=[], max_length=MAX_EQUIPMENT_COUNT)
    checklist_version_ids: dict[UUID, UUID] = Field(
        default={},
        max_length=MAX_EQUIPMENT_COUNT,
        description="The version that the device shows, by equipment id. Default: the current one.",
    )
    defect_ids: list[UUID] = Field(
        default=[], max_length=MAX_LIST_LENGTH, description="Open defects that it repairs."
    )


class InterventionUpdate(RequestModel):
    status: InterventionStatus = OMITTED
    started_at: Timestamp | None = None
    is_billable: bool = OMITTED
    notes: LongText = OMITTED
    version: int | None = Field(default=None, description="The version that `notes` replaces.")
    base_text: LongText | None = Field(default=None, description="The text that `notes` replaces.")


class AnswerFields(RequestModel):
    checklist_version_id: UUID | None = Field(
        default=None, description="Default: the inspection's."
    )
    item_key: NoteText
    value: StrictBool | WholeReading | StrictFloat | NoteText | PhotoIds | None = None
    note: NoteText | None = None
    is_not_applicable: bool = False
    replaced_answer_id: UUID | None = None
    answered_at: Timestamp
    photo: AttachmentMetadata | None = Field(default=None, description="A new photo in `value`.")


class ChecklistAnswerCreate(AnswerFields):
    inspection_id: UUID


class EmbeddedAnswer(AnswerFields):
    id: UUID


class InspectionCreate(RequestModel):
    intervention_id: UUID
    equipment_id: UUID
    checklist_version_id: UUID | None = None
    is_scanned: bool = False


class InspectionUpdate(RequestModel):
    outcome: Outcome | None = None
    note: NoteText | None = None
    is_scanned: bool = OMITTED
    fulfilled_deadline_ids: list[UUID] = Field(default=[], max_length=MAX_LIST_LENGTH)
    answers: list[EmbeddedAnswer] = Field(
        default=[], max_length=MAX_LIST_LENGTH, description="Answers given in one action."
    )


class TimeEntryCreate(RequestModel):
    intervention_id: UUID
    started_at: Timestamp
    stopped_at: Timestamp | None = None
    is_manual: bool = False


class TimeEntryUpdate(RequestModel):
    started_at: Timestamp = OMITTED
    stopped_at: Timestamp = OMITTED
    is_manual: bool = False

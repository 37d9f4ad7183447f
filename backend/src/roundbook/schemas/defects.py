from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from roundbook.domain.checklists import MAX_PHOTOS_PER_ITEM
from roundbook.domain.enums import AttachmentKind, Severity
from roundbook.schemas.attachments import AttachmentMetadata
from roundbook.schemas.common import NO_NUL_PATTERN, OMITTED, RequestModel, Timestamp

DefectText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=2000, pattern=NO_NUL_PATTERN),
]


def _validate_photo_kind(metadata: AttachmentMetadata) -> AttachmentMetadata:
    if metadata.kind is not AttachmentKind.PHOTO:
        raise ValueError(f"kind is {metadata.kind}; expected photo")
    return metadata


class DefectCreate(RequestModel):
    equipment_id: UUID
    severity: Severity
    description: DefectText
    raised_at: Timestamp | None = None
    raised_intervention_id: UUID | None = None
    photos: list[Annotated[AttachmentMetadata, AfterValidator(_validate_photo_kind)]] = Field(
        [], max_length=MAX_PHOTOS_PER_ITEM
    )


class DefectUpdate(RequestModel):
    """Every field but `resolved_intervention_id` is for the office."""

    severity: Severity = OMITTED
    description: DefectText = OMITTED
    resolved_intervention_id: UUID | None = Field(
        None, description="Marks the defect as repaired in this intervention. Null unmarks it."
    )
    dismissal_reason: DefectText | None = Field(
        None, description="Closes the defect without a repair. Null reopens a dismissed defect."
    )

from typing import Annotated
from uuid import UUID

from pydantic import Field

from roundbook.domain.floor_plans import (
    MAX_IMAGE_EDGE_PX,
    MAX_MARKER_COUNT,
    MAX_STROKE_COUNT,
    MAX_STROKE_POINT_COUNT,
)
from roundbook.schemas.attachments import AttachmentMetadata
from roundbook.schemas.common import Name, RequestModel

# A fraction of the image's width or height, from its top left corner.
Coordinate = Annotated[float, Field(ge=0, le=1)]
Point = Annotated[list[Coordinate], Field(min_length=2, max_length=2)]
RevisionNumber = Annotated[int, Field(ge=1, le=1_000_000)]


class PlanImage(AttachmentMetadata):
    mime_type: str = Field(pattern=r"^image/(jpeg|png)$")
    width: int = Field(gt=0, le=MAX_IMAGE_EDGE_PX)
    height: int = Field(gt=0, le=MAX_IMAGE_EDGE_PX)


class FloorPlanCreate(RequestModel):
    site_id: UUID
    name: Name
    image: PlanImage


class FloorPlanUpdate(RequestModel):
    name: Name


class PlanMarker(RequestModel):
    equipment_id: UUID
    x: Coordinate
    y: Coordinate


class PlanStroke(RequestModel):
    id: UUID
    points: list[Point] = Field(min_length=1, max_length=MAX_STROKE_POINT_COUNT)


class FloorPlanRevisionCreate(RequestModel):
    """What one editor changed since `base_revision`. A marker's id is its `equipment_id`."""

    plan_id: UUID
    base_revision: RevisionNumber
    placed_markers: list[PlanMarker] = Field([], max_length=MAX_MARKER_COUNT)
    removed_marker_ids: list[UUID] = Field([], max_length=MAX_MARKER_COUNT)
    added_strokes: list[PlanStroke] = Field([], max_length=MAX_STROKE_COUNT)
    removed_stroke_ids: list[UUID] = Field([], max_length=MAX_STROKE_COUNT)


class RevisionsQuery(RequestModel):
    cursor: RevisionNumber | None = Field(
        None, description="The `next_cursor` of the previous page."
    )

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from roundbook.schemas.common import OMITTED, Day, Name, RequestModel
from roundbook.schemas.equipment import IntervalDays


class ChecklistItem(RequestModel):
    key: Name
    label: Name
    type: Literal["bool", "number", "text", "photo"]
    required: bool = False
    expected_value: bool = Field(True, description="The answer with which a bool item passes.")
    unit: Name | None = None
    min: float | None = None
    max: float | None = None

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.min is not None and self.max is not None and self.min > self.max:
            raise ValueError(f"min {self.min} exceeds max {self.max}")
        return self


class DefaultDeadline(RequestModel):
    label: Name
    interval_months: Annotated[int, Field(ge=1, le=1200)]


def _validate_unique_keys(items: list[ChecklistItem]) -> list[ChecklistItem]:
    if len({item.key for item in items}) < len(items):
        raise ValueError("Two items have the same key")
    return items


ChecklistItems = Annotated[
    list[ChecklistItem], Field(min_length=1, max_length=200), AfterValidator(_validate_unique_keys)
]


class ChecklistTemplateFields(RequestModel):
    current_version_id: UUID | None = Field(
        None, description="The id of the version that holds `items`. Generated if omitted."
    )
    default_interval_days: IntervalDays | None = None
    default_deadlines: list[DefaultDeadline] = Field([], max_length=20)


class ChecklistTemplateCreate(ChecklistTemplateFields):
    name: Name
    items: ChecklistItems


class ChecklistTemplateUpdate(ChecklistTemplateFields):
    """`items` adds a version."""

    name: Name = OMITTED
    items: ChecklistItems = OMITTED
    retired_on: Day | None = None

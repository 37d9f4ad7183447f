from datetime import time
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from roundbook.schemas.common import OMITTED, Day, Name, RequestModel, ShortText

MAX_STOP_COUNT = 100
MAX_TECHNICIAN_COUNT = 20
MAX_PICKED_EQUIPMENT_COUNT = 5000
MAX_RANGE_DAY_COUNT = 62


def _remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


def _normalize_time(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError("The time is local to the organisation and must have no UTC offset.")
    return value.replace(second=0, microsecond=0)


TechnicianIds = Annotated[
    list[UUID], Field(max_length=MAX_TECHNICIAN_COUNT), AfterValidator(_remove_duplicates)
]
EquipmentIds = Annotated[
    list[UUID], Field(max_length=MAX_PICKED_EQUIPMENT_COUNT), AfterValidator(_remove_duplicates)
]
StopIds = Annotated[list[UUID], Field(max_length=MAX_STOP_COUNT)]
TimeOfDay = Annotated[time, AfterValidator(_normalize_time)]


class StopSettings(RequestModel):
    window_start: TimeOfDay | None = None
    window_end: TimeOfDay | None = None
    equipment_ids: EquipmentIds | None = None

    @model_validator(mode="after")
    def check_window_order(self) -> Self:
        if self.window_start and self.window_end and self.window_start >= self.window_end:
            raise ValueError("window_end must be after window_start.")
        return self


class NewStop(StopSettings):
    id: UUID
    site_id: UUID


class StopChange(StopSettings):
    """A change of either end of the window replaces the whole window."""

    id: UUID


class RoundCreate(RequestModel):
    date: Day
    name: Name | None = None
    technician_ids: TechnicianIds = Field(default=[])
    stops: list[NewStop] = Field(default=[], max_length=MAX_STOP_COUNT)


class RoundUpdate(RequestModel):
    """Names only what changed. Stops that `stop_order` omits follow the listed ones."""

    date: Day = OMITTED
    name: Name | None = None
    technician_ids: TechnicianIds = OMITTED
    added_stops: list[NewStop] = Field(default=[], max_length=MAX_STOP_COUNT)
    updated_stops: list[StopChange] = Field(default=[], max_length=MAX_STOP_COUNT)
    removed_stop_ids: StopIds = Field(default=[])
    stop_order: StopIds = Field(default=[])


class RoundStopCreate(StopSettings):
    """Adds one stop to a saved round, by default at its end."""

    round_id: UUID
    site_id: UUID
    position: int | None = Field(default=None, ge=0, le=10_000)


class RoundStopUpdate(RequestModel):
    """Skips the stop, or restores it with a null `skip_reason`."""

    skip_reason: Annotated[ShortText, StringConstraints(min_length=1)] | None


class RoundRangeQuery(RequestModel):
    from_date: Day = Field(alias="from")
    to_date: Day = Field(alias="to")

    @model_validator(mode="after")
    def check_range_length(self) -> Self:
        day_count = (self.to_date - self.from_date).days + 1
        if not 1 <= day_count <= MAX_RANGE_DAY_COUNT:
            raise ValueError(f"from and to must span 1 to {MAX_RANGE_DAY_COUNT} days.")
        return self

from typing import Annotated
from uuid import UUID

from pydantic import Field

from roundbook.schemas.common import OMITTED, Day, Name, RequestModel

IntervalMonths = Annotated[int, Field(ge=1, le=1200)]


class EquipmentDeadlineCreate(RequestModel):
    equipment_id: UUID
    label: Name
    interval_months: IntervalMonths | None = None
    last_done: Day | None = None
    next_due: Day


class EquipmentDeadlineUpdate(RequestModel):
    label: Name = OMITTED
    interval_months: IntervalMonths | None = None
    last_done: Day | None = None
    next_due: Day = OMITTED

"""A site's maintenance register. Dates are in the organisation's time zone; nothing is priced."""

from datetime import date
from typing import Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from roundbook.domain.enums import Language, Outcome, Severity
from roundbook.domain.unit_states import UnitState
from roundbook.schemas.common import Day, RequestModel

MAX_PERIOD_DAY_COUNT = 5 * 366


class RegisterQuery(RequestModel):
    from_date: Day = Field(alias="from")
    to_date: Day = Field(alias="to")

    @model_validator(mode="after")
    def check_period_length(self) -> Self:
        day_count = (self.to_date - self.from_date).days + 1
        if not 1 <= day_count <= MAX_PERIOD_DAY_COUNT:
            raise ValueError(f"from and to must span 1 to {MAX_PERIOD_DAY_COUNT} days.")
        return self


class RegisterSpreadsheetQuery(RegisterQuery):
    format: Literal["xlsx"] = "xlsx"
    language: Language = Language.EN


class RegisterReport(BaseModel):
    id: UUID
    signed_on: date
    signer_name: str
    is_signed_by_technician: bool
    technician_names: list[str]
    pdf_sha256: str


class RegisterCheck(BaseModel):
    report_id: UUID
    outcome: Outcome
    note: str | None
    fulfilled_deadline_labels: list[str]


class RegisterDeadline(BaseModel):
    label: str
    last_done: date | None
    next_due: date | None


class RegisterDefect(BaseModel):
    severity: Severity
    description: str
    raised_on: date
    resolved_on: date | None
    dismissal_reason: str | None


class RegisterUnit(BaseModel):
    id: UUID
    system_name: str
    type: str
    code: str | None
    serial: str | None
    location: str | None
    retired_on: date | None
    is_moved: bool = Field(description="The unit is at another site now.")
    states: list[UnitState] = Field(description="As of `issued_on`. Empty if retired or moved.")
    last_done: date | None
    next_due: date | None
    deadlines: list[RegisterDeadline]
    checks: list[RegisterCheck]
    defects: list[RegisterDefect] = Field(description="Open now, or at some time in the period.")


class RegisterResponse(BaseModel):
    site_name: str
    site_address: str | None
    from_date: date
    to_date: date
    issued_on: date
    units: list[RegisterUnit]
    reports: list[RegisterReport]

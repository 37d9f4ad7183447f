"""What signing changes on the rows of a visit. Each function returns the changed fields."""

from datetime import date, datetime
from typing import Any, Protocol

from roundbook.domain.checklists import UNREACHED_OUTCOMES
from roundbook.domain.dates import (
    add_months_to_date,
    calculate_closing_dates,
    get_date_in_time_zone,
)
from roundbook.domain.enums import Outcome, Severity

RAISED_DEFECT_SEVERITY = Severity.MAJOR


class EquipmentSchedule(Protocol):
    @property
    def interval_days(self) -> int: ...
    @property
    def last_done(self) -> date | None: ...
    @property
    def last_outcome_at(self) -> datetime | None: ...


class DeadlineSchedule(Protocol):
    @property
    def interval_months(self) -> int | None: ...
    @property
    def last_done(self) -> date | None: ...


def get_equipment_changes(
    equipment: EquipmentSchedule, *, outcome: Outcome, signed_at: datetime, time_zone: str
) -> dict[str, Any]:
    """A unit that was not reached keeps its deadline. Only the latest signing sets the outcome."""
    changes: dict[str, Any] = {}
    if equipment.last_outcome_at is None or equipment.last_outcome_at <= signed_at:
        changes |= {"last_outcome": outcome, "last_outcome_at": signed_at}
    if outcome not in UNREACHED_OUTCOMES:
        changes |= calculate_closing_dates(
            signed_at=signed_at,
            time_zone=time_zone,
            interval_days=equipment.interval_days,
            last_done=equipment.last_done,
        )._asdict()
    return changes


def get_fulfilled_deadline_changes(
    deadline: DeadlineSchedule, *, signed_at: datetime, time_zone: str
) -> dict[str, Any]:
    """A deadline without `interval_months` is not due again. `last_done` never moves backwards."""
    signing_date = get_date_in_time_zone(signed_at, time_zone)
    last_done = max(signing_date, deadline.last_done or signing_date)
    interval_months = deadline.interval_months
    return {
        "last_done": last_done,
        "next_due": add_months_to_date(last_done, interval_months) if interval_months else None,
    }

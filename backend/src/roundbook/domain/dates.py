"""Due dates and deadline buckets, on the calendar of the organisation's time zone."""

from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

DUE_SOON_DAY_COUNT = 30


class DeadlineBucket(StrEnum):
    OVERDUE = auto()
    DUE_SOON = auto()
    LATER = auto()


class ClosingDates(NamedTuple):
    last_done: date
    next_due: date


def get_date_in_time_zone(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def add_months_to_date(start_date: date, month_count: int) -> date:
    """A day that the target month lacks becomes that month's last day."""
    return start_date + relativedelta(months=month_count)


def calculate_next_due(*, last_done: date | None, created_on: date, interval_days: int) -> date:
    """Equipment that was never maintained counts its interval from `created_on`."""
    return (last_done or created_on) + timedelta(days=interval_days)


def calculate_closing_dates(
    *, signed_at: datetime, time_zone: str, interval_days: int, last_done: date | None = None
) -> ClosingDates:
    """Return the dates after a signing. `last_done` never moves backwards."""
    signing_date = get_date_in_time_zone(signed_at, time_zone)
    latest_date = max(signing_date, last_done or signing_date)
    return ClosingDates(latest_date, latest_date + timedelta(days=interval_days))


def get_deadline_bucket(next_due: date, today: date) -> DeadlineBucket:
    if next_due < today:
        return DeadlineBucket.OVERDUE
    if (next_due - today).days <= DUE_SOON_DAY_COUNT:
        return DeadlineBucket.DUE_SOON
    return DeadlineBucket.LATER

"""Labour time of an intervention."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Protocol


class TimeInterval(Protocol):
    @property
    def started_at(self) -> datetime: ...
    @property
    def stopped_at(self) -> datetime | None: ...


def sum_labour_minutes(time_entries: Iterable[TimeInterval], now: datetime) -> int:
    """Sum `time_entries`, then round half up to a minute. A running clock counts until `now`."""
    durations = (
        max(timedelta(), (entry.stopped_at or now) - entry.started_at) for entry in time_entries
    )
    return (sum(durations, timedelta()) + timedelta(seconds=30)) // timedelta(minutes=1)

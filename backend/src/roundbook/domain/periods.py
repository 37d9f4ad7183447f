from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_period_bounds(first_day: date, last_day: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the start of `first_day` and the start of the day after `last_day` in `time_zone`."""
    zone = ZoneInfo(time_zone)
    return (
        datetime.combine(first_day, time.min, zone),
        datetime.combine(last_day + timedelta(days=1), time.min, zone),
    )

from datetime import date, datetime

import pytest

from roundbook.domain.dates import add_months_to_date, calculate_closing_dates, get_deadline_bucket
from tests.support.vectors import load_vectors


@pytest.mark.parametrize("vector", load_vectors("due-dates.json"))
def test_closing_dates(vector):
    dates = calculate_closing_dates(
        signed_at=datetime.fromisoformat(vector["signed_at"]),
        time_zone=vector["time_zone"],
        interval_days=vector["interval_days"],
        last_done=date.fromisoformat(vector["last_done"]) if "last_done" in vector else None,
    )

    assert {name: str(value) for name, value in dates._asdict().items()} == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("deadline-buckets.json"))
def test_deadline_bucket(vector):
    next_due, today = date.fromisoformat(vector["next_due"]), date.fromisoformat(vector["today"])

    assert get_deadline_bucket(next_due, today) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("month-intervals.json"))
def test_month_interval(vector):
    end_date = add_months_to_date(date.fromisoformat(vector["date"]), vector["month_count"])

    assert end_date.isoformat() == vector["expected"]

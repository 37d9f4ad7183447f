from datetime import datetime

import pytest

from roundbook.database.models import TimeEntry
from roundbook.domain.labour import sum_labour_minutes
from tests.support.vectors import load_vectors

CASES = load_vectors("labour-minutes.json")


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_labour_minutes_match_vector(case):
    time_entries = [
        TimeEntry(**{name: datetime.fromisoformat(text) for name, text in entry.items() if text})
        for entry in case["time_entries"]
    ]

    assert sum_labour_minutes(time_entries, datetime.fromisoformat(case["now"])) == case["expected"]

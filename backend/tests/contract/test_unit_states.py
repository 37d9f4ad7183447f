from datetime import date

import pytest

from roundbook.domain.unit_states import list_unit_states
from tests.support.vectors import load_vectors

VECTORS = load_vectors("unit-states.json")


@pytest.mark.parametrize("vector", VECTORS)
def test_unit_states(vector):
    states = list_unit_states(
        earliest_due=date.fromisoformat(vector["earliest_due"]),
        today=date.fromisoformat(vector["today"]),
        has_open_defect=vector["has_open_defect"],
        last_outcome=vector["last_outcome"],
    )

    assert states == vector["expected"]

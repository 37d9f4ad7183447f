import pytest

from roundbook.domain.stops import get_round_status, get_stop_state
from tests.support.vectors import load_vectors

CASES = load_vectors("round-status.json")


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_round_status_matches_vector(case):
    stop_states = [
        get_stop_state(stop["skip_reason"], stop["intervention_status"]) for stop in case["stops"]
    ]

    assert stop_states == case["expected"]["stop_states"]
    assert get_round_status(stop_states) == case["expected"]["round_status"]

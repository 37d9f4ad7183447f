import json
from pathlib import Path

import pytest

from roundbook.domain.stops import get_round_status, get_stop_state

CASES = json.loads((Path(__file__).parents[3] / "contract" / "round-status.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_round_status_matches_vector(case):
    stop_states = [
        get_stop_state(stop["skip_reason"], stop["intervention_status"]) for stop in case["stops"]
    ]

    assert stop_states == case["expected"]["stop_states"]
    assert get_round_status(stop_states) == case["expected"]["round_status"]

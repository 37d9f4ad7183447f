import json
from pathlib import Path

import pytest

from roundbook.domain.floor_plans import apply_plan_edits

CASES = json.loads((Path(__file__).parents[3] / "contract" / "floor-plan-merge.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_merge_matches_vector(case):
    assert apply_plan_edits(case["drawing"], case["edits"]) == case["expected"]

import pytest

from roundbook.domain.floor_plans import apply_plan_edits
from tests.support.vectors import load_vectors

CASES = load_vectors("floor-plan-merge.json")


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_merge_matches_vector(case):
    assert apply_plan_edits(case["drawing"], case["edits"]) == case["expected"]

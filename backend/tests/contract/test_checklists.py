from dataclasses import asdict
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from roundbook.database.models import ChecklistAnswer
from roundbook.domain.checklists import Checklist, find_blockers, get_current_answers, get_outcome
from tests.support.vectors import load_vectors

CASES = load_vectors("checklists.json")


def build_checklist(case):
    """A case lists its answers from oldest to latest."""
    answers = [
        ChecklistAnswer(id=uuid4(), answered_at=datetime.fromtimestamp(index, UTC), **answer)
        for index, answer in enumerate(case["answers"])
    ]
    inspection = case.get("inspection", {})
    return Checklist(
        outcome=inspection.get("outcome"),
        note=inspection.get("note"),
        items=case["items"],
        current_answers=get_current_answers(reversed(answers)),
    )


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_outcome_and_blockers_match_vector(case):
    checklist = build_checklist(case)

    assert get_outcome(checklist) == case["outcome"]
    assert [asdict(blocker) for blocker in find_blockers(checklist)] == case["blockers"]

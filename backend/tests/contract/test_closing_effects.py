from datetime import date, datetime

import pytest

from roundbook.database.models import Equipment, EquipmentDeadline
from roundbook.domain.closing_effects import get_equipment_changes, get_fulfilled_deadline_changes
from tests.support.vectors import load_vectors

EQUIPMENT_CASES = load_vectors("closing-equipment.json")
DEADLINE_CASES = load_vectors("closing-deadlines.json")
PARSERS = {
    "last_done": date.fromisoformat,
    "next_due": date.fromisoformat,
    "last_outcome_at": datetime.fromisoformat,
}


def parse_fields(fields):
    return {
        name: PARSERS[name](value) if name in PARSERS and value else value
        for name, value in fields.items()
    }


@pytest.mark.parametrize("case", EQUIPMENT_CASES, ids=lambda case: case["name"])
def test_equipment_changes_match_vector(case):
    changes = get_equipment_changes(
        Equipment(**parse_fields(case["equipment"])),
        outcome=case["outcome"],
        signed_at=datetime.fromisoformat(case["signed_at"]),
        time_zone=case["time_zone"],
    )

    assert changes == parse_fields(case["expected"])


@pytest.mark.parametrize("case", DEADLINE_CASES, ids=lambda case: case["name"])
def test_fulfilled_deadline_changes_match_vector(case):
    changes = get_fulfilled_deadline_changes(
        EquipmentDeadline(**parse_fields(case["deadline"])),
        signed_at=datetime.fromisoformat(case["signed_at"]),
        time_zone=case["time_zone"],
    )

    assert changes == parse_fields(case["expected"])

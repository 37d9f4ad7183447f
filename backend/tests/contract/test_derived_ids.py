import pytest

from roundbook.domain import derived_ids
from tests.support.vectors import load_vectors

CASES = load_vectors("derived-ids.json")
DERIVE_FUNCTIONS = {
    "intervention": derived_ids.derive_intervention_id,
    "inspection": derived_ids.derive_inspection_id,
    "invoice": derived_ids.derive_invoice_id,
    "defect": derived_ids.derive_defect_id,
    "equipment_deadline": derived_ids.derive_equipment_deadline_id,
}


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["kind"])
def test_derived_id_matches_vector(case):
    assert str(DERIVE_FUNCTIONS[case["kind"]](*case["arguments"])) == case["expected"]

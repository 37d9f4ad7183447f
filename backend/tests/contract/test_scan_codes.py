import json
from pathlib import Path

import pytest

from roundbook.domain.scan_codes import normalize_scan_code

VECTORS = json.loads((Path(__file__).parents[3] / "contract/scan-codes.json").read_bytes())


@pytest.mark.parametrize("vector", VECTORS)
def test_scan_code_equality(vector):
    is_equal = normalize_scan_code(vector["first"]) == normalize_scan_code(vector["second"])

    assert is_equal == vector["expected"]

import pytest

from roundbook.domain.scan_codes import normalize_scan_code
from tests.support.vectors import load_vectors

VECTORS = load_vectors("scan-codes.json")


@pytest.mark.parametrize("vector", VECTORS)
def test_scan_code_equality(vector):
    is_equal = normalize_scan_code(vector["first"]) == normalize_scan_code(vector["second"])

    assert is_equal == vector["expected"]

from decimal import Decimal
from types import SimpleNamespace

import pytest

from roundbook.domain.money import calculate_estimate, get_currency_exponent
from tests.support.vectors import load_vectors

ESTIMATE_CASES = load_vectors("estimates.json")
EXPONENT_CASES = load_vectors("currency-exponents.json")


@pytest.mark.parametrize("case", ESTIMATE_CASES)
def test_estimate_matches_the_contract(case):
    estimate = calculate_estimate(
        lines=[SimpleNamespace(**line) for line in case["lines"]],
        labour_minutes=case["labour_minutes"],
        labour_rate_minor=case["labour_rate_minor"],
        tax_rate_pct=Decimal(case["tax_rate_pct"]),
    )

    assert {name: getattr(estimate, name) for name in case["expected"]} == case["expected"]


@pytest.mark.parametrize("case", EXPONENT_CASES, ids=lambda case: case["currency"])
def test_currency_exponent_matches_the_contract(case):
    assert get_currency_exponent(case["currency"]) == case["expected"]

import json
from decimal import Decimal
from pathlib import Path
from types import SimpleNamespace

import pytest

from roundbook.domain.money import calculate_estimate, get_currency_exponent

CONTRACT_DIRECTORY = Path(__file__).parents[3] / "contract"
ESTIMATE_CASES = json.loads((CONTRACT_DIRECTORY / "estimates.json").read_text())
EXPONENT_CASES = json.loads((CONTRACT_DIRECTORY / "currency-exponents.json").read_text())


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

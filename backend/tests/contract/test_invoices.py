from dataclasses import asdict
from decimal import Decimal

import pytest

from roundbook.domain.invoices import (
    Credit,
    PricedQuantity,
    calculate_credit_totals,
    calculate_invoice_balance,
)
from tests.support.vectors import load_vectors

BALANCE_CASES = load_vectors("invoice-balances.json")
CREDIT_CASES = load_vectors("credit-notes.json")


def build_credit(values):
    return Credit([PricedQuantity(**line) for line in values["lines"]], values["labour_minutes"])


@pytest.mark.parametrize("case", BALANCE_CASES)
def test_invoice_balance_matches_the_contract(case):
    balance = calculate_invoice_balance(
        total_minor=case["total_minor"],
        collected_minor=case["collected_minor"],
        credited_minor=case["credited_minor"],
    )

    assert asdict(balance) == case["expected"]


@pytest.mark.parametrize("case", CREDIT_CASES)
def test_credit_totals_match_the_contract(case):
    totals = calculate_credit_totals(
        build_credit(case["credit"]),
        map(build_credit, case["earlier_credits"]),
        labour_rate_minor=case["labour_rate_minor"],
        tax_rate_pct=Decimal(case["tax_rate_pct"]),
    )

    assert totals == case["expected"]

"""What an invoice still asks for, and what a credit note takes off it."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from roundbook.domain.enums import InvoiceStatus
from roundbook.domain.money import calculate_estimate


@dataclass(frozen=True)
class InvoiceBalance:
    outstanding_minor: int
    # What was collected beyond the amount that remains after credit notes.
    refundable_minor: int
    status: InvoiceStatus


@dataclass(frozen=True)
class PricedQuantity:
    qty: int
    unit_price_minor: int


@dataclass(frozen=True)
class Credit:
    """The part of a credit note that is priced. Quantities and minutes are negative."""

    lines: list[PricedQuantity]
    labour_minutes: int


def calculate_invoice_balance(
    *, total_minor: int, collected_minor: int, credited_minor: int
) -> InvoiceBalance:
    due_minor = total_minor - credited_minor
    if due_minor == 0:
        status = InvoiceStatus.CREDITED
    elif collected_minor >= due_minor:
        status = InvoiceStatus.PAID
    else:
        status = InvoiceStatus.PARTLY_PAID if collected_minor > 0 else InvoiceStatus.ISSUED
    return InvoiceBalance(
        outstanding_minor=max(0, due_minor - collected_minor),
        refundable_minor=max(0, collected_minor - due_minor),
        status=status,
    )


def calculate_credit_totals(
    credit: Credit,
    earlier_credits: Iterable[Credit],
    *,
    labour_rate_minor: int,
    tax_rate_pct: Decimal,
) -> dict[str, int]:
    """Round on the running sum of all credits, so that together they cancel the invoice exactly."""
    earlier = list(earlier_credits)
    before, after = (
        calculate_estimate(
            lines=[line for each in credits for line in each.lines],
            labour_minutes=sum(each.labour_minutes for each in credits),
            labour_rate_minor=labour_rate_minor,
            tax_rate_pct=tax_rate_pct,
        )
        for credits in (earlier, [*earlier, credit])
    )
    return {
        "net_minor": after.net_minor - before.net_minor,
        "tax_minor": after.tax_minor - before.tax_minor,
        "total_minor": after.total_minor - before.total_minor,
    }

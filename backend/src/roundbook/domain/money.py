"""Money in integer minor units. No float touches an amount."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol

# ISO 4217, not CLDR: a locale data update must not change what a stored amount means.
CURRENCIES_BY_EXPONENT = {
    0: (
        *("BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"),
        *("PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"),
    ),
    3: ("BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"),
}
DEFAULT_EXPONENT = 2
MINUTES_PER_HOUR = 60


class PricedLine(Protocol):
    @property
    def qty(self) -> int: ...

    @property
    def unit_price_minor(self) -> int: ...


@dataclass(frozen=True)
class Estimate:
    parts_minor: int
    labour_minor: int
    net_minor: int
    tax_minor: int
    total_minor: int


def get_currency_exponent(currency: str) -> int:
    """Return the number of decimal digits of the minor unit of `currency`."""
    for exponent, currencies in CURRENCIES_BY_EXPONENT.items():
        if currency in currencies:
            return exponent
    return DEFAULT_EXPONENT


def convert_to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-get_currency_exponent(currency))


def divide_half_away_from_zero(dividend: int, divisor: int) -> int:
    """Divide and round to an integer. `divisor` must be positive."""
    magnitude = (2 * abs(dividend) + divisor) // (2 * divisor)
    return -magnitude if dividend < 0 else magnitude


def calculate_labour_minor(labour_minutes: int, labour_rate_minor: int) -> int:
    return divide_half_away_from_zero(labour_minutes * labour_rate_minor, MINUTES_PER_HOUR)


def calculate_tax_minor(net_minor: int, tax_rate_pct: Decimal) -> int:
    numerator, denominator = tax_rate_pct.as_integer_ratio()
    return divide_half_away_from_zero(net_minor * numerator, denominator * 100)


def calculate_estimate(
    *,
    lines: Iterable[PricedLine],
    labour_minutes: int,
    labour_rate_minor: int,
    tax_rate_pct: Decimal,
) -> Estimate:
    parts_minor = sum(line.qty * line.unit_price_minor for line in lines)
    labour_minor = calculate_labour_minor(labour_minutes, labour_rate_minor)
    net_minor = parts_minor + labour_minor
    tax_minor = calculate_tax_minor(net_minor, tax_rate_pct)
    return Estimate(parts_minor, labour_minor, net_minor, tax_minor, net_minor + tax_minor)

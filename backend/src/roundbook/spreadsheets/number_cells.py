"""Reads numbers written with either decimal mark, and refuses those that are ambiguous."""

import re
import unicodedata
from decimal import Decimal
from functools import cache

from babel.numbers import get_currency_symbol

from roundbook.errors.imports import (
    AmbiguousNumberError,
    InvalidNumberError,
    NumberOutOfRangeError,
)
from roundbook.spreadsheets.reader import SourceCell

# Arabic decimal and thousands separators, the minus sign, and grouping by space or apostrophe.
SEPARATOR_TRANSLATION = str.maketrans("\u066b\u2212", ".-", "\u066c \u00a0\u202f'\u2019")
PLAIN_NUMBER = re.compile(r"[+-]?(\d+[.,]?\d*|[.,]\d+)")
POINT_GROUPED_NUMBER = re.compile(r"[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?")
COMMA_GROUPED_NUMBER = re.compile(r"[+-]?[1-9]\d{0,2}(,\d{2})*(,\d{3})+(\.\d+)?")
MAX_NUMBER_LENGTH = 30


def _list_readings(text: str) -> set[Decimal]:
    readings = set()
    if PLAIN_NUMBER.fullmatch(text):
        readings.add(Decimal(text.replace(",", ".")))
    if POINT_GROUPED_NUMBER.fullmatch(text):
        readings.add(Decimal(text.replace(".", "").replace(",", ".")))
    if COMMA_GROUPED_NUMBER.fullmatch(text):
        readings.add(Decimal(text.replace(",", "")))
    return readings


def _read_number(cell: SourceCell, decimal_count: int) -> Decimal:
    if isinstance(cell, Decimal):
        return cell
    text = str(cell).translate(SEPARATOR_TRANSLATION)
    readings = _list_readings(text) if len(text) <= MAX_NUMBER_LENGTH else set()
    if not readings:
        raise InvalidNumberError(value=str(cell), decimal_count=decimal_count)
    if len(readings) == 1:
        return readings.pop()
    # "1.005" is a decimal where three decimals are usual, and grouped in a count.
    if decimal_count >= 3:
        return min(readings, key=abs)
    if decimal_count == 0:
        return max(readings, key=abs)
    raise AmbiguousNumberError(value=str(cell))


def parse_number(cell: SourceCell, *, decimal_count: int, minimum: int, maximum: int) -> Decimal:
    number = _read_number(cell, decimal_count)
    if not number.is_finite() or not minimum <= number <= maximum:
        raise NumberOutOfRangeError(value=str(cell), minimum=minimum, maximum=maximum)
    if number != round(number, decimal_count):
        raise InvalidNumberError(value=str(cell), decimal_count=decimal_count)
    return number


def parse_integer(cell: SourceCell, *, minimum: int, maximum: int) -> int:
    return int(parse_number(cell, decimal_count=0, minimum=minimum, maximum=maximum))


def parse_degrees(cell: SourceCell, *, maximum: int) -> float:
    return float(parse_number(cell, decimal_count=20, minimum=-maximum, maximum=maximum))


def parse_amount_minor(cell: SourceCell, *, currency: str, exponent: int, max_minor: int) -> int:
    """Read a price, which may carry `currency`'s code or one of its symbols."""
    if isinstance(cell, str):
        for symbol in _list_currency_symbols(currency):
            cell = cell.replace(symbol, "")
    maximum = max_minor // 10**exponent
    return int(
        parse_number(cell, decimal_count=exponent, minimum=0, maximum=maximum).scaleb(exponent)
    )


@cache
def _list_currency_symbols(currency: str) -> list[str]:
    symbol = get_currency_symbol(currency, "en")
    return [currency, symbol, *(char for char in symbol if unicodedata.category(char) == "Sc")]

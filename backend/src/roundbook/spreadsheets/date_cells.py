"""Reads dates in their usual spellings. The order of day and month is never guessed."""

import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from functools import lru_cache

from dateutil import parser

from roundbook.domain.enums import DateOrder
from roundbook.errors.imports import AmbiguousDateOrderError, InvalidDateError
from roundbook.spreadsheets.reader import SourceCell

YEAR_LAST_DATE = re.compile(r"(\d{1,2}) ?[./-] ?(\d{1,2}) ?[./-] ?(\d{4}|\d{2})\b")
YEAR_FIRST_DATE = re.compile(
    r"(\d{4})[./-]?(\d{2})[./-]?(\d{2})(?!\d)|(\d{4})[./-](\d\d?)[./-](\d\d?)"
)
# A date cell that lost its format shows its day count since EXCEL_EPOCH.
SERIAL_DATE = re.compile(r"([2-7]\d{4})([.,]\d+)?")
EXCEL_EPOCH = date(1899, 12, 30)
MONTH_NAME = re.compile(r"[A-Za-z]{3}")
YEAR_RANGE = range(1900, 2200)
MONTHS_PER_YEAR = 12


def detect_date_order(cells: Iterable[SourceCell]) -> DateOrder | None:
    """Return the order that the cells prove, or None if they prove neither or both."""
    orders = set()
    for cell in cells:
        if isinstance(cell, str) and (match := YEAR_LAST_DATE.match(cell)):
            first, second = int(match[1]), int(match[2])
            if first > MONTHS_PER_YEAR >= second:
                orders.add(DateOrder.DAY_FIRST)
            elif second > MONTHS_PER_YEAR >= first:
                orders.add(DateOrder.MONTH_FIRST)
    return orders.pop() if len(orders) == 1 else None


def _read_year_last_date(match: re.Match[str], order: DateOrder | None) -> date:
    first, second = int(match[1]), int(match[2])
    year = parser.parserinfo().convertyear(int(match[3]))
    if order is None and first != second and max(first, second) <= MONTHS_PER_YEAR:
        raise AmbiguousDateOrderError(value=match.string)
    is_day_first = order is DateOrder.DAY_FIRST if order else first > MONTHS_PER_YEAR
    return date(year, second, first) if is_day_first else date(year, first, second)


def _read_named_month_date(text: str) -> date:
    # dateutil fills a missing part from `default`; two defaults reveal that.
    readings = {
        parser.parse(text, default=default, ignoretz=True).date()
        for default in (datetime.min, datetime.max.replace(year=2000, day=28))  # noqa: DTZ901
    }
    if len(readings) > 1:
        raise ValueError(f"{text!r} lacks a day, month or year.")
    return readings.pop()


@lru_cache(maxsize=4096)
def _read_date(text: str, order: DateOrder | None) -> date:
    if match := SERIAL_DATE.fullmatch(text):
        return EXCEL_EPOCH + timedelta(days=int(match[1]))
    if match := YEAR_FIRST_DATE.match(text):
        return date(*(int(part) for part in match.groups() if part))
    if match := YEAR_LAST_DATE.match(text):
        return _read_year_last_date(match, order)
    if MONTH_NAME.search(text):
        return _read_named_month_date(text)
    raise ValueError(f"{text!r} has no known date format.")


def parse_date(cell: SourceCell, *, order: DateOrder | None) -> date:
    try:
        value = cell if isinstance(cell, date) else _read_date(str(cell), order)
    except (ValueError, OverflowError):
        raise InvalidDateError(value=str(cell)) from None
    if value.year not in YEAR_RANGE:
        raise InvalidDateError(value=str(cell))
    return value

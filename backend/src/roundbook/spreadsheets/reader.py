"""Reads a CSV or XLSX file into rows of cells, within the stated limits."""

import csv
import re
from collections.abc import Iterable, Iterator
from datetime import date
from decimal import Decimal
from io import BytesIO, StringIO
from itertools import islice
from typing import Any, NamedTuple
from zipfile import ZipFile, is_zipfile

import charset_normalizer
import clevercsv
from openpyxl import load_workbook

from roundbook.errors.base import ApiError
from roundbook.errors.imports import (
    EmptyFileError,
    TooManyRowsError,
    UnpackedFileTooLargeError,
    UnreadableFileError,
)
from roundbook.spreadsheets.writer import FORMULA_PREFIX

# A workbook's number cell is a Decimal and its date cell a date; an empty cell is "".
SourceCell = str | Decimal | date

MAX_UNPACKED_BYTES = 25 * 1024 * 1024
MAX_ROW_COUNT = 100_000
# Counts empty rows too; it is the length of an Excel sheet.
MAX_SHEET_LENGTH = 1_048_576
MAX_COLUMN_COUNT = 100
# The header must be within this many rows with content.
MAX_HEADER_OFFSET = 20
DIALECT_SAMPLE_LENGTH = 8192
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252", "cp1256"]
ZERO_PADDING_FORMAT = re.compile(r"0{2,}")


class SourceRow(NamedTuple):
    # As a spreadsheet numbers it, from 1.
    number: int
    cells: list[SourceCell]


def _unescape_cell(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_PREFIX.match(text) else text


def _read_csv(content: bytes) -> Iterator[list[SourceCell]]:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    if decoded is None:
        raise UnreadableFileError(reason="it is not text in a supported encoding")
    text = str(decoded)
    if "\x00" in text:
        raise UnreadableFileError(reason="it contains a NUL character")
    dialect = clevercsv.Sniffer().sniff(text[:DIALECT_SAMPLE_LENGTH], delimiters=",;\t|")
    delimiter = (dialect and dialect.delimiter) or ","
    # Strict, so that an unclosed quote is an error instead of swallowing the rows after it.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        for cells in reader:
            yield [_unescape_cell(cell).strip() for cell in cells[:MAX_COLUMN_COUNT]]
    except csv.Error as error:
        raise UnreadableFileError(reason=f"line {reader.line_num}: {error}") from None


def _convert_workbook_cell(cell: Any) -> SourceCell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return date(value.year, value.month, value.day)
    if type(value) not in (int, float):
        return str(value).strip()
    if type(value) is int and ZERO_PADDING_FORMAT.fullmatch(cell.number_format):
        return str(value).zfill(len(cell.number_format))
    # A spreadsheet keeps 15 significant digits; the rest is binary rounding noise.
    return Decimal(f"{value:.15g}")


def _read_xlsx(content: bytes) -> Iterator[list[SourceCell]]:
    """Read the sheet that was active when the workbook was saved."""
    try:
        size_bytes = sum(member.file_size for member in ZipFile(BytesIO(content)).infolist())
        if size_bytes > MAX_UNPACKED_BYTES:
            raise UnpackedFileTooLargeError(
                size_bytes=size_bytes, max_size_bytes=MAX_UNPACKED_BYTES
            )
        worksheet: Any = load_workbook(BytesIO(content), read_only=True, data_only=True).active
        # Some programs write a wrong dimension, which would cut rows off.
        worksheet.reset_dimensions()
        for cells in worksheet.iter_rows():
            yield [_convert_workbook_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no common exception class for a damaged workbook.
        raise UnreadableFileError(reason="the workbook is damaged or not XLSX") from error


def _number_filled_rows(rows: Iterable[list[SourceCell]]) -> Iterator[SourceRow]:
    for number, cells in enumerate(rows, start=1):
        if number > MAX_SHEET_LENGTH:
            raise TooManyRowsError(max_row_count=MAX_ROW_COUNT)
        if any(cell != "" for cell in cells):
            yield SourceRow(number, cells)


def read_rows(content: bytes) -> list[SourceRow]:
    """Return the rows that have content."""
    read_cells = _read_xlsx if is_zipfile(BytesIO(content)) else _read_csv
    max_length = MAX_ROW_COUNT + MAX_HEADER_OFFSET
    rows = list(islice(_number_filled_rows(read_cells(content)), max_length + 1))
    if len(rows) > max_length:
        raise TooManyRowsError(max_row_count=MAX_ROW_COUNT)
    if not rows:
        raise EmptyFileError()
    return rows

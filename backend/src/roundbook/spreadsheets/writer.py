"""Writes tables as CSV or XLSX. A string never becomes a formula, a link or a number."""

import csv
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from io import BytesIO, StringIO
from typing import Any

from xlsxwriter import Workbook

from roundbook.domain.enums import FileFormat

Cell = str | int | float | Decimal | date | None

# Text that a spreadsheet would evaluate. In CSV it gets an apostrophe, which the reader removes.
FORMULA_PREFIX = re.compile(r"'*\s*[=+\-@]|'*[\t\r]")
COLUMN_WIDTH = 20


@dataclass(frozen=True)
class Sheet:
    name: str
    header: Sequence[str]
    rows: Iterable[Sequence[Cell]]
    # Indexes of the columns in which a user's later typing must stay text, such as serials.
    text_column_indexes: Sequence[int] = ()
    is_right_to_left: bool = False


def _escape_cell(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and FORMULA_PREFIX.match(cell) else cell


def write_csv(sheet: Sheet) -> bytes:
    """Write UTF-8 with a byte order mark, without which Excel assumes a legacy code page."""
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(map(_escape_cell, sheet.header))
    writer.writerows(map(_escape_cell, row) for row in sheet.rows)
    return output.getvalue().encode("utf-8-sig")


def _add_worksheet(workbook: Any, sheet: Sheet) -> None:
    worksheet = workbook.add_worksheet(sheet.name)
    if sheet.is_right_to_left:
        worksheet.right_to_left()
    worksheet.freeze_panes(1, 0)
    text_format = workbook.add_format({"num_format": "@"})
    header_format = workbook.add_format({"bold": True, "bg_color": "#F3E8FF"})
    for index, title in enumerate(sheet.header):
        column_format = text_format if index in sheet.text_column_indexes else None
        worksheet.set_column(index, index, COLUMN_WIDTH, column_format)
        worksheet.write_string(0, index, title, header_format)

    decimal_formats = {
        -digit_count: workbook.add_format({"num_format": f"0.{'0' * digit_count}"})
        for digit_count in (2, 3)
    }
    for row_index, row in enumerate(sheet.rows, start=1):
        for index, cell in enumerate(row):
            if isinstance(cell, str):
                worksheet.write_string(row_index, index, cell)
            elif isinstance(cell, Decimal):
                cell_format = decimal_formats.get(int(cell.as_tuple().exponent))
                worksheet.write_number(row_index, index, cell, cell_format)
            elif cell is not None:
                worksheet.write(row_index, index, cell)


def write_xlsx(sheets: Iterable[Sheet]) -> bytes:
    output = BytesIO()
    options = {"constant_memory": True, "default_date_format": "yyyy-mm-dd"}
    with Workbook(output, options) as workbook:
        for sheet in sheets:
            _add_worksheet(workbook, sheet)
    return output.getvalue()


def write_spreadsheet(sheet: Sheet, file_format: FileFormat) -> bytes:
    return write_csv(sheet) if file_format is FileFormat.CSV else write_xlsx([sheet])

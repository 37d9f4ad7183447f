"""Finds a file's header, maps its columns to fields, and parses each row."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from roundbook.errors.base import ApiError
from roundbook.errors.imports import (
    ExtraCellsError,
    MissingColumnError,
    MissingValueError,
    SpreadsheetErrorValueError,
    TooManyRowsError,
)
from roundbook.spreadsheets.reader import MAX_HEADER_OFFSET, MAX_ROW_COUNT, SourceCell, SourceRow
from roundbook.spreadsheets.text_cells import fold_text

FORMULA_ERRORS = {"#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#N/A"}
BLANK_MARKERS = {"-", "--", "\u2013", "\u2014", "n/a", "na", "none", "null"}
NON_WORD_CHARACTERS = re.compile(r"[\W_]+")
TRAILING_UNIT = re.compile(r"\s*[(\[].*[)\]]$")


@dataclass(frozen=True)
class Field:
    name: str
    parse: Callable[[SourceCell], object]
    # Other header texts that mean this field.
    aliases: Sequence[str] = ()
    is_required: bool = False
    # In a text field, "N/A" or "-" is a value; elsewhere it marks an empty cell.
    is_text: bool = True


@dataclass(frozen=True)
class CellError:
    row_number: int
    field_name: str | None
    error: ApiError


@dataclass(frozen=True)
class Record:
    row_number: int
    # Only the fields whose cell is filled.
    values: dict[str, Any]


@dataclass
class Table:
    header: SourceRow
    rows: list[SourceRow]
    # Column index by field name.
    mapping: dict[str, int] = field(default_factory=dict)

    def list_cells(self, field_name: str) -> list[SourceCell]:
        return [self.get_cell(row, field_name) for row in self.rows]

    def get_cell(self, row: SourceRow, field_name: str) -> SourceCell:
        index = self.mapping.get(field_name)
        return row.cells[index] if index is not None and index < len(row.cells) else ""


def _fold_header(text: str) -> str:
    return NON_WORD_CHARACTERS.sub("", fold_text(text))


def _match_columns(row: SourceRow, fields: Sequence[Field]) -> dict[str, int]:
    """Map each field to the column with its own name, else with its earliest alias."""
    indexes_by_title: dict[str, int] = {}
    for index, cell in enumerate(row.cells):
        indexes_by_title.setdefault(_fold_header(str(cell)), index)
    for index, cell in enumerate(row.cells):
        indexes_by_title.setdefault(_fold_header(TRAILING_UNIT.sub("", str(cell)[:200])), index)
    mapping: dict[str, int] = {}
    for table_field in fields:
        for title in map(_fold_header, (table_field.name, *table_field.aliases)):
            if title in indexes_by_title and indexes_by_title[title] not in mapping.values():
                mapping.setdefault(table_field.name, indexes_by_title[title])
    return mapping


def find_table(
    rows: list[SourceRow], fields: Sequence[Field], mapping: Mapping[str, int] | None
) -> Table:
    """The header is the early row that names most fields, or else has most filled cells."""

    def rank_header(row: SourceRow) -> tuple[int, int]:
        matched_count = len(_match_columns(row, fields))
        filled_count = sum(isinstance(cell, str) and cell != "" for cell in row.cells)
        # One match may be a title such as "Site: Harbour Hotel".
        return (matched_count, 0) if matched_count > 1 else (0, filled_count)

    header = max(rows[:MAX_HEADER_OFFSET], key=rank_header)
    data_rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    if len(data_rows) > MAX_ROW_COUNT:
        raise TooManyRowsError(max_row_count=MAX_ROW_COUNT)
    if mapping is None:
        return Table(header, data_rows, _match_columns(header, fields))
    known_mapping = {item.name: mapping[item.name] for item in fields if item.name in mapping}
    return Table(header, data_rows, known_mapping)


def _parse_cell(cell: SourceCell, table_field: Field) -> object:
    if cell in FORMULA_ERRORS:
        raise SpreadsheetErrorValueError(value=cell)
    if cell == "" or (not table_field.is_text and str(cell).lower() in BLANK_MARKERS):
        if table_field.is_required:
            raise MissingValueError()
        return None
    return table_field.parse(cell)


def parse_table(table: Table, fields: Sequence[Field]) -> tuple[list[Record], list[CellError]]:
    """Return the rows without an error, and the errors of the others."""
    errors = [
        CellError(table.header.number, item.name, MissingColumnError(field=item.name))
        for item in fields
        if item.is_required and item.name not in table.mapping
    ]
    if errors:
        return [], errors

    records = []
    mapped_fields = [item for item in fields if item.name in table.mapping]
    for row in table.rows:
        error_count = len(errors)
        values = {}
        for table_field in mapped_fields:
            try:
                value = _parse_cell(table.get_cell(row, table_field.name), table_field)
            except ApiError as error:
                errors.append(CellError(row.number, table_field.name, error.with_traceback(None)))
                continue
            if value is not None:
                values[table_field.name] = value
        # An unquoted separator shifts every later cell of its row.
        if extra_cells := [cell for cell in row.cells[len(table.header.cells) :] if cell != ""]:
            errors.append(CellError(row.number, None, ExtraCellsError(value=str(extra_cells[0]))))
        if len(errors) == error_count:
            records.append(Record(row.number, values))
    return records, errors

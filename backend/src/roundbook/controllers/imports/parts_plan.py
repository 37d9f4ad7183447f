"""Turns the rows of a parts file into writes. A part is matched by its code."""

from functools import partial
from uuid import uuid4

from roundbook.controllers.imports.importer import ImportKind
from roundbook.database.base import db
from roundbook.database.models import Organisation, Part
from roundbook.domain.enums import DateOrder
from roundbook.domain.money import get_currency_exponent
from roundbook.domain.scan_codes import normalize_scan_code
from roundbook.errors.imports import RepeatedCodeError
from roundbook.schemas.common import MAX_MINOR_UNITS
from roundbook.schemas.imports import ImportCounts
from roundbook.schemas.parts import MAX_STOCK
from roundbook.spreadsheets.number_cells import parse_amount_minor, parse_integer
from roundbook.spreadsheets.table import CellError, Field, Record
from roundbook.spreadsheets.text_cells import parse_identifier, parse_name
from roundbook.sync.context import WriteContext


def build_part_fields(organisation: Organisation, _date_order: DateOrder | None) -> list[Field]:
    parse_price = partial(
        parse_amount_minor,
        currency=organisation.currency,
        exponent=get_currency_exponent(organisation.currency),
        max_minor=MAX_MINOR_UNITS,
    )
    return [
        Field(
            "code", parse_identifier, ["part code", "part number", "sku", "الرمز"], is_required=True
        ),
        Field("name", parse_name, ["part name", "part", "description", "الاسم"], is_required=True),
        Field("unit_price", parse_price, ["price", "السعر"], is_required=True, is_text=False),
        Field(
            "stock",
            partial(parse_integer, minimum=-MAX_STOCK, maximum=MAX_STOCK),
            ["in stock", "quantity", "qty", "المخزون"],
            is_text=False,
        ),
    ]


class PartsPlan:
    def __init__(self, organisation: Organisation, records: list[Record]) -> None:
        parts = Part.select_in_organisation(organisation.id).where(Part.retired_on.is_(None))
        self._part_ids = {
            normalize_scan_code(part.code): part.id for part in db.session.scalars(parts)
        }
        self.records: list[Record] = []
        self.errors: list[CellError] = []
        row_numbers_by_code: dict[str, int] = {}
        for record in records:
            code = record.values["code"]
            first_row = row_numbers_by_code.setdefault(normalize_scan_code(code), record.row_number)
            if first_row == record.row_number:
                self.records.append(record)
            else:
                error = RepeatedCodeError(value=code, first_row=first_row)
                self.errors.append(CellError(record.row_number, "code", error))
        new_codes = row_numbers_by_code.keys() - self._part_ids.keys()
        self._part_ids.update({code: uuid4() for code in new_codes})
        self.counts = ImportCounts(
            new_count=len(new_codes), existing_count=len(self.records) - len(new_codes)
        )

    def write_records(self, context: WriteContext, records: list[Record]) -> None:
        part_ids = [
            self._part_ids[normalize_scan_code(record.values["code"])] for record in records
        ]
        context.preload(Part, part_ids)
        for part_id, record in zip(part_ids, records, strict=True):
            part = context.find(Part, part_id) or context.add(Part(id=part_id))
            part.code = record.values["code"]
            part.name = record.values["name"]
            part.unit_price_minor = record.values["unit_price"]
            part.stock = record.values.get("stock", part.stock)


PARTS_IMPORT = ImportKind(build_part_fields, PartsPlan)

from datetime import date
from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook, load_workbook

from roundbook.domain.enums import DateOrder
from roundbook.errors import imports as errors
from roundbook.spreadsheets.date_cells import detect_date_order, parse_date
from roundbook.spreadsheets.number_cells import parse_number
from roundbook.spreadsheets.reader import MAX_ROW_COUNT, MAX_UNPACKED_BYTES, read_rows
from roundbook.spreadsheets.text_cells import parse_identifier
from roundbook.spreadsheets.writer import Sheet, write_csv, write_xlsx

FORMULA_TEXTS = ["=1+1", "+44 20", "-x", "@SUM(A1)"]


def parse_price(text):
    return parse_number(text, decimal_count=2, minimum=0, maximum=10**6)


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Hôtel München", "utf-8-sig"),
        ("Hôtel München", "utf-16"),
        ("Hôtel München", "cp1252"),
        ("Città di Forlì", "cp1252"),
        ("فندق الميناء الكبير", "cp1256"),
    ],
)
@pytest.mark.parametrize("separator", [",", ";", "\t", "|"])
def test_csv_is_read_in_any_usual_encoding_and_separator(name, encoding, separator):
    content = f"site{separator}type\r\n{name}{separator}Powder\r\n".encode(encoding)

    assert read_rows(content)[1].cells == [name, "Powder"]


@pytest.mark.parametrize("row", [b'"Depot,Hose', b"De\x00pot,Hose"], ids=["unclosed quote", "NUL"])
def test_damaged_csv_is_refused(row):
    with pytest.raises(errors.UnreadableFileError):
        read_rows(b"site,type\n" + row + b"\nHotel,Hose\n")


def test_file_over_the_row_limit_is_refused():
    with pytest.raises(errors.TooManyRowsError):
        read_rows(b"a,b\n" * (MAX_ROW_COUNT + 100))


def test_workbook_over_the_unpacked_limit_is_refused():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(MAX_UNPACKED_BYTES + 1))

    with pytest.raises(errors.UnpackedFileTooLargeError):
        read_rows(output.getvalue())


def test_zero_padded_number_keeps_its_zeros():
    workbook, output = Workbook(), BytesIO()
    workbook.active.cell(1, 1, 417).number_format = "000000"
    workbook.save(output)

    assert read_rows(output.getvalue())[0].cells == ["000417"]


@pytest.mark.parametrize("cell", ["8.93901E+18", "8,93901E+18", Decimal("8.93901010235848e18")])
def test_rounded_identifier_is_refused(cell):
    with pytest.raises(errors.CorruptedIdentifierError):
        parse_identifier(cell)


@pytest.mark.parametrize(
    "text",
    [
        "2026-11-25",
        "2026/11/25",
        "25.11.2026",
        "11/25/26",
        "25 Nov 2026",
        "November 25, 2026",
        "46351",
    ],
)
def test_date_spellings_are_equal(text):
    assert parse_date(text, order=None) == date(2026, 11, 25)


@pytest.mark.parametrize("text", ["2026-02-31", "Nov 2026", "2026", "soon"])
def test_incomplete_or_impossible_date_is_refused(text):
    with pytest.raises(errors.InvalidDateError):
        parse_date(text, order=None)


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["03/04/2026", "25/11/2026"], DateOrder.DAY_FIRST),
        (["03/04/2026", "11/25/2026"], DateOrder.MONTH_FIRST),
        (["03/04/2026", "2026-11-25"], None),
        (["25/11/2026", "11/25/2026"], None),
    ],
)
def test_date_order_is_detected_only_from_proof(texts, expected):
    assert detect_date_order(texts) == expected


@pytest.mark.parametrize("text", ["1250.5", "1250,50", "1.250,50", "1,250.50", "1 250,5", "١٢٥٠٫٥"])
def test_number_spellings_are_equal(text):
    assert parse_price(text) == Decimal("1250.5")


def test_price_with_an_ambiguous_separator_is_refused():
    with pytest.raises(errors.AmbiguousNumberError):
        parse_price("1.250")


@pytest.mark.parametrize("text", FORMULA_TEXTS)
def test_xlsx_keeps_formula_text_as_a_string(text):
    cell = load_workbook(BytesIO(write_xlsx([Sheet("A", ["name"], [[text]])]))).active["A2"]

    assert (cell.data_type, cell.value) == ("s", text)


@pytest.mark.parametrize("text", FORMULA_TEXTS)
def test_csv_escapes_formula_text(text):
    assert write_csv(Sheet("A", ["name"], [[text]])).decode().splitlines()[1] == f"'{text}"

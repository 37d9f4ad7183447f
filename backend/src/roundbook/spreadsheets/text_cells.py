"""Reads names, identifiers and addresses from cells."""

import re
import unicodedata
from decimal import Decimal
from functools import lru_cache

from pydantic import TypeAdapter, ValidationError

from roundbook.errors.imports import CorruptedIdentifierError, InvalidEmailError, InvalidTextError
from roundbook.schemas.common import MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH, Email
from roundbook.spreadsheets.reader import SourceCell

SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d{2,3}", re.IGNORECASE)
MAX_EXACT_NUMBER = 10**15
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)


@lru_cache(maxsize=4096)
def fold_text(text: str) -> str:
    """Return the form in which names are equal, whatever their case, accents and spacing."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    if not characters.isascii():
        characters = "".join(char for char in characters if not unicodedata.combining(char))
    return " ".join(characters.split())


def parse_text(cell: SourceCell, *, max_length: int = MAX_SHORT_TEXT_LENGTH) -> str:
    text = unicodedata.normalize("NFC", str(cell)).replace("\r\n", "\n").replace("\u00a0", " ")
    if len(text) > max_length or "\x00" in text:
        raise InvalidTextError(max_length=max_length)
    return text


def parse_name(cell: SourceCell) -> str:
    return parse_text(cell, max_length=MAX_NAME_LENGTH)


def parse_identifier(cell: SourceCell) -> str:
    """Read a serial or a code, refusing one that a spreadsheet has rounded."""
    is_rounded_number = isinstance(cell, Decimal) and abs(cell) >= MAX_EXACT_NUMBER
    if is_rounded_number or SCIENTIFIC_NOTATION.fullmatch(str(cell)):
        raise CorruptedIdentifierError(value=str(cell))
    return parse_text(cell)


@lru_cache(maxsize=4096)
def parse_email(cell: SourceCell) -> str:
    try:
        return EMAIL_ADAPTER.validate_python(cell)
    except ValidationError:
        raise InvalidEmailError(value=str(cell)) from None

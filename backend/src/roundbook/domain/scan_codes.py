"""Equality of QR codes, barcodes and NFC UIDs."""

import re
import unicodedata

SCAN_CODE_FIELDS = ("qr_code", "barcode", "nfc_uid")

# Control characters (including the GS1 group separator), zero-width and bidirectional marks.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x1f\x7f-\x9f\u200b-\u200f\u2028-\u202e\u2066-\u2069\ufeff]"
)
ARABIC_INDIC_DIGITS = re.compile(r"[\u0660-\u0669\u06f0-\u06f9]")
SYMBOLOGY_IDENTIFIER = re.compile(r"^\][A-Za-z][0-9]")
URL_PARTS = re.compile(r"([A-Za-z][A-Za-z0-9+.-]*://[^/?#]*)(.*)")
GS1_BRACKETED_IDENTIFIER = re.compile(r"\(([0-9]{2,4})\)")
GTIN = re.compile(r"01([0-9]{14})|([0-9]{12,14})")
SEPARATED_HEX_BYTES = re.compile(r"[0-9A-F]{2}(?:[: -][0-9A-F]{2}){3,9}")
REVERSED_ISO_15693_UID = re.compile(r"[0-9A-F]{14}E0")


def normalize_scan_code(raw_code: str) -> str:
    """Return the form in which two spellings of one code are equal; "" for a blank code."""
    text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", raw_code))
    text = ARABIC_INDIC_DIGITS.sub(lambda digit: str(int(digit[0])), text)
    text = SYMBOLOGY_IDENTIFIER.sub("", text.strip())
    if url_parts := URL_PARTS.fullmatch(text):
        # Only the scheme and host of a URL are case-insensitive.
        return url_parts[1].lower() + url_parts[2]
    return _normalize_gtin(_normalize_tag_uid(_remove_gs1_brackets(text.upper())))


def _remove_gs1_brackets(code: str) -> str:
    if not GS1_BRACKETED_IDENTIFIER.match(code):
        return code
    return GS1_BRACKETED_IDENTIFIER.sub(r"\1", code)


def _normalize_tag_uid(code: str) -> str:
    """An ISO 15693 UID starts with E0; Android reports it least significant byte first."""
    uid = re.sub("[: -]", "", code) if SEPARATED_HEX_BYTES.fullmatch(code) else code
    if not REVERSED_ISO_15693_UID.fullmatch(uid):
        return uid
    reversed_uid = bytes.fromhex(uid)[::-1].hex().upper()
    return min(uid, reversed_uid) if uid.startswith("E0") else reversed_uid


def _normalize_gtin(code: str) -> str:
    """UPC-A, EAN-13 and GS1 element (01) spell one GTIN-14 with different leading zeros."""
    match = GTIN.fullmatch(code)
    if match is None:
        return code
    gtin = (match[1] or match[2]).zfill(14)
    return gtin if _has_valid_check_digit(gtin) else code


def _has_valid_check_digit(gtin: str) -> bool:
    digits = [int(digit) for digit in gtin]
    return (3 * sum(digits[::2]) + sum(digits[1::2])) % 10 == 0

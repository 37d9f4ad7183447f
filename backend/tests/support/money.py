"""Builds the entries that a device sends for payments, credit notes and orders."""

from tests.support.client import build_entry
from tests.support.signing import SIGNED_AT


def build_collection_entry(invoice, amount_minor, **overrides):
    payload = {
        "invoice_id": invoice.id,
        "intervention_id": invoice.intervention_id,
        "amount_minor": amount_minor,
        "method": "cash",
        "collected_at": SIGNED_AT,
    }
    return build_entry("collections", "insert", payload | overrides)


def build_reversal_entry(collection_id, reason="Cheque bounced"):
    return build_entry("collections", "update", {"reversal_reason": reason}, collection_id)


def build_credit_note_entry(invoice, qty=0, labour_minutes=0):
    """Credit `qty` of the invoice's first line, and `labour_minutes`."""
    payload = {
        "invoice_id": invoice.id,
        "reason": "Under warranty",
        "lines": [{"id": invoice.lines[0]["id"], "qty": qty}] if qty else [],
        "labour_minutes": labour_minutes,
    }
    return build_entry("credit_notes", "insert", payload)


def build_priced_part(part, qty=2, **overrides):
    fields = {"code": part.code, "name": part.name, "unit_price_minor": part.unit_price_minor}
    return fields | {"part_id": part.id, "qty": qty} | overrides


def build_order_entry(lines, **overrides):
    payload = {"lines": lines, "status": "submitted", "created_at": SIGNED_AT}
    return build_entry("part_orders", "insert", payload | overrides)

"""The one filter that decides, by role, what a response, an event or a file may contain."""

from collections.abc import Iterable
from operator import attrgetter
from typing import TypedDict

import orjson

from roundbook.domain.enums import OPERATIONS_ROLES, Role
from roundbook.sync.changes import RowChange
from roundbook.sync.tables import SYNCED_TABLES


class WireChange(TypedDict):
    table: str
    row_id: str
    seq: int
    payload: orjson.Fragment | None


def can_read_row(role: Role, table_name: str, *, is_priced: bool = False) -> bool:
    if is_priced and role not in OPERATIONS_ROLES:
        return False
    return role in SYNCED_TABLES[table_name].reader_roles


def _build_payload(role: Role, change: RowChange) -> orjson.Fragment | None:
    if change.payload_json is None:
        return None
    price_columns = SYNCED_TABLES[change.table].price_columns
    if role in OPERATIONS_ROLES or not price_columns:
        return orjson.Fragment(change.payload_json)
    payload = orjson.loads(change.payload_json) | dict.fromkeys(price_columns)
    return orjson.Fragment(orjson.dumps(payload))


def filter_changes(role: Role, changes: Iterable[RowChange]) -> list[WireChange]:
    """Return what `role` may read of `changes`, in `seq` order and in the wire format."""
    return [
        {
            "table": change.table,
            "row_id": change.row_id,
            "seq": change.seq,
            "payload": _build_payload(role, change),
        }
        for change in sorted(changes, key=attrgetter("seq"))
        if can_read_row(role, change.table, is_priced=change.is_priced)
    ]

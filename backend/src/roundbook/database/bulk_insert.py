"""Inserts many rows as one JSON parameter, which costs a tenth of a statement per row."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

import orjson
from sqlalchemy import Connection, TextClause, text


@cache
def _build_insert(table_name: str) -> TextClause:
    return text(
        f"INSERT INTO {table_name}"
        f" SELECT * FROM json_populate_recordset(NULL::{table_name}, CAST(:rows AS json))"
    )


def insert_rows(connection: Connection, table_name: str, rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows`, keyed by column name. A missing column is null: defaults do not apply."""
    rows_json = orjson.dumps(rows, default=str, option=orjson.OPT_NON_STR_KEYS).decode()
    connection.execute(_build_insert(table_name), {"rows": rows_json})

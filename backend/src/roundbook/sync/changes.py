"""Reads rows as changes. PostgreSQL builds each payload, so there is one serialiser."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Column,
    ColumnElement,
    DateTime,
    Float,
    Numeric,
    Select,
    Text,
    Time,
    cast,
    false,
    func,
    literal_column,
    null,
    select,
    true,
)

from roundbook.database.base import SyncedRow, db, is_in_ids
from roundbook.database.models import Tombstone
from roundbook.sync.tables import SYNCED_TABLES, Reach

TIMESTAMP_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)
TIME_FORMAT = literal_column("'HH24:MI'", Text)


@dataclass(slots=True)
class RowChange:
    """A change before the visibility filter; `filter_changes` turns it into the wire format."""

    table: str
    row_id: str
    seq: int
    # Null for a deleted row.
    payload_json: str | None
    # Set for rows that reach only the devices of one intervention.
    intervention_id: str | None
    is_priced: bool


def _format_column(column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(column, TIMESTAMP_FORMAT).label(column.name)
    if isinstance(column.type, Time):
        return func.to_char(column, TIME_FORMAT).label(column.name)
    if isinstance(column.type, Numeric) and not isinstance(column.type, Float):
        return cast(func.trim_scale(column), Text).label(column.name)
    return column


@cache
def _select_changes(table_name: str) -> Select[str, int, str, Any, Any]:
    synced_table = SYNCED_TABLES[table_name]
    table = db.metadata.tables[table_name]
    payload = (
        select(
            *(_format_column(column) for column in table.c if column.name not in ("org_id", "seq"))
        )
        .correlate(table)
        .lateral("payload")
    )
    is_detail = synced_table.reach is Reach.INTERVENTION
    return select(
        cast(table.c.id, Text),
        table.c.seq,
        cast(func.row_to_json(payload.table_valued()), Text),
        cast(table.c.intervention_id, Text) if is_detail else null(),
        table.c.get("is_priced", false()),
    ).select_from(table.join(payload, true()))


def read_changes(
    model: type[SyncedRow],
    org_id: UUID,
    *conditions: ColumnElement[bool],
    parameters: Mapping[str, object] | None = None,
    limit: int | None = None,
) -> list[RowChange]:
    """Read the rows of `model` in `org_id` that match `conditions`; the first `limit` by `seq`."""
    table_name = model.__tablename__
    statement = _select_changes(table_name).where(model.org_id == org_id, *conditions)
    if limit is not None:
        statement = statement.order_by(model.seq).limit(limit)
    return [
        RowChange(table_name, *row)
        for row in db.session.connection().execute(statement, parameters).all()
    ]


def read_deletions(
    org_id: UUID, *conditions: ColumnElement[bool], parameters: Mapping[str, object] | None = None
) -> list[RowChange]:
    statement = select(
        Tombstone.table_name,
        cast(Tombstone.row_id, Text),
        Tombstone.seq,
        null(),
        cast(Tombstone.intervention_id, Text),
        false(),
    ).where(Tombstone.org_id == org_id, *conditions)
    return [RowChange(*row) for row in db.session.connection().execute(statement, parameters)]


def read_changes_by_id(org_id: UUID, row_ids: Mapping[str, Collection[UUID]]) -> list[RowChange]:
    """Read the current state, row or deletion, of the ids listed under each table name."""
    changes: list[RowChange] = []
    for table_name, ids in row_ids.items():
        model = SYNCED_TABLES[table_name].model
        table_changes = read_changes(model, org_id, is_in_ids(model.id, ids))
        if len(table_changes) < len(ids):
            table_changes += read_deletions(
                org_id, Tombstone.table_name == table_name, is_in_ids(Tombstone.row_id, ids)
            )
        changes += table_changes
    return changes

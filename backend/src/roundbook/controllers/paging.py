"""Pages through history, newest first. The cursor is the id of the previous page's last row."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from roundbook.controllers.lookups import get_row
from roundbook.database.base import db
from roundbook.database.models import User
from roundbook.sync.changes import RowChange
from roundbook.sync.visibility import filter_changes


class IdPage(NamedTuple):
    row_ids: list[UUID]
    next_cursor: UUID | None


def read_id_page(
    sort_column: InstrumentedAttribute[datetime],
    org_id: UUID,
    *conditions: ColumnElement[bool],
    cursor: UUID | None,
    page_size: int,
) -> IdPage:
    """Return the ids that follow `cursor` in the table of `sort_column`."""
    model: Any = sort_column.class_
    statement = (
        select(model.id)
        .where(model.org_id == org_id, *conditions)
        .order_by(sort_column.desc(), model.id.desc())
        .limit(page_size + 1)
    )
    if cursor is not None:
        cursor_time = getattr(get_row(model, org_id, cursor), sort_column.key)
        statement = statement.where(tuple_(sort_column, model.id) < (cursor_time, cursor))
    row_ids = list(db.session.scalars(statement))
    next_cursor = row_ids[page_size - 1] if len(row_ids) > page_size else None
    return IdPage(row_ids[:page_size], next_cursor)


def build_changes_page(
    user: User, changes: Iterable[RowChange], next_cursor: UUID | str | None
) -> dict[str, Any]:
    return {"changes": filter_changes(user.role, changes), "next_cursor": next_cursor}

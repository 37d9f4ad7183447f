"""Reads the change feed, a page at a time."""

from datetime import timedelta
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    and_,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)

from roundbook.database.base import db
from roundbook.database.models import SyncCounter, Tombstone, User
from roundbook.domain.enums import Role
from roundbook.sync.changes import RowChange, read_changes, read_deletions
from roundbook.sync.context import get_current_time
from roundbook.sync.cursor import Cursor, decode_cursor
from roundbook.sync.pull_scope import ORG_ID, build_scope_conditions
from roundbook.sync.tables import SYNCED_TABLES
from roundbook.sync.visibility import can_read_row, filter_changes

PAGE_SIZE = 2000
FIRST_SYNC_HISTORY = timedelta(days=30)
AFTER_SEQ = bindparam("after_seq", type_=BigInteger)
LAST_SEQ = bindparam("last_seq", type_=BigInteger)


class FeedSource(NamedTuple):
    """Rows of one synced table, or tombstones if `table_name` is null."""

    table_name: str | None
    condition: ColumnElement[bool]


@cache
def _get_sources(role: Role, is_first_sync: bool) -> list[FeedSource]:
    sources = []
    for table in SYNCED_TABLES.values():
        if can_read_row(role, table.name):
            seq = table.model.seq
            is_in_range = and_(seq > literal_column("0"), seq > AFTER_SEQ, seq <= LAST_SEQ)
            for condition in build_scope_conditions(table, is_first_sync=is_first_sync):
                sources.append(FeedSource(table.name, and_(is_in_range, condition)))
    if not is_first_sync:
        sources.append(FeedSource(None, and_(Tombstone.seq > AFTER_SEQ, Tombstone.seq <= LAST_SEQ)))
    return sources


@cache
def _select_page_summary(role: Role, is_first_sync: bool) -> Select[Any, Any, int]:
    """Select, without building payloads, each source's last `seq` and row count in the page."""
    branches: list[Select[Any, int]] = []
    for index, source in enumerate(_get_sources(role, is_first_sync)):
        model = SYNCED_TABLES[source.table_name].model if source.table_name else Tombstone
        branches.append(
            select(literal_column(str(index)).label("source_index"), model.seq.label("seq"))
            .where(model.org_id == ORG_ID, source.condition)
            .order_by(model.seq)
            .limit(literal_column(str(PAGE_SIZE)))
        )
    page = union_all(*branches).order_by("seq").limit(literal_column(str(PAGE_SIZE))).subquery()
    return select(page.c.source_index, func.max(page.c.seq), func.count()).group_by(
        page.c.source_index
    )


def _read_page(user: User, cursor: Cursor, head: int) -> tuple[list[RowChange], int]:
    """Return the changes after `cursor` and the `seq` up to which they are complete."""
    is_first_sync = cursor.seq < cursor.first_head
    parameters: dict[str, object] = {
        "org_id": user.org_id,
        "user_id": user.id,
        "history_start": get_current_time() - FIRST_SYNC_HISTORY,
        "after_seq": cursor.seq,
    }
    last_seq = cursor.first_head if is_first_sync else head
    statement = _select_page_summary(user.role, is_first_sync)
    summary = db.session.connection().execute(statement, parameters | {"last_seq": last_seq}).all()
    if sum(row_count for _, _, row_count in summary) == PAGE_SIZE:
        last_seq = max(source_last_seq for _, source_last_seq, _ in summary)

    parameters["last_seq"] = last_seq
    changes: list[RowChange] = []
    for source_index, _, _ in summary:
        table_name, condition = _get_sources(user.role, is_first_sync)[source_index]
        if table_name:
            model = SYNCED_TABLES[table_name].model
            changes += read_changes(model, user.org_id, condition, parameters=parameters)
        else:
            changes += read_deletions(user.org_id, condition, parameters=parameters)
    return changes, last_seq


def pull_changes(user: User, since: str | None) -> dict[str, Any]:
    # The counter is read first: every seq up to it is committed, so none can appear later.
    counter = db.session.get_one(SyncCounter, user.org_id)
    head = counter.seq
    if since:
        cursor = decode_cursor(since, counter, user.role)
    else:
        cursor = Cursor(counter.epoch, user.role, first_head=head, seq=0)
    changes, last_seq = _read_page(user, cursor, head) if cursor.seq < head else ([], head)
    return {
        "changes": filter_changes(user.role, changes),
        "cursor": cursor._replace(seq=last_seq).encode(),
        "has_more": last_seq < head,
        "epoch": counter.epoch,
        "server_time": get_current_time().isoformat(),
    }

"""Reads the change feed, a page at a time."""

from datetime import timedelta
from functools import cache
from itertools import dropwhile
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

from roundbook.database.base import ORG_ID, db
from roundbook.database.models import SyncCounter, Tombstone, User
from roundbook.domain.enums import Role
from roundbook.sync.changes import RowChange, read_changes, read_deletions
from roundbook.sync.context import get_current_time
from roundbook.sync.cursor import Cursor, decode_cursor
from roundbook.sync.pull_scope import build_feed_conditions, build_first_sync_condition
from roundbook.sync.tables import SYNCED_TABLES, Reach, SyncedTable
from roundbook.sync.visibility import can_read_row, filter_changes

PAGE_SIZE = 2000
FIRST_SYNC_HISTORY = timedelta(days=30)
AFTER_SEQ = bindparam("after_seq", type_=BigInteger)
LAST_SEQ = bindparam("last_seq", type_=BigInteger)


class FeedSource(NamedTuple):
    """Rows of one synced table, or tombstones if `table_name` is null."""

    table_name: str | None
    condition: ColumnElement[bool]


def _is_in_seq_range(table: SyncedTable) -> ColumnElement[bool]:
    seq = table.model.seq
    return and_(seq > literal_column("0"), seq > AFTER_SEQ, seq <= LAST_SEQ)


def _is_pulled_by(role: Role, table: SyncedTable) -> bool:
    return table.reach is not Reach.ON_DEMAND and can_read_row(role, table.name)


def _read_first_sync_page(user: User, cursor: Cursor) -> tuple[list[RowChange], Cursor]:
    """Read table after table, so that each scope is evaluated once and not for every page."""
    parameters: dict[str, object] = {
        "org_id": user.org_id,
        "user_id": user.id,
        "history_start": get_current_time() - FIRST_SYNC_HISTORY,
        "last_seq": cursor.seq,
    }
    changes: list[RowChange] = []
    for table in dropwhile(lambda table: table.name != cursor.table_name, SYNCED_TABLES.values()):
        if not _is_pulled_by(user.role, table):
            continue
        parameters["after_seq"] = cursor.table_seq if table.name == cursor.table_name else 0
        changes += read_changes(
            table.model,
            user.org_id,
            _is_in_seq_range(table),
            build_first_sync_condition(table),
            parameters=parameters,
            limit=PAGE_SIZE - len(changes),
        )
        if len(changes) == PAGE_SIZE:
            return changes, cursor._replace(table_name=table.name, table_seq=changes[-1].seq)
    return changes, cursor._replace(table_name="", table_seq=0)


@cache
def _get_sources(role: Role) -> list[FeedSource]:
    sources = [
        FeedSource(table.name, and_(_is_in_seq_range(table), condition))
        for table in SYNCED_TABLES.values()
        if _is_pulled_by(role, table)
        for condition in build_feed_conditions(table)
    ]
    return [*sources, FeedSource(None, and_(Tombstone.seq > AFTER_SEQ, Tombstone.seq <= LAST_SEQ))]


@cache
def _select_page_summary(role: Role) -> Select[Any, Any, int]:
    """Select, without building payloads, each source's last `seq` and row count in the page."""
    branches: list[Select[Any, int]] = []
    for index, source in enumerate(_get_sources(role)):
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


def _read_feed_page(user: User, cursor: Cursor, head: int) -> tuple[list[RowChange], Cursor]:
    """Return the changes after `cursor`, and the cursor up to which they are complete."""
    parameters = {"org_id": user.org_id, "user_id": user.id, "after_seq": cursor.seq}
    statement = _select_page_summary(user.role)
    summary = db.session.connection().execute(statement, parameters | {"last_seq": head}).all()
    last_seq = head
    if sum(row_count for _, _, row_count in summary) == PAGE_SIZE:
        last_seq = max(source_last_seq for _, source_last_seq, _ in summary)

    parameters["last_seq"] = last_seq
    changes: list[RowChange] = []
    for source_index, _, _ in summary:
        table_name, condition = _get_sources(user.role)[source_index]
        if table_name:
            model = SYNCED_TABLES[table_name].model
            changes += read_changes(model, user.org_id, condition, parameters=parameters)
        else:
            changes += read_deletions(user.org_id, condition, parameters=parameters)
    return changes, cursor._replace(seq=last_seq)


def pull_changes(user: User, since: str | None) -> dict[str, Any]:
    # The counter is read first: every seq up to it is committed, so none can appear later.
    counter = db.session.get_one(SyncCounter, user.org_id)
    head = counter.seq
    if since:
        cursor = decode_cursor(since, counter, user)
    else:
        cursor = Cursor(
            counter.epoch,
            user.role,
            user.role_change_count,
            head,
            table_name=next(iter(SYNCED_TABLES)),
        )
    changes: list[RowChange] = []
    if cursor.is_first_sync:
        changes, cursor = _read_first_sync_page(user, cursor)
    elif cursor.seq < head:
        changes, cursor = _read_feed_page(user, cursor, head)
    return {
        "changes": filter_changes(user.role, changes),
        "cursor": cursor.encode(),
        "has_more": cursor.is_first_sync or cursor.seq < head,
        "epoch": counter.epoch,
        "server_time": get_current_time().isoformat(),
    }

"""Writes a transaction's synced rows, and gives each its `seq`.

Updates go through the ORM's flush. New rows bypass it and are inserted with one statement per
table, because the ORM's cost per row would dominate a push.
"""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import ORMExecuteState, Session, make_transient_to_detached

from roundbook.database.base import SyncedRow, db, get_column_names
from roundbook.database.bulk_insert import insert_rows

# The key in `Session.info` of the running write's UnitOfWork.
SESSION_KEY = "unit_of_work"


class UnitOfWork:
    def __init__(self, last_seq: int) -> None:
        self.last_seq = last_seq
        self.new_rows: list[SyncedRow] = []
        self._inserted_rows: list[SyncedRow] = []
        # Ids by table name of the rows that the write returns and publishes.
        self.row_ids: dict[str, set[UUID]] = defaultdict(set)

    def allocate_seq(self, row: SyncedRow) -> int:
        self.row_ids[row.__tablename__].add(row.id)
        self.last_seq += 1
        return self.last_seq

    def flush(self, *, is_final: bool = False) -> None:
        """Write every change. Unless `is_final`, inserted rows are tracked for later updates."""
        rows, self.new_rows = self.new_rows, []
        values_by_table: dict[str, list[dict[str, Any]]] = defaultdict(list)
        for row in rows:
            row.seq = self.allocate_seq(row)
            values, table_name = vars(row), row.__tablename__
            values_by_table[table_name].append(
                {name: values[name] for name in get_column_names(table_name)}
            )
        db.session.flush()
        for table_name, table_values in values_by_table.items():
            insert_rows(db.session.connection(), table_name, table_values)
        if not is_final:
            for row in rows:
                make_transient_to_detached(row)
                db.session.add(row)
            self._inserted_rows += rows

    def expunge_inserted_rows(self) -> None:
        """Call after a rollback, which keeps these rows: the ORM did not see their inserts."""
        for row in self._inserted_rows:
            if row in db.session:
                db.session.expunge(row)


@event.listens_for(db.session, "do_orm_execute")
def _insert_rows_before_query(state: ORMExecuteState) -> None:
    unit_of_work: UnitOfWork | None = state.session.info.get(SESSION_KEY)
    if unit_of_work and unit_of_work.new_rows and state.session.autoflush:
        unit_of_work.flush()


@event.listens_for(db.session, "before_flush")
def _assign_seqs_to_updates(session: Session, *_: object) -> None:
    unit_of_work: UnitOfWork | None = session.info.get(SESSION_KEY)
    for row in (*session.new, *session.dirty):
        if isinstance(row, SyncedRow) and session.is_modified(row):
            if unit_of_work is None or row.seq is None:
                raise RuntimeError(f"A row of {row.__tablename__} bypassed the write context.")
            row.seq = unit_of_work.allocate_seq(row)

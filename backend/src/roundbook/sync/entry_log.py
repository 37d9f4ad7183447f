"""Stores each entry's result in the transaction that applies it, and answers repeats."""

import json
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import any_, select

from roundbook.database.base import ORG_ID, ROW_IDS, JsonObject, db
from roundbook.database.bulk_insert import insert_rows
from roundbook.database.models import EntryRecord, PushRecord
from roundbook.domain.enums import EntryStatus
from roundbook.errors.base import ApiError
from roundbook.errors.sync import EntryIdTakenError
from roundbook.sync.context import WriteContext

SELECT_RECORDS = select(EntryRecord).where(
    EntryRecord.org_id == ORG_ID, EntryRecord.id == any_(ROW_IDS)
)


@dataclass(slots=True)
class Result:
    id: UUID | None
    status: EntryStatus
    is_applied: bool
    error: JsonObject | None = None


def build_rejection(entry_id: UUID | None, error: ApiError) -> Result:
    return Result(entry_id, EntryStatus.REJECTED, is_applied=False, error=error.to_dict())


class EntryLog:
    """The stored and the new results of one push."""

    def __init__(self, context: WriteContext, entry_ids: list[UUID]) -> None:
        self._context = context
        self._push_id = uuid4()
        self._new_records: list[dict[str, Any]] = []
        self.results: dict[UUID | None, Result] = {}
        self._load_results(entry_ids)

    def _load_results(self, entry_ids: list[UUID]) -> None:
        """Load the results of repeated entries, and include the rows that their pushes wrote."""
        parameters = {"org_id": self._context.org_id, "row_ids": entry_ids}
        records = db.session.scalars(SELECT_RECORDS, parameters).all()
        push_ids = {record.push_id for record in records}
        pushes = {push_id: db.session.get_one(PushRecord, push_id) for push_id in push_ids}
        for record in records:
            if pushes[record.push_id].author_id == self._context.user.id:
                result = Result(record.id, record.status, record.is_applied, record.error)
            else:
                result = build_rejection(record.id, EntryIdTakenError(entry_id=record.id))
            self.results[record.id] = result
        for push in pushes.values():
            for table_name, row_ids in push.row_ids.items():
                self._context.row_ids[table_name].update(map(UUID, row_ids))

    def add_result(self, raw_entry: object, result: Result) -> None:
        if result.id is None:
            return
        self.results[result.id] = result
        self._new_records.append(
            {
                "id": result.id,
                "org_id": self._context.org_id,
                "push_id": self._push_id,
                "entry_json": json.dumps(raw_entry),
                "status": result.status,
                "is_applied": result.is_applied,
                "error": result.error,
            }
        )

    def save_results(self) -> None:
        if not self._new_records:
            return
        self._context.unit_of_work.flush(is_final=True)
        row_ids = {
            table: [row_id.hex for row_id in ids] for table, ids in self._context.row_ids.items()
        }
        db.session.add(
            PushRecord(
                id=self._push_id,
                org_id=self._context.org_id,
                author_id=self._context.user.id,
                received_at=self._context.now,
                row_ids=row_ids,
            )
        )
        insert_rows(db.session.connection(), EntryRecord.__tablename__, self._new_records)

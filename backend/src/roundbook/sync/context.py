"""The one write path: lock the organisation, change rows, commit once, then publish."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable, Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime
from functools import cache, partial
from typing import Any, TypeVar, cast
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, any_, select, text

from roundbook.database.base import ORG_ID, ROW_IDS, SyncedRow, db
from roundbook.database.models import Organisation, SyncCounter, Tombstone, User
from roundbook.domain.dates import get_date_in_time_zone
from roundbook.domain.enums import Role
from roundbook.errors.base import ForbiddenError, NotFoundError, UnauthenticatedError
from roundbook.schemas.common import normalize_timestamp
from roundbook.sync.changes import RowChange, read_changes_by_id
from roundbook.sync.publisher import publish_changes, publish_event
from roundbook.sync.tables import SYNCED_TABLES, Reach
from roundbook.sync.unit_of_work import SESSION_KEY, UnitOfWork

RowT = TypeVar("RowT", bound=SyncedRow)

# A commit that changes more rows is announced with `sync:pull` instead of `change`.
MAX_PUBLISHED_CHANGE_COUNT = 1000


def get_current_time() -> datetime:
    return normalize_timestamp(datetime.now(UTC))


@cache
def _select_rows(model: type[SyncedRow]) -> Select[SyncedRow]:
    return select(model).where(model.org_id == ORG_ID, model.id == any_(ROW_IDS))


class WriteContext:
    """A transaction that holds one organisation's write lock.

    Assign to a row's attributes to update it; the flush gives each changed row its `seq`.
    """

    def __init__(self, counter: SyncCounter, user_id: UUID | None) -> None:
        self.org_id = counter.org_id
        self.epoch = counter.epoch
        self.now = get_current_time()
        self.unit_of_work = UnitOfWork(counter.seq)
        self.row_ids = self.unit_of_work.row_ids
        # The current state of `row_ids`, filled at commit unless the write is bulk.
        self.changes: list[RowChange] = []
        self.callbacks: list[Callable[[], object]] = []
        # Set for a push from a device that has recently seen a restore; see `recovery`.
        self.is_recovering = False
        # What controllers cache during this write, by name. A rollback empties each of them.
        self.caches: dict[str, dict[Any, Any]] = defaultdict(dict)
        self._user_id = user_id
        # Keyed by the id's integer, which hashes several times faster than a UUID.
        self._rows: dict[tuple[type[SyncedRow], int], SyncedRow | None] = {}

    @property
    def user(self) -> User:
        if self._user_id is None:
            raise RuntimeError("open_write was called without user_id.")
        return self.get(User, self._user_id)

    @property
    def organisation(self) -> Organisation:
        return self.get(Organisation, self.org_id)

    @property
    def today(self) -> date:
        """The date of `now` in the organisation's time zone."""
        return get_date_in_time_zone(self.now, self.organisation.time_zone)

    def require_role(self, roles: Collection[Role]) -> None:
        if self.user.role not in roles:
            raise ForbiddenError(role=self.user.role)

    def clamp_timestamp(self, device_timestamp: datetime) -> datetime:
        return min(device_timestamp, self.now)

    def preload(self, model: type[SyncedRow], row_ids: Iterable[UUID]) -> None:
        """Cache the rows, or their absence, with one query."""
        missing_ids = {row_id for row_id in row_ids if (model, row_id.int) not in self._rows}
        if not missing_ids:
            return
        parameters = {"org_id": self.org_id, "row_ids": missing_ids}
        with db.session.no_autoflush:
            rows = {row.id: row for row in db.session.scalars(_select_rows(model), parameters)}
        self._rows.update({(model, row_id.int): rows.get(row_id) for row_id in missing_ids})

    def find(self, model: type[RowT], row_id: UUID) -> RowT | None:
        """Return a row of this organisation. Cached, so repeating it costs no query."""
        try:
            return cast("RowT | None", self._rows[model, row_id.int])
        except KeyError:
            self.preload(model, [row_id])
            return self.find(model, row_id)

    def get(self, model: type[RowT], row_id: UUID) -> RowT:
        row = self.find(model, row_id)
        if row is None:
            raise NotFoundError(table=model.__tablename__, row_id=row_id)
        return row

    def query(self, model: type[RowT], *conditions: ColumnElement[bool]) -> list[RowT]:
        """Flush, then return this organisation's rows that match an indexed condition."""
        statement = select(model).where(model.org_id == self.org_id, *conditions)
        rows = list(db.session.scalars(statement))
        self._rows.update({(model, row.id.int): row for row in rows})
        return rows

    def add(self, row: RowT) -> RowT:
        row.org_id = self.org_id
        self._rows[type(row), row.id.int] = row
        self.unit_of_work.new_rows.append(row)
        return row

    def update(self, row: SyncedRow, values: dict[str, Any]) -> None:
        for name, value in values.items():
            setattr(row, name, value)

    def delete(self, row: SyncedRow) -> None:
        self.unit_of_work.flush()
        is_detail = SYNCED_TABLES[row.__tablename__].reach is Reach.INTERVENTION
        db.session.add(
            Tombstone(
                org_id=self.org_id,
                seq=self.unit_of_work.allocate_seq(row),
                table_name=row.__tablename__,
                row_id=row.id,
                intervention_id=getattr(row, "intervention_id", None) if is_detail else None,
            )
        )
        self._rows[type(row), row.id.int] = None
        db.session.delete(row)
        db.session.flush()

    def include(self, *rows: SyncedRow) -> None:
        """Return `rows` in the response even if they are unchanged."""
        for row in rows:
            self.row_ids[row.__tablename__].add(row.id)

    def after_commit(self, callback: Callable[..., object], *args: object) -> None:
        self.callbacks.append(partial(callback, *args))

    @contextmanager
    def open_savepoint(self) -> Iterator[None]:
        """Check every constraint at the end of the block, and undo the block on an error."""
        self.unit_of_work.flush()
        callback_count = len(self.callbacks)
        try:
            with db.session.begin_nested():
                yield
                self.unit_of_work.flush()
                db.session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
                db.session.execute(text("SET CONSTRAINTS ALL DEFERRED"))
        except Exception:
            self.unit_of_work.new_rows.clear()
            db.session.expunge_all()
            self._rows.clear()
            for values in self.caches.values():
                values.clear()
            del self.callbacks[callback_count:]
            raise


def create_sync_counter(org_id: UUID) -> None:
    """Prepare `open_write` for a new organisation, in the same transaction."""
    db.session.add(SyncCounter(org_id=org_id, seq=0, epoch=uuid4()))


@contextmanager
def open_write(
    org_id: UUID, user_id: UUID | None = None, *, is_bulk: bool = False
) -> Iterator[WriteContext]:
    """Run a block under the organisation's lock, which makes `seq` order the commit order.

    Read what you validate inside the block, and do no file, mail or network I/O in it.
    `is_bulk` skips reading the changes back, and asks devices to pull instead.
    """
    session = db.session()
    try:
        session.flush()
        session.expire_all()
        counter = session.get_one(SyncCounter, org_id, with_for_update=True)
        first_seq = counter.seq
        context = WriteContext(counter, user_id)
        unit_of_work = session.info[SESSION_KEY] = context.unit_of_work
        if user_id is not None and not context.user.active:
            raise UnauthenticatedError()
        yield context
        unit_of_work.flush(is_final=True)
        session.add(counter)
        counter.seq = unit_of_work.last_seq
        if not is_bulk:
            context.changes = read_changes_by_id(org_id, context.row_ids)
        session.commit()
    except BaseException:
        session.rollback()
        if SESSION_KEY in session.info:
            session.info[SESSION_KEY].expunge_inserted_rows()
        raise
    finally:
        session.info.pop(SESSION_KEY, None)

    for callback in context.callbacks:
        callback()
    if is_bulk or unit_of_work.last_seq - first_seq > MAX_PUBLISHED_CHANGE_COUNT:
        publish_event(org_id, "sync:pull", {})
    else:
        publish_changes(org_id, (change for change in context.changes if change.seq > first_seq))

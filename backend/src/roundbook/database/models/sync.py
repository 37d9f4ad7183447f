from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import Base, JsonObject
from roundbook.domain.enums import EntryStatus


class SyncCounter(Base):
    """The organisation's write lock and the last `seq` that it committed."""

    __tablename__ = "sync_counters"

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    seq: Mapped[int] = mapped_column(BigInteger)
    # Replaced after a restore from backup, which expires every cursor.
    epoch: Mapped[UUID]


class Tombstone(Base):
    __tablename__ = "tombstones"

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    seq: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    table_name: Mapped[str]
    row_id: Mapped[UUID] = mapped_column(index=True)
    # Set for detail rows, whose deletion is published to the intervention's room.
    intervention_id: Mapped[UUID | None] = mapped_column(index=True)


class PushRecord(Base):
    """One push. A repeat of any of its entries is answered with the rows in `row_ids`."""

    __tablename__ = "push_records"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    author_id: Mapped[UUID]
    received_at: Mapped[datetime]
    # Lists of ids by table name.
    row_ids: Mapped[JsonObject] = mapped_column(JSON)


class EntryRecord(Base):
    """A pushed outbox entry and its result: the idempotency key and the audit log."""

    __tablename__ = "entry_records"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    push_id: Mapped[UUID]
    # JSON as text, because the JSON types refuse some of what a malformed entry may hold.
    entry_json: Mapped[str]
    status: Mapped[EntryStatus]
    is_applied: Mapped[bool]
    error: Mapped[JsonObject | None] = mapped_column(JSON(none_as_null=True))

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


class EntryRecord(Base):
    """A pushed outbox entry and its result: the idempotency key and the audit log."""

    __tablename__ = "entry_records"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    author_id: Mapped[UUID]
    received_at: Mapped[datetime]
    # JSON rather than JSONB: it stores a refused entry verbatim, NUL escapes included.
    entry: Mapped[JsonObject] = mapped_column(JSON)
    status: Mapped[EntryStatus]
    is_applied: Mapped[bool]
    error: Mapped[JsonObject | None] = mapped_column(JSON(none_as_null=True))
    # Ids by table name of the rows that a repeat of the entry returns.
    row_ids: Mapped[JsonObject] = mapped_column(JSON)

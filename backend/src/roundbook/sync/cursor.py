"""The opaque pull cursor."""

from typing import NamedTuple
from uuid import UUID

from roundbook.database.models import SyncCounter, User
from roundbook.domain.enums import Role
from roundbook.errors.base import InvalidRequestError
from roundbook.errors.sync import CursorExpiredError
from roundbook.sync.tables import SYNCED_TABLES


class Cursor(NamedTuple):
    epoch: UUID
    role: Role
    role_change_count: int
    # The position in the change feed. A first sync reads the rows up to it, without old history.
    seq: int
    # During a first sync, the table that it has reached and the last `seq` read from that table.
    table_name: str = ""
    table_seq: int = 0

    @property
    def is_first_sync(self) -> bool:
        return self.table_name != ""

    def encode(self) -> str:
        return ".".join(map(str, self))


def decode_cursor(text: str, counter: SyncCounter, user: User) -> Cursor:
    """Parse `text` and check that it still describes what the server would send."""
    try:
        epoch, role, role_change_count, seq, table_name, table_seq = text.split(".")
        cursor = Cursor(
            UUID(epoch),
            Role(role),
            int(role_change_count),
            abs(int(seq)),
            table_name,
            abs(int(table_seq)),
        )
        if cursor.is_first_sync and table_name not in SYNCED_TABLES:
            raise ValueError(table_name)
    except ValueError:
        raise InvalidRequestError(fields={"since": ["Not a cursor of this API."]}) from None
    if cursor.epoch != counter.epoch:
        raise CursorExpiredError(reason="epoch", epoch=counter.epoch)
    if (cursor.role, cursor.role_change_count) != (user.role, user.role_change_count):
        raise CursorExpiredError(reason="role", epoch=counter.epoch)
    if max(cursor.seq, cursor.table_seq) > counter.seq:
        raise CursorExpiredError(reason="seq", epoch=counter.epoch)
    return cursor

"""The opaque pull cursor."""

from typing import NamedTuple
from uuid import UUID

from roundbook.database.models import SyncCounter
from roundbook.domain.enums import Role
from roundbook.errors.base import InvalidRequestError
from roundbook.errors.sync import CursorExpiredError


class Cursor(NamedTuple):
    epoch: UUID
    role: Role
    # The head when the first sync began. Up to it, old history is omitted.
    first_head: int
    seq: int

    def encode(self) -> str:
        return ".".join(map(str, self))


def decode_cursor(text: str, counter: SyncCounter, role: Role) -> Cursor:
    """Parse `text` and check that it still describes what the server would send."""
    try:
        epoch, cursor_role, first_head, seq = text.split(".")
        cursor = Cursor(UUID(epoch), Role(cursor_role), abs(int(first_head)), abs(int(seq)))
    except ValueError:
        raise InvalidRequestError(fields={"since": ["Not a cursor of this API."]}) from None
    if cursor.epoch != counter.epoch:
        raise CursorExpiredError(reason="epoch", epoch=counter.epoch)
    if cursor.role != role:
        raise CursorExpiredError(reason="role", epoch=counter.epoch)
    if max(cursor.seq, cursor.first_head) > counter.seq:
        raise CursorExpiredError(reason="seq", epoch=counter.epoch)
    return cursor

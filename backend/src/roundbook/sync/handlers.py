"""The contract between the push loop and a resource's controller."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from roundbook.database.base import SyncedRow
from roundbook.domain.enums import Operation, Role
from roundbook.errors.base import ApiError
from roundbook.schemas.common import RequestModel
from roundbook.sync.context import WriteContext

PayloadT = TypeVar("PayloadT", bound=RequestModel)


@dataclass(frozen=True)
class Conflict:
    """Returned by a handler. Its writes are kept; `is_applied` says if the action is stored."""

    error: ApiError
    is_applied: bool


@dataclass(frozen=True)
class EntryHandler(Generic[PayloadT]):
    model: type[SyncedRow]
    op: Operation
    payload_schema: type[PayloadT]
    # Called with the entry's row_id. Raising an ApiError rejects the entry and undoes its writes.
    apply: Callable[[WriteContext, UUID, PayloadT], Conflict | None]
    roles: frozenset[Role]
    # A rejection is shown to the office under Needs attention.
    is_field_work: bool = False
    # `apply` is also called for the insert of an existing row, which is otherwise rejected.
    has_derived_id: bool = False
    # Loads what the batch's payloads need, beyond the rows that their foreign keys reference.
    preload: Callable[[WriteContext, list[PayloadT]], None] | None = None


HandlerRegistry = Mapping[tuple[str, Operation], EntryHandler[Any]]


def index_handlers(*handlers: EntryHandler[Any]) -> HandlerRegistry:
    registry = {(handler.model.__tablename__, handler.op): handler for handler in handlers}
    if len(registry) != len(handlers):
        raise ValueError("Two entry handlers have the same table and op.")
    return registry

"""Validates the entries of a push one by one, before the write lock is taken."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from roundbook.errors.base import ApiError, InvalidRequestError
from roundbook.errors.sync import UnsupportedEntryError
from roundbook.schemas.common import RequestModel
from roundbook.schemas.sync import OutboxEntry
from roundbook.sync.handlers import EntryHandler, HandlerRegistry


@dataclass(slots=True)
class ValidEntry:
    raw: object
    id: UUID
    row_id: UUID
    handler: EntryHandler[Any]
    payload: RequestModel


@dataclass(slots=True)
class MalformedEntry:
    raw: object
    # Null if the entry has no readable id; its result is then not stored.
    id: UUID | None
    error: ApiError


ParsedEntry = ValidEntry | MalformedEntry


class _EntryIdentity(RequestModel):
    id: UUID


def _find_entry_id(raw: object) -> UUID | None:
    try:
        return _EntryIdentity.model_validate(raw).id
    except ValidationError:
        return None


def parse_entry(raw: object, registry: HandlerRegistry) -> ParsedEntry:
    try:
        entry = OutboxEntry.model_validate(raw)
        handler = registry.get((entry.table, entry.op))
        if handler is None:
            error = UnsupportedEntryError(table=entry.table, op=entry.op)
            return MalformedEntry(raw, entry.id, error)
        payload = handler.payload_schema.model_validate(entry.payload or {})
    except ValidationError as validation_error:
        invalid_request = InvalidRequestError.from_validation_error(validation_error)
        return MalformedEntry(raw, _find_entry_id(raw), invalid_request)
    return ValidEntry(raw, entry.id, entry.row_id, handler, payload)

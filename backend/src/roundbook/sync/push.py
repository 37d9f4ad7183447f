"""Applies a batch of outbox entries in order, in one transaction."""

import logging
from collections import defaultdict
from collections.abc import Callable
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from psycopg import IntegrityError as DriverIntegrityError
from sqlalchemy.exc import DataError, IntegrityError

from roundbook.database.base import SyncedRow, db
from roundbook.database.errors import is_transient_error
from roundbook.database.models import AttentionItem, Intervention, User
from roundbook.domain.enums import AttentionKind, EntryStatus, Operation
from roundbook.errors.base import ApiError, InternalError, InvalidRequestError
from roundbook.errors.sync import (
    BatchTooLargeError,
    ConstraintViolationError,
    CursorExpiredError,
    EntryDeferredError,
    RowExistsError,
)
from roundbook.schemas.sync import MAX_ENTRY_COUNT, PushRequest
from roundbook.sync.context import WriteContext, get_current_time, open_write
from roundbook.sync.entries import MalformedEntry, ParsedEntry, ValidEntry, parse_entry
from roundbook.sync.entry_log import EntryLog, Result, build_rejection
from roundbook.sync.handlers import HandlerRegistry
from roundbook.sync.recovery import is_deferrable
from roundbook.sync.tables import SYNCED_TABLES
from roundbook.sync.visibility import filter_changes

logger = logging.getLogger(__name__)


def push_entries(user: User, request: PushRequest, registry: HandlerRegistry) -> dict[str, Any]:
    """Apply the batch with one flush. If any entry fails, redo it with a savepoint per entry."""
    if len(request.entries) > MAX_ENTRY_COUNT:
        raise BatchTooLargeError(entry_count=len(request.entries), max_entry_count=MAX_ENTRY_COUNT)
    entries = [parse_entry(raw, registry) for raw in request.entries]
    org_id, user_id = user.org_id, user.id
    try:
        return _apply_batch(org_id, user_id, request, entries, _apply_entry)
    except Exception as error:
        if is_transient_error(error):
            raise
    return _apply_batch(org_id, user_id, request, entries, _apply_entry_in_savepoint)


def _apply_batch(
    org_id: UUID,
    user_id: UUID,
    request: PushRequest,
    entries: list[ParsedEntry],
    apply_entry: Callable[[WriteContext, ValidEntry], Result],
) -> dict[str, Any]:
    results = []
    with open_write(org_id, user_id) as context:
        if request.epoch not in (None, context.epoch):
            # After a restore, the device must resend its settled entries before any new one.
            raise CursorExpiredError(reason="epoch", epoch=context.epoch)
        context.is_recovering = request.is_recovering
        log = EntryLog(context, [entry.id for entry in entries if entry.id])
        _preload_rows(context, [entry for entry in entries if isinstance(entry, ValidEntry)])
        for entry in entries:
            result = log.results.get(entry.id)
            if result is None:
                if isinstance(entry, MalformedEntry):
                    result = build_rejection(entry.id, entry.error)
                else:
                    result = apply_entry(context, entry)
                if not _is_deferred(result):
                    log.add_result(entry.raw, result)
            results.append(result)
        log.save_results()
        role = context.user.role
    return {
        "results": results,
        "changes": filter_changes(role, context.changes),
        "epoch": context.epoch,
        "server_time": get_current_time().isoformat(),
    }


def _is_deferred(result: Result) -> bool:
    return result.error is not None and result.error["code"] == EntryDeferredError.code


@cache
def _get_referenced_models(table_name: str) -> dict[str, type[SyncedRow]]:
    return {
        constraint.column_keys[0]: SYNCED_TABLES[constraint.referred_table.name].model
        for constraint in db.metadata.tables[table_name].foreign_key_constraints
    }


def _preload_rows(context: WriteContext, entries: list[ValidEntry]) -> None:
    """Load each entry's row and the rows that its payload references, one query per table."""
    row_ids: dict[type[SyncedRow], set[UUID]] = defaultdict(set)
    payloads_by_preload: dict[Callable[..., None], list[object]] = defaultdict(list)
    for entry in entries:
        model = entry.handler.model
        row_ids[model].add(entry.row_id)
        values = vars(entry.payload)
        for column_name, referenced_model in _get_referenced_models(model.__tablename__).items():
            if referenced_id := values.get(column_name):
                row_ids[referenced_model].add(referenced_id)
        if entry.handler.preload:
            payloads_by_preload[entry.handler.preload].append(entry.payload)
    for model, ids in row_ids.items():
        context.preload(model, ids)
    for preload, payloads in payloads_by_preload.items():
        preload(context, payloads)


def _apply_entry(context: WriteContext, entry: ValidEntry) -> Result:
    handler = entry.handler
    table_name = handler.model.__tablename__
    context.require_role(handler.roles)
    is_new_id_required = handler.op is Operation.INSERT and not handler.has_derived_id
    if is_new_id_required and context.find(handler.model, entry.row_id):
        raise RowExistsError(table=table_name, row_id=entry.row_id)
    context.row_ids[table_name].add(entry.row_id)
    conflict = handler.apply(context, entry.row_id, entry.payload)
    if conflict:
        return Result(entry.id, EntryStatus.CONFLICT, conflict.is_applied, conflict.error.to_dict())
    return Result(entry.id, EntryStatus.ACCEPTED, is_applied=True)


def _apply_entry_in_savepoint(context: WriteContext, entry: ValidEntry) -> Result:
    try:
        with context.open_savepoint():
            return _apply_entry(context, entry)
    except Exception as exception:
        if is_transient_error(exception):
            raise
        error = _convert_exception(entry, exception)
    if is_deferrable(context, error):
        return build_rejection(entry.id, EntryDeferredError(cause=error.code))
    if entry.handler.is_field_work and context.user.role in entry.handler.roles:
        _record_refusal(context, entry, error)
    return build_rejection(entry.id, error)


def _convert_exception(entry: ValidEntry, exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case IntegrityError(orig=DriverIntegrityError(diag=diagnostic)):
            return ConstraintViolationError(constraint=diagnostic.constraint_name)
        case DataError():
            return InvalidRequestError(fields={"payload": ["A value cannot be stored."]})
        case _:
            logger.error("Entry %s crashed its handler", entry.id, exc_info=exception)
            return InternalError()


def _find_intervention_id(entry: ValidEntry, error: ApiError) -> UUID | None:
    if entry.handler.model is Intervention:
        return entry.row_id
    values = error.details | vars(entry.payload)
    return UUID(str(values["intervention_id"])) if values.get("intervention_id") else None


def _record_refusal(context: WriteContext, entry: ValidEntry, error: ApiError) -> None:
    table_name = entry.handler.model.__tablename__
    item = AttentionItem(
        id=uuid4(),
        kind=AttentionKind.REFUSED_ENTRY,
        user_id=context.user.id,
        intervention_id=_find_intervention_id(entry, error),
        content={
            "table": table_name,
            "row_id": str(entry.row_id),
            "op": entry.handler.op,
            "payload": entry.payload.model_dump(mode="json", exclude_unset=True),
            "error": error.to_dict(),
        },
        created_at=context.now,
    )
    try:
        with context.open_savepoint():
            context.add(item)
    except DataError:
        logger.warning("Entry %s cannot be stored as an attention item", entry.id)

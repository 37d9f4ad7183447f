"""The steps that every import shares: read, validate all rows, then write in chunks."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from flask import current_app
from redis import RedisError
from sqlalchemy import func, select

from roundbook.config import get_settings
from roundbook.controllers.lookups import get_organisation
from roundbook.database.base import db
from roundbook.database.models import Organisation, User
from roundbook.domain.enums import OFFICE_ROLES, DateOrder
from roundbook.errors.attachments import FileTooLargeError
from roundbook.errors.imports import (
    AmbiguousDateOrderError,
    ImportInProgressError,
    MissingColumnError,
)
from roundbook.schemas.attachments import MAX_FILE_BYTES
from roundbook.schemas.imports import (
    ImportCellError,
    ImportColumn,
    ImportCounts,
    ImportField,
    ImportForm,
    ImportResponse,
)
from roundbook.spreadsheets.date_cells import detect_date_order
from roundbook.spreadsheets.reader import read_rows
from roundbook.spreadsheets.table import CellError, Field, Record, Table, find_table, parse_table
from roundbook.sync.context import WriteContext, open_write

# The organisation's lock is released between chunks, so technicians' pushes go on.
CHUNK_ROW_COUNT = 500
PREVIEW_ROW_COUNT = 50
MAX_REPORTED_ERROR_COUNT = 200
PROGRESS_LIFETIME_SECONDS = 600


class ImportPlan(Protocol):
    """Valid rows, matched to the organisation's stored rows."""

    records: list[Record]
    errors: list[CellError]
    counts: ImportCounts

    def write_records(self, context: WriteContext, records: list[Record]) -> None: ...


@dataclass(frozen=True)
class ImportKind:
    build_fields: Callable[[Organisation, DateOrder | None], list[Field]]
    build_plan: Callable[[Organisation, list[Record]], ImportPlan]
    date_field_names: Sequence[str] = ()


@contextmanager
def _hold_import_lock(org_id: UUID) -> Iterator[None]:
    """Two imports at once would each create the rows that neither found."""
    lock_key = func.hashtextextended(f"import:{org_id}", 0)
    with db.engine.begin() as connection:
        if not connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            raise ImportInProgressError()
        yield


def _get_progress_key(user: User, progress_id: UUID) -> str:
    return f"{get_settings().redis_prefix}import:{user.id}:{progress_id}"


def get_imported_count(user: User, progress_id: UUID) -> int:
    with suppress(RedisError):
        return int(current_app.extensions["redis"].get(_get_progress_key(user, progress_id)) or 0)
    return 0


def _write_plan(user: User, plan: ImportPlan, progress_id: UUID | None) -> None:
    for start in range(0, len(plan.records), CHUNK_ROW_COUNT):
        records = plan.records[start : start + CHUNK_ROW_COUNT]
        with open_write(user.org_id, user.id, is_bulk=True) as context:
            context.require_role(OFFICE_ROLES)
            plan.write_records(context, records)
        if progress_id:
            with suppress(RedisError):
                current_app.extensions["redis"].set(
                    _get_progress_key(user, progress_id),
                    start + len(records),
                    ex=PROGRESS_LIFETIME_SECONDS,
                )


def _describe_columns(table: Table) -> list[ImportColumn]:
    columns = []
    for index, title in enumerate(table.header.cells):
        rows = table.rows[:PREVIEW_ROW_COUNT]
        examples = (row.cells[index] for row in rows if index < len(row.cells))
        example = next((cell for cell in examples if cell != ""), "")
        columns.append(ImportColumn(title=str(title), example=str(example)))
    return columns


def _describe_error(table: Table, item: CellError) -> ImportCellError:
    return ImportCellError(
        row=item.row_number,
        column=item.field_name,
        column_index=table.mapping.get(item.field_name or ""),
        **item.error.to_dict(),
    )


def _is_blocking(item: CellError) -> bool:
    return isinstance(item.error, MissingColumnError | AmbiguousDateOrderError)


def run_import(
    user: User, kind: ImportKind, form: ImportForm, *, is_dry_run: bool
) -> ImportResponse:
    """Import nothing if a row is invalid, unless the form asks to skip such rows."""
    content = form.file.read()
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(size_bytes=len(content), max_size_bytes=MAX_FILE_BYTES)
    organisation = get_organisation(user.org_id)
    table = find_table(read_rows(content), kind.build_fields(organisation, None), form.mapping)
    date_cells = (cell for name in kind.date_field_names for cell in table.list_cells(name))
    date_order = form.date_order or detect_date_order(date_cells)
    fields = kind.build_fields(organisation, date_order)
    records, cell_errors = parse_table(table, fields)

    with _hold_import_lock(user.org_id):
        plan = kind.build_plan(organisation, records)
        errors = sorted(cell_errors + plan.errors, key=lambda item: item.row_number)
        blocking_errors = [item for item in errors if _is_blocking(item)]
        is_allowed = not blocking_errors and (form.skip_invalid_rows or not errors)
        if is_allowed and not is_dry_run:
            _write_plan(user, plan, form.progress_id)

    return ImportResponse(
        is_imported=is_allowed and not is_dry_run,
        columns=_describe_columns(table),
        fields=[ImportField(name=item.name, is_required=item.is_required) for item in fields],
        mapping=table.mapping,
        date_order=date_order,
        rows=[record.values for record in plan.records[:PREVIEW_ROW_COUNT]],
        errors=[
            _describe_error(table, item)
            for item in (blocking_errors or errors)[:MAX_REPORTED_ERROR_COUNT]
        ],
        row_count=len(table.rows),
        invalid_row_count=len(table.rows) - len(plan.records),
        is_blocked=bool(blocking_errors),
        counts=plan.counts,
    )

"""Defers entries after a restore from backup, while the rows that they need are being resent.

Devices resend independently, so an entry can arrive before a colleague's that originally preceded
it. A deferred entry's result is not stored, and its device sends it again.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from roundbook.database.base import SyncedRow, db
from roundbook.database.models import Tombstone
from roundbook.errors.base import ApiError, NotFoundError
from roundbook.sync.context import WriteContext

# Refusals that a colleague's resent entry can lift, by assigning work or advancing a status.
ORDER_DEPENDENT_CODES = frozenset(
    {
        "derived_id_mismatch",
        "follow_up_of_unfinished",
        "forbidden",
        "intervention_incomplete",
        "not_assigned",
        "notes_conflict",
        "order_transition",
        "stop_equipment_not_at_site",
        "stop_not_assigned",
        "technician_not_assignable",
    }
)


def _was_deleted(context: WriteContext, row_id: UUID) -> bool:
    statement = select(Tombstone.seq).where(
        Tombstone.row_id == row_id, Tombstone.org_id == context.org_id
    )
    return db.session.scalar(statement.limit(1)) is not None


def is_deferrable(context: WriteContext, error: ApiError) -> bool:
    if not context.is_recovering:
        return False
    if isinstance(error, NotFoundError):
        row_id = error.details["row_id"]
        return row_id is not None and not _was_deleted(context, UUID(row_id))
    return error.code in ORDER_DEPENDENT_CODES


def require_resent_rows(
    context: WriteContext, model: type[SyncedRow], row_ids: Iterable[UUID]
) -> None:
    """During a recovery, defer the entry until each of `row_ids` exists or was deleted.

    For handlers that otherwise tolerate a missing row.
    """
    if not context.is_recovering:
        return
    row_ids = list(row_ids)
    context.preload(model, row_ids)
    for row_id in row_ids:
        if context.find(model, row_id) is None and not _was_deleted(context, row_id):
            raise NotFoundError(table=model.__tablename__, row_id=row_id)

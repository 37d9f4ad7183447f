"""Reads single rows outside a write. Inside one, use `WriteContext.get`."""

from uuid import UUID

from roundbook.database.base import db
from roundbook.database.models import Organisation
from roundbook.errors.base import NotFoundError
from roundbook.sync.context import RowT


def get_row(model: type[RowT], org_id: UUID, row_id: UUID) -> RowT:
    row = db.session.get(model, (row_id, org_id))
    if row is None:
        raise NotFoundError(table=model.__tablename__, row_id=row_id)
    return row


def get_organisation(org_id: UUID) -> Organisation:
    return db.session.get_one(Organisation, (org_id, org_id))

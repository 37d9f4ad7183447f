"""Deletes a row unless other rows depend on it; such a row is retired instead."""

from typing import Any

from sqlalchemy import exists, select
from sqlalchemy.orm import InstrumentedAttribute

from roundbook.database.base import SyncedRow, db
from roundbook.errors.sites import RowInUseError
from roundbook.sync.context import WriteContext


def delete_unreferenced_row(
    context: WriteContext, row: SyncedRow, *referencing_columns: InstrumentedAttribute[Any]
) -> None:
    for column in referencing_columns:
        model = column.class_
        if db.session.scalar(
            select(exists().where(column == row.id, model.org_id == context.org_id))
        ):
            raise RowInUseError(
                table=row.__tablename__, row_id=row.id, referencing_table=model.__tablename__
            )
    context.delete(row)

"""Reads the invoices, collections and orders that a first sync leaves out."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_

from roundbook.database.base import db, is_in_ids
from roundbook.database.models import (
    Collection,
    CreditNote,
    Delivery,
    Intervention,
    Invoice,
    Organisation,
    PartOrder,
    Site,
    User,
)
from roundbook.domain.periods import get_period_bounds
from roundbook.errors.base import NotFoundError
from roundbook.schemas.invoices import InvoiceHistoryQuery
from roundbook.schemas.parts import OrderHistoryQuery
from roundbook.sync.changes import RowChange, read_changes
from roundbook.sync.visibility import filter_changes

PAGE_SIZE = 50


def _list_page_ids(
    model: type[Invoice | PartOrder],
    org_id: UUID,
    cursor: UUID | None,
    conditions: list[ColumnElement[bool]],
) -> Sequence[UUID]:
    """Return the ids that follow the row `cursor`, newest first."""
    statement = (
        select(model.id)
        .where(model.org_id == org_id, *conditions)
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(PAGE_SIZE)
    )
    if cursor:
        cursor_time = db.session.scalar(
            select(model.created_at).where(model.org_id == org_id, model.id == cursor)
        )
        if cursor_time is None:
            raise NotFoundError(table=model.__tablename__, row_id=cursor)
        statement = statement.where(tuple_(model.created_at, model.id) < (cursor_time, cursor))
    return db.session.scalars(statement).all()


def _build_page(user: User, changes: list[RowChange], row_ids: Sequence[UUID]) -> dict[str, Any]:
    return {
        "changes": filter_changes(user.role, changes),
        "next_cursor": row_ids[-1] if len(row_ids) == PAGE_SIZE else None,
    }


def _read_invoice_changes(org_id: UUID, invoice_ids: Sequence[UUID]) -> list[RowChange]:
    """A device computes an invoice's balance, so its collections and credit notes come with it."""
    intervention_ids = db.session.scalars(
        select(Invoice.intervention_id).where(
            Invoice.org_id == org_id, is_in_ids(Invoice.id, invoice_ids)
        )
    ).all()
    changes = read_changes(Intervention, org_id, is_in_ids(Intervention.id, intervention_ids))
    for model in (Invoice, CreditNote, Collection, Delivery):
        changes += read_changes(model, org_id, is_in_ids(model.intervention_id, intervention_ids))
    return changes


def get_invoice_history_page(user: User, query: InvoiceHistoryQuery) -> dict[str, Any]:
    site_name = select(Site.name).where(Site.id == Invoice.site_id, Site.org_id == Invoice.org_id)
    search_text = func.concat_ws(
        " ",
        Invoice.number,
        site_name.scalar_subquery(),
        Invoice.customer["name"].astext,
        Invoice.id,
    )
    conditions = [search_text.icontains(word, autoescape=True) for word in query.search.split()]
    if query.site_id:
        conditions.append(Invoice.site_id == query.site_id)
    if query.status:
        conditions.append(Invoice.status == query.status)
    invoice_ids = _list_page_ids(Invoice, user.org_id, query.cursor, conditions)
    return _build_page(user, _read_invoice_changes(user.org_id, invoice_ids), invoice_ids)


def get_order_history_page(user: User, query: OrderHistoryQuery) -> dict[str, Any]:
    conditions = [PartOrder.status == query.status] if query.status else []
    order_ids = _list_page_ids(PartOrder, user.org_id, query.cursor, conditions)
    changes = read_changes(PartOrder, user.org_id, is_in_ids(PartOrder.id, order_ids))
    return _build_page(user, changes, order_ids)


def get_daily_collections_page(user: User, day: date) -> dict[str, Any]:
    organisation = db.session.get_one(Organisation, (user.org_id, user.org_id))
    start, end = get_period_bounds(day, day, organisation.time_zone)
    invoice_ids = db.session.scalars(
        select(Collection.invoice_id).where(
            Collection.org_id == user.org_id,
            Collection.collected_at >= start,
            Collection.collected_at < end,
        )
    ).all()
    changes = _read_invoice_changes(user.org_id, invoice_ids)
    return {"changes": filter_changes(user.role, changes), "next_cursor": None}

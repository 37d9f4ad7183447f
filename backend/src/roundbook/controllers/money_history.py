"""Reads the invoices, collections and orders that a first sync leaves out."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from roundbook.controllers.lookups import get_organisation
from roundbook.controllers.paging import build_changes_page, read_id_page
from roundbook.database.base import db, is_in_ids
from roundbook.database.models import (
    Collection,
    CreditNote,
    Delivery,
    Intervention,
    Invoice,
    PartOrder,
    Site,
    User,
)
from roundbook.domain.periods import get_period_bounds
from roundbook.schemas.invoices import InvoiceHistoryQuery
from roundbook.schemas.parts import OrderHistoryQuery
from roundbook.sync.changes import RowChange, read_changes

PAGE_SIZE = 50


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
    invoice_ids, next_cursor = read_id_page(
        Invoice.created_at, user.org_id, *conditions, cursor=query.cursor, page_size=PAGE_SIZE
    )
    return build_changes_page(user, _read_invoice_changes(user.org_id, invoice_ids), next_cursor)


def get_order_history_page(user: User, query: OrderHistoryQuery) -> dict[str, Any]:
    conditions = [PartOrder.status == query.status] if query.status else []
    order_ids, next_cursor = read_id_page(
        PartOrder.created_at, user.org_id, *conditions, cursor=query.cursor, page_size=PAGE_SIZE
    )
    changes = read_changes(PartOrder, user.org_id, is_in_ids(PartOrder.id, order_ids))
    return build_changes_page(user, changes, next_cursor)


def get_daily_collections_page(user: User, day: date) -> dict[str, Any]:
    organisation = get_organisation(user.org_id)
    start, end = get_period_bounds(day, day, organisation.time_zone)
    invoice_ids = db.session.scalars(
        select(Collection.invoice_id).where(
            Collection.org_id == user.org_id,
            Collection.collected_at >= start,
            Collection.collected_at < end,
        )
    ).all()
    changes = _read_invoice_changes(user.org_id, invoice_ids)
    return build_changes_page(user, changes, next_cursor=None)

"""Conditions that select the rows of a table that one user's pull carries.

They use the bind parameters `org_id`, `user_id` and `history_start`.
"""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Date,
    DateTime,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    or_,
    select,
    true,
    union,
)

from roundbook.database.base import ORG_ID, db
from roundbook.database.models import (
    Attachment,
    AttentionItem,
    Collection,
    CreditNote,
    Defect,
    Delivery,
    Intervention,
    Invoice,
    PartOrder,
    Report,
    Round,
    RoundStop,
)
from roundbook.domain.enums import InvoiceStatus, OrderStatus, RoundStatus, SendState
from roundbook.sync.tables import Reach, SyncedTable

USER_ID: BindParameter[UUID] = bindparam("user_id", type_=Uuid)
HISTORY_START: BindParameter[datetime] = bindparam("history_start", type_=DateTime(timezone=True))

UNPAID_STATUSES = (InvoiceStatus.ISSUED, InvoiceStatus.PARTLY_PAID)
OPEN_ORDER_STATUSES = (OrderStatus.DRAFT, OrderStatus.SUBMITTED, OrderStatus.APPROVED)


def _select_own_interventions() -> Select[UUID]:
    is_on_own_round = (
        select(RoundStop.id)
        .join(Round, and_(Round.id == RoundStop.round_id, Round.org_id == RoundStop.org_id))
        .where(RoundStop.intervention_id == Intervention.id, any_(Round.technician_ids) == USER_ID)
        .exists()
    )
    return select(Intervention.id).where(
        Intervention.org_id == ORG_ID,
        or_(any_(Intervention.creator_ids) == USER_ID, is_on_own_round),
    )


def _select_current_interventions() -> CompoundSelect[Any]:
    """The unfinished, the recently finished, and those with an unpaid invoice or failed mail."""
    return union(
        select(Intervention.id).where(
            Intervention.org_id == ORG_ID,
            or_(Intervention.closed_at.is_(None), Intervention.closed_at >= HISTORY_START),
        ),
        select(Invoice.intervention_id).where(
            Invoice.org_id == ORG_ID, Invoice.status.in_(UNPAID_STATUSES)
        ),
        select(Collection.intervention_id).where(
            Collection.org_id == ORG_ID, Collection.collected_at >= HISTORY_START
        ),
        select(Delivery.intervention_id).where(
            Delivery.org_id == ORG_ID,
            Delivery.send_state != SendState.SENT,
            Delivery.dismissed_at.is_(None),
        ),
    )


def _is_in_result(
    column: SQLColumnExpression[Any], statement: Select[UUID] | CompoundSelect[Any]
) -> ColumnElement[bool]:
    """Unlike `IN`, this makes the planner probe the index of `column` instead of the history."""
    return column == any_(func.array(statement.scalar_subquery()))


def _build_history_conditions() -> dict[str, ColumnElement[bool]]:
    current_interventions = _select_current_interventions()
    is_current_round = or_(
        Round.date >= cast(HISTORY_START, Date), Round.status != RoundStatus.DONE
    )
    current_rounds = select(Round.id).where(Round.org_id == ORG_ID, is_current_round)
    return {
        "defects": or_(Defect.resolved_at.is_(None), Defect.resolved_at >= HISTORY_START),
        "rounds": is_current_round,
        "round_stops": _is_in_result(RoundStop.round_id, current_rounds),
        "interventions": _is_in_result(Intervention.id, current_interventions),
        "reports": _is_in_result(Report.intervention_id, current_interventions),
        "deliveries": _is_in_result(Delivery.intervention_id, current_interventions),
        "invoices": _is_in_result(Invoice.intervention_id, current_interventions),
        "credit_notes": _is_in_result(CreditNote.intervention_id, current_interventions),
        "collections": _is_in_result(Collection.intervention_id, current_interventions),
        "part_orders": or_(
            PartOrder.status.in_(OPEN_ORDER_STATUSES), PartOrder.created_at >= HISTORY_START
        ),
        "attention_items": or_(
            AttentionItem.settled_at.is_(None), AttentionItem.settled_at >= HISTORY_START
        ),
    }


@cache
def build_first_sync_condition(table: SyncedTable) -> ColumnElement[bool]:
    """Select the table's rows without old history, and the details of the user's open work."""
    if table.reach is Reach.ORGANISATION:
        return _build_history_conditions().get(table.name, true())
    intervention_id = db.metadata.tables[table.name].c.intervention_id
    open_interventions = _select_own_interventions().where(Intervention.closed_at.is_(None))
    is_open_work = _is_in_result(intervention_id, open_interventions)
    return is_open_work | intervention_id.is_(None) if table.model is Attachment else is_open_work


def build_feed_conditions(table: SyncedTable) -> list[ColumnElement[bool]]:
    """Return disjoint conditions, each of which an index can serve; the scope is their union."""
    if table.reach is Reach.ORGANISATION:
        return [true()]
    intervention_id = db.metadata.tables[table.name].c.intervention_id
    is_own_work = intervention_id.in_(_select_own_interventions())
    return [is_own_work, intervention_id.is_(None)] if table.model is Attachment else [is_own_work]

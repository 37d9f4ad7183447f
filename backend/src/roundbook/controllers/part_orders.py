"""Orders of parts: draft, submitted, approved, delivered; or cancelled before approval."""

from uuid import UUID

from roundbook.controllers.intervention_access import get_assigned_intervention
from roundbook.database.models import Part, PartLine, PartOrder, Site
from roundbook.domain.enums import OFFICE_ROLES, OPERATIONS_ROLES, Operation, OrderStatus
from roundbook.errors.parts import (
    OrderNotDraftError,
    OrderOwnerError,
    OrderTransitionError,
    PartAlreadyOrderedError,
)
from roundbook.schemas.parts import OrderLine, PartOrderCreate, PartOrderUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def _list_part_lines(context: WriteContext, order: PartOrder) -> list[PartLine]:
    if order.intervention_id is None:
        return []
    return context.query(PartLine, PartLine.intervention_id == order.intervention_id)


def _link_part_lines(context: WriteContext, order: PartOrder, part_line_ids: set[UUID]) -> None:
    """Point exactly `part_line_ids` at `order`. Two technicians cannot order one line twice."""
    for part_line in _list_part_lines(context, order):
        if part_line.id not in part_line_ids:
            if part_line.order_id == order.id:
                part_line.order_id = None
        elif part_line.order_id in (None, order.id):
            part_line.order_id = order.id
        else:
            raise PartAlreadyOrderedError(
                part_line_id=part_line.id, name=part_line.name, order_id=part_line.order_id
            )


def _set_lines(context: WriteContext, order: PartOrder, lines: list[OrderLine]) -> None:
    context.preload(Part, (line.part_id for line in lines))
    for line in lines:
        context.get(Part, line.part_id)
    order.lines = [line.model_dump(mode="json") for line in lines]
    order.total_minor = sum(line.qty * line.unit_price_minor for line in lines)
    _link_part_lines(context, order, {line.part_line_id for line in lines if line.part_line_id})


def _set_site(context: WriteContext, order: PartOrder, site_id: UUID | None) -> None:
    if order.intervention_id:
        order.site_id = get_assigned_intervention(context, order.intervention_id).site_id
    else:
        order.site_id = context.get(Site, site_id).id if site_id else None


def _reduce_stock(context: WriteContext, order: PartOrder) -> None:
    context.preload(Part, (UUID(line["part_id"]) for line in order.lines))
    for line in order.lines:
        part = context.get(Part, UUID(line["part_id"]))
        if part.stock is not None:
            part.stock -= line["qty"]


def _change_status(context: WriteContext, order: PartOrder, status: OrderStatus) -> None:
    match order.status, status:
        case OrderStatus.DRAFT, OrderStatus.SUBMITTED:
            pass
        case OrderStatus.DRAFT | OrderStatus.SUBMITTED, OrderStatus.CANCELLED:
            _link_part_lines(context, order, set())
        case OrderStatus.SUBMITTED, OrderStatus.APPROVED:
            context.require_role(OFFICE_ROLES)
        case OrderStatus.APPROVED, OrderStatus.DELIVERED:
            context.require_role(OFFICE_ROLES)
            _reduce_stock(context, order)
        case _:
            raise OrderTransitionError(status=order.status, requested_status=status)
    order.status = status


def create_order(context: WriteContext, row_id: UUID, payload: PartOrderCreate) -> None:
    order = PartOrder(
        id=row_id,
        intervention_id=payload.intervention_id,
        status=payload.status,
        note=payload.note,
        created_by=context.user.id,
        created_at=context.clamp_timestamp(payload.created_at),
        updated_at=context.now,
    )
    _set_site(context, order, payload.site_id)
    _set_lines(context, order, payload.lines)
    context.add(order)


def update_order(context: WriteContext, row_id: UUID, payload: PartOrderUpdate) -> None:
    """Repeating the current status is accepted, so a delivery reduces the stock only once."""
    order = context.get(PartOrder, row_id)
    if order.created_by != context.user.id and context.user.role not in OFFICE_ROLES:
        raise OrderOwnerError(order_id=order.id)

    field_names = payload.model_fields_set
    if field_names - {"status"} and order.status is not OrderStatus.DRAFT:
        raise OrderNotDraftError(status=order.status)
    if "site_id" in field_names:
        _set_site(context, order, payload.site_id)
    if "lines" in field_names:
        _set_lines(context, order, payload.lines)
    if "note" in field_names:
        order.note = payload.note
    if "status" in field_names and payload.status is not order.status:
        _change_status(context, order, payload.status)
    order.updated_at = context.now


ENTRY_HANDLERS = (
    EntryHandler(
        PartOrder,
        Operation.INSERT,
        PartOrderCreate,
        create_order,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
    EntryHandler(PartOrder, Operation.UPDATE, PartOrderUpdate, update_order, OPERATIONS_ROLES),
)

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from roundbook.domain.enums import OrderStatus
from roundbook.schemas.common import (
    OMITTED,
    Day,
    MinorUnits,
    Name,
    RequestModel,
    ShortText,
    Timestamp,
)
from roundbook.schemas.report_content import Quantity

MAX_STOCK = 1_000_000
MAX_ORDER_LINE_COUNT = 500

# Negative after more was delivered than the catalogue counted.
Stock = Annotated[int, Field(ge=-MAX_STOCK, le=MAX_STOCK)]


class PartCreate(RequestModel):
    code: Name
    name: Name
    unit_price_minor: MinorUnits
    stock: Stock | None = None


class PartUpdate(RequestModel):
    code: Name = OMITTED
    name: Name = OMITTED
    unit_price_minor: MinorUnits = OMITTED
    stock: Stock | None = None
    retired_on: Day | None = None


class PricedPart(RequestModel):
    """A quantity of a part, with the code, name and price that the device showed."""

    part_id: UUID
    code: ShortText
    name: ShortText
    qty: Quantity
    unit_price_minor: MinorUnits


class PartLineCreate(PricedPart):
    intervention_id: UUID
    is_billable: bool = True
    created_at: Timestamp


class PartLineUpdate(RequestModel):
    qty: Quantity = OMITTED
    is_billable: bool = OMITTED


class OrderLine(PricedPart):
    part_line_id: UUID | None = None


OrderLines = Annotated[list[OrderLine], Field(min_length=1, max_length=MAX_ORDER_LINE_COUNT)]


class PartOrderCreate(RequestModel):
    intervention_id: UUID | None = None
    site_id: UUID | None = Field(default=None, description="Ignored with an `intervention_id`.")
    lines: OrderLines
    status: Literal[OrderStatus.DRAFT, OrderStatus.SUBMITTED]
    note: ShortText | None = None
    created_at: Timestamp


class PartOrderUpdate(RequestModel):
    """Only `status` can change once the order is submitted."""

    status: OrderStatus = OMITTED
    site_id: UUID | None = None
    lines: OrderLines = OMITTED
    note: ShortText | None = None


class OrderHistoryQuery(RequestModel):
    status: OrderStatus | None = None
    cursor: UUID | None = Field(default=None, description="`next_cursor` of the previous page.")

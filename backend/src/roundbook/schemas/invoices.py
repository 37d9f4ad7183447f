from datetime import timedelta
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from roundbook.domain.enums import InvoiceStatus, PaymentMethod
from roundbook.schemas.common import MAX_MINOR_UNITS, Day, RequestModel, ShortText, Timestamp
from roundbook.schemas.report_content import MAX_ROW_COUNT, MinuteCount, Quantity

MAX_EXPORT_DAY_COUNT = 366

PositiveMinorUnits = Annotated[int, Field(gt=0, le=MAX_MINOR_UNITS)]
Reason = Annotated[ShortText, StringConstraints(min_length=1)]


class CollectionCreate(RequestModel):
    invoice_id: UUID
    intervention_id: UUID | None = Field(
        default=None, description="Links a refused collection to its visit under Needs attention."
    )
    amount_minor: PositiveMinorUnits
    method: PaymentMethod
    reference: ShortText | None = None
    collected_at: Timestamp


class CollectionReversal(RequestModel):
    reversal_reason: Reason


class CreditedLine(RequestModel):
    id: UUID = Field(description="The id of the invoice's line.")
    qty: Quantity


class CreditNoteCreate(RequestModel):
    """Quantities and minutes are positive here; the stored credit note negates them."""

    invoice_id: UUID
    reason: Reason
    lines: list[CreditedLine] = Field(default=[], max_length=MAX_ROW_COUNT)
    labour_minutes: MinuteCount = 0


class InvoiceHistoryQuery(RequestModel):
    site_id: UUID | None = None
    status: InvoiceStatus | None = None
    search: ShortText = Field(
        default="", description="Each word must occur in the number, site, customer or id."
    )
    cursor: UUID | None = Field(default=None, description="`next_cursor` of the previous page.")


class DailyCollectionsQuery(RequestModel):
    date: Day = Field(description="A date in the organisation's time zone.")


class AccountingExportQuery(RequestModel):
    from_date: Day = Field(alias="from")
    to_date: Day = Field(alias="to")
    format: Literal["xlsx", "csv"] = "xlsx"
    table: Literal["invoices", "collections"] = Field(
        default="invoices", description="The table of a CSV file; an XLSX file holds both."
    )

    @model_validator(mode="after")
    def check_period(self) -> Self:
        if not timedelta() <= self.to_date - self.from_date < timedelta(days=MAX_EXPORT_DAY_COUNT):
            raise ValueError(f"from and to must span 1 to {MAX_EXPORT_DAY_COUNT} days.")
        return self

from uuid import UUID

from pydantic import Field

from roundbook.schemas.common import RequestModel, ShortText
from roundbook.schemas.invoices import PositiveMinorUnits
from roundbook.schemas.report_content import MAX_ROW_COUNT


class RecordedCollection(RequestModel):
    invoice_id: UUID
    amount_minor: PositiveMinorUnits


class AttentionSettlement(RequestModel):
    settlement_note: ShortText | None = None
    related_item_ids: list[UUID] = Field(
        default=[], max_length=MAX_ROW_COUNT, description="Further items to settle with this one."
    )
    collection: RecordedCollection | None = Field(
        default=None, description="Records a refused collection, or a part of it."
    )
    follow_up_id: UUID | None = Field(
        default=None, description="The id of a new intervention that takes the unbilled work."
    )

from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from roundbook.domain.enums import Language
from roundbook.schemas.attachments import AttachmentMetadata
from roundbook.schemas.common import Name, RequestModel, ShortText, Timestamp
from roundbook.schemas.deliveries import MAX_RECIPIENT_COUNT, PdfMetadata
from roundbook.schemas.report_content import SignedBilling, SignedContent


class ReportDelivery(RequestModel):
    id: UUID
    recipients: list[ShortText] = Field(
        min_length=1,
        max_length=MAX_RECIPIENT_COUNT,
        description="A malformed address fails the delivery, not the signing.",
    )
    language: Language


class ReportCreate(RequestModel):
    """The signing of an intervention."""

    intervention_id: UUID
    signer_name: Name
    signed_at: Timestamp
    absence_reason: Annotated[ShortText, StringConstraints(min_length=1)] | None = Field(
        default=None, description="Set if the technician signed in the customer's absence."
    )
    content: SignedContent
    billing: SignedBilling | None = Field(default=None, description="Null if not billable.")
    signature: AttachmentMetadata
    pdf: PdfMetadata
    delivery: ReportDelivery | None = None


class ReportHistoryQuery(RequestModel):
    site_id: UUID | None = None
    search: ShortText = Field(
        default="", description="Each word must occur in the site's or signer's name, or the id."
    )
    cursor: UUID | None = Field(default=None, description="`next_cursor` of the previous page.")

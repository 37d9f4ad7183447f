from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, TypeAdapter, model_validator

from roundbook.domain.enums import DocumentType, Language
from roundbook.schemas.attachments import AttachmentMetadata
from roundbook.schemas.common import Email, RequestModel, Timestamp

MAX_RECIPIENT_COUNT = 10


def remove_duplicates(addresses: list[str]) -> list[str]:
    return list(dict.fromkeys(addresses))


Recipients = Annotated[
    list[Email],
    Field(min_length=1, max_length=MAX_RECIPIENT_COUNT),
    AfterValidator(remove_duplicates),
]
RECIPIENTS_ADAPTER = TypeAdapter(Recipients)


class PdfMetadata(AttachmentMetadata):
    mime_type: Literal["application/pdf"]


class DeliveryCreate(RequestModel):
    """Sends the stored PDF `attachment_id`, or the new `pdf`. A report has only its signed PDF."""

    document_type: DocumentType
    document_id: UUID
    recipients: Recipients
    language: Language
    attachment_id: UUID | None = None
    pdf: PdfMetadata | None = None

    @model_validator(mode="after")
    def check_pdf_source(self) -> Self:
        if (self.attachment_id is None) == (self.pdf is None):
            raise ValueError("Exactly one of attachment_id and pdf is required.")
        if self.pdf and self.document_type is DocumentType.REPORT:
            raise ValueError("pdf is not allowed for document_type report.")
        return self


class DeliveryUpdate(RequestModel):
    dismissed_at: Timestamp

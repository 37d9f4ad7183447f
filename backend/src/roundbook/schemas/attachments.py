from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import BaseModel, ConfigDict, Field

from roundbook.domain.enums import AttachmentKind
from roundbook.schemas.common import RequestModel, Sha256, ShortText

MAX_FILE_BYTES = 25 * 1024 * 1024

PixelCount = Annotated[int, Field(gt=0, le=100_000)]


class FileFields(RequestModel):
    kind: AttachmentKind
    file_name: ShortText
    mime_type: str = Field(pattern=r"^[A-Za-z0-9.+_-]{1,127}/[A-Za-z0-9.+_-]{1,127}$")
    size_bytes: int = Field(ge=0, le=MAX_FILE_BYTES)
    sha256: Sha256
    width: PixelCount | None = None
    height: PixelCount | None = None
    duration_ms: Annotated[int, Field(ge=0, le=86_400_000)] | None = None


class AttachmentMetadata(FileFields):
    """A file embedded in another action's payload."""

    id: UUID


class AttachmentCreate(FileFields):
    owner_table: Literal["interventions", "inspections", "defects"]
    owner_id: UUID


class AttachmentUpload(RequestModel):
    model_config = ConfigDict(arbitrary_types_allowed=True)

    id: UUID
    sha256: Sha256
    file: UploadFile


class AttachmentUploaded(BaseModel):
    id: UUID

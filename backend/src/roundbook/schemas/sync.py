from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, SkipValidation

from roundbook.domain.enums import EntryStatus, Operation
from roundbook.schemas.common import ErrorResponse, RequestModel, Timestamp

MAX_ENTRY_COUNT = 500


class OutboxEntry(RequestModel):
    """`payload` follows the schema that `x-entry-payloads` lists for `table` and `op`."""

    id: UUID
    table: str = Field(pattern=r"^[a-z_]{1,63}$")
    row_id: UUID
    op: Operation
    payload: dict[str, Any] | None = None
    created_at: Timestamp


class PushRequest(RequestModel):
    epoch: UUID | None = Field(
        default=None, description="If it is not the server's, nothing is applied: 409."
    )
    is_recovering: bool = Field(
        default=False,
        description="True for a day after the epoch changed. An entry that may depend on another "
        "device's resent work then gets the error `entry_deferred`, which is not stored.",
    )
    # Validated one by one, so that a malformed entry is rejected alone.
    entries: list[SkipValidation[OutboxEntry]] = Field(
        json_schema_extra={"maxItems": MAX_ENTRY_COUNT}
    )


class PullQuery(RequestModel):
    since: Annotated[str, Field(max_length=200)] | None = None


class Change(BaseModel):
    table: str
    row_id: UUID
    seq: int
    payload: dict[str, Any] | None = Field(description="The whole row, or null if it is deleted.")


class EntryResult(BaseModel):
    id: str | None
    status: EntryStatus
    is_applied: bool
    error: ErrorResponse | None


class ChangesResponse(BaseModel):
    changes: list[Change]


class HistoryPageResponse(ChangesResponse):
    next_cursor: str | None


class PushResponse(ChangesResponse):
    results: list[EntryResult]
    epoch: UUID
    server_time: datetime


class PullResponse(ChangesResponse):
    cursor: str
    has_more: bool
    epoch: UUID
    server_time: datetime


class HealthResponse(BaseModel):
    status: Literal["ok"]

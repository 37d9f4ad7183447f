from uuid import UUID

from pydantic import Field

from roundbook.schemas.common import RequestModel


class HistoryQuery(RequestModel):
    cursor: UUID | None = Field(None, description="The `next_cursor` of the previous page.")

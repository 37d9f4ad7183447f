from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from roundbook.schemas.common import Name, RequestModel


class PasskeyOptions(BaseModel):
    """`options` is WebAuthn's JSON form of the creation or request options."""

    challenge_id: UUID
    options: dict[str, Any]


class PasskeyResponse(RequestModel):
    """`credential` is WebAuthn's JSON form of the authenticator's response."""

    challenge_id: UUID
    credential: dict[str, Any]


class PasskeyCreate(PasskeyResponse):
    name: Name


class PasskeySummary(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None


class PasskeyList(BaseModel):
    passkeys: list[PasskeySummary]

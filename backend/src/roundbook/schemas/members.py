from uuid import UUID

from pydantic import BaseModel

from roundbook.domain.enums import Language, Role
from roundbook.schemas.common import OMITTED, Email, Name, RequestModel
from roundbook.schemas.sync import ChangesResponse


class UserUpdate(RequestModel):
    name: Name = OMITTED
    language: Language = OMITTED
    is_digest_enabled: bool = OMITTED
    role: Role = OMITTED
    active: bool = OMITTED


class UserRow(BaseModel):
    id: UUID
    name: str
    email: str
    role: Role
    active: bool
    language: Language
    is_digest_enabled: bool


class InvitationCreate(RequestModel):
    email: Email
    name: Name
    role: Role


class InvitationCreated(ChangesResponse):
    id: UUID


class ReceivedInvitation(BaseModel):
    """What the invited person sees. The inviter's address is verified; the names are not."""

    id: UUID
    role: Role
    organisation_name: str
    inviter_name: str
    inviter_email: str

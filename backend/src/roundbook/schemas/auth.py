from pydantic import BaseModel, Field

from roundbook.schemas.common import Email, RequestModel
from roundbook.schemas.members import ReceivedInvitation, UserRow
from roundbook.schemas.organisations import OrganisationRow


class CodeRequest(RequestModel):
    email: Email


class CodeIssued(BaseModel):
    retry_after_seconds: int


class SessionCreate(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionResponse(BaseModel):
    """`user` and `organisation` are null until the address creates or joins an organisation."""

    token: str
    email: str
    user: UserRow | None
    organisation: OrganisationRow | None
    invitations: list[ReceivedInvitation]

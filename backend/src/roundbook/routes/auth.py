from apiflask import APIBlueprint, EmptySchema
from flask import Response, request

from roundbook.controllers.accounts import describe_session, start_session
from roundbook.controllers.sessions import revoke_session
from roundbook.controllers.sign_in_codes import RESEND_INTERVAL, consume_code, issue_code
from roundbook.rate_limits import limiter
from roundbook.routes.guards import get_identity, require_session
from roundbook.routes.language import get_request_language
from roundbook.schemas.auth import CodeIssued, CodeRequest, SessionCreate, SessionResponse

# A whole office may sign in from one IP address.
CLIENT_RATE_LIMIT = "60/minute;300/hour"
# Together with the attempts per code, this bounds the guesses against one address.
ADDRESS_RATE_LIMIT = "10/hour;30/day"

blueprint = APIBlueprint("auth", __name__)


def get_request_email() -> str:
    """Return the normalised address of a request body that has passed validation."""
    return CodeRequest.model_validate(request.json).email


def is_successful(response: Response) -> bool:
    return response.status_code < 400


def describe_current_session() -> SessionResponse:
    identity = get_identity()
    return describe_session(identity.token, identity.email)


@blueprint.post("/auth/codes")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(CodeIssued, status_code=202)
@limiter.limit(CLIENT_RATE_LIMIT)
@limiter.limit(ADDRESS_RATE_LIMIT, key_func=get_request_email, deduct_when=is_successful)
def request_code(body: CodeRequest) -> CodeIssued:
    """Mail a sign-in code. The response is the same for known and unknown addresses."""
    issue_code(body.email, get_request_language())
    return CodeIssued(retry_after_seconds=RESEND_INTERVAL.seconds)


@blueprint.post("/auth/sessions")
@blueprint.input(SessionCreate, arg_name="body")
@blueprint.output(SessionResponse)
@limiter.limit(CLIENT_RATE_LIMIT)
def sign_in_with_code(body: SessionCreate) -> SessionResponse:
    """Exchange a sign-in code for a session token."""
    consume_code(body.email, body.code)
    return start_session(body.email)


@blueprint.get("/auth/sessions/current")
@require_session
@blueprint.output(SessionResponse)
def get_session() -> SessionResponse:
    """Return the session's user and organisation, or its pending invitations."""
    return describe_current_session()


@blueprint.delete("/auth/sessions/current")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """Revoke the session and close its sockets."""
    revoke_session(get_identity().session_id)
    return ""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify

from roundbook.controllers import invitations
from roundbook.domain.enums import ADMIN_ROLES
from roundbook.rate_limits import limiter
from roundbook.routes.auth import describe_current_session, get_request_email, is_successful
from roundbook.routes.guards import get_current_user, get_identity, require_member, require_session
from roundbook.routes.language import get_request_language
from roundbook.schemas.auth import SessionResponse
from roundbook.schemas.members import InvitationCreate, InvitationCreated
from roundbook.schemas.sync import ChangesResponse

# Anyone can create an organisation, so these limits keep invitations from being used for spam.
ORGANISATION_RATE_LIMIT = "200/day"
RECIPIENT_RATE_LIMIT = "5/day"

blueprint = APIBlueprint("invitations", __name__)


def get_organisation_key() -> str:
    return str(get_current_user().org_id)


def get_recipient_key() -> str:
    return f"{get_organisation_key()}:{get_request_email()}"


@blueprint.post("/invitations")
@require_member(ADMIN_ROLES)
@blueprint.input(InvitationCreate, arg_name="body")
@blueprint.output(InvitationCreated, status_code=201)
@limiter.limit(ORGANISATION_RATE_LIMIT, key_func=get_organisation_key, deduct_when=is_successful)
@limiter.limit(RECIPIENT_RATE_LIMIT, key_func=get_recipient_key, deduct_when=is_successful)
def create_invitation(body: InvitationCreate) -> Response:
    """Invite an address by mail, or update and resend its pending invitation."""
    invitation_id, changes = invitations.create_invitation(get_current_user(), body)
    response = jsonify(id=invitation_id, changes=changes)
    response.status_code = 201
    return response


@blueprint.post("/invitations/<uuid:invitation_id>/revoke")
@require_member(ADMIN_ROLES)
@blueprint.output(ChangesResponse)
def revoke_invitation(invitation_id: UUID) -> Response:
    """Withdraw a pending invitation."""
    return jsonify(changes=invitations.revoke_invitation(get_current_user(), invitation_id))


@blueprint.post("/invitations/<uuid:invitation_id>/accept")
@require_session
@blueprint.output(SessionResponse)
def accept_invitation(invitation_id: UUID) -> SessionResponse:
    """Join the organisation that invited the session's address."""
    invitations.accept_invitation(get_identity().email, invitation_id, get_request_language())
    return describe_current_session()


@blueprint.post("/invitations/<uuid:invitation_id>/decline")
@require_session
@blueprint.output(SessionResponse)
def decline_invitation(invitation_id: UUID) -> SessionResponse:
    """Decline an invitation of the session's address."""
    invitations.decline_invitation(get_identity().email, invitation_id)
    return describe_current_session()

"""Invitations. An address joins an organisation only by accepting one."""

from uuid import UUID, uuid4

from sqlalchemy import Select, select

from roundbook.controllers.members import add_member
from roundbook.database.base import db
from roundbook.database.models import Invitation, Organisation, User
from roundbook.domain.enums import ADMIN_ROLES, InvitationStatus, Language
from roundbook.errors.accounts import AlreadyMemberError, InvitationNotPendingError
from roundbook.errors.base import NotFoundError
from roundbook.schemas.members import InvitationCreate, ReceivedInvitation
from roundbook.sync.context import WriteContext, open_write
from roundbook.sync.visibility import WireChange, filter_changes
from roundbook.task_queue import enqueue_task_or_raise


def select_pending_invitations() -> Select[Invitation, Organisation, User]:
    """Select each pending invitation with its organisation and inviter."""
    return (
        select(Invitation, Organisation, User)
        .join(Organisation, Organisation.id == Invitation.org_id)
        .join(User, (User.id == Invitation.invited_by) & (User.org_id == Invitation.org_id))
        .where(Invitation.status == InvitationStatus.PENDING)
    )


def list_received_invitations(email: str) -> list[ReceivedInvitation]:
    statement = select_pending_invitations().where(Invitation.email == email)
    rows = db.session.execute(statement.order_by(Invitation.created_at.desc()))
    return [
        ReceivedInvitation(
            id=invitation.id,
            role=invitation.role,
            organisation_name=organisation.name,
            inviter_name=inviter.name,
            inviter_email=inviter.email,
        )
        for invitation, organisation, inviter in rows
    ]


def create_invitation(admin: User, body: InvitationCreate) -> tuple[UUID, list[WireChange]]:
    """Invite an address, or update and resend its pending invitation.

    The result is the same for a member of another organisation, so that this stays unknown.
    """
    with open_write(admin.org_id, admin.id) as context:
        context.require_role(ADMIN_ROLES)
        if members := context.query(User, User.email == body.email):
            raise AlreadyMemberError(name=members[0].name)
        values = body.model_dump() | {"invited_by": admin.id, "created_at": context.now}
        is_pending = Invitation.status == InvitationStatus.PENDING
        if pending := context.query(Invitation, Invitation.email == body.email, is_pending):
            [invitation] = pending
            context.update(invitation, values)
        else:
            invitation = Invitation(id=uuid4(), status=InvitationStatus.PENDING, **values)
            context.add(invitation)
    # If this raises, the invitation stays pending and repeating the request mails it.
    enqueue_task_or_raise("send_invitation", str(invitation.id))
    return invitation.id, filter_changes(admin.role, context.changes)


def _close_invitation(context: WriteContext, invitation_id: UUID, status: InvitationStatus) -> bool:
    """Move a pending invitation to `status`. Return false for a repeat, which changes nothing."""
    invitation = context.get(Invitation, invitation_id)
    if invitation.status is status:
        return False
    if invitation.status is not InvitationStatus.PENDING:
        raise InvitationNotPendingError(invitation_id=invitation_id, status=invitation.status)
    invitation.status = status
    return True


def _get_received_invitation(email: str, invitation_id: UUID) -> Invitation:
    statement = select(Invitation).where(Invitation.id == invitation_id, Invitation.email == email)
    invitation = db.session.scalar(statement)
    if invitation is None:
        raise NotFoundError(table="invitations", row_id=invitation_id)
    return invitation


def accept_invitation(email: str, invitation_id: UUID, language: Language) -> None:
    invitation = _get_received_invitation(email, invitation_id)
    with open_write(invitation.org_id) as context:
        if _close_invitation(context, invitation_id, InvitationStatus.ACCEPTED):
            add_member(
                context, email=email, name=invitation.name, role=invitation.role, language=language
            )


def decline_invitation(email: str, invitation_id: UUID) -> None:
    with open_write(_get_received_invitation(email, invitation_id).org_id) as context:
        _close_invitation(context, invitation_id, InvitationStatus.DECLINED)


def revoke_invitation(admin: User, invitation_id: UUID) -> list[WireChange]:
    with open_write(admin.org_id, admin.id) as context:
        context.require_role(ADMIN_ROLES)
        _close_invitation(context, invitation_id, InvitationStatus.REVOKED)
    return filter_changes(admin.role, context.changes)

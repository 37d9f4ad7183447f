"""Members: joining an organisation, profiles, roles and deactivation."""

from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from roundbook.database.base import db
from roundbook.database.models import AuthSession, User
from roundbook.domain.enums import ADMIN_ROLES, ALL_ROLES, Language, Operation, Role
from roundbook.errors.accounts import AlreadyInOrganisationError, LastAdminError
from roundbook.errors.base import ForbiddenError
from roundbook.schemas.members import UserUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler
from roundbook.sync.publisher import request_socket_revalidation

PROFILE_FIELDS = {"name", "language", "is_digest_enabled"}
ACCESS_FIELDS = {"role", "active"}


def add_member(
    context: WriteContext, *, email: str, name: str, role: Role, language: Language
) -> None:
    """The unique index keeps an address in one organisation; the lock covers only this one."""
    context.add(User(id=uuid4(), email=email, name=name, role=role, language=language))
    try:
        context.unit_of_work.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise AlreadyInOrganisationError() from None
        raise


def _has_active_admin(context: WriteContext) -> bool:
    admins = User.select_in_organisation(context.org_id).where(User.role == Role.ADMIN, User.active)
    return db.session.scalar(admins.limit(1)) is not None


def update_user(context: WriteContext, row_id: UUID, payload: UserUpdate) -> None:
    user = context.get(User, row_id)
    values = payload.get_set_fields()
    is_access_change = bool(values.keys() & ACCESS_FIELDS)
    if values.keys() & PROFILE_FIELDS and user.id != context.user.id:
        raise ForbiddenError(role=context.user.role)
    if is_access_change:
        context.require_role(ADMIN_ROLES)

    if values.get("role", user.role) != user.role:
        user.role_change_count += 1
    context.update(user, values)

    if is_access_change:
        if not _has_active_admin(context):
            raise LastAdminError(user_id=user.id)
        if not user.active:
            # Otherwise reactivation would also restore the token on a lost phone.
            db.session.execute(delete(AuthSession).where(AuthSession.email == user.email))
        context.after_commit(request_socket_revalidation)


ENTRY_HANDLERS = (EntryHandler(User, Operation.UPDATE, UserUpdate, update_user, ALL_ROLES),)

"""The callers of the access matrix, and the columns of the role table as sets of them."""

from enum import StrEnum, auto

from roundbook.database.models import User
from roundbook.domain.enums import Role
from tests.support.accounts import create_newcomer_client, create_unique_email
from tests.support.client import ApiClient
from tests.support.organisation import Organisation


class Actor(StrEnum):
    ADMIN = auto()
    DISPATCHER = auto()
    # On the round that the rows belong to.
    TECHNICIAN = auto()
    UNASSIGNED_TECHNICIAN = auto()
    SAFETY_MANAGER = auto()
    # A deactivated admin whose token has not expired.
    DEACTIVATED = auto()
    # An admin of another organisation.
    OUTSIDER = auto()
    # A verified address without an organisation.
    NEWCOMER = auto()
    ANONYMOUS = auto()


ADMINS = frozenset({Actor.ADMIN})
OFFICE = ADMINS | {Actor.DISPATCHER}
ASSIGNEES = OFFICE | {Actor.TECHNICIAN}
OPERATIONS = ASSIGNEES | {Actor.UNASSIGNED_TECHNICIAN}
MEMBERS = OPERATIONS | {Actor.SAFETY_MANAGER}
SIGNED_IN = MEMBERS | {Actor.OUTSIDER, Actor.NEWCOMER}
EVERYONE = frozenset(Actor)

ROLES = {
    Actor.DISPATCHER: Role.DISPATCHER,
    Actor.TECHNICIAN: Role.TECHNICIAN,
    Actor.UNASSIGNED_TECHNICIAN: Role.TECHNICIAN,
    Actor.SAFETY_MANAGER: Role.SAFETY_MANAGER,
}


class AnonymousClient(ApiClient):
    def send_request(self, method, path, **options):
        return self._client.open(path, method=method, **options)


def create_actor_client(organisation, actor):
    app = organisation.app
    match actor:
        case Actor.ANONYMOUS:
            return AnonymousClient(app, None, None)
        case Actor.NEWCOMER:
            return create_newcomer_client(app, create_unique_email())
        case Actor.OUTSIDER:
            return Organisation(app).create_client(Role.ADMIN)
    client = organisation.create_client(ROLES.get(actor, Role.ADMIN))
    if actor is Actor.DEACTIVATED:
        organisation.update_row(User, client.user.id, active=False)
    return client


def create_actor_clients(organisation):
    return {actor: create_actor_client(organisation, actor) for actor in Actor}

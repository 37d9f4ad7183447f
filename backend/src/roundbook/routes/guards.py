"""Decorators that authenticate and authorise a route. Put them directly under the route."""

from collections.abc import Callable
from functools import wraps
from typing import Any, ParamSpec, TypeVar

from flask import Response, g, request

from roundbook.controllers.lookups import get_organisation
from roundbook.controllers.sessions import Identity, authenticate_token, renew_token_if_due
from roundbook.database.models import Organisation, User
from roundbook.domain.enums import ALL_ROLES, Role
from roundbook.errors.base import ForbiddenError, UnauthenticatedError

P = ParamSpec("P")
R = TypeVar("R")

RENEWED_TOKEN_HEADER = "X-Session-Token"


def get_identity() -> Identity:
    identity: Identity = g.identity
    return identity


def get_current_user() -> User:
    user = get_identity().user
    if user is None:
        raise ForbiddenError(role=None)
    return user


def get_current_organisation() -> Organisation:
    return get_organisation(get_current_user().org_id)


def _guard_view(view: Callable[P, R], roles: frozenset[Role] | None) -> Callable[P, R]:
    @wraps(view)
    def guarded_view(*args: P.args, **kwargs: P.kwargs) -> R:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise UnauthenticatedError()
        g.identity = authenticate_token(authorization.token)
        g.renewed_token = renew_token_if_due(g.identity)
        if roles is not None and get_current_user().role not in roles:
            raise ForbiddenError(role=get_current_user().role)
        return view(*args, **kwargs)

    # Read by the OpenAPI generator.
    attributes: dict[str, Any] = vars(guarded_view)
    attributes["required_roles"] = roles
    return guarded_view


def require_session(view: Callable[P, R]) -> Callable[P, R]:
    """Admit any verified address, even one without an organisation."""
    return _guard_view(view, None)


def require_member(
    roles: frozenset[Role] = ALL_ROLES,
) -> Callable[[Callable[P, R]], Callable[P, R]]:
    return lambda view: _guard_view(view, roles)


def add_renewed_token(response: Response) -> Response:
    if token := g.get("renewed_token"):
        response.headers[RENEWED_TOKEN_HEADER] = token
    return response

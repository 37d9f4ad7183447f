from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify

from roundbook.controllers.entry_handlers import HANDLER_REGISTRY
from roundbook.controllers.intervention_details import get_intervention_changes
from roundbook.routes.guards import get_current_user, require_member
from roundbook.schemas.sync import (
    ChangesResponse,
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
)
from roundbook.sync.pull import pull_changes
from roundbook.sync.push import push_entries

blueprint = APIBlueprint("sync", __name__)


@blueprint.post("/sync/push")
@require_member()
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
def push_outbox(body: PushRequest) -> Response:
    """Apply outbox entries in order."""
    return jsonify(push_entries(get_current_user(), body, HANDLER_REGISTRY))


@blueprint.get("/sync/pull")
@require_member()
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
def pull_feed(query: PullQuery) -> Response:
    """Return the next page of changes after a cursor."""
    return jsonify(pull_changes(get_current_user(), query.since))


@blueprint.get("/interventions/<uuid:intervention_id>")
@require_member()
@blueprint.output(ChangesResponse)
def get_intervention(intervention_id: UUID) -> Response:
    """Return one intervention with its detail rows."""
    return jsonify(changes=get_intervention_changes(get_current_user(), intervention_id))

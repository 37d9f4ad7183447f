from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify

from roundbook.controllers.floor_plan_revisions import get_revision_page
from roundbook.routes.guards import get_current_user, require_member
from roundbook.schemas.floor_plans import RevisionsQuery
from roundbook.schemas.sync import HistoryPageResponse

blueprint = APIBlueprint("floor_plans", __name__)


@blueprint.get("/floor-plans/<uuid:plan_id>/revisions")
@require_member()
@blueprint.input(RevisionsQuery, location="query", arg_name="query")
@blueprint.output(HistoryPageResponse)
def list_plan_revisions(plan_id: UUID, query: RevisionsQuery) -> Response:
    """Return a page of a floor plan's revisions, starting with the newest."""
    return jsonify(get_revision_page(get_current_user(), plan_id, query.cursor))

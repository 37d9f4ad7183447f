from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify

from roundbook.controllers.history import get_equipment_history, get_site_history
from roundbook.routes.guards import get_current_user, require_member
from roundbook.schemas.history import HistoryQuery
from roundbook.schemas.sync import HistoryPageResponse

blueprint = APIBlueprint("history", __name__)


@blueprint.get("/sites/<uuid:site_id>/history")
@require_member()
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(HistoryPageResponse)
def list_site_history(site_id: UUID, query: HistoryQuery) -> Response:
    """Return a page of a site's interventions with their reports, newest first."""
    return jsonify(get_site_history(get_current_user(), site_id, query.cursor))


@blueprint.get("/equipment/<uuid:equipment_id>/history")
@require_member()
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(HistoryPageResponse)
def list_equipment_history(equipment_id: UUID, query: HistoryQuery) -> Response:
    """Return a page of one equipment's interventions, inspections, answers and repairs."""
    return jsonify(get_equipment_history(get_current_user(), equipment_id, query.cursor))

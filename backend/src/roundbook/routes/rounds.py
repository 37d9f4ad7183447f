from apiflask import APIBlueprint
from flask import Response, jsonify

from roundbook.controllers.round_prefetch import get_round_changes
from roundbook.routes.guards import get_current_user, require_member
from roundbook.schemas.rounds import RoundRangeQuery
from roundbook.schemas.sync import ChangesResponse

blueprint = APIBlueprint("rounds", __name__)


@blueprint.get("/rounds")
@require_member()
@blueprint.input(RoundRangeQuery, location="query", arg_name="query")
@blueprint.output(ChangesResponse)
def list_rounds(query: RoundRangeQuery) -> Response:
    """Return what the rounds between two dates, inclusive, need offline."""
    return jsonify(changes=get_round_changes(get_current_user(), query.from_date, query.to_date))

from apiflask import APIBlueprint
from flask import Response, jsonify

from roundbook.controllers.report_history import get_report_history_page
from roundbook.routes.guards import get_current_user, require_member
from roundbook.schemas.reports import ReportHistoryQuery
from roundbook.schemas.sync import HistoryPageResponse

blueprint = APIBlueprint("reports", __name__)


@blueprint.get("/reports")
@require_member()
@blueprint.input(ReportHistoryQuery, location="query", arg_name="query")
@blueprint.output(HistoryPageResponse)
def list_reports(query: ReportHistoryQuery) -> Response:
    """Return a page of reports with their interventions and deliveries, newest first."""
    return jsonify(get_report_history_page(get_current_user(), query))

from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from roundbook.controllers.register_sheets import build_register_sheets
from roundbook.controllers.registers import build_register
from roundbook.domain.enums import FileFormat
from roundbook.routes.downloads import send_spreadsheet
from roundbook.routes.guards import get_current_organisation, require_member
from roundbook.schemas.registers import RegisterQuery, RegisterResponse, RegisterSpreadsheetQuery
from roundbook.spreadsheets.writer import write_xlsx

blueprint = APIBlueprint("registers", __name__)


@blueprint.get("/sites/<uuid:site_id>/register")
@require_member()
@blueprint.input(RegisterQuery, location="query", arg_name="query")
@blueprint.output(RegisterResponse)
def get_register(site_id: UUID, query: RegisterQuery) -> RegisterResponse:
    """Return a site's units with their checks and defects between two dates, inclusive."""
    return build_register(get_current_organisation(), site_id, query)


@blueprint.get("/sites/<uuid:site_id>/register/spreadsheet")
@require_member()
@blueprint.input(RegisterSpreadsheetQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="*/*")
def export_register(site_id: UUID, query: RegisterSpreadsheetQuery) -> Response:
    """Return the register as an XLSX workbook."""
    register = build_register(get_current_organisation(), site_id, query)
    content = write_xlsx(build_register_sheets(register, query.language))
    return send_spreadsheet(content, "register", FileFormat.XLSX)

from apiflask import APIBlueprint, FileSchema
from flask import Response

from roundbook.controllers.imports.equipment_plan import EQUIPMENT_IMPORT
from roundbook.controllers.imports.exports import build_equipment_sheet, build_parts_sheet
from roundbook.controllers.imports.importer import get_imported_count, run_import
from roundbook.controllers.imports.parts_plan import PARTS_IMPORT
from roundbook.domain.enums import OFFICE_ROLES
from roundbook.routes.attachments import raise_body_limit
from roundbook.routes.downloads import send_spreadsheet
from roundbook.routes.guards import get_current_organisation, get_current_user, require_member
from roundbook.schemas.imports import (
    ExportQuery,
    ImportForm,
    ImportProgress,
    ImportProgressQuery,
    ImportQuery,
    ImportResponse,
)
from roundbook.spreadsheets.writer import write_spreadsheet

blueprint = APIBlueprint("imports", __name__)
blueprint.before_request(raise_body_limit)


@blueprint.post("/imports/equipment")
@require_member(OFFICE_ROLES)
@blueprint.input(ImportQuery, location="query", arg_name="query")
@blueprint.input(ImportForm, location="files", arg_name="form")
@blueprint.output(ImportResponse)
def import_equipment(query: ImportQuery, form: ImportForm) -> ImportResponse:
    """Preview or import equipment, with its sites and systems, from CSV or XLSX."""
    return run_import(get_current_user(), EQUIPMENT_IMPORT, form, is_dry_run=query.dry_run)


@blueprint.post("/imports/parts")
@require_member(OFFICE_ROLES)
@blueprint.input(ImportQuery, location="query", arg_name="query")
@blueprint.input(ImportForm, location="files", arg_name="form")
@blueprint.output(ImportResponse)
def import_parts(query: ImportQuery, form: ImportForm) -> ImportResponse:
    """Preview or import the parts catalogue from CSV or XLSX."""
    return run_import(get_current_user(), PARTS_IMPORT, form, is_dry_run=query.dry_run)


@blueprint.get("/imports/progress")
@require_member(OFFICE_ROLES)
@blueprint.input(ImportProgressQuery, location="query", arg_name="query")
@blueprint.output(ImportProgress)
def get_import_progress(query: ImportProgressQuery) -> ImportProgress:
    """Return how many rows of the caller's running import are stored."""
    return ImportProgress(imported_count=get_imported_count(get_current_user(), query.progress_id))


@blueprint.get("/exports/equipment")
@require_member(OFFICE_ROLES)
@blueprint.input(ExportQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="*/*")
def export_equipment(query: ExportQuery) -> Response:
    """Return the equipment in service, in the import's format."""
    sheet = build_equipment_sheet(get_current_organisation(), is_template=query.is_template)
    return send_spreadsheet(write_spreadsheet(sheet, query.format), "equipment", query.format)


@blueprint.get("/exports/parts")
@require_member(OFFICE_ROLES)
@blueprint.input(ExportQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="*/*")
def export_parts(query: ExportQuery) -> Response:
    """Return the parts catalogue, in the import's format."""
    sheet = build_parts_sheet(get_current_organisation(), is_template=query.is_template)
    return send_spreadsheet(write_spreadsheet(sheet, query.format), "parts", query.format)

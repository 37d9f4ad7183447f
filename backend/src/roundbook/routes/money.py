from apiflask import APIBlueprint
from flask import Response, jsonify

from roundbook.controllers.accounting_export import export_accounting
from roundbook.controllers.money_history import (
    get_daily_collections_page,
    get_invoice_history_page,
    get_order_history_page,
)
from roundbook.domain.enums import OFFICE_ROLES, OPERATIONS_ROLES, FileFormat
from roundbook.routes.downloads import send_spreadsheet
from roundbook.routes.guards import get_current_user, require_member
from roundbook.routes.language import get_request_language
from roundbook.schemas.invoices import (
    AccountingExportQuery,
    DailyCollectionsQuery,
    InvoiceHistoryQuery,
)
from roundbook.schemas.parts import OrderHistoryQuery
from roundbook.schemas.sync import HistoryPageResponse

blueprint = APIBlueprint("money", __name__)


@blueprint.get("/invoices")
@require_member(OPERATIONS_ROLES)
@blueprint.input(InvoiceHistoryQuery, location="query", arg_name="query")
@blueprint.output(HistoryPageResponse)
def list_invoices(query: InvoiceHistoryQuery) -> Response:
    """Return a page of invoices with their collections and credit notes, newest first."""
    return jsonify(get_invoice_history_page(get_current_user(), query))


@blueprint.get("/collections")
@require_member(OPERATIONS_ROLES)
@blueprint.input(DailyCollectionsQuery, location="query", arg_name="query")
@blueprint.output(HistoryPageResponse)
def list_collections(query: DailyCollectionsQuery) -> Response:
    """Return one day's collections with their invoices, in one page."""
    return jsonify(get_daily_collections_page(get_current_user(), query.date))


@blueprint.get("/orders")
@require_member(OPERATIONS_ROLES)
@blueprint.input(OrderHistoryQuery, location="query", arg_name="query")
@blueprint.output(HistoryPageResponse)
def list_orders(query: OrderHistoryQuery) -> Response:
    """Return a page of part orders, newest first."""
    return jsonify(get_order_history_page(get_current_user(), query))


@blueprint.get("/exports/accounting")
@require_member(OFFICE_ROLES)
@blueprint.input(AccountingExportQuery, location="query", arg_name="query")
def download_accounting_export(query: AccountingExportQuery) -> Response:
    """Return the invoices, credit notes, collections and reversals of a period as a file."""
    content = export_accounting(get_current_user().org_id, query, get_request_language())
    file_stem = f"accounting-{query.from_date}-{query.to_date}"
    return send_spreadsheet(content, file_stem, FileFormat(query.format))

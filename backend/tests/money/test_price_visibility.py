"""A safety manager receives no price, in an organisation that holds every kind of priced row."""

import re

import pytest

from tests.support.client import build_entry
from tests.support.money import (
    build_collection_entry,
    build_credit_note_entry,
    build_order_entry,
    build_priced_part,
)
from tests.support.processes import DeviceSocket, run_api_process
from tests.support.signing import PDF_CONTENT, build_pdf_metadata

PRICE_PATTERN = re.compile(r"""(_minor|tax_rate_pct)["']: ?(?! |null|None)""")
QUERY = {"from": "2026-03-01", "to": "2026-03-31", "date": "2026-03-10"}


def add_priced_rows(visit, office_client, part):
    """Return the id of the invoice's PDF."""
    invoice = visit.issue_invoice()
    pdf = build_pdf_metadata()
    delivery = {"document_type": "invoice", "document_id": invoice.id, "pdf": pdf}
    delivery |= {"recipients": ["accounts@example.com"], "language": "en"}
    entries = [
        build_order_entry([build_priced_part(part)], intervention_id=visit.intervention.id),
        build_collection_entry(invoice, 5000),
        build_credit_note_entry(invoice, qty=1),
        build_entry("deliveries", "insert", delivery),
        build_collection_entry(invoice, 5000),
    ]
    results = office_client.push_entries(entries)["results"]
    assert [result["status"] for result in results] == [*["accepted"] * 4, "rejected"]
    office_client.upload_file(pdf["id"], PDF_CONTENT)
    return pdf["id"]


@pytest.fixture
def invoice_pdf_id(visit, dispatcher_client, part):
    return add_priced_rows(visit, dispatcher_client, part)


def list_paths_with_prices(app, client, row_ids):
    """Call every GET route, with each of `row_ids` for its path parameter."""
    rules = [rule.rule for rule in app.url_map.iter_rules() if "GET" in rule.methods]
    paths = {re.sub(r"<uuid:\w+>", str(row_id), rule) for rule in rules for row_id in row_ids}
    responses = {path: client.get(path, query_string=QUERY) for path in paths - {"/openapi.json"}}
    return [
        path
        for path, response in responses.items()
        if response.is_json and PRICE_PATTERN.search(response.text)
    ]


def test_no_route_returns_a_price(
    app, visit, dispatcher_client, safety_manager_client, invoice_pdf_id
):
    row_ids = [visit.intervention.id, visit.site.id, invoice_pdf_id]

    assert "/sync/pull" in list_paths_with_prices(app, dispatcher_client, row_ids)
    assert list_paths_with_prices(app, safety_manager_client, row_ids) == []


@pytest.mark.parametrize("path", ["/exports/accounting", "/invoices", "/collections", "/orders"])
def test_money_route_is_forbidden(safety_manager_client, path):
    assert safety_manager_client.get(path, query_string=QUERY).status_code == 403


def test_invoice_pdf_is_withheld(dispatcher_client, safety_manager_client, invoice_pdf_id):
    status_codes = [
        client.get(f"/attachments/{invoice_pdf_id}").status_code
        for client in (dispatcher_client, safety_manager_client)
    ]

    assert status_codes == [200, 404]


def test_refused_push_returns_no_price(safety_manager_client, invoice):
    response = safety_manager_client.push_entries([build_collection_entry(invoice, 9999)])

    assert response["results"][0]["error"]["code"] == "forbidden"
    assert not PRICE_PATTERN.search(str(response))


def test_no_event_holds_a_price(
    settings, organisation, visit, dispatcher_client, safety_manager_client, part
):
    with run_api_process(settings) as api:
        socket = DeviceSocket(api.url, safety_manager_client.token)
        socket.join_intervention(visit.intervention.id)
        add_priced_rows(visit, dispatcher_client, part)
        organisation.add_site(name="End marker")
        received_text = ""
        while "End marker" not in received_text:
            received_text += str(socket.receive_event())
        socket.client.disconnect()

    assert "report_contents" in received_text
    assert not PRICE_PATTERN.search(received_text)

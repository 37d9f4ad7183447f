import csv
from datetime import UTC, datetime, timedelta
from io import BytesIO, StringIO

import pytest
from openpyxl import load_workbook

from roundbook.database.models import Invoice
from tests.support.money import (
    build_collection_entry,
    build_credit_note_entry,
    build_reversal_entry,
)

MARCH = {"from": "2026-03-01", "to": "2026-03-31"}
FORMULA = "=SUM(A1:A9)"


def get_current_period():
    today = datetime.now(UTC).date()
    return {"from": today - timedelta(days=1), "to": today + timedelta(days=1)}


def export_csv(client, period, table, **options):
    query = period | {"format": "csv", "table": table}
    response = client.get("/exports/accounting", query_string=query, **options)
    return list(csv.DictReader(StringIO(response.data.decode("utf-8-sig"))))


@pytest.mark.parametrize(
    ("currency", "expected_total"), [("EUR", "85.40"), ("JPY", "8540"), ("JOD", "8.540")]
)
def test_amounts_have_the_currencys_decimals(
    organisation, dispatcher_client, invoice, currency, expected_total
):
    organisation.update_row(Invoice, invoice.id, currency=currency)

    [row] = export_csv(dispatcher_client, MARCH, "invoices")

    assert (row["Number"], row["Total"]) == ("2026-0001", expected_total)


def test_credit_note_is_a_negative_row_on_its_own_date(dispatcher_client, invoice):
    dispatcher_client.push_entry(build_credit_note_entry(invoice, qty=1))

    [row] = export_csv(dispatcher_client, get_current_period(), "invoices")

    assert (row["Corrects invoice"], row["Total"]) == ("2026-0001", "-18.30")


def test_reversal_leaves_the_period_of_its_payment_unchanged(dispatcher_client, invoice):
    entry = build_collection_entry(invoice, 5000)
    dispatcher_client.push_entries([entry, build_reversal_entry(entry["row_id"])])

    amounts = [
        [row["Amount"] for row in export_csv(dispatcher_client, period, "collections")]
        for period in (MARCH, get_current_period())
    ]

    assert amounts == [["50.00"], ["-50.00"]]


def test_formula_in_a_reference_stays_text_in_csv(dispatcher_client, invoice):
    dispatcher_client.push_entry(build_collection_entry(invoice, 5000, reference=FORMULA))

    [row] = export_csv(dispatcher_client, MARCH, "collections")

    assert row["Reference"] == f"'{FORMULA}"


def test_workbook_holds_amounts_as_numbers_and_references_as_text(dispatcher_client, invoice):
    dispatcher_client.push_entry(build_collection_entry(invoice, 5025, reference=FORMULA))

    response = dispatcher_client.get("/exports/accounting", query_string=MARCH)

    header, row = load_workbook(BytesIO(response.data))["Collections"].iter_rows()
    cells = {title.value: (c.value, c.data_type) for title, c in zip(header, row, strict=True)}
    assert (cells["Amount"], cells["Reference"]) == ((50.25, "n"), (FORMULA, "s"))


def test_titles_follow_the_request_language(dispatcher_client, invoice):
    [row] = export_csv(dispatcher_client, MARCH, "invoices", headers={"Accept-Language": "ar"})

    assert row["الإجمالي"] == "85.40"


@pytest.mark.parametrize("last_day", ["2026-02-28", "2027-03-02"])
def test_period_must_span_one_day_to_one_year(dispatcher_client, last_day):
    response = dispatcher_client.get("/exports/accounting", query_string=MARCH | {"to": last_day})

    assert response.json["code"] == "invalid_request"


def test_technician_cannot_export(technician_client):
    assert technician_client.get("/exports/accounting", query_string=MARCH).status_code == 403

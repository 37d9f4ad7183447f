from datetime import UTC, datetime

import pytest

from tests.support.client import get_payloads
from tests.support.money import build_collection_entry


def list_rows(client, path, table, **query):
    return get_payloads(client.get(path, query_string=query).json["changes"], table)


def test_invoice_comes_with_its_collections(visit, invoice):
    visit.client.push_entry(build_collection_entry(invoice, 5000))

    assert len(list_rows(visit.client, "/invoices", "collections")) == 1


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ({"search": "harbour 2026-0001"}, 1),
        ({"search": "ltd"}, 1),
        ({"search": "%"}, 0),
        ({"status": "issued"}, 1),
        ({"status": "paid"}, 0),
    ],
)
def test_invoices_are_filtered(visit, invoice, query, expected_count):
    assert len(list_rows(visit.client, "/invoices", "invoices", **query)) == expected_count


@pytest.mark.parametrize(("day", "expected_count"), [("2026-03-10", 0), ("2026-03-11", 1)])
def test_collection_belongs_to_the_day_in_the_organisations_time_zone(
    visit, invoice, day, expected_count
):
    collected_at = datetime(2026, 3, 10, 23, 30, tzinfo=UTC)
    visit.client.push_entry(build_collection_entry(invoice, 5000, collected_at=collected_at))

    assert len(list_rows(visit.client, "/collections", "collections", date=day)) == expected_count

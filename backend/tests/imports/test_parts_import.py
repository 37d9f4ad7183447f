from roundbook.database.models import Organisation, Part
from tests.support.imports import list_errors, post_import

PARTS_CSV = "Code;Name;Price (EUR);Stock\nPG-23;Pressure gauge;15,00;38\n007;Seal;1.250,50 €;\n"


def list_parts(organisation):
    return sorted(
        (row.code, row.unit_price_minor, row.stock) for row in organisation.get_rows(Part)
    )


def test_prices_are_stored_in_minor_units(organisation, dispatcher_client):
    post_import(dispatcher_client, PARTS_CSV, "parts")

    assert list_parts(organisation) == [("007", 125050, None), ("PG-23", 1500, 38)]


def test_price_follows_the_currency_exponent(organisation, dispatcher_client):
    organisation.update_row(Organisation, organisation.id, currency="JOD")

    post_import(dispatcher_client, "code,name,price\nA,Seal,1.005\n", "parts")

    assert list_parts(organisation) == [("A", 1005, None)]


def test_second_import_updates_by_code_and_keeps_stock(organisation, dispatcher_client):
    post_import(dispatcher_client, PARTS_CSV, "parts")

    post_import(dispatcher_client, "code,name,price\nPG-23,Pressure gauge,16\n", "parts")

    assert list_parts(organisation) == [("007", 125050, None), ("PG-23", 1600, 38)]


def test_repeated_code_is_an_error(dispatcher_client):
    response = post_import(dispatcher_client, "code,name,price\nA,Seal,1\na,Pin,2\n", "parts")

    assert list_errors(response) == [(3, "code", "repeated_code")]


def test_missing_required_column_is_an_error(dispatcher_client):
    response = post_import(dispatcher_client, "code,name\nA,Seal\n", "parts")

    assert list_errors(response) == [(1, "unit_price", "missing_column")]


def test_export_then_import_changes_nothing(dispatcher_client):
    post_import(dispatcher_client, PARTS_CSV, "parts")
    cursor = dispatcher_client.pull_page()["cursor"]

    response = post_import(dispatcher_client, dispatcher_client.get("/exports/parts").data, "parts")

    assert response.json["is_imported"]
    assert dispatcher_client.pull_changes(cursor) == []

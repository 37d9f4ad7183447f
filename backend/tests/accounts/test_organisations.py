import pytest

from roundbook.database.models import Organisation
from tests.support.accounts import create_newcomer_client, create_unique_email
from tests.support.client import build_entry, build_file_metadata, get_payloads
from tests.support.signing import Visit

ORGANISATION_FIELDS = {
    "name": "Amman Safety",
    "user_name": "Amal Haddad",
    "currency": "JOD",
    "tax_rate_pct": "16",
    "labour_rate_minor": 12500,
    "time_zone": "Asia/Amman",
}


@pytest.fixture
def newcomer_client(app):
    return create_newcomer_client(app, create_unique_email())


def push_update(client, **payload):
    return client.push_entry(build_entry("organisations", "update", payload, client.user.org_id))


def test_founder_becomes_the_admin_of_an_empty_organisation(newcomer_client):
    response = newcomer_client.post("/organisations", json=ORGANISATION_FIELDS)

    assert (response.status_code, response.json["user"]["role"]) == (201, "admin")
    tables = sorted(change["table"] for change in newcomer_client.pull_changes())
    assert tables == ["organisations", "users"]


def test_member_cannot_create_a_second_organisation(technician_client):
    response = technician_client.post("/organisations", json=ORGANISATION_FIELDS)

    assert response.json["code"] == "already_in_organisation"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("currency", "ABC"),
        ("time_zone", "Mars/Olympus"),
        ("tax_rate_pct", "100.5"),
        ("tax_rate_pct", "8.8755"),
        ("labour_rate_minor", -1),
    ],
)
def test_invalid_field_is_named_in_the_error(newcomer_client, field, value):
    response = newcomer_client.post("/organisations", json=ORGANISATION_FIELDS | {field: value})

    assert list(response.json["details"]["fields"]) == [field]


def test_regional_options_are_named_in_the_requested_language(newcomer_client):
    options = newcomer_client.get("/regional-options", headers={"Accept-Language": "ar"}).json

    assert options["currencies"]["JOD"] == "دينار أردني"
    assert "الأردن" in options["time_zones"]["Asia/Amman"]


def test_update_changes_only_the_sent_fields(admin_client):
    push_update(admin_client, tax_rate_pct="8.1")

    [payload] = get_payloads(admin_client.pull_changes(), "organisations")
    assert (payload["tax_rate_pct"], payload["labour_rate_minor"]) == ("8.1", 4000)


def test_only_an_admin_updates_the_organisation(dispatcher_client):
    assert push_update(dispatcher_client, name="Renamed")["error"]["code"] == "forbidden"


def test_currency_changes_while_there_is_no_invoice(organisation, admin_client):
    push_update(admin_client, currency="JPY")

    assert organisation.get_row(Organisation, organisation.id).currency == "JPY"


def test_currency_is_locked_once_an_invoice_exists(organisation, admin_client):
    Visit(organisation, admin_client).issue_invoice()

    assert push_update(admin_client, currency="JPY")["error"]["code"] == "currency_locked"


def test_every_member_can_download_the_logo(admin_client, safety_manager_client):
    logo = build_file_metadata(b"logo bytes", mime_type="image/png")

    push_update(admin_client, logo=logo)
    admin_client.upload_file(logo["id"], b"logo bytes")

    [payload] = get_payloads(safety_manager_client.pull_changes(), "organisations")
    with safety_manager_client.get(f"/attachments/{payload['logo_attachment_id']}") as response:
        assert response.data == b"logo bytes"


def test_null_logo_removes_it(organisation, admin_client):
    push_update(admin_client, logo=build_file_metadata())

    push_update(admin_client, logo=None)

    assert organisation.get_row(Organisation, organisation.id).logo_attachment_id is None

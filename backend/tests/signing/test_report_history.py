from datetime import timedelta

from roundbook.controllers import report_history
from roundbook.domain.enums import Role
from tests.support.client import get_payloads
from tests.support.signing import SIGNED_AT, Visit


def get_page(client, **query):
    page = client.get("/reports", query_string=query).json
    signer_names = {report["signer_name"] for report in get_payloads(page["changes"], "reports")}
    return signer_names, page["next_cursor"]


def test_pages_run_from_newest_to_oldest(organisation, technician_client, monkeypatch):
    monkeypatch.setattr(report_history, "PAGE_SIZE", 2)
    for index, name in enumerate(["Oldest", "Middle", "Newest"]):
        signed_at = SIGNED_AT + timedelta(days=index)
        Visit(organisation, technician_client).sign(signer_name=name, signed_at=signed_at)

    first_names, cursor = get_page(technician_client)

    assert first_names == {"Newest", "Middle"}
    assert get_page(technician_client, cursor=cursor) == ({"Oldest"}, None)


def test_history_is_filtered_by_site(organisation, visit):
    visit.sign(signer_name="Here")
    Visit(organisation, visit.client).sign(signer_name="Elsewhere")

    assert get_page(visit.client, site_id=visit.site.id) == ({"Here"}, None)


def test_search_requires_every_word(organisation, visit):
    visit.sign(signer_name="Robin")
    Visit(organisation, visit.client).sign(signer_name="Kim")

    assert get_page(visit.client, search="harbour ROB") == ({"Robin"}, None)


def test_another_organisation_sees_no_report(visit, other_organisation):
    visit.sign()

    assert get_page(other_organisation.create_client(Role.ADMIN)) == (set(), None)

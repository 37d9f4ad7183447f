from uuid import uuid4

from roundbook.database.models import AttentionItem
from tests.support.client import build_entry


def push_recovering(client, entry):
    """Return the entry's error code, or None."""
    response = client.post("/sync/push", json={"entries": [entry], "is_recovering": True})
    error = response.json["results"][0]["error"]
    return error and error["code"]


def test_finish_restore_expires_every_cursor(app, admin_client):
    cursor = admin_client.pull_page()["cursor"]

    app.test_cli_runner().invoke(args=["finish-restore"], catch_exceptions=False)

    response = admin_client.get("/sync/pull", query_string={"since": cursor})
    assert (response.status_code, response.json["details"]["reason"]) == (409, "epoch")


def test_deferred_entry_is_applied_under_its_id_once_its_parent_exists(admin_client):
    site_entry = build_entry("sites", "insert", {"name": "Depot"})
    entry = build_entry("systems", "insert", {"site_id": site_entry["row_id"], "name": "Pumps"})
    assert push_recovering(admin_client, entry) == "entry_deferred"

    admin_client.push_entry(site_entry)

    assert push_recovering(admin_client, entry) is None


def test_entry_for_a_deleted_row_is_not_deferred(organisation, admin_client):
    site = organisation.add_site()
    admin_client.push_entry(build_entry("sites", "delete", row_id=site.id))

    entry = build_entry("sites", "update", {"name": "Depot"}, site.id)

    assert push_recovering(admin_client, entry) == "not_found"


def test_deferred_field_work_is_not_shown_to_the_office(organisation, technician_client):
    entry = build_entry("interventions", "insert", {"site_id": uuid4()})

    push_recovering(technician_client, entry)

    assert organisation.get_rows(AttentionItem) == []


def test_start_waits_for_its_equipment(organisation, technician_client):
    payload = {"site_id": organisation.add_site().id, "equipment_ids": [uuid4()]}

    entry = build_entry("interventions", "insert", payload)

    assert push_recovering(technician_client, entry) == "entry_deferred"


def test_notes_wait_for_the_version_that_they_started_from(organisation, technician_client):
    intervention = organisation.add_intervention(technician_client.user, organisation.add_site())
    payload = {"notes": "Valve seized. Replaced", "version": 1, "base_text": "Valve seized."}

    entry = build_entry("interventions", "update", payload, intervention.id)

    assert push_recovering(technician_client, entry) == "entry_deferred"

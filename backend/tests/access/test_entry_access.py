"""Sends every outbox action as every actor."""

import pytest

from roundbook.controllers.entry_handlers import HANDLER_REGISTRY
from roundbook.sync.tables import SYNCED_TABLES
from tests.support.matrix.actors import MEMBERS, Actor
from tests.support.matrix.entries import ENTRY_CASES
from tests.support.matrix.rows import Rows

ACCESS_ERROR_CODES = {
    "unauthenticated",
    "forbidden",
    "not_assigned",
    "stop_not_assigned",
    "order_owner",
}


def get_member_outcome(client, entry):
    """Return "allowed", "refused", or the error of an entry that failed for another reason."""
    response = client.post("/sync/push", json={"entries": [entry]})
    error = response.json["results"][0]["error"] if response.status_code == 200 else response.json
    if error is None:
        return "allowed"
    return "refused" if error["code"] in ACCESS_ERROR_CODES else error


def get_outsider_outcome(client, entry, rows):
    """The entry may succeed in the outsider's own organisation, but must not touch `rows`."""
    cursor = rows.admin.pull_page()["cursor"]
    changes = client.push_entries([entry])["changes"]
    is_written = rows.admin.pull_page(cursor)["cursor"] != cursor
    is_disclosed = any(
        rows.organisation.get_row(SYNCED_TABLES[change["table"]].model, change["row_id"])
        for change in changes
    )
    return "allowed" if is_written or is_disclosed else "refused"


@pytest.mark.parametrize("case", ENTRY_CASES, ids=lambda case: case.name)
def test_action_is_allowed_only_for_the_expected_actors(organisation, clients, case):
    rows = Rows(organisation, clients)
    outcomes = {}

    for actor, client in reversed(clients.items()):
        user = client.user if actor in MEMBERS else rows.technician.user
        entry = case.build_entry(rows, user)
        if actor is Actor.OUTSIDER:
            outcomes[actor] = get_outsider_outcome(client, entry, rows)
        else:
            outcomes[actor] = get_member_outcome(client, entry)
        if outcomes[actor] != "refused":
            rows = Rows(organisation, clients)

    assert outcomes == {
        actor: "allowed" if actor in case.allowed_actors else "refused" for actor in Actor
    }


def test_safety_manager_may_only_raise_a_defect_and_edit_their_profile():
    names = {case.name for case in ENTRY_CASES if Actor.SAFETY_MANAGER in case.allowed_actors}

    assert names == {
        "attachments insert: to an own defect",
        "defects insert",
        "users update: own profile",
    }


def test_every_entry_handler_has_a_case():
    assert {case.handler_key for case in ENTRY_CASES} == set(HANDLER_REGISTRY)

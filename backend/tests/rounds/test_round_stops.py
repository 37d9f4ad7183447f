from uuid import UUID

import pytest

from roundbook.database.models import Round, RoundStop
from roundbook.domain.enums import Role
from tests.support.client import build_entry


def build_skip_entry(stop_id, reason="Gate locked"):
    return build_entry("round_stops", "update", {"skip_reason": reason}, stop_id)


@pytest.mark.parametrize("client_name", ["technician_client", "dispatcher_client"])
def test_assigned_technician_and_office_can_skip(request, organisation, saved_round, client_name):
    stop_id = saved_round.stop_ids[0]

    request.getfixturevalue(client_name).push_entry(build_skip_entry(stop_id))

    assert organisation.get_row(RoundStop, stop_id).skip_reason == "Gate locked"


def test_other_technician_cannot_skip(organisation, saved_round):
    client = organisation.create_client(Role.TECHNICIAN)

    result = client.push_entry(build_skip_entry(saved_round.stop_ids[0]))

    assert result["error"]["code"] == "stop_not_assigned"


def test_blank_reason_is_rejected(saved_round, technician_client):
    result = technician_client.push_entry(build_skip_entry(saved_round.stop_ids[0], "  "))

    assert result["error"]["code"] == "invalid_request"


def test_started_stop_cannot_be_skipped(saved_round, technician_client):
    saved_round.start_stop(0)

    result = technician_client.push_entry(build_skip_entry(saved_round.stop_ids[0]))

    assert result["error"]["code"] == "stop_already_started"


def test_skipping_every_stop_finishes_the_round(organisation, saved_round, technician_client):
    technician_client.push_entries([build_skip_entry(stop_id) for stop_id in saved_round.stop_ids])

    assert organisation.get_row(Round, saved_round.id).status == "done"


def test_undoing_a_skip_returns_the_round_to_planned(organisation, saved_round, technician_client):
    stop_id = saved_round.stop_ids[0]
    technician_client.push_entry(build_skip_entry(stop_id))

    technician_client.push_entry(build_skip_entry(stop_id, None))

    assert organisation.get_row(Round, saved_round.id).status == "planned"


def test_stop_without_a_position_is_appended(organisation, saved_round, dispatcher_client):
    payload = {"round_id": saved_round.id, "site_id": organisation.add_site().id}
    entry = build_entry("round_stops", "insert", payload)

    dispatcher_client.push_entry(entry)

    assert saved_round.list_stop_ids() == [*saved_round.stop_ids, UUID(entry["row_id"])]

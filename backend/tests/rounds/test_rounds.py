from datetime import date, time
from uuid import uuid4

import pytest

from roundbook.database.models import Round, RoundStop, StopAssignment, User
from roundbook.domain.enums import InterventionStatus, Role
from tests.support.client import build_entry


def build_round_entry(**payload):
    return build_entry("rounds", "insert", {"date": "2027-01-11"} | payload)


def build_stop(site, **values):
    return {"id": uuid4(), "site_id": site.id} | values


def test_stops_are_saved_in_the_listed_order(saved_round):
    assert saved_round.list_stop_ids() == saved_round.stop_ids


def test_client_status_is_ignored(organisation, create_round):
    saved_round = create_round(status="done")

    assert organisation.get_row(Round, saved_round.id).status == "planned"


def test_technician_cannot_create_a_round(technician_client):
    result = technician_client.push_entry(build_round_entry())

    assert result["error"]["code"] == "forbidden"


def test_site_of_another_organisation_leaves_no_round(
    organisation, other_organisation, dispatcher_client
):
    stops = [build_stop(organisation.add_site()), build_stop(other_organisation.add_site())]

    result = dispatcher_client.push_entry(build_round_entry(stops=stops))

    assert result["error"]["code"] == "not_found"
    assert organisation.get_rows(Round) == organisation.get_rows(RoundStop) == []


def test_retired_site_gets_no_stop(organisation, saved_round):
    site = organisation.add_site(retired_on=date(2026, 1, 1))

    result = saved_round.push_update(added_stops=[build_stop(site)])

    assert result["error"]["code"] == "stop_site_retired"


def test_stop_id_of_another_round_is_rejected(create_round, saved_round):
    stop = build_stop(saved_round.sites[0], id=create_round().stop_ids[0])

    assert saved_round.push_update(added_stops=[stop])["error"]["code"] == "row_exists"


def test_stop_limit_counts_the_saved_stops(saved_round):
    stops = [build_stop(saved_round.sites[0]) for _ in range(99)]

    assert saved_round.push_update(added_stops=stops)["error"]["code"] == "too_many_stops"


@pytest.mark.parametrize(
    "window",
    [{"window_start": "10:00", "window_end": "09:00"}, {"window_start": "10:00+01:00"}],
    ids=["inverted", "with offset"],
)
def test_invalid_window_is_rejected(saved_round, window):
    result = saved_round.push_update(updated_stops=[{"id": saved_round.stop_ids[0]} | window])

    assert result["error"]["code"] == "invalid_request"


def test_equipment_of_another_site_cannot_be_picked(organisation, saved_round):
    change = {"id": saved_round.stop_ids[0], "equipment_ids": [organisation.add_equipment().id]}

    result = saved_round.push_update(updated_stops=[change])

    assert result["error"]["code"] == "stop_equipment_not_at_site"


def test_safety_manager_cannot_be_assigned(saved_round, safety_manager_client):
    result = saved_round.push_update(technician_ids=[safety_manager_client.user.id])

    assert result["error"]["code"] == "technician_not_assignable"


def test_deactivated_technician_does_not_block_adding_another(
    organisation, saved_round, technician_client, admin_client
):
    organisation.update_row(User, technician_client.user.id, active=False)

    result = saved_round.push_update(
        technician_ids=[technician_client.user.id, admin_client.user.id]
    )

    assert result["status"] == "accepted"


def test_edits_of_different_round_fields_both_survive(organisation, saved_round, admin_client):
    saved_round.push_update(date="2027-01-12")
    saved_round.push_update(technician_ids=[admin_client.user.id])

    round_ = organisation.get_row(Round, saved_round.id)
    assert (round_.date, round_.technician_ids) == (date(2027, 1, 12), [admin_client.user.id])


def test_picking_equipment_keeps_the_window(organisation, saved_round):
    stop_id = saved_round.stop_ids[0]
    equipment = organisation.add_equipment(saved_round.sites[0])
    saved_round.push_update(updated_stops=[{"id": stop_id, "window_start": "08:00"}])

    saved_round.push_update(updated_stops=[{"id": stop_id, "equipment_ids": [equipment.id]}])

    stop = organisation.get_row(RoundStop, stop_id)
    assert (stop.window_start, stop.equipment_ids) == (time(8), [equipment.id])


def test_reordering_keeps_a_concurrently_added_stop_last(organisation, saved_round):
    first_id, second_id = saved_round.stop_ids
    added_stop = build_stop(organisation.add_site())
    saved_round.push_update(added_stops=[added_stop])

    saved_round.push_update(stop_order=[second_id, first_id])

    assert saved_round.list_stop_ids() == [second_id, first_id, added_stop["id"]]


def test_change_of_a_concurrently_removed_stop_is_ignored(saved_round):
    stop_id = saved_round.stop_ids[0]
    saved_round.push_update(removed_stop_ids=[stop_id])

    result = saved_round.push_update(updated_stops=[{"id": stop_id, "window_start": "08:00"}])

    assert result["status"] == "accepted"


def test_started_stop_survives_its_removal_as_a_conflict(saved_round):
    saved_round.start_stop(0)

    result = saved_round.push_update(removed_stop_ids=saved_round.stop_ids)

    assert (result["status"], result["error"]["code"]) == ("conflict", "stop_already_started")
    assert saved_round.list_stop_ids() == saved_round.stop_ids[:1]


def test_removing_the_last_planned_stop_finishes_the_round(organisation, saved_round):
    saved_round.start_stop(0, status=InterventionStatus.CLOSED)

    saved_round.push_update(removed_stop_ids=saved_round.stop_ids[1:])

    assert organisation.get_row(Round, saved_round.id).status == "done"


def test_assignments_outlive_reassignment_and_removal(organisation, saved_round, technician_client):
    colleague = organisation.create_client(Role.TECHNICIAN).user
    stop_id = saved_round.stop_ids[0]

    saved_round.push_update(technician_ids=[colleague.id])
    saved_round.push_update(removed_stop_ids=[stop_id])

    assignments = organisation.get_rows(StopAssignment)
    assigned_ids = {row.user_id for row in assignments if row.round_stop_id == stop_id}
    assert assigned_ids == {technician_client.user.id, colleague.id}


def test_deleting_a_round_returns_deletions_of_its_stops(saved_round, dispatcher_client):
    entry = build_entry("rounds", "delete", row_id=saved_round.id)

    changes = dispatcher_client.push_entries([entry])["changes"]

    deleted_ids = {change["row_id"] for change in changes if change["payload"] is None}
    assert deleted_ids == {str(row_id) for row_id in [saved_round.id, *saved_round.stop_ids]}


def test_round_with_a_started_stop_cannot_be_deleted(saved_round, dispatcher_client):
    saved_round.start_stop(1)

    result = dispatcher_client.push_entry(build_entry("rounds", "delete", row_id=saved_round.id))

    assert result["error"]["code"] == "round_has_started_stops"

from datetime import UTC, date, datetime

import pytest

from roundbook.database import models
from roundbook.domain.enums import InterventionStatus, Role
from tests.support.client import build_entry
from tests.support.interventions import build_answer_entry, build_start_entry


def push_update(client, intervention_id, **payload):
    return client.push_entry(build_entry("interventions", "update", payload, intervention_id))


def test_missing_required_item_blocks_awaiting_signature(technician_client, inspection):
    result = push_update(technician_client, inspection.intervention_id, status="awaiting_signature")

    assert result["error"]["code"] == "intervention_incomplete"
    assert result["error"]["details"]["item_key"] == "seal"


def test_complete_checklist_allows_awaiting_signature(technician_client, inspection):
    technician_client.push_entry(build_answer_entry(inspection, "seal", True))

    result = push_update(technician_client, inspection.intervention_id, status="awaiting_signature")

    assert result["status"] == "accepted"


def test_retired_equipment_blocks_nothing(organisation, technician_client, inspection):
    organisation.update_row(models.Equipment, inspection.equipment_id, retired_on=date(2027, 1, 11))

    result = push_update(technician_client, inspection.intervention_id, status="awaiting_signature")

    assert result["status"] == "accepted"


def test_awaiting_signature_can_return_to_in_progress(
    organisation, technician_client, intervention
):
    push_update(technician_client, intervention.id, status="awaiting_signature")

    push_update(technician_client, intervention.id, status="in_progress")

    assert organisation.get_row(models.Intervention, intervention.id).status == "in_progress"


@pytest.mark.parametrize("status", ["closed", "open"])
def test_other_transitions_are_rejected(admin_client, intervention, status):
    result = push_update(admin_client, intervention.id, status=status)

    assert result["error"]["code"] == "intervention_transition_invalid"


def test_only_an_admin_cancels(dispatcher_client, intervention):
    result = push_update(dispatcher_client, intervention.id, status="cancelled")

    assert result["error"]["code"] == "forbidden"


def test_closed_intervention_cannot_be_cancelled(organisation, admin_client, intervention):
    organisation.update_row(models.Intervention, intervention.id, status=InterventionStatus.CLOSED)

    result = push_update(admin_client, intervention.id, status="cancelled")

    assert result["error"]["code"] == "intervention_closed"


def test_cancelled_stop_can_be_started_again(admin_client, technician_client, stop):
    first_start = build_start_entry(stop)
    technician_client.push_entry(first_start)
    push_update(admin_client, first_start["row_id"], status="cancelled")

    result = technician_client.push_entry(build_start_entry(stop, cancellation_count=1))

    assert result["status"] == "accepted"


def test_cancelling_stops_running_clocks(
    organisation, admin_client, technician_client, intervention
):
    payload = {"intervention_id": intervention.id, "started_at": datetime.now(UTC)}
    technician_client.push_entry(build_entry("time_entries", "insert", payload))

    push_update(admin_client, intervention.id, status="cancelled")

    assert organisation.get_rows(models.TimeEntry)[0].stopped_at is not None


def test_unassigned_technician_cannot_edit(organisation, intervention):
    client = organisation.create_client(Role.TECHNICIAN)

    assert (
        push_update(client, intervention.id, is_billable=False)["error"]["code"] == "not_assigned"
    )


def test_consecutive_offline_notes_are_accepted(organisation, technician_client, intervention):
    push_update(technician_client, intervention.id, notes="Gate", version=0, base_text="")

    push_update(technician_client, intervention.id, notes="Gate 4", version=0, base_text="Gate")

    row = organisation.get_row(models.Intervention, intervention.id)
    assert (row.notes, row.version) == ("Gate 4", 2)


def test_stale_notes_return_both_texts(technician_client, colleague_client, intervention):
    push_update(colleague_client, intervention.id, notes="Lift out", version=0, base_text="")

    result = push_update(technician_client, intervention.id, notes="Gate", version=0, base_text="")

    assert (result["status"], result["is_applied"]) == ("conflict", False)
    assert result["error"]["details"] == {
        "version": 1,
        "server_text": "Lift out",
        "device_text": "Gate",
    }


def test_other_changes_leave_the_notes_version(organisation, technician_client, intervention):
    push_update(technician_client, intervention.id, is_billable=False, version=7)

    row = organisation.get_row(models.Intervention, intervention.id)
    assert (row.is_billable, row.version) == (False, 0)

from datetime import UTC, datetime
from uuid import uuid4

from roundbook.database import models
from roundbook.domain.derived_ids import derive_inspection_id
from tests.support.client import build_entry
from tests.support.interventions import add_inspection, build_answer_entry


def build_insert_entry(intervention_id, equipment_id, **payload):
    return build_entry(
        "inspections",
        "insert",
        {"intervention_id": intervention_id, "equipment_id": equipment_id} | payload,
        derive_inspection_id(intervention_id, equipment_id),
    )


def push_update(client, inspection, **payload):
    return client.push_entry(build_entry("inspections", "update", payload, inspection.id))


def test_scanned_equipment_of_the_site_is_added(
    organisation, technician_client, site, intervention
):
    entry = build_insert_entry(
        intervention.id, organisation.add_equipment(site).id, is_scanned=True
    )

    technician_client.push_entry(entry)

    assert organisation.get_row(models.Inspection, entry["row_id"]).is_scanned


def test_adding_equipment_twice_is_accepted(technician_client, inspection):
    entry = build_insert_entry(inspection.intervention_id, inspection.equipment_id)

    assert technician_client.push_entry(entry)["status"] == "accepted"


def test_equipment_of_another_site_is_rejected(organisation, technician_client, intervention):
    entry = build_insert_entry(intervention.id, organisation.add_equipment().id)

    assert technician_client.push_entry(entry)["error"]["code"] == "site_mismatch"


def test_equipment_without_a_checklist_passes_directly(
    organisation, technician_client, intervention
):
    inspection = add_inspection(organisation, intervention)

    push_update(technician_client, inspection, outcome="passed")

    assert organisation.get_row(models.Inspection, inspection.id).outcome == "passed"


def test_equipment_with_a_checklist_cannot_pass_directly(technician_client, inspection):
    result = push_update(technician_client, inspection, outcome="passed")

    assert result["error"]["code"] == "outcome_is_derived"


def test_deadline_of_other_equipment_cannot_be_fulfilled(
    organisation, technician_client, inspection
):
    deadline = organisation.add_row(
        models.EquipmentDeadline, equipment_id=organisation.add_equipment().id, label="Overhaul"
    )

    result = push_update(technician_client, inspection, fulfilled_deadline_ids=[deadline.id])

    assert result["error"]["code"] == "not_found"


def test_one_entry_stores_several_answers(organisation, technician_client, inspection):
    answers = [
        {"id": uuid4(), "item_key": item_key, "value": value, "answered_at": datetime.now(UTC)}
        for item_key, value in (("seal", True), ("pressure", 14))
    ]

    push_update(technician_client, inspection, answers=answers)

    assert len(organisation.get_rows(models.ChecklistAnswer)) == 2


def test_untouched_inspection_can_be_removed(organisation, technician_client, inspection):
    technician_client.push_entry(build_entry("inspections", "delete", row_id=inspection.id))

    assert organisation.get_rows(models.Inspection) == []


def test_answered_inspection_cannot_be_removed(technician_client, inspection):
    technician_client.push_entry(build_answer_entry(inspection, "seal", True))

    result = technician_client.push_entry(build_entry("inspections", "delete", None, inspection.id))

    assert result["error"]["code"] == "inspection_has_work"

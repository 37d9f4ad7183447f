from datetime import UTC, date, datetime, timedelta

import pytest

from roundbook.database.models import (
    Defect,
    Equipment,
    EquipmentDeadline,
    Inspection,
    System,
)
from roundbook.domain.dates import get_date_in_time_zone
from roundbook.domain.derived_ids import derive_equipment_deadline_id
from roundbook.domain.enums import InterventionStatus, Severity
from tests.support.client import build_entry


@pytest.fixture
def system(organisation):
    return organisation.add_row(System, site_id=organisation.add_site().id, name="Extinguishers")


def build_insert(system, **values):
    payload = {"system_id": system.id, "type": "Powder 6 kg", "interval_days": 180} | values
    return build_entry("equipment", "insert", payload)


def build_update(equipment, **values):
    return build_entry("equipment", "update", values, equipment.id)


@pytest.fixture
def create_equipment(organisation, admin_client, system):
    def create(**values):
        entry = build_insert(system, **values)
        assert admin_client.push_entry(entry)["status"] == "accepted"
        return organisation.get_row(Equipment, entry["row_id"])

    return create


def test_new_equipment_is_due_one_interval_from_today(create_equipment):
    equipment = create_equipment(next_due="2100-01-01")

    today = get_date_in_time_zone(datetime.now(UTC), "Europe/Rome")
    assert equipment.next_due == today + timedelta(days=180)


def test_new_equipment_is_due_one_interval_after_last_done(create_equipment):
    assert create_equipment(last_done="2024-01-11").next_due == date(2024, 7, 9)


def test_future_last_done_is_rejected(admin_client, system):
    result = admin_client.push_entry(build_insert(system, last_done="2199-01-01"))

    assert result["error"]["code"] == "last_done_in_future"


def test_changed_interval_counts_from_creation_date(organisation, admin_client):
    equipment = organisation.add_equipment(created_on=date(2024, 3, 1))

    admin_client.push_entry(build_update(equipment, interval_days=30))

    assert organisation.get_row(Equipment, equipment.id).next_due == date(2024, 3, 31)


def test_plan_fields_of_an_update_are_ignored(organisation, admin_client):
    equipment = organisation.add_equipment()

    admin_client.push_entry(build_update(equipment, plan_x=0.5, location="Lobby"))

    stored = organisation.get_row(Equipment, equipment.id)
    assert (stored.plan_x, stored.location) == (None, "Lobby")


def test_site_follows_system(organisation, admin_client, system):
    equipment = organisation.add_equipment()

    admin_client.push_entry(build_update(equipment, system_id=system.id))

    assert organisation.get_row(Equipment, equipment.id).site_id == system.site_id


def test_new_equipment_gets_default_deadlines(organisation, admin_client, create_equipment):
    template_entry = build_entry(
        "checklist_templates",
        "insert",
        {
            "name": "Extinguisher",
            "items": [{"key": "seal", "label": "Seal intact", "type": "bool"}],
            "default_deadlines": [{"label": "Overhaul", "interval_months": 60}],
        },
    )
    admin_client.push_entry(template_entry)

    equipment = create_equipment(
        checklist_template_id=template_entry["row_id"], created_on="2024-03-01"
    )

    deadline_id = derive_equipment_deadline_id(equipment.id, 0)
    assert organisation.get_row(EquipmentDeadline, deadline_id).next_due == date(2029, 3, 1)


@pytest.mark.parametrize(
    ("values", "expected_status"),
    [({"qr_code": "EQ-1"}, "accepted"), ({"qr_code": "EQ-1", "interval_days": 999}, "rejected")],
)
def test_technician_changes_only_codes(organisation, technician_client, values, expected_status):
    result = technician_client.push_entry(build_update(organisation.add_equipment(), **values))

    assert result["status"] == expected_status


def test_safety_manager_cannot_create_equipment(safety_manager_client, system):
    assert safety_manager_client.push_entry(build_insert(system))["error"]["code"] == "forbidden"


def test_linking_duplicate_code_is_rejected_naming_the_owner(admin_client, create_equipment):
    create_equipment(type="Hose reel", serial="HR-7", qr_code="EQ-0042")

    result = admin_client.push_entry(build_update(create_equipment(), barcode=" eq-0042"))

    assert (result["status"], result["error"]["code"]) == ("rejected", "duplicate_code")
    assert result["error"]["details"]["owner_name"] == "Hose reel · HR-7"


def test_equipment_created_with_duplicate_code_is_stored_without_it(
    organisation, technician_client, system
):
    entries = [build_insert(system, qr_code="EQ-0042") for _ in range(2)]

    results = technician_client.push_entries(entries)["results"]

    assert [result["status"] for result in results] == ["accepted", "conflict"]
    assert organisation.get_row(Equipment, entries[1]["row_id"]).qr_code is None


def test_code_is_unique_per_organisation(other_organisation, create_equipment):
    create_equipment(qr_code="EQ-0042")
    entry = build_update(other_organisation.add_equipment(), qr_code="EQ-0042")

    assert other_organisation.create_client("admin").push_entry(entry)["status"] == "accepted"


@pytest.mark.parametrize("values", [{"qr_code": "EQ-0043"}, {"retired_on": "2025-01-01"}])
def test_released_code_can_be_linked_in_the_same_batch(admin_client, create_equipment, values):
    owner, other = create_equipment(qr_code="EQ-0042"), create_equipment()
    entries = [build_update(owner, **values), build_update(other, qr_code="EQ-0042")]

    results = admin_client.push_entries(entries)["results"]

    assert [result["status"] for result in results] == ["accepted", "accepted"]


def test_unused_equipment_is_deleted(organisation, admin_client, create_equipment):
    equipment = create_equipment(qr_code="EQ-0042")

    admin_client.push_entry(build_entry("equipment", "delete", row_id=equipment.id))

    assert organisation.get_row(Equipment, equipment.id) is None


def test_inspected_equipment_is_not_deleted(organisation, admin_client):
    equipment = organisation.add_equipment()
    intervention = organisation.add_intervention(admin_client.user)
    organisation.add_row(Inspection, intervention_id=intervention.id, equipment_id=equipment.id)

    result = admin_client.push_entry(build_entry("equipment", "delete", row_id=equipment.id))

    assert result["error"]["code"] == "row_in_use"


def test_replacement_takes_over_codes_and_retires_old_unit(organisation, create_equipment):
    old_unit = create_equipment(qr_code="EQ-0042", sort_index=7)

    new_unit = create_equipment(replaced_equipment_id=old_unit.id)

    old_unit = organisation.get_row(Equipment, old_unit.id)
    assert (new_unit.qr_code, new_unit.sort_index) == ("EQ-0042", 7)
    assert (old_unit.qr_code, old_unit.replaced_by_id) == (None, new_unit.id)
    assert old_unit.retired_on == new_unit.created_on


def test_replacement_takes_over_marker(organisation, create_equipment):
    old_unit = create_equipment()
    organisation.update_row(Equipment, old_unit.id, plan_x=0.25, plan_y=0.75)

    new_unit = create_equipment(replaced_equipment_id=old_unit.id)

    assert (new_unit.plan_x, new_unit.plan_y) == (0.25, 0.75)
    assert organisation.get_row(Equipment, old_unit.id).plan_x is None


def test_replacement_resolves_open_defects(organisation, admin_client, create_equipment):
    old_unit = create_equipment()
    defect = organisation.add_row(
        Defect,
        equipment_id=old_unit.id,
        site_id=old_unit.site_id,
        severity=Severity.MAJOR,
        description="Corroded",
        raised_by=admin_client.user.id,
        raised_at=datetime.now(UTC),
    )

    create_equipment(replaced_equipment_id=old_unit.id)

    assert organisation.get_row(Defect, defect.id).resolved_at is not None


def test_second_replacement_is_stored_as_conflict(admin_client, system, create_equipment):
    old_unit = create_equipment()
    create_equipment(replaced_equipment_id=old_unit.id)

    result = admin_client.push_entry(build_insert(system, replaced_equipment_id=old_unit.id))

    assert (result["error"]["code"], result["is_applied"]) == ("equipment_replaced", True)


@pytest.mark.parametrize(
    ("status", "expected_inspection_count"),
    [(InterventionStatus.IN_PROGRESS, 1), (InterventionStatus.CLOSED, 0)],
)
def test_new_unit_is_stored_and_joins_only_an_editable_intervention(
    organisation, technician_client, system, status, expected_inspection_count
):
    intervention = organisation.add_intervention(
        technician_client.user, site_id=system.site_id, status=status
    )

    result = technician_client.push_entry(build_insert(system, intervention_id=intervention.id))

    assert result["is_applied"]
    assert len(organisation.get_rows(Inspection)) == expected_inspection_count

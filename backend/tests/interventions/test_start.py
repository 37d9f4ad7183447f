from datetime import UTC, datetime, timedelta
from uuid import uuid4

from roundbook.database import models
from roundbook.database.base import db
from roundbook.domain.enums import InterventionStatus, Role
from tests.support.client import build_entry, get_payloads
from tests.support.interventions import add_checklist_version, build_start_entry


def add_stop_assignment(organisation, stop_id, site, user):
    with organisation.app.app_context():
        db.session.add(
            models.StopAssignment(
                round_stop_id=stop_id, user_id=user.id, org_id=organisation.id, site_id=site.id
            )
        )
        db.session.commit()


def test_start_moves_intervention_stop_and_round(technician_client, stop):
    entry = build_start_entry(stop)

    changes = technician_client.push_entries([entry])["changes"]

    assert get_payloads(changes, "interventions")[0]["status"] == "in_progress"
    assert get_payloads(changes, "round_stops")[0]["intervention_id"] == entry["row_id"]
    assert get_payloads(changes, "rounds")[0]["status"] == "in_progress"


def test_inspection_gets_the_current_checklist(organisation, technician_client, site, stop):
    version = add_checklist_version(organisation)
    equipment = organisation.add_equipment(site, checklist_template_id=version.template_id)

    technician_client.push_entry(build_start_entry(stop, equipment_ids=[equipment.id]))

    assert organisation.get_rows(models.Inspection)[0].checklist_version_id == version.id


def test_inspection_keeps_the_checklist_that_the_device_showed(
    organisation, technician_client, site, stop
):
    version = add_checklist_version(organisation)
    equipment = organisation.add_equipment(site, checklist_template_id=version.template_id)
    organisation.update_row(
        models.ChecklistTemplate, version.template_id, current_version_id=uuid4()
    )

    technician_client.push_entry(
        build_start_entry(
            stop, equipment_ids=[equipment.id], checklist_version_ids={equipment.id: version.id}
        )
    )

    assert organisation.get_rows(models.Inspection)[0].checklist_version_id == version.id


def test_second_start_joins_the_same_intervention(
    organisation, technician_client, colleague_client, site, stop
):
    equipment_ids = [organisation.add_equipment(site).id for _ in range(2)]
    technician_client.push_entry(build_start_entry(stop, equipment_ids=equipment_ids[:1]))

    response = colleague_client.push_entries([build_start_entry(stop, equipment_ids=equipment_ids)])

    [intervention] = organisation.get_rows(models.Intervention)
    assert intervention.creator_ids == [technician_client.user.id, colleague_client.user.id]
    assert len(get_payloads(response["changes"], "inspections")) == 2


def test_late_start_does_not_reopen(organisation, technician_client, colleague_client, stop):
    entry = build_start_entry(stop)
    technician_client.push_entry(entry)
    organisation.update_row(models.Intervention, entry["row_id"], status=InterventionStatus.CLOSED)

    result = colleague_client.push_entry(build_start_entry(stop))

    assert result["status"] == "accepted"
    assert organisation.get_row(models.Intervention, entry["row_id"]).status == "closed"


def test_start_time_in_the_future_is_clamped(organisation, technician_client, stop):
    tomorrow = datetime.now(UTC) + timedelta(days=1)

    technician_client.push_entry(build_start_entry(stop, started_at=tomorrow))

    assert organisation.get_rows(models.Intervention)[0].started_at <= datetime.now(UTC)


def test_unassigned_technician_cannot_start(organisation, stop):
    result = organisation.create_client(Role.TECHNICIAN).push_entry(build_start_entry(stop))

    assert result["error"]["code"] == "stop_not_assigned"


def test_reassigned_technician_can_start(organisation, technician_client, site, stop):
    add_stop_assignment(organisation, stop.id, site, technician_client.user)
    organisation.update_row(models.Round, stop.round_id, technician_ids=[])

    assert technician_client.push_entry(build_start_entry(stop))["status"] == "accepted"


def test_deleted_stop_can_be_started(organisation, technician_client, site):
    deleted_stop = models.RoundStop(id=uuid4(), site_id=site.id)
    add_stop_assignment(organisation, deleted_stop.id, site, technician_client.user)

    assert technician_client.push_entry(build_start_entry(deleted_stop))["status"] == "accepted"


def test_stop_needs_its_derived_id(technician_client, stop):
    result = technician_client.push_entry(build_start_entry(stop) | {"row_id": str(uuid4())})

    assert result["error"]["code"] == "derived_id_mismatch"


def test_equipment_of_other_sites_is_left_out(
    organisation, other_organisation, technician_client, stop
):
    equipment_ids = [organisation.add_equipment().id, other_organisation.add_equipment().id]

    result = technician_client.push_entry(build_start_entry(stop, equipment_ids=equipment_ids))

    assert result["status"] == "accepted"
    assert organisation.get_rows(models.Inspection) == []


def test_insert_cannot_join_an_intervention_outside_a_round(organisation, site, intervention):
    entry = build_entry("interventions", "insert", {"site_id": site.id}, intervention.id)

    result = organisation.create_client(Role.TECHNICIAN).push_entry(entry)

    assert result["error"]["code"] == "row_exists"


def test_follow_up_links_to_a_closed_intervention(
    organisation, technician_client, site, intervention
):
    organisation.update_row(models.Intervention, intervention.id, status=InterventionStatus.CLOSED)
    payload = {"site_id": site.id, "follow_up_of_id": intervention.id}
    entry = build_entry("interventions", "insert", payload)

    technician_client.push_entry(entry)

    follow_up = organisation.get_row(models.Intervention, entry["row_id"])
    assert follow_up.follow_up_of_id == intervention.id


def test_unfinished_intervention_has_no_follow_up(technician_client, site, intervention):
    payload = {"site_id": site.id, "follow_up_of_id": intervention.id}

    result = technician_client.push_entry(build_entry("interventions", "insert", payload))

    assert result["error"]["code"] == "follow_up_of_unfinished"


def test_repair_claims_its_defects(organisation, technician_client, site):
    defect = organisation.add_row(
        models.Defect,
        equipment_id=organisation.add_equipment(site).id,
        site_id=site.id,
        severity="major",
        description="Hose cracked",
        raised_by=technician_client.user.id,
        raised_at=datetime.now(UTC),
    )
    entry = build_entry("interventions", "insert", {"site_id": site.id, "defect_ids": [defect.id]})

    technician_client.push_entry(entry)

    repair_id = organisation.get_row(models.Defect, defect.id).resolved_intervention_id
    assert str(repair_id) == entry["row_id"]

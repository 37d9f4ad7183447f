from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from roundbook.database import models
from roundbook.domain.derived_ids import derive_inspection_id
from roundbook.domain.enums import Role
from tests.support.signing import SIGNED_AT, Visit, build_signed_inspection


def test_signing_closes_the_intervention(organisation, visit):
    result = visit.sign(build_signed_inspection(visit.add_inspection()))

    intervention = organisation.get_row(models.Intervention, visit.intervention.id)
    assert result["status"] == "accepted"
    assert (intervention.status, intervention.closed_at) == ("closed", SIGNED_AT)


def test_report_counts_the_signed_outcomes(organisation, visit):
    outcomes = ["passed", "passed", "failed", "not_found"]

    visit.sign(*(build_signed_inspection(visit.add_inspection(), outcome) for outcome in outcomes))

    [report] = organisation.get_rows(models.Report)
    assert (report.passed_count, report.failed_count, report.unreached_count) == (2, 1, 1)


def test_only_signed_inspections_get_an_outcome(organisation, visit):
    signed, unsigned = visit.add_inspection(), visit.add_inspection()

    visit.sign(build_signed_inspection(signed, "failed"))

    rows = organisation.get_rows(models.Inspection)
    assert {row.id: (row.outcome, row.signed_at) for row in rows} == {
        signed.id: ("failed", SIGNED_AT),
        unsigned.id: (None, None),
    }


@pytest.mark.parametrize(
    ("outcome", "expected_next_due"),
    [
        ("passed", date(2026, 9, 6)),
        ("failed", date(2026, 9, 6)),
        ("not_accessible", date(2026, 3, 1)),
    ],
)
def test_only_reached_equipment_gets_a_new_deadline(
    organisation, visit, outcome, expected_next_due
):
    inspection = visit.add_inspection(next_due=date(2026, 3, 1))

    visit.sign(build_signed_inspection(inspection, outcome))

    equipment = organisation.get_row(models.Equipment, inspection.equipment_id)
    assert (equipment.next_due, equipment.last_outcome) == (expected_next_due, outcome)


def test_only_listed_deadline_is_fulfilled(organisation, visit):
    inspection = visit.add_inspection()
    values = {"equipment_id": inspection.equipment_id, "next_due": date(2026, 4, 1)}
    listed, other = (
        organisation.add_row(models.EquipmentDeadline, label=label, interval_months=60, **values)
        for label in ("Overhaul", "Pressure test")
    )
    fulfilled_deadlines = [{"id": listed.id, "label": listed.label}]

    visit.sign(build_signed_inspection(inspection, fulfilled_deadlines=fulfilled_deadlines))

    assert {row.id: row.next_due for row in organisation.get_rows(models.EquipmentDeadline)} == {
        listed.id: date(2031, 3, 10),
        other.id: date(2026, 4, 1),
    }


def test_running_clock_stops_at_the_signing_time(organisation, visit):
    time_entry = visit.add_time_entry(stopped_at=None)

    visit.sign(time_entries=[time_entry])

    assert organisation.get_row(models.TimeEntry, time_entry.id).stopped_at == SIGNED_AT


def test_signing_time_in_the_future_is_clamped(organisation, visit):
    visit.sign(signed_at=datetime.now(UTC) + timedelta(days=1))

    [report] = organisation.get_rows(models.Report)
    assert report.signed_at <= datetime.now(UTC)


def test_signing_the_last_stop_finishes_the_round(organisation, technician_client):
    stop_id = uuid4()
    visit = Visit(organisation, technician_client, round_stop_id=stop_id)
    maintenance_round = organisation.add_row(
        models.Round, date=SIGNED_AT.date(), technician_ids=[], status="in_progress"
    )
    organisation.add_row(
        models.RoundStop,
        id=stop_id,
        round_id=maintenance_round.id,
        site_id=visit.site.id,
        position=0,
        intervention_id=visit.intervention.id,
    )

    visit.sign()

    assert organisation.get_row(models.Round, maintenance_round.id).status == "done"


def test_missing_required_answer_is_rejected(visit):
    result = visit.sign(build_signed_inspection(visit.add_inspection(), answers=[]))

    assert result["error"]["code"] == "report_incomplete"


def test_outcome_that_contradicts_the_answers_is_rejected(visit):
    failed_inspection = build_signed_inspection(visit.add_inspection(), "failed")

    result = visit.sign(failed_inspection | {"outcome": "passed"})

    assert result["error"]["code"] == "report_inconsistent"


def build_unlisted_inspection(visit, equipment):
    inspection_id = derive_inspection_id(visit.intervention.id, equipment.id)
    return build_signed_inspection(models.Inspection(id=inspection_id, equipment_id=equipment.id))


def test_inspection_that_a_colleague_removed_is_restored(organisation, visit):
    visit.sign(build_unlisted_inspection(visit, organisation.add_equipment(visit.site)))

    assert [row.outcome for row in organisation.get_rows(models.Inspection)] == ["passed"]


def test_equipment_of_another_site_keeps_its_deadline(organisation, visit):
    equipment = organisation.add_equipment()

    visit.sign(build_unlisted_inspection(visit, equipment))

    assert organisation.get_row(models.Equipment, equipment.id).next_due == equipment.next_due


def test_unassigned_technician_cannot_sign(organisation, visit):
    result = organisation.create_client(Role.TECHNICIAN).push_entry(visit.build_signing_entry())

    assert result["error"]["code"] == "not_assigned"


def test_cancelled_intervention_cannot_be_signed(organisation, visit):
    organisation.update_row(models.Intervention, visit.intervention.id, status="cancelled")

    result = visit.sign()

    assert result["error"]["code"] == "intervention_closed"
    assert organisation.get_rows(models.Report) == []


def test_second_signature_is_stored_as_an_additional_report(organisation, visit):
    visit.sign(signer_name="First")

    result = visit.sign(signer_name="Second")

    reports = organisation.get_rows(models.Report)
    assert (result["status"], result["is_applied"]) == ("conflict", True)
    assert {row.signer_name: row.is_additional for row in reports} == {
        "First": False,
        "Second": True,
    }


def test_second_signature_has_no_closing_effects(organisation, visit):
    inspection = visit.add_inspection()
    visit.sign(build_signed_inspection(inspection))

    visit.sign(build_signed_inspection(inspection, "failed"), part_lines=[visit.add_part_line()])

    assert organisation.get_row(models.Equipment, inspection.equipment_id).last_outcome == "passed"
    assert organisation.get_rows(models.Invoice) == []


def test_second_signature_needs_attention(organisation, visit):
    visit.sign()

    visit.sign()

    assert [row.kind for row in organisation.get_rows(models.AttentionItem)] == [
        "additional_report"
    ]

import pytest

from roundbook.database.models import Attachment, Defect, Intervention
from tests.support.client import build_entry, build_file_metadata
from tests.support.signing import SIGNED_AT


@pytest.fixture
def defect(visit, equipment):
    return visit.add_defect(equipment.id)


def raise_defect(client, equipment, **fields):
    payload = {"equipment_id": equipment.id, "severity": "major", "description": "Hose cracked"}
    return client.push_entry(build_entry("defects", "insert", payload | fields))


def update_defect(client, defect, **payload):
    return client.push_entry(build_entry("defects", "update", payload, defect.id))


def test_safety_manager_raises_a_defect_with_a_photo(
    organisation, safety_manager_client, equipment
):
    raise_defect(safety_manager_client, equipment, photos=[build_file_metadata()])

    [defect] = organisation.get_rows(Defect)
    [photo] = organisation.get_rows(Attachment)
    assert (defect.raised_by, defect.site_id) == (safety_manager_client.user.id, equipment.site_id)
    assert (photo.owner_table, photo.owner_id) == ("defects", defect.id)


@pytest.mark.parametrize(
    "fields", [{"description": " "}, {"photos": [build_file_metadata(kind="document")]}]
)
def test_invalid_defect_is_rejected(technician_client, equipment, fields):
    result = raise_defect(technician_client, equipment, **fields)

    assert result["status"] == "rejected"


def test_defect_on_another_organisations_equipment_is_rejected(
    technician_client, other_organisation
):
    result = raise_defect(technician_client, other_organisation.add_equipment())

    assert result["error"]["code"] == "not_found"


def test_defect_raised_in_a_visit_is_linked_to_it(organisation, visit, equipment):
    raise_defect(visit.client, equipment, raised_intervention_id=visit.intervention.id)

    assert organisation.get_rows(Defect)[0].raised_intervention_id == visit.intervention.id


def test_defect_from_a_visit_that_was_closed_meanwhile_is_kept(organisation, visit, equipment):
    organisation.update_row(Intervention, visit.intervention.id, status="closed")

    raise_defect(visit.client, equipment, raised_intervention_id=visit.intervention.id)

    assert [row.raised_intervention_id for row in organisation.get_rows(Defect)] == [None]


def test_defect_marked_repaired_stays_open_until_signing(organisation, visit, defect):
    update_defect(visit.client, defect, resolved_intervention_id=visit.intervention.id)

    row = organisation.get_row(Defect, defect.id)
    assert (row.resolved_intervention_id, row.resolved_at) == (visit.intervention.id, None)


def test_repair_in_an_intervention_of_another_site_is_rejected(organisation, visit, defect):
    intervention = organisation.add_intervention(visit.client.user)

    result = update_defect(visit.client, defect, resolved_intervention_id=intervention.id)

    assert result["error"]["code"] == "site_mismatch"


def test_unassigned_technician_cannot_unmark_a_repair(organisation, visit, equipment):
    defect = visit.add_defect(equipment.id, resolved_intervention_id=visit.intervention.id)
    client = organisation.create_client("technician")

    result = update_defect(client, defect, resolved_intervention_id=None)

    assert result["status"] == "rejected"


@pytest.mark.parametrize("payload", [{"severity": "critical"}, {"dismissal_reason": "Duplicate"}])
def test_technician_cannot_make_office_corrections(technician_client, defect, payload):
    result = update_defect(technician_client, defect, **payload)

    assert result["error"]["code"] == "forbidden"


def test_office_corrects_the_severity(organisation, dispatcher_client, defect):
    update_defect(dispatcher_client, defect, severity="critical")

    row = organisation.get_row(Defect, defect.id)
    assert (row.severity, row.description) == ("critical", defect.description)


def test_dismissal_records_its_author_and_reason(organisation, dispatcher_client, defect):
    update_defect(dispatcher_client, defect, dismissal_reason="Duplicate")

    row = organisation.get_row(Defect, defect.id)
    assert (row.dismissed_by, row.dismissal_reason) == (dispatcher_client.user.id, "Duplicate")
    assert row.resolved_at is not None


def test_dismissed_defect_can_be_reopened(organisation, dispatcher_client, defect):
    update_defect(dispatcher_client, defect, dismissal_reason="Duplicate")

    update_defect(dispatcher_client, defect, dismissal_reason=None)

    assert organisation.get_row(Defect, defect.id).resolved_at is None


def test_repaired_defect_cannot_be_reopened(dispatcher_client, visit, equipment):
    defect = visit.add_defect(equipment.id, resolved_at=SIGNED_AT)

    result = update_defect(dispatcher_client, defect, dismissal_reason=None)

    assert result["error"]["code"] == "defect_resolved"

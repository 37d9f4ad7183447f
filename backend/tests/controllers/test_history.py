from datetime import UTC, datetime

from roundbook.controllers.history import HISTORY_PAGE_SIZE
from roundbook.database.models import Defect, Inspection
from roundbook.domain.enums import Severity
from tests.support.client import get_payloads


def get_ids(page, table):
    return {payload["id"] for payload in get_payloads(page["changes"], table)}


def test_pages_cover_interventions_with_equal_timestamps_once(organisation, admin_client):
    site = organisation.add_site()
    created_at = datetime(2024, 1, 1, tzinfo=UTC)
    expected_ids = [
        str(organisation.add_intervention(admin_client.user, site, created_at=created_at).id)
        for _ in range(HISTORY_PAGE_SIZE + 1)
    ]
    path = f"/sites/{site.id}/history"

    first_page = admin_client.get(path).json
    last_page = admin_client.get(path, query_string={"cursor": first_page["next_cursor"]}).json

    paged_ids = [*get_ids(first_page, "interventions"), *get_ids(last_page, "interventions")]
    assert sorted(paged_ids) == sorted(expected_ids)
    assert last_page["next_cursor"] is None


def test_equipment_history_holds_only_its_own_inspections(organisation, safety_manager_client):
    intervention = organisation.add_intervention(safety_manager_client.user)
    inspection, _ = (
        organisation.add_row(Inspection, intervention_id=intervention.id, equipment_id=equipment.id)
        for equipment in (organisation.add_equipment(), organisation.add_equipment())
    )

    page = safety_manager_client.get(f"/equipment/{inspection.equipment_id}/history").json

    assert get_ids(page, "inspections") == {str(inspection.id)}


def test_equipment_history_holds_repairs(organisation, admin_client):
    equipment = organisation.add_equipment()
    repair = organisation.add_intervention(admin_client.user)
    organisation.add_row(
        Defect,
        equipment_id=equipment.id,
        site_id=equipment.site_id,
        severity=Severity.MINOR,
        description="Hose cracked",
        raised_by=admin_client.user.id,
        raised_at=datetime.now(UTC),
        resolved_intervention_id=repair.id,
    )

    page = admin_client.get(f"/equipment/{equipment.id}/history").json

    assert get_ids(page, "interventions") == {str(repair.id)}


def test_history_of_other_organisation_is_not_found(other_organisation, admin_client):
    site = other_organisation.add_site()

    assert admin_client.get(f"/sites/{site.id}/history").status_code == 404

from datetime import date

import pytest

from roundbook.database.models import Equipment, Site, System
from tests.support.client import build_entry

RETIRED_ON = date(2027, 1, 5)


def build_retirement_entry(table, row_id, retired_on=RETIRED_ON):
    return build_entry(table, "update", {"retired_on": retired_on}, row_id)


def test_edits_of_different_fields_both_survive(organisation, admin_client, dispatcher_client):
    site = organisation.add_site()

    admin_client.push_entry(build_entry("sites", "update", {"address": "14 Quay Street"}, site.id))
    dispatcher_client.push_entry(build_entry("sites", "update", {"name": "Quay Hotel"}, site.id))

    stored_site = organisation.get_row(Site, site.id)
    assert (stored_site.name, stored_site.address) == ("Quay Hotel", "14 Quay Street")


@pytest.mark.parametrize("table", ["sites", "systems"])
def test_technician_cannot_create(organisation, technician_client, table):
    payload = {"name": "Annex", "site_id": organisation.add_site().id}

    result = technician_client.push_entry(build_entry(table, "insert", payload))

    assert result["error"]["code"] == "forbidden"


def test_system_cannot_reference_site_of_other_organisation(other_organisation, admin_client):
    payload = {"name": "Sprinklers", "site_id": other_organisation.add_site().id}

    result = admin_client.push_entry(build_entry("systems", "insert", payload))

    assert result["error"]["code"] == "not_found"


def test_empty_site_is_deleted(organisation, admin_client):
    site = organisation.add_site()

    admin_client.push_entry(build_entry("sites", "delete", row_id=site.id))

    assert organisation.get_row(Site, site.id) is None


def test_site_with_intervention_is_not_deleted(organisation, admin_client):
    intervention = organisation.add_intervention(admin_client.user)

    result = admin_client.push_entry(build_entry("sites", "delete", row_id=intervention.site_id))

    assert result["error"]["code"] == "row_in_use"


def test_system_with_equipment_is_not_deleted(organisation, admin_client):
    equipment = organisation.add_equipment()

    result = admin_client.push_entry(build_entry("systems", "delete", row_id=equipment.system_id))

    assert result["error"]["code"] == "row_in_use"


def test_retiring_site_retires_its_systems_and_equipment(organisation, admin_client):
    equipment = organisation.add_equipment()

    admin_client.push_entry(build_retirement_entry("sites", equipment.site_id))

    assert organisation.get_row(System, equipment.system_id).retired_on == RETIRED_ON
    assert organisation.get_row(Equipment, equipment.id).retired_on == RETIRED_ON


def test_restoring_site_restores_only_equipment_retired_with_it(organisation, admin_client):
    site = organisation.add_site()
    in_service = organisation.add_equipment(site)
    scrapped = organisation.add_equipment(site, retired_on=date(2026, 9, 1))
    admin_client.push_entry(build_retirement_entry("sites", site.id))

    admin_client.push_entry(build_retirement_entry("sites", site.id, None))

    assert organisation.get_row(Equipment, in_service.id).retired_on is None
    assert organisation.get_row(Equipment, scrapped.id).retired_on == date(2026, 9, 1)


def test_equipment_of_retired_system_is_not_restored_alone(organisation, admin_client):
    equipment = organisation.add_equipment()
    admin_client.push_entry(build_retirement_entry("systems", equipment.system_id))

    result = admin_client.push_entry(build_retirement_entry("equipment", equipment.id, None))

    assert result["error"]["code"] == "parent_retired"

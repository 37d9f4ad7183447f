from uuid import uuid4

import pytest

from roundbook.database.models import ChecklistTemplate, ChecklistVersion
from tests.support.client import build_entry

SEAL_ITEM = {"key": "seal", "label": "Seal intact", "type": "bool", "required": True}
PRESSURE_ITEM = {"key": "pressure", "label": "Pressure", "type": "number", "min": 12, "max": 16}


def build_insert(items):
    payload = {"name": "Extinguisher", "items": items, "current_version_id": uuid4()}
    return build_entry("checklist_templates", "insert", payload)


def build_update(template, **values):
    return build_entry("checklist_templates", "update", values, template.id)


@pytest.fixture
def template(organisation, admin_client):
    entry = build_insert([SEAL_ITEM])
    admin_client.push_entry(entry)
    return organisation.get_row(ChecklistTemplate, entry["row_id"])


def test_editing_items_adds_version_with_id_of_device(organisation, admin_client, template):
    version_id = uuid4()

    admin_client.push_entry(
        build_update(template, items=[PRESSURE_ITEM], current_version_id=version_id)
    )

    version = organisation.get_row(ChecklistVersion, version_id)
    assert (version.version, version.items[0]["key"]) == (2, "pressure")
    assert organisation.get_row(ChecklistTemplate, template.id).current_version_id == version_id


def test_editing_items_leaves_earlier_version_unchanged(organisation, admin_client, template):
    admin_client.push_entry(build_update(template, items=[PRESSURE_ITEM]))

    first_version = organisation.get_row(ChecklistVersion, template.current_version_id)
    assert [item["key"] for item in first_version.items] == ["seal"]


def test_existing_version_cannot_be_overwritten(admin_client, template):
    entry = build_update(
        template, items=[PRESSURE_ITEM], current_version_id=template.current_version_id
    )

    assert admin_client.push_entry(entry)["error"]["code"] == "row_exists"


def test_renaming_adds_no_version(organisation, admin_client, template):
    result = admin_client.push_entry(build_update(template, name="Portable extinguisher"))

    assert result["status"] == "accepted"
    assert len(organisation.get_rows(ChecklistVersion)) == 1


@pytest.mark.parametrize("items", [[], [SEAL_ITEM, SEAL_ITEM], [PRESSURE_ITEM | {"min": 20}]])
def test_invalid_items_are_rejected(admin_client, items):
    assert admin_client.push_entry(build_insert(items))["error"]["code"] == "invalid_request"


def test_technician_cannot_edit_template(technician_client, template):
    result = technician_client.push_entry(build_update(template, name="Shorter"))

    assert result["error"]["code"] == "forbidden"


def test_unused_template_is_deleted_with_its_versions(organisation, admin_client, template):
    admin_client.push_entry(build_entry("checklist_templates", "delete", row_id=template.id))

    assert organisation.get_rows(ChecklistVersion) == []


def test_template_of_equipment_is_not_deleted(organisation, admin_client, template):
    organisation.add_equipment(checklist_template_id=template.id)

    result = admin_client.push_entry(
        build_entry("checklist_templates", "delete", row_id=template.id)
    )

    assert result["error"]["code"] == "row_in_use"

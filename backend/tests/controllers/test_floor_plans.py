from uuid import uuid4

import pytest

from roundbook.controllers import floor_plan_revisions
from roundbook.database.models import Attachment, Equipment, FloorPlan, FloorPlanRevision
from roundbook.domain.floor_plans import MAX_STROKE_COUNT, MAX_STROKE_POINT_COUNT
from tests.support.client import build_entry, build_file_metadata, get_payloads


def build_plan_entry(site, width=4096):
    image = build_file_metadata(width=width, height=2048)
    return build_entry(
        "floor_plans", "insert", {"site_id": site.id, "name": "Basement", "image": image}
    )


def build_save(plan, base_revision=1, **edits):
    payload = {"plan_id": plan.id, "base_revision": base_revision} | edits
    return build_entry("floor_plan_revisions", "insert", payload)


def build_marker(equipment, x=0.25):
    return {"equipment_id": str(equipment.id), "x": x, "y": 0.5}


def build_stroke(point_count=2):
    return {"id": str(uuid4()), "points": [[0.1, 0.2]] * point_count}


@pytest.fixture
def site(organisation):
    return organisation.add_site()


@pytest.fixture
def equipment(organisation, site):
    return organisation.add_equipment(site)


@pytest.fixture
def plan(organisation, technician_client, site):
    entry = build_plan_entry(site)
    technician_client.push_entry(entry)
    return organisation.get_row(FloorPlan, entry["row_id"])


def test_new_plan_has_revision_one_and_owns_its_image(organisation, plan):
    assert [row.revision for row in organisation.get_rows(FloorPlanRevision)] == [1]
    assert organisation.get_row(Attachment, plan.image_attachment_id).owner_id == plan.id


def test_image_above_4096_pixels_is_rejected(admin_client, site):
    assert admin_client.push_entry(build_plan_entry(site, width=4097))["status"] == "rejected"


def test_rename_keeps_the_revision(organisation, technician_client, plan):
    technician_client.push_entry(build_entry("floor_plans", "update", {"name": "Roof"}, plan.id))

    stored = organisation.get_row(FloorPlan, plan.id)
    assert (stored.name, stored.revision) == ("Roof", 1)


def test_save_writes_the_equipment_position(organisation, technician_client, plan, equipment):
    technician_client.push_entry(build_save(plan, placed_markers=[build_marker(equipment)]))

    stored = organisation.get_row(Equipment, equipment.id)
    assert (stored.plan_id, stored.plan_x, stored.plan_y) == (plan.id, 0.25, 0.5)


def test_removed_marker_clears_the_position(organisation, technician_client, plan, equipment):
    organisation.update_row(Equipment, equipment.id, plan_id=plan.id, plan_x=0.1, plan_y=0.1)

    technician_client.push_entry(build_save(plan, removed_marker_ids=[equipment.id]))

    assert organisation.get_row(Equipment, equipment.id).plan_id is None


def test_stale_base_is_an_applied_conflict_with_both_edits(
    organisation, admin_client, technician_client, plan, equipment
):
    marker, stroke = build_marker(equipment), build_stroke()
    admin_client.push_entry(build_save(plan, placed_markers=[marker]))
    entry = build_save(plan, added_strokes=[stroke])

    result = technician_client.push_entry(entry)

    assert (result["status"], result["is_applied"]) == ("conflict", True)
    revision = organisation.get_row(FloorPlanRevision, entry["row_id"])
    assert (revision.revision, revision.markers, revision.strokes) == (3, [marker], [stroke])


def test_saves_of_one_user_do_not_conflict(technician_client, plan):
    entries = [build_save(plan, added_strokes=[build_stroke()]) for _ in range(2)]

    results = technician_client.push_entries(entries)["results"]

    assert [result["status"] for result in results] == ["accepted", "accepted"]


def test_marker_of_another_site_is_dropped_from_the_save(
    organisation, technician_client, plan, equipment
):
    markers = [build_marker(organisation.add_equipment()), build_marker(equipment)]
    entry = build_save(plan, placed_markers=markers)

    technician_client.push_entry(entry)

    assert organisation.get_row(FloorPlanRevision, entry["row_id"]).markers == markers[1:]


def test_save_publishes_plan_saved(monkeypatch, technician_client, plan):
    events = []
    monkeypatch.setattr(floor_plan_revisions, "publish_event", lambda *args: events.append(args))

    technician_client.push_entry(build_save(plan))

    assert [(name, data["revision"]) for _, name, data in events] == [("plan:saved", 2)]


def test_merged_stroke_count_is_limited(technician_client, plan):
    strokes = [build_stroke() for _ in range(MAX_STROKE_COUNT)]
    technician_client.push_entry(build_save(plan, added_strokes=strokes))

    result = technician_client.push_entry(build_save(plan, 2, added_strokes=[build_stroke()]))

    assert result["error"]["code"] == "too_many_strokes"


def test_stroke_point_count_is_limited(technician_client, plan):
    entry = build_save(plan, added_strokes=[build_stroke(MAX_STROKE_POINT_COUNT + 1)])

    assert technician_client.push_entry(entry)["status"] == "rejected"


def test_safety_manager_cannot_save(safety_manager_client, plan):
    assert safety_manager_client.push_entry(build_save(plan))["error"]["code"] == "forbidden"


def test_delete_removes_markers_revisions_and_image(organisation, admin_client, plan, equipment):
    admin_client.push_entry(build_save(plan, placed_markers=[build_marker(equipment)]))

    admin_client.push_entry(build_entry("floor_plans", "delete", row_id=plan.id))

    assert organisation.get_row(Equipment, equipment.id).plan_id is None
    assert organisation.get_rows(FloorPlanRevision) == organisation.get_rows(Attachment) == []


def test_revisions_are_paged_from_the_newest(technician_client, safety_manager_client, plan):
    technician_client.push_entries([build_save(plan) for _ in range(11)])
    path = f"/floor-plans/{plan.id}/revisions"

    cursor = safety_manager_client.get(path).json["next_cursor"]
    last_page = safety_manager_client.get(path, query_string={"cursor": cursor}).json

    revisions = get_payloads(last_page["changes"], "floor_plan_revisions")
    assert sorted(row["revision"] for row in revisions) == [1, 2]
    assert last_page["next_cursor"] is None


def test_revisions_of_another_organisation_are_not_found(other_organisation, plan):
    client = other_organisation.create_client("admin")

    assert client.get(f"/floor-plans/{plan.id}/revisions").status_code == 404

"""Actions on members, sites, checklists, parts and rounds."""

from uuid import uuid4

from tests.support.client import build_file_metadata
from tests.support.interventions import CHECKLIST_ITEMS
from tests.support.matrix.actors import ADMINS, ASSIGNEES, MEMBERS, OFFICE, OPERATIONS
from tests.support.matrix.entry_case import EntryCase, build_insert_case, build_row_case
from tests.support.matrix.rows import build_plan_payload

RENAMING = {"name": "Renamed"}


def build_equipment(rows):
    return {"system_id": rows.system.id, "type": "Powder 6 kg", "interval_days": 180}


def build_deadline(rows):
    return {"equipment_id": rows.equipment.id, "label": "Overhaul", "next_due": "2030-01-01"}


def build_stop(rows):
    window = {"window_start": "08:00", "window_end": "09:30"}
    return {"id": uuid4(), "site_id": rows.site.id, "equipment_ids": [rows.equipment.id], **window}


def build_round(rows):
    technician_ids = [rows.technician.user.id]
    return {"date": "2027-01-12", "technician_ids": technician_ids, "stops": [build_stop(rows)]}


def build_round_update(rows):
    return {
        "added_stops": [build_stop(rows)],
        "updated_stops": [{"id": rows.stop.id, "window_start": "10:00", "window_end": "11:00"}],
        "stop_order": [rows.stop.id],
    }


def build_template(_rows):
    deadlines = [{"label": "Overhaul", "interval_months": 60}]
    return {"name": "Extinguisher", "items": CHECKLIST_ITEMS, "default_deadlines": deadlines}


def build_plan_revision(rows):
    return {
        "plan_id": rows.plan.id,
        "base_revision": rows.plan.revision,
        "placed_markers": [{"equipment_id": rows.equipment.id, "x": 0.25, "y": 0.5}],
        "added_strokes": [{"id": uuid4(), "points": [[0.1, 0.1], [0.2, 0.3]]}],
    }


OFFICE_ENTRY_CASES = [
    build_row_case(
        "organisations update",
        ADMINS,
        "organisation.id",
        lambda _: {"tax_rate_pct": "21", "logo": build_file_metadata()},
    ),
    EntryCase(
        "users update: own profile",
        MEMBERS,
        lambda *_: {"name": uuid4().hex},
        lambda _, user: user.id,
    ),
    EntryCase(
        "users update: own role", ADMINS, lambda *_: {"role": "admin"}, lambda _, user: user.id
    ),
    build_row_case("users update: another's profile", frozenset(), "colleague.id", RENAMING),
    build_row_case("users update: role", ADMINS, "colleague.id", {"role": "dispatcher"}),
    build_row_case("users update: deactivate", ADMINS, "colleague.id", {"active": False}),
    build_insert_case("sites insert", OFFICE, lambda _: {"name": "Depot"}),
    build_row_case("sites update", OFFICE, "site.id", RENAMING),
    build_row_case("sites delete", OFFICE, "site.id"),
    build_insert_case(
        "systems insert", OFFICE, lambda rows: {"site_id": rows.site.id, "name": "HVAC"}
    ),
    build_row_case("systems update", OFFICE, "system.id", RENAMING),
    build_row_case("systems delete", OFFICE, "system.id"),
    build_insert_case("equipment insert", OPERATIONS, build_equipment),
    build_insert_case(
        "equipment insert: into an intervention",
        ASSIGNEES,
        lambda rows: build_equipment(rows) | {"intervention_id": rows.intervention.id},
    ),
    build_row_case("equipment update", OFFICE, "equipment.id", {"interval_days": 90}),
    build_row_case(
        "equipment update: link a code",
        OPERATIONS,
        "equipment.id",
        lambda _: {"qr_code": uuid4().hex},
    ),
    build_row_case("equipment delete", OFFICE, "equipment.id"),
    build_insert_case("equipment_deadlines insert", OFFICE, build_deadline),
    build_row_case("equipment_deadlines update", OFFICE, "deadline.id", {"interval_months": 120}),
    build_row_case("equipment_deadlines delete", OFFICE, "deadline.id"),
    build_insert_case("checklist_templates insert", OFFICE, build_template),
    build_row_case(
        "checklist_templates update", OFFICE, "checklist_version.template_id", build_template
    ),
    build_row_case("checklist_templates delete", OFFICE, "checklist_version.template_id"),
    build_insert_case("floor_plans insert", OPERATIONS, lambda rows: build_plan_payload(rows.site)),
    build_row_case("floor_plans update", OPERATIONS, "plan.id", RENAMING),
    build_row_case("floor_plans delete", OFFICE, "plan.id"),
    build_insert_case("floor_plan_revisions insert", OPERATIONS, build_plan_revision),
    build_insert_case(
        "parts insert",
        OFFICE,
        lambda _: {"code": uuid4().hex, "name": "Hose", "unit_price_minor": 900},
    ),
    build_row_case("parts update", OFFICE, "part.id", {"unit_price_minor": 1600}),
    build_insert_case("rounds insert", OFFICE, build_round),
    build_row_case("rounds update", OFFICE, "stop.round_id", build_round_update),
    build_row_case("rounds delete", OFFICE, "stop.round_id"),
    build_insert_case(
        "round_stops insert",
        OFFICE,
        lambda rows: {"round_id": rows.stop.round_id, "site_id": rows.site.id},
    ),
    build_row_case("round_stops update", ASSIGNEES, "stop.id", {"skip_reason": "Closed today"}),
]

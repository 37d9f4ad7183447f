"""Actions on interventions, defects, documents and payments."""

from uuid import uuid4

from roundbook.domain.derived_ids import derive_inspection_id, derive_intervention_id
from tests.support.client import build_file_metadata
from tests.support.interventions import build_answer_entry
from tests.support.matrix.actors import ADMINS, ASSIGNEES, MEMBERS, OFFICE, OPERATIONS
from tests.support.matrix.entry_case import EntryCase, build_insert_case, build_row_case
from tests.support.money import (
    build_collection_entry,
    build_credit_note_entry,
    build_order_entry,
    build_priced_part,
)
from tests.support.signing import SIGNED_AT, build_signed_defect, build_signed_inspection


def build_signing(rows):
    visit = rows.visit
    content = {
        "inspections": [build_signed_inspection(visit.add_inspection(), "failed")],
        "defects": [build_signed_defect(rows.defect, "open")],
    }
    entry = visit.build_signing_entry(
        part_lines=[rows.part_line],
        time_entries=[rows.time_entry],
        content=content,
        delivery={"id": uuid4(), "recipients": ["customer@example.com"], "language": "en"},
    )
    return entry["payload"]


def build_report_delivery(rows):
    return {
        "document_type": "report",
        "document_id": rows.report.id,
        "attachment_id": rows.report.pdf_attachment_id,
        "recipients": ["customer@example.com"],
        "language": "en",
    }


def build_part_line(rows):
    return build_priced_part(rows.part, intervention_id=rows.intervention.id, created_at=SIGNED_AT)


def build_order(rows, **overrides):
    return build_order_entry([build_priced_part(rows.part)], **overrides)["payload"]


def build_inspection_update(_rows):
    answer = {"id": uuid4(), "item_key": "seal", "value": True, "answered_at": SIGNED_AT}
    return {"note": "Behind the door", "answers": [answer]}


def build_defect(rows):
    fields = {"severity": "minor", "description": "Hose cracked", "photos": [build_file_metadata()]}
    return {"equipment_id": rows.equipment.id, **fields}


def build_own_defect_photo(rows, user):
    defect = rows.visit.add_defect(rows.equipment.id)
    rows.organisation.update_row(type(defect), defect.id, raised_by=user.id)
    return build_file_metadata(owner_table="defects", owner_id=defect.id)


FIELD_ENTRY_CASES = [
    build_insert_case(
        "interventions insert",
        OPERATIONS,
        lambda rows: {"site_id": rows.site.id, "equipment_ids": [rows.equipment.id]},
    ),
    EntryCase(
        "interventions insert: start a stop",
        ASSIGNEES,
        lambda rows, _: {"site_id": rows.site.id, "round_stop_id": rows.stop.id},
        lambda rows, _: derive_intervention_id(rows.stop.id, 0),
    ),
    build_row_case(
        "interventions update", ASSIGNEES, "intervention.id", {"notes": "Door", "version": 0}
    ),
    build_row_case(
        "interventions update: cancel", ADMINS, "intervention.id", {"status": "cancelled"}
    ),
    EntryCase(
        "inspections insert",
        ASSIGNEES,
        lambda rows, _: {
            "intervention_id": rows.intervention.id,
            "equipment_id": rows.equipment.id,
        },
        lambda rows, _: derive_inspection_id(rows.intervention.id, rows.equipment.id),
    ),
    build_row_case("inspections update", ASSIGNEES, "inspection.id", build_inspection_update),
    build_row_case("inspections delete", ASSIGNEES, "inspection.id"),
    build_insert_case(
        "checklist_answers insert",
        ASSIGNEES,
        lambda rows: build_answer_entry(rows.inspection, "pressure", 14.5)["payload"],
    ),
    build_insert_case(
        "time_entries insert",
        ASSIGNEES,
        lambda rows: {"intervention_id": rows.intervention.id, "started_at": SIGNED_AT},
    ),
    build_row_case("time_entries update", ASSIGNEES, "time_entry.id", {"is_manual": True}),
    build_row_case("time_entries delete", ASSIGNEES, "time_entry.id"),
    build_insert_case(
        "attachments insert",
        ASSIGNEES,
        lambda rows: build_file_metadata(
            owner_table="interventions", owner_id=rows.intervention.id
        ),
    ),
    build_insert_case(
        "attachments insert: to an inspection",
        ASSIGNEES,
        lambda rows: build_file_metadata(owner_table="inspections", owner_id=rows.inspection.id),
    ),
    build_insert_case(
        "attachments insert: to another's defect",
        OPERATIONS,
        lambda rows: build_file_metadata(owner_table="defects", owner_id=rows.defect.id),
    ),
    EntryCase("attachments insert: to an own defect", MEMBERS, build_own_defect_photo),
    build_row_case("attachments delete", ASSIGNEES, "attachment.id"),
    build_insert_case("defects insert", MEMBERS, build_defect),
    build_row_case("defects update", OFFICE, "defect.id", {"description": "Bracket missing"}),
    build_row_case("defects update: dismiss", OFFICE, "defect.id", {"dismissal_reason": "Wrong"}),
    build_row_case(
        "defects update: mark as repaired",
        ASSIGNEES,
        "defect.id",
        lambda rows: {"resolved_intervention_id": rows.intervention.id},
    ),
    build_insert_case("reports insert", ASSIGNEES, build_signing),
    build_insert_case("deliveries insert: resend a report", OPERATIONS, build_report_delivery),
    build_insert_case(
        "deliveries insert: a new invoice PDF",
        ASSIGNEES,
        lambda rows: rows.build_invoice_delivery(),
    ),
    build_row_case("deliveries update", OFFICE, "failed_delivery.id", {"dismissed_at": SIGNED_AT}),
    build_insert_case("part_lines insert", ASSIGNEES, build_part_line),
    build_row_case("part_lines update", ASSIGNEES, "part_line.id", {"qty": 3}),
    build_row_case("part_lines delete", ASSIGNEES, "part_line.id"),
    build_insert_case(
        "part_orders insert",
        ASSIGNEES,
        lambda rows: build_order(rows, intervention_id=rows.intervention.id),
    ),
    build_insert_case("part_orders insert: without an intervention", OPERATIONS, build_order),
    build_row_case("part_orders update: cancel", ASSIGNEES, "order.id", {"status": "cancelled"}),
    build_row_case("part_orders update: approve", OFFICE, "order.id", {"status": "approved"}),
    build_insert_case(
        "collections insert",
        ASSIGNEES,
        lambda rows: build_collection_entry(rows.invoice, 5000)["payload"],
    ),
    build_row_case("collections update", OFFICE, "collection.id", {"reversal_reason": "Bounced"}),
    build_insert_case(
        "credit_notes insert",
        OFFICE,
        lambda rows: build_credit_note_entry(rows.invoice, qty=1, labour_minutes=10)["payload"],
    ),
    build_row_case(
        "attention_items update",
        OFFICE,
        "attention_item.id",
        lambda rows: {"collection": {"invoice_id": rows.invoice.id, "amount_minor": 8540}},
    ),
]

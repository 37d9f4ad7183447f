from datetime import UTC, date, datetime
from uuid import uuid4

from roundbook.database import models
from roundbook.domain.derived_ids import derive_inspection_id, derive_intervention_id
from roundbook.domain.enums import RoundStatus
from tests.support.client import build_entry

CHECKLIST_ITEMS = [
    {"key": "seal", "label": "Seal intact", "type": "bool", "required": True},
    {"key": "pressure", "label": "Pressure", "type": "number", "min": 12, "max": 16},
    {"key": "remark", "label": "Remark", "type": "text"},
    {"key": "label", "label": "Photo of the label", "type": "photo"},
]


def add_checklist_version(organisation, items=CHECKLIST_ITEMS):
    version_id = uuid4()
    template = organisation.add_row(
        models.ChecklistTemplate, name="Extinguisher", items=items, current_version_id=version_id
    )
    return organisation.add_row(
        models.ChecklistVersion, id=version_id, template_id=template.id, version=1, items=items
    )


def add_inspection(organisation, intervention, version=None):
    equipment = organisation.add_equipment(organisation.get_row(models.Site, intervention.site_id))
    return organisation.add_row(
        models.Inspection,
        id=derive_inspection_id(intervention.id, equipment.id),
        intervention_id=intervention.id,
        equipment_id=equipment.id,
        checklist_version_id=version and version.id,
    )


def add_stop(organisation, site, technicians):
    technician_ids = [technician.id for technician in technicians]
    round_ = organisation.add_row(
        models.Round,
        date=date(2027, 1, 11),
        technician_ids=technician_ids,
        status=RoundStatus.PLANNED,
    )
    return organisation.add_row(models.RoundStop, round_id=round_.id, site_id=site.id, position=0)


def build_start_entry(stop, cancellation_count=0, **payload):
    return build_entry(
        "interventions",
        "insert",
        {"site_id": stop.site_id, "round_stop_id": stop.id} | payload,
        derive_intervention_id(stop.id, cancellation_count),
    )


def build_answer_entry(inspection, item_key, value, **payload):
    defaults = {
        "inspection_id": inspection.id,
        "checklist_version_id": inspection.checklist_version_id,
        "item_key": item_key,
        "value": value,
        "answered_at": datetime.now(UTC),
    }
    return build_entry("checklist_answers", "insert", defaults | payload)

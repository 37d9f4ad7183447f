"""What signing does to inspections, their equipment and its deadlines."""

from roundbook.database.models import Equipment, EquipmentDeadline, Inspection, Report
from roundbook.domain.checklists import UNREACHED_OUTCOMES
from roundbook.domain.closing_effects import get_equipment_changes, get_fulfilled_deadline_changes
from roundbook.schemas.report_content import SignedContent, SignedInspection
from roundbook.sync.context import WriteContext


def list_applicable_inspections(
    context: WriteContext, report: Report, content: SignedContent
) -> list[SignedInspection]:
    """Leave out units that were deleted, or that belong to neither the visit nor its site."""
    context.preload(Equipment, (signed.equipment_id for signed in content.inspections))
    context.preload(Inspection, (signed.id for signed in content.inspections))
    return [
        signed
        for signed in content.inspections
        if (equipment := context.find(Equipment, signed.equipment_id))
        and (equipment.site_id == report.site_id or context.find(Inspection, signed.id))
    ]


def _store_inspection(context: WriteContext, report: Report, signed: SignedInspection) -> None:
    # A colleague may have removed the unit from the visit while the signer was offline.
    inspection = context.find(Inspection, signed.id) or context.add(
        Inspection(
            id=signed.id, intervention_id=report.intervention_id, equipment_id=signed.equipment_id
        )
    )
    inspection.checklist_version_id = signed.checklist_version_id
    inspection.outcome = signed.outcome
    inspection.note = signed.note or inspection.note
    inspection.is_scanned = signed.is_scanned or inspection.is_scanned
    inspection.fulfilled_deadline_ids = [deadline.id for deadline in signed.fulfilled_deadlines]
    inspection.signed_at = report.signed_at


def _fulfil_deadlines(context: WriteContext, report: Report, signed: SignedInspection) -> None:
    for signed_deadline in signed.fulfilled_deadlines:
        deadline = context.find(EquipmentDeadline, signed_deadline.id)
        if deadline and deadline.equipment_id == signed.equipment_id:
            changes = get_fulfilled_deadline_changes(
                deadline, signed_at=report.signed_at, time_zone=context.organisation.time_zone
            )
            context.update(deadline, changes)


def apply_inspection(context: WriteContext, report: Report, signed: SignedInspection) -> None:
    _store_inspection(context, report, signed)
    equipment = context.get(Equipment, signed.equipment_id)
    changes = get_equipment_changes(
        equipment,
        outcome=signed.outcome,
        signed_at=report.signed_at,
        time_zone=context.organisation.time_zone,
    )
    context.update(equipment, changes)
    if signed.outcome not in UNREACHED_OUTCOMES:
        _fulfil_deadlines(context, report, signed)

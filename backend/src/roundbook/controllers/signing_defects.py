"""What signing does to defects."""

from sqlalchemy import or_

from roundbook.database.base import is_in_ids
from roundbook.database.models import Defect, Equipment, Report
from roundbook.domain.closing_effects import RAISED_DEFECT_SEVERITY
from roundbook.domain.derived_ids import derive_defect_id
from roundbook.domain.enums import Outcome
from roundbook.schemas.report_content import SignedContent, SignedInspection
from roundbook.sync.context import WriteContext


def resolve_repaired_defects(context: WriteContext, report: Report, content: SignedContent) -> None:
    """Resolve the signed repairs. A repair that the signer did not see is unmarked."""
    repaired_ids = {defect.id for defect in content.defects if defect.state == "repaired"}
    is_marked = Defect.resolved_intervention_id == report.intervention_id
    is_signed = is_in_ids(Defect.id, repaired_ids) & (Defect.site_id == report.site_id)
    for defect in context.query(Defect, or_(is_marked, is_signed), Defect.resolved_at.is_(None)):
        if defect.id in repaired_ids:
            defect.resolved_intervention_id = report.intervention_id
            defect.resolved_at = report.signed_at
        else:
            defect.resolved_intervention_id = None


def raise_missing_defects(
    context: WriteContext, report: Report, inspections: list[SignedInspection]
) -> None:
    """Raise a defect for each failed unit in service that has no open one from this visit."""
    failures = {
        row.equipment_id: row
        for row in inspections
        if row.outcome is Outcome.FAILED and not context.get(Equipment, row.equipment_id).retired_on
    }
    open_defects = context.query(
        Defect,
        is_in_ids(Defect.equipment_id, failures),
        Defect.raised_intervention_id == report.intervention_id,
        Defect.resolved_at.is_(None),
    )
    for equipment_id in failures.keys() - {defect.equipment_id for defect in open_defects}:
        inspection = failures[equipment_id]
        context.add(
            Defect(
                id=derive_defect_id(inspection.id),
                equipment_id=equipment_id,
                site_id=context.get(Equipment, equipment_id).site_id,
                severity=RAISED_DEFECT_SEVERITY,
                description=inspection.failure_description,
                raised_by=report.signed_by,
                raised_at=report.signed_at,
                raised_intervention_id=report.intervention_id,
            )
        )

"""Validates a signing against its own content, so that later work cannot void a signature."""

from dataclasses import asdict

from roundbook.database.models import ChecklistVersion
from roundbook.domain.checklists import Checklist, find_blockers, get_outcome
from roundbook.domain.derived_ids import derive_inspection_id
from roundbook.domain.labour import sum_labour_minutes
from roundbook.domain.money import calculate_estimate
from roundbook.errors.reports import ReportIncompleteError, ReportInconsistentError
from roundbook.schemas.report_content import SignedBilling, SignedContent, SignedInspection
from roundbook.schemas.reports import ReportCreate
from roundbook.sync.context import WriteContext


def _require_equal(field: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise ReportInconsistentError(field=field, actual=actual, expected=expected)


def _validate_inspection(context: WriteContext, inspection: SignedInspection) -> None:
    version_id = inspection.checklist_version_id
    checklist = Checklist(
        outcome=inspection.outcome,
        note=inspection.note,
        items=context.get(ChecklistVersion, version_id).items if version_id else [],
        current_answers={answer.item_key: answer for answer in inspection.answers},
    )
    if blockers := find_blockers(checklist):
        raise ReportIncompleteError(
            inspection_id=inspection.id,
            equipment_type=inspection.equipment.type,
            blockers=[asdict(blocker) for blocker in blockers],
        )
    _require_equal("inspections.outcome", inspection.outcome, get_outcome(checklist))


def _validate_billing(billing: SignedBilling, content: SignedContent) -> None:
    _require_equal("billing.labour_minutes", billing.labour_minutes, content.labour_minutes)
    # Each reported line can be billed once.
    reported_quantities = {line.id: line.qty for line in content.part_lines}
    for line in billing.lines:
        _require_equal("billing.lines.qty", line.qty, reported_quantities.pop(line.id, 0))

    estimate = calculate_estimate(
        lines=billing.lines,
        labour_minutes=billing.labour_minutes,
        labour_rate_minor=billing.labour_rate_minor,
        tax_rate_pct=billing.tax_rate_pct,
    )
    _require_equal("billing.net_minor", billing.net_minor, estimate.net_minor)
    _require_equal("billing.tax_minor", billing.tax_minor, estimate.tax_minor)
    _require_equal("billing.total_minor", billing.total_minor, estimate.total_minor)


def validate_signing(context: WriteContext, signing: ReportCreate) -> None:
    content = signing.content
    unit_count = len({inspection.equipment_id for inspection in content.inspections})
    _require_equal("inspections.length", len(content.inspections), unit_count)
    for inspection in content.inspections:
        expected_id = derive_inspection_id(signing.intervention_id, inspection.equipment_id)
        _require_equal("inspections.id", inspection.id, expected_id)
        _validate_inspection(context, inspection)

    labour_minutes = sum_labour_minutes(content.time_entries, content.prepared_at)
    _require_equal("labour_minutes", content.labour_minutes, labour_minutes)
    if signing.billing:
        _validate_billing(signing.billing, content)

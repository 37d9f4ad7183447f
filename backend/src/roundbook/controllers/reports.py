"""Signing: one entry that stores the report and closes its intervention."""

from uuid import UUID

from roundbook.controllers.attachments import add_attachment
from roundbook.controllers.deliveries import queue_delivery
from roundbook.controllers.intervention_access import (
    get_assigned_intervention,
    get_editable_intervention,
)
from roundbook.controllers.invoice_issuing import issue_invoice
from roundbook.controllers.report_validation import validate_signing
from roundbook.controllers.round_status import refresh_round_status
from roundbook.controllers.signing_attention import record_additional_report, record_unbilled_work
from roundbook.controllers.signing_defects import raise_missing_defects, resolve_repaired_defects
from roundbook.controllers.signing_inspections import apply_inspection, list_applicable_inspections
from roundbook.database.models import (
    Attachment,
    ChecklistAnswer,
    Delivery,
    Inspection,
    Intervention,
    PartLine,
    Report,
    ReportContent,
    RoundStop,
    TimeEntry,
)
from roundbook.domain.checklists import UNREACHED_OUTCOMES
from roundbook.domain.enums import (
    OPERATIONS_ROLES,
    DocumentType,
    InterventionStatus,
    Operation,
    Outcome,
)
from roundbook.errors.reports import AlreadySignedError
from roundbook.schemas.report_content import SignedContent
from roundbook.schemas.reports import ReportCreate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import Conflict, EntryHandler
from roundbook.sync.recovery import require_resent_rows


def _store_report(
    context: WriteContext, report_id: UUID, intervention: Intervention, signing: ReportCreate
) -> Report:
    outcomes = [inspection.outcome for inspection in signing.content.inspections]
    report = context.add(
        Report(
            id=report_id,
            intervention_id=intervention.id,
            site_id=intervention.site_id,
            signer_name=signing.signer_name,
            signed_at=context.clamp_timestamp(signing.signed_at),
            signed_by=context.user.id,
            absence_reason=signing.absence_reason,
            signature_attachment_id=signing.signature.id,
            pdf_attachment_id=signing.pdf.id,
            pdf_sha256=signing.pdf.sha256,
            is_additional=intervention.status is InterventionStatus.CLOSED,
            passed_count=outcomes.count(Outcome.PASSED),
            failed_count=outcomes.count(Outcome.FAILED),
            unreached_count=sum(outcome in UNREACHED_OUTCOMES for outcome in outcomes),
        )
    )
    context.add(
        ReportContent(
            id=report_id,
            intervention_id=intervention.id,
            content=signing.content.model_dump(mode="json"),
            billing=signing.billing.model_dump(mode="json") if signing.billing else None,
        )
    )
    add_attachment(context, signing.signature, report, intervention_id=intervention.id)
    pdf = add_attachment(context, signing.pdf, report, intervention_id=intervention.id)
    if signing.delivery:
        delivery = Delivery(
            **signing.delivery.model_dump(),
            intervention_id=intervention.id,
            document_type=DocumentType.REPORT,
            document_id=report_id,
        )
        queue_delivery(context, delivery, pdf)
    return report


def _stop_clocks(context: WriteContext, report: Report) -> None:
    """A clock that a colleague started after an offline signing stops now, keeping its time."""
    for entry in context.query(TimeEntry, TimeEntry.intervention_id == report.intervention_id):
        if entry.stopped_at is None:
            was_running = entry.started_at <= report.signed_at
            entry.stopped_at = report.signed_at if was_running else context.now


def _close_intervention(context: WriteContext, report: Report, signing: ReportCreate) -> None:
    intervention = get_editable_intervention(context, report.intervention_id)
    intervention.status = InterventionStatus.CLOSED
    intervention.started_at = intervention.started_at or report.signed_at
    intervention.closed_at = report.signed_at
    _stop_clocks(context, report)

    inspections = list_applicable_inspections(context, report, signing.content)
    for inspection in inspections:
        apply_inspection(context, report, inspection)
    resolve_repaired_defects(context, report, signing.content)
    raise_missing_defects(context, report, inspections)

    if signing.billing and signing.billing.total_minor > 0:
        issue_invoice(context, report, signing.billing)
    if intervention.is_billable:
        record_unbilled_work(context, report, signing)

    stop_id = intervention.round_stop_id
    if stop_id and (stop := context.find(RoundStop, stop_id)):
        refresh_round_status(context, stop.round_id)


def _require_signed_work(context: WriteContext, content: SignedContent) -> None:
    """After a restore, closing first would refuse the signed work that colleagues resend later."""
    answers = [answer for inspection in content.inspections for answer in inspection.answers]
    require_resent_rows(context, Inspection, (row.id for row in content.inspections))
    require_resent_rows(context, ChecklistAnswer, (row.id for row in answers))
    require_resent_rows(context, TimeEntry, (row.id for row in content.time_entries))
    require_resent_rows(context, PartLine, (row.id for row in content.part_lines))
    require_resent_rows(context, Attachment, (row.id for row in content.attachments))


def sign_report(context: WriteContext, row_id: UUID, payload: ReportCreate) -> Conflict | None:
    """A second signature is stored, and mailed, as an additional report that changes nothing."""
    intervention = get_assigned_intervention(context, payload.intervention_id)
    if intervention.status is not InterventionStatus.CLOSED:
        _require_signed_work(context, payload.content)
    validate_signing(context, payload)
    report = _store_report(context, row_id, intervention, payload)
    if not report.is_additional:
        _close_intervention(context, report, payload)
        return None

    record_additional_report(context, report, payload)
    context.include(intervention)
    return Conflict(AlreadySignedError(intervention_id=intervention.id), is_applied=True)


ENTRY_HANDLERS = (
    EntryHandler(
        Report, Operation.INSERT, ReportCreate, sign_report, OPERATIONS_ROLES, is_field_work=True
    ),
)

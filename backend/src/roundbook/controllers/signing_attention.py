"""What a signing leaves for the office under Needs attention."""

from uuid import uuid4

from pydantic_core import to_jsonable_python

from roundbook.database.base import JsonObject
from roundbook.database.models import AttentionItem, PartLine, Report, TimeEntry
from roundbook.domain.enums import AttentionKind
from roundbook.domain.labour import sum_labour_minutes
from roundbook.schemas.reports import ReportCreate
from roundbook.sync.context import WriteContext


def _add_item(
    context: WriteContext, kind: AttentionKind, report: Report, content: JsonObject
) -> None:
    context.add(
        AttentionItem(
            id=uuid4(),
            kind=kind,
            user_id=report.signed_by,
            intervention_id=report.intervention_id,
            content=to_jsonable_python(
                {"report_id": report.id, "site_id": report.site_id, **content}
            ),
            created_at=context.now,
        )
    )


def record_additional_report(context: WriteContext, report: Report, signing: ReportCreate) -> None:
    """`content` is {report_id, site_id, signer_name, billing}. That billing was not invoiced."""
    content = {"signer_name": report.signer_name, "billing": signing.billing}
    _add_item(context, AttentionKind.ADDITIONAL_REPORT, report, content)


def _list_unbilled_lines(context: WriteContext, signing: ReportCreate) -> list[JsonObject]:
    billed_lines = signing.billing.lines if signing.billing else []
    billed_quantities = {line.id: line.qty for line in billed_lines}
    return [
        {
            "id": line.id,
            "part_id": line.part_id,
            "code": line.code,
            "name": line.name,
            "qty": unbilled_quantity,
            "unit_price_minor": line.unit_price_minor,
        }
        for line in context.query(PartLine, PartLine.intervention_id == signing.intervention_id)
        if line.is_billable
        and (unbilled_quantity := line.qty - billed_quantities.get(line.id, 0)) > 0
    ]


def _count_unbilled_minutes(context: WriteContext, report: Report, signing: ReportCreate) -> int:
    """The time that the signer took to read and sign the report is not counted as unbilled."""
    time_entries = context.query(TimeEntry, TimeEntry.intervention_id == report.intervention_id)
    billed_entries = signing.content.time_entries if signing.billing else []
    worked_minutes = sum_labour_minutes(time_entries, report.signed_at)
    return max(0, worked_minutes - sum_labour_minutes(billed_entries, report.signed_at))


def record_unbilled_work(context: WriteContext, report: Report, signing: ReportCreate) -> None:
    """Report billable work that the server holds and the signer did not see, if there is any.

    `content` is {report_id, site_id, lines, labour_minutes}.
    """
    lines = _list_unbilled_lines(context, signing)
    labour_minutes = _count_unbilled_minutes(context, report, signing)
    if lines or labour_minutes:
        content = {"lines": lines, "labour_minutes": labour_minutes}
        _add_item(context, AttentionKind.UNBILLED_WORK, report, content)

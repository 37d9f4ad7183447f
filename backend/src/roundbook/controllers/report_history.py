"""Pages through the reports that a first sync leaves out, newest first."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, func, select, tuple_

from roundbook.database.base import db, is_in_ids
from roundbook.database.models import Delivery, Intervention, Report, Site, User
from roundbook.errors.base import NotFoundError
from roundbook.schemas.reports import ReportHistoryQuery
from roundbook.sync.changes import read_changes
from roundbook.sync.visibility import filter_changes

PAGE_SIZE = 50


def _list_page_reports(org_id: UUID, query: ReportHistoryQuery) -> list[Report]:
    statement = (
        select(Report)
        .join(Site, and_(Site.id == Report.site_id, Site.org_id == Report.org_id))
        .where(Report.org_id == org_id)
        .order_by(Report.signed_at.desc(), Report.id.desc())
        .limit(PAGE_SIZE)
    )
    if query.site_id:
        statement = statement.where(Report.site_id == query.site_id)
    search_text = func.concat_ws(" ", Site.name, Report.signer_name, Report.id)
    for word in query.search.split():
        statement = statement.where(search_text.icontains(word, autoescape=True))
    if query.cursor:
        previous = db.session.get(Report, (query.cursor, org_id))
        if previous is None:
            raise NotFoundError(table="reports", row_id=query.cursor)
        statement = statement.where(
            tuple_(Report.signed_at, Report.id) < (previous.signed_at, previous.id)
        )
    return list(db.session.scalars(statement))


def get_report_history_page(user: User, query: ReportHistoryQuery) -> dict[str, Any]:
    reports = _list_page_reports(user.org_id, query)
    report_ids = [report.id for report in reports]
    intervention_ids = [report.intervention_id for report in reports]
    changes = [
        *read_changes(Report, user.org_id, is_in_ids(Report.id, report_ids)),
        *read_changes(Intervention, user.org_id, is_in_ids(Intervention.id, intervention_ids)),
        *read_changes(Delivery, user.org_id, is_in_ids(Delivery.document_id, report_ids)),
    ]
    return {
        "changes": filter_changes(user.role, changes),
        "next_cursor": report_ids[-1] if len(reports) == PAGE_SIZE else None,
    }

"""Pages through the reports that a first sync leaves out, newest first."""

from typing import Any

from sqlalchemy import ColumnElement, func, select

from roundbook.controllers.paging import build_changes_page, read_id_page
from roundbook.database.base import db, is_in_ids
from roundbook.database.models import Delivery, Intervention, Report, Site, User
from roundbook.schemas.reports import ReportHistoryQuery
from roundbook.sync.changes import read_changes

PAGE_SIZE = 50


def _build_conditions(query: ReportHistoryQuery) -> list[ColumnElement[bool]]:
    site_name = select(Site.name).where(Site.id == Report.site_id, Site.org_id == Report.org_id)
    search_text = func.concat_ws(" ", site_name.scalar_subquery(), Report.signer_name, Report.id)
    conditions = [search_text.icontains(word, autoescape=True) for word in query.search.split()]
    if query.site_id:
        conditions.append(Report.site_id == query.site_id)
    return conditions


def get_report_history_page(user: User, query: ReportHistoryQuery) -> dict[str, Any]:
    report_ids, next_cursor = read_id_page(
        Report.signed_at,
        user.org_id,
        *_build_conditions(query),
        cursor=query.cursor,
        page_size=PAGE_SIZE,
    )
    intervention_ids = db.session.scalars(
        select(Report.intervention_id).where(
            Report.org_id == user.org_id, is_in_ids(Report.id, report_ids)
        )
    ).all()
    changes = [
        *read_changes(Report, user.org_id, is_in_ids(Report.id, report_ids)),
        *read_changes(Intervention, user.org_id, is_in_ids(Intervention.id, intervention_ids)),
        *read_changes(Delivery, user.org_id, is_in_ids(Delivery.document_id, report_ids)),
    ]
    return build_changes_page(user, changes, next_cursor)

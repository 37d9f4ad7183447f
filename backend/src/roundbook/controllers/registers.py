"""Builds a site's maintenance register from the signed content of its reports."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, or_, select

from roundbook.controllers.lookups import get_row
from roundbook.controllers.scan_codes import get_codes
from roundbook.database.base import JsonObject, db, is_in_ids
from roundbook.database.models import (
    Defect,
    Equipment,
    EquipmentDeadline,
    Organisation,
    Report,
    ReportContent,
    Site,
    System,
)
from roundbook.domain.dates import get_date_in_time_zone
from roundbook.domain.periods import get_period_bounds
from roundbook.domain.unit_states import UnitState, list_unit_states
from roundbook.schemas.registers import (
    RegisterCheck,
    RegisterDeadline,
    RegisterDefect,
    RegisterQuery,
    RegisterReport,
    RegisterResponse,
    RegisterUnit,
)
from roundbook.sync.context import get_current_time


class Period(NamedTuple):
    """From `start`, inclusive, to `end`, exclusive."""

    start: datetime
    end: datetime
    time_zone: str

    def get_local_date(self, instant: datetime) -> date:
        return get_date_in_time_zone(instant, self.time_zone)


def _build_check(report_id: UUID, inspection: JsonObject) -> RegisterCheck:
    return RegisterCheck(
        report_id=report_id,
        outcome=inspection["outcome"],
        note=inspection["failure_description"] or inspection["note"],
        fulfilled_deadline_labels=[row["label"] for row in inspection["fulfilled_deadlines"]],
    )


def _read_reports(
    site: Site, period: Period
) -> tuple[list[RegisterReport], dict[UUID, list[RegisterCheck]]]:
    """Return the closing reports, oldest first, and their checks by equipment id."""
    statement = (
        select(Report, ReportContent.content)
        .join(ReportContent)
        .where(Report.org_id == site.org_id, Report.site_id == site.id, ~Report.is_additional)
        .where(Report.signed_at >= period.start, Report.signed_at < period.end)
        .order_by(Report.signed_at, Report.id)
    )
    reports = []
    checks = defaultdict(list)
    for report, content in db.session.execute(statement):
        reports.append(
            RegisterReport(
                id=report.id,
                signed_on=period.get_local_date(report.signed_at),
                signer_name=report.signer_name,
                is_signed_by_technician=report.absence_reason is not None,
                technician_names=content["technician_names"],
                pdf_sha256=report.pdf_sha256,
            )
        )
        for inspection in content["inspections"]:
            checks[UUID(inspection["equipment_id"])].append(_build_check(report.id, inspection))
    return reports, checks


def _read_equipment(
    site: Site, from_date: date, checked_ids: Collection[UUID]
) -> Sequence[tuple[Equipment, str]]:
    """Return, with its system's name, each unit that the site had or checked since `from_date`."""
    was_in_service = or_(Equipment.retired_on.is_(None), Equipment.retired_on >= from_date)
    statement = (
        select(Equipment, System.name)
        .join(System, and_(System.id == Equipment.system_id, System.org_id == Equipment.org_id))
        .where(Equipment.org_id == site.org_id)
        .where(
            ((Equipment.site_id == site.id) & was_in_service) | is_in_ids(Equipment.id, checked_ids)
        )
        .order_by(System.name, System.id, Equipment.sort_index, Equipment.id)
    )
    return [(equipment, system_name) for equipment, system_name in db.session.execute(statement)]


def _read_deadlines(
    org_id: UUID, equipment_ids: Collection[UUID]
) -> dict[UUID, list[RegisterDeadline]]:
    statement = (
        select(EquipmentDeadline)
        .where(EquipmentDeadline.org_id == org_id)
        .where(is_in_ids(EquipmentDeadline.equipment_id, equipment_ids))
        .order_by(EquipmentDeadline.next_due, EquipmentDeadline.label)
    )
    deadlines = defaultdict(list)
    for row in db.session.scalars(statement):
        deadlines[row.equipment_id].append(
            RegisterDeadline.model_validate(row, from_attributes=True)
        )
    return deadlines


def _read_defects(site: Site, period: Period) -> dict[UUID, list[RegisterDefect]]:
    was_open_in_period = (Defect.raised_at < period.end) & (Defect.resolved_at >= period.start)
    statement = (
        select(Defect)
        .where(Defect.org_id == site.org_id, Defect.site_id == site.id)
        .where(Defect.resolved_at.is_(None) | was_open_in_period)
        .order_by(Defect.raised_at, Defect.id)
    )
    defects = defaultdict(list)
    for row in db.session.scalars(statement):
        defects[row.equipment_id].append(
            RegisterDefect(
                severity=row.severity,
                description=row.description,
                raised_on=period.get_local_date(row.raised_at),
                resolved_on=period.get_local_date(row.resolved_at) if row.resolved_at else None,
                dismissal_reason=row.dismissal_reason,
            )
        )
    return defects


def _list_states(
    equipment: Equipment,
    deadlines: list[RegisterDeadline],
    defects: list[RegisterDefect],
    today: date,
) -> list[UnitState]:
    further_dates = [deadline.next_due for deadline in deadlines if deadline.next_due]
    return list_unit_states(
        earliest_due=min([equipment.next_due, *further_dates]),
        today=today,
        has_open_defect=any(defect.resolved_on is None for defect in defects),
        last_outcome=equipment.last_outcome,
    )


def build_register(
    organisation: Organisation, site_id: UUID, query: RegisterQuery
) -> RegisterResponse:
    site = get_row(Site, organisation.id, site_id)
    time_zone = organisation.time_zone
    period = Period(*get_period_bounds(query.from_date, query.to_date, time_zone), time_zone)
    today = period.get_local_date(get_current_time())
    reports, checks = _read_reports(site, period)
    equipment_rows = _read_equipment(site, query.from_date, checks.keys())
    deadlines = _read_deadlines(site.org_id, [equipment.id for equipment, _ in equipment_rows])
    defects = _read_defects(site, period)

    def build_unit(equipment: Equipment, system_name: str) -> RegisterUnit:
        is_moved = equipment.site_id != site.id
        is_monitored = equipment.retired_on is None and not is_moved
        unit_deadlines = deadlines.get(equipment.id, []) if is_monitored else []
        unit_defects = defects.get(equipment.id, [])
        states = _list_states(equipment, unit_deadlines, unit_defects, today)
        return RegisterUnit(
            id=equipment.id,
            system_name=system_name,
            type=equipment.type,
            code=next(iter(get_codes(equipment).values()), None),
            serial=equipment.serial,
            location=equipment.location,
            retired_on=equipment.retired_on,
            is_moved=is_moved,
            states=states if is_monitored else [],
            last_done=equipment.last_done,
            next_due=equipment.next_due if is_monitored else None,
            deadlines=unit_deadlines,
            checks=checks.get(equipment.id, []),
            defects=unit_defects,
        )

    return RegisterResponse(
        site_name=site.name,
        site_address=site.address,
        from_date=query.from_date,
        to_date=query.to_date,
        issued_on=today,
        units=[build_unit(*row) for row in equipment_rows],
        reports=reports,
    )

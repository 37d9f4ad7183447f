"""Turns the rows of an equipment file into writes."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from roundbook.controllers.equipment_rules import add_equipment, change_equipment
from roundbook.controllers.imports.equipment_fields import build_equipment_fields
from roundbook.controllers.imports.equipment_matcher import EquipmentMatcher, StoredUnit, list_codes
from roundbook.controllers.imports.importer import ImportKind
from roundbook.controllers.imports.site_matcher import SiteMatcher, get_system_name
from roundbook.controllers.scan_codes import ScanCodeIndex
from roundbook.database.base import db
from roundbook.database.models import ChecklistTemplate, Equipment, Organisation, Site, System
from roundbook.domain.dates import calculate_next_due, get_date_in_time_zone
from roundbook.domain.scan_codes import SCAN_CODE_FIELDS
from roundbook.errors.base import ApiError
from roundbook.errors.imports import MissingIntervalError, RepeatedCodeError, UnknownChecklistError
from roundbook.schemas.imports import ImportCounts
from roundbook.spreadsheets.table import CellError, Record
from roundbook.spreadsheets.text_cells import fold_text
from roundbook.sync.context import WriteContext, get_current_time

COLUMN_NAMES = (
    "type",
    "serial",
    "location",
    "interval_days",
    "last_done",
    "next_due",
    *SCAN_CODE_FIELDS,
)


@dataclass(slots=True)
class PlannedUnit:
    id: UUID
    site_id: UUID
    columns: dict[str, Any]
    is_new: bool


class EquipmentPlan:
    """An empty cell keeps the stored value."""

    def __init__(self, organisation: Organisation, records: list[Record]) -> None:
        self._today = get_date_in_time_zone(get_current_time(), organisation.time_zone)
        self._sites = SiteMatcher(organisation.id, records)
        file_codes = {code for record in records for code in list_codes(record.values)}
        self._equipment = EquipmentMatcher(organisation.id, file_codes)
        self._templates = _index_templates(organisation.id)
        self._row_numbers_by_code: dict[str, int] = {}
        self._units: dict[int, PlannedUnit] = {}
        self.errors: list[CellError] = []
        self.counts = ImportCounts()
        for record in records:
            try:
                self._units[record.row_number] = self._plan_unit(record)
            except ApiError as error:
                self.errors.append(CellError(record.row_number, error.details["field"], error))
        self.records = [record for record in records if record.row_number in self._units]
        units = self._units.values()
        self.counts.new_site_count = self._sites.count_new_sites({unit.site_id for unit in units})
        system_ids = {unit.columns["system_id"] for unit in units}
        self.counts.new_system_count = len(system_ids - self._sites.system_keys.keys())

    def _plan_unit(self, record: Record) -> PlannedUnit:
        values = record.values
        self._reserve_codes(record)
        site_id = self._sites.match_site(values)
        system_id = self._sites.match_system(site_id, get_system_name(values))
        stored = self._equipment.match_unit(site_id, system_id, values)
        columns = {name: values[name] for name in COLUMN_NAMES if name in values}
        columns["system_id"] = system_id
        template = self._find_template(values, stored)
        if template:
            columns["checklist_template_id"] = template.id

        if stored:
            if stored.site_id == site_id and "system" not in values:
                columns["system_id"] = stored.system_id
            self.counts.existing_count += 1
            return PlannedUnit(stored.id, site_id, columns, is_new=False)

        if not columns.setdefault("interval_days", template and template.default_interval_days):
            raise MissingIntervalError(field="interval_days")
        sort_indexes = self._equipment.last_sort_indexes
        columns["sort_index"] = sort_indexes[site_id] = sort_indexes.get(site_id, -1) + 1
        self._count_new_unit(values, columns)
        return PlannedUnit(uuid4(), site_id, columns, is_new=True)

    def _reserve_codes(self, record: Record) -> None:
        for code, field_name in list_codes(record.values).items():
            first_row = self._row_numbers_by_code.setdefault(code, record.row_number)
            if first_row != record.row_number:
                value = record.values[field_name]
                raise RepeatedCodeError(field=field_name, value=value, first_row=first_row)

    def _find_template(
        self, values: dict[str, Any], stored: StoredUnit | None
    ) -> ChecklistTemplate | None:
        if "checklist" not in values:
            return None
        templates = self._templates.get(fold_text(values["checklist"]))
        if not templates:
            raise UnknownChecklistError(field="checklist", value=values["checklist"])
        stored_id = stored and stored.checklist_template_id
        return next((template for template in templates if template.id == stored_id), templates[0])

    def _count_new_unit(self, values: dict[str, Any], columns: dict[str, Any]) -> None:
        self.counts.new_count += 1
        self.counts.undated_count += "last_done" not in values and "next_due" not in values
        # Set in `values` too, so that the preview shows it.
        values["next_due"] = values.get("next_due") or calculate_next_due(
            last_done=values.get("last_done"),
            created_on=self._today,
            interval_days=columns["interval_days"],
        )
        self.counts.overdue_count += values["next_due"] < self._today

    def write_records(self, context: WriteContext, records: list[Record]) -> None:
        units = [self._units[record.row_number] for record in records]
        context.preload(Site, (unit.site_id for unit in units))
        context.preload(System, (unit.columns["system_id"] for unit in units))
        context.preload(Equipment, (unit.id for unit in units if not unit.is_new))
        code_index = ScanCodeIndex(context)
        code_index.preload(
            unit.columns[name]
            for unit in units
            for name in SCAN_CODE_FIELDS
            if name in unit.columns
        )
        for record, unit in zip(records, units, strict=True):
            self._sites.write_parents(
                context, unit.site_id, unit.columns["system_id"], record.values
            )
            if not unit.is_new:
                equipment = context.get(Equipment, unit.id)
                change_equipment(
                    context, code_index, equipment, _omit_stale_dates(equipment, unit.columns)
                )
            elif errors := add_equipment(context, code_index, unit.id, unit.columns):
                raise errors[0]


def _index_templates(org_id: UUID) -> dict[str, list[ChecklistTemplate]]:
    """List the templates of each name, those in service first."""
    statement = ChecklistTemplate.select_in_organisation(org_id).order_by(
        ChecklistTemplate.retired_on.nulls_first()
    )
    templates = defaultdict(list)
    for template in db.session.scalars(statement):
        templates[fold_text(template.name)].append(template)
    return templates


def _omit_stale_dates(equipment: Equipment, columns: dict[str, Any]) -> dict[str, Any]:
    """An old file must not undo a visit that was signed since it was saved."""
    if equipment.last_outcome_at is None or equipment.last_done is None:
        return columns
    if columns.get("last_done", date.min) >= equipment.last_done:
        return columns
    return {name: value for name, value in columns.items() if name not in ("last_done", "next_due")}


EQUIPMENT_IMPORT = ImportKind(build_equipment_fields, EquipmentPlan, ("last_done", "next_due"))

"""Creates and changes equipment, for one outbox entry or for many rows of an import.

With the referenced rows and the codes preloaded, `add_equipment` runs no query.
"""

from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from roundbook.controllers.scan_codes import ScanCodeIndex
from roundbook.database.models import (
    ChecklistTemplate,
    Defect,
    Equipment,
    EquipmentDeadline,
    System,
)
from roundbook.domain.dates import add_months_to_date, calculate_next_due
from roundbook.domain.derived_ids import derive_equipment_deadline_id
from roundbook.domain.scan_codes import SCAN_CODE_FIELDS
from roundbook.errors.sites import (
    DuplicateCodeError,
    EquipmentReplacedError,
    LastDoneInFutureError,
    ParentRetiredError,
)
from roundbook.sync.context import WriteContext

MARKER_FIELDS = ("plan_id", "plan_x", "plan_y")


def add_equipment(
    context: WriteContext, code_index: ScanCodeIndex, equipment_id: UUID, values: Mapping[str, Any]
) -> list[DuplicateCodeError]:
    """Insert equipment from column `values`; `next_due` is derived unless they hold it.

    A code that has another owner is left out, and its error is returned.
    """
    today = context.today
    validate_last_done(values.get("last_done"), today)
    equipment = Equipment(id=equipment_id, **values)
    equipment.site_id = context.get(System, equipment.system_id).site_id
    equipment.created_on = min(values.get("created_on") or today, today)
    equipment.next_due = values.get("next_due") or _calculate_next_due(equipment)
    context.add(equipment)
    if equipment.checklist_template_id is not None:
        template = context.get(ChecklistTemplate, equipment.checklist_template_id)
        _add_default_deadlines(context, equipment, template)
    return code_index.claim_codes(equipment)


def change_equipment(
    context: WriteContext,
    code_index: ScanCodeIndex,
    equipment: Equipment,
    values: Mapping[str, Any],
) -> None:
    """Apply column `values` and derive the rest. Raises for a code that has another owner."""
    changes = {name: value for name, value in values.items() if getattr(equipment, name) != value}
    validate_last_done(changes.get("last_done"), context.today)
    if template_id := changes.get("checklist_template_id"):
        context.get(ChecklistTemplate, template_id)
    if "system_id" in changes:
        _move_to_site(context, equipment, context.get(System, changes["system_id"]).site_id)
    context.update(equipment, changes)

    if "next_due" not in values and changes.keys() & {"interval_days", "last_done"}:
        equipment.next_due = _calculate_next_due(equipment)
    if equipment.retired_on is None and changes.keys() & {"retired_on", "system_id"}:
        _validate_in_service(context, equipment)
    if changes.keys() & {"retired_on", *SCAN_CODE_FIELDS}:
        code_index.release_codes(equipment)
        if equipment.retired_on is None and (errors := code_index.claim_codes(equipment)):
            raise errors[0]


def _calculate_next_due(equipment: Equipment) -> date:
    return calculate_next_due(
        last_done=equipment.last_done,
        created_on=equipment.created_on,
        interval_days=equipment.interval_days,
    )


def validate_last_done(last_done: date | None, today: date) -> None:
    if last_done is not None and last_done > today:
        raise LastDoneInFutureError(last_done=last_done, today=today)


def _validate_in_service(context: WriteContext, equipment: Equipment) -> None:
    if equipment.replaced_by_id is not None:
        raise EquipmentReplacedError(
            equipment_id=equipment.id, replaced_by_id=equipment.replaced_by_id
        )
    if context.get(System, equipment.system_id).retired_on is not None:
        raise ParentRetiredError(table="systems", row_id=equipment.system_id)


def _add_default_deadlines(
    context: WriteContext, equipment: Equipment, template: ChecklistTemplate
) -> None:
    for index, default in enumerate(template.default_deadlines):
        context.add(
            EquipmentDeadline(
                id=derive_equipment_deadline_id(equipment.id, index),
                equipment_id=equipment.id,
                label=default["label"],
                interval_months=default["interval_months"],
                next_due=add_months_to_date(equipment.created_on, default["interval_months"]),
            )
        )


def _move_to_site(context: WriteContext, equipment: Equipment, site_id: UUID) -> None:
    """The marker stays behind with the old site's plan; open defects follow the unit."""
    if site_id == equipment.site_id:
        return
    context.update(equipment, {"site_id": site_id} | dict.fromkeys(MARKER_FIELDS))
    for defect in list_open_defects(context, equipment):
        defect.site_id = site_id


def list_open_defects(context: WriteContext, equipment: Equipment) -> list[Defect]:
    return context.query(Defect, Defect.equipment_id == equipment.id, Defect.resolved_at.is_(None))

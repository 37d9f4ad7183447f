"""Outbox entries of equipment: create, replace, edit, link a code, retire and delete."""

from collections.abc import Sequence
from uuid import UUID

from roundbook.controllers.deletion import delete_unreferenced_row
from roundbook.controllers.equipment_rules import (
    MARKER_FIELDS,
    add_equipment,
    change_equipment,
    list_open_defects,
)
from roundbook.controllers.inspections import add_inspection
from roundbook.controllers.intervention_access import get_editable_intervention
from roundbook.controllers.scan_codes import ScanCodeIndex, get_codes
from roundbook.database.models import Defect, Equipment, EquipmentDeadline, Inspection, Intervention
from roundbook.domain.enums import OFFICE_ROLES, OPERATIONS_ROLES, Operation
from roundbook.domain.scan_codes import SCAN_CODE_FIELDS
from roundbook.errors.base import ApiError
from roundbook.errors.sites import EquipmentReplacedError
from roundbook.schemas.common import EmptyPayload
from roundbook.schemas.equipment import EquipmentCreate, EquipmentFields, EquipmentUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import Conflict, EntryHandler


def create_equipment(
    context: WriteContext, row_id: UUID, payload: EquipmentCreate
) -> Conflict | None:
    """Store the unit even if its code, its predecessor or its intervention was taken meanwhile.

    Later entries of the device may hold its inspection, which a rejection would orphan.
    """
    code_index = ScanCodeIndex(context)
    values = payload.model_dump(
        exclude_unset=True, exclude={"replaced_equipment_id", "intervention_id"}
    )
    errors: list[ApiError] = []
    replaced = None
    if payload.replaced_equipment_id is not None:
        replaced = context.get(Equipment, payload.replaced_equipment_id)
        values = {"sort_index": replaced.sort_index} | get_codes(replaced) | values
        code_index.release_codes(replaced)

    errors += add_equipment(context, code_index, row_id, values)
    equipment = context.get(Equipment, row_id)
    if replaced is not None and replaced.replaced_by_id is not None:
        errors.append(
            EquipmentReplacedError(equipment_id=replaced.id, replaced_by_id=replaced.replaced_by_id)
        )
    elif replaced is not None:
        _retire_replaced_unit(context, replaced, equipment, payload.intervention_id)

    if payload.intervention_id is not None:
        try:
            intervention = get_editable_intervention(context, payload.intervention_id)
        except ApiError as error:
            errors.append(error)
        else:
            add_inspection(context, intervention, equipment)
    return Conflict(errors[0], is_applied=True) if errors else None


def _retire_replaced_unit(
    context: WriteContext, replaced: Equipment, successor: Equipment, intervention_id: UUID | None
) -> None:
    if successor.site_id == replaced.site_id:
        context.update(successor, {field: getattr(replaced, field) for field in MARKER_FIELDS})
    context.update(replaced, dict.fromkeys((*SCAN_CODE_FIELDS, *MARKER_FIELDS)))
    replaced.retired_on = replaced.retired_on or successor.created_on
    replaced.replaced_by_id = successor.id
    intervention = context.find(Intervention, intervention_id) if intervention_id else None
    for defect in list_open_defects(context, replaced):
        defect.resolved_at = context.now
        defect.resolved_intervention_id = intervention.id if intervention else None


def update_equipment(context: WriteContext, row_id: UUID, payload: EquipmentUpdate) -> None:
    if not payload.model_fields_set.issubset(SCAN_CODE_FIELDS):
        context.require_role(OFFICE_ROLES)
    equipment = context.get(Equipment, row_id)
    change_equipment(context, ScanCodeIndex(context), equipment, payload.get_set_fields())


def delete_equipment(context: WriteContext, row_id: UUID, _payload: EmptyPayload) -> None:
    equipment = context.get(Equipment, row_id)
    ScanCodeIndex(context).release_codes(equipment)
    for deadline in context.query(EquipmentDeadline, EquipmentDeadline.equipment_id == row_id):
        context.delete(deadline)
    delete_unreferenced_row(
        context, equipment, Inspection.equipment_id, Defect.equipment_id, Equipment.replaced_by_id
    )


def preload_codes(context: WriteContext, payloads: Sequence[EquipmentFields]) -> None:
    codes = (getattr(payload, field) for payload in payloads for field in SCAN_CODE_FIELDS)
    ScanCodeIndex(context).preload(filter(None, codes))


ENTRY_HANDLERS = (
    EntryHandler(
        Equipment,
        Operation.INSERT,
        EquipmentCreate,
        create_equipment,
        OPERATIONS_ROLES,
        is_field_work=True,
        preload=preload_codes,
    ),
    EntryHandler(Equipment, Operation.UPDATE, EquipmentUpdate, update_equipment, OPERATIONS_ROLES),
    EntryHandler(Equipment, Operation.DELETE, EmptyPayload, delete_equipment, OFFICE_ROLES),
)

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from roundbook.domain.scan_codes import normalize_scan_code
from roundbook.schemas.common import OMITTED, Day, Name, RequestModel, ShortText

MAX_CODE_LENGTH = 500
# The normalised code is a primary key, and PostgreSQL limits the size of an index entry.
MAX_NORMALIZED_CODE_BYTES = 2000


def _validate_code(code: str) -> str | None:
    """Return None for a blank code. NFC text records and some scanners pad with NUL."""
    normalized_code = normalize_scan_code(code)
    if len(normalized_code.encode()) > MAX_NORMALIZED_CODE_BYTES:
        raise ValueError(f"The normalised code exceeds {MAX_NORMALIZED_CODE_BYTES} bytes")
    return code.replace("\x00", "") if normalized_code else None


Code = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_CODE_LENGTH),
    AfterValidator(_validate_code),
]
IntervalDays = Annotated[int, Field(ge=1, le=36_500)]
SortIndex = Annotated[int, Field(ge=0, le=1_000_000)]


class EquipmentFields(RequestModel):
    serial: ShortText | None = None
    qr_code: Code | None = None
    barcode: Code | None = None
    nfc_uid: Code | None = None
    location: ShortText | None = None
    sort_index: SortIndex = 0
    last_done: Day | None = None
    checklist_template_id: UUID | None = None


class EquipmentCreate(EquipmentFields):
    """With `replaced_equipment_id`, omitted codes and `sort_index` are the replaced unit's."""

    system_id: UUID
    type: Name
    interval_days: IntervalDays
    created_on: Day | None = Field(None, description="The device's date; at most today.")
    replaced_equipment_id: UUID | None = None
    intervention_id: UUID | None = Field(None, description="Adds the unit to this intervention.")


class EquipmentUpdate(EquipmentFields):
    """A technician may send only `qr_code`, `barcode` and `nfc_uid`."""

    system_id: UUID = OMITTED
    type: Name = OMITTED
    interval_days: IntervalDays = OMITTED
    retired_on: Day | None = None

"""Finds the stored unit that a row describes, so that importing again never duplicates."""

from collections import defaultdict, deque
from collections.abc import Hashable
from typing import Any, NamedTuple
from uuid import UUID

from roundbook.database.base import db
from roundbook.database.models import Equipment
from roundbook.domain.scan_codes import SCAN_CODE_FIELDS, normalize_scan_code
from roundbook.errors.imports import CodeOwnedError
from roundbook.spreadsheets.text_cells import fold_text


class StoredUnit(NamedTuple):
    id: UUID
    site_id: UUID
    system_id: UUID
    type: str
    serial: str | None
    location: str | None
    qr_code: str | None
    barcode: str | None
    nfc_uid: str | None
    checklist_template_id: UUID | None
    sort_index: int


def list_codes(values: dict[str, Any]) -> dict[str, str]:
    """Map each normalised code in `values` to its field."""
    codes = {
        normalize_scan_code(values[name]): name for name in SCAN_CODE_FIELDS if values.get(name)
    }
    codes.pop("", None)
    return codes


def _get_identity(site_id: UUID, system_id: UUID, values: dict[str, Any]) -> Hashable:
    if serial := values.get("serial"):
        return site_id, fold_text(values["type"]), fold_text(serial)
    return system_id, fold_text(values["type"]), None, fold_text(values.get("location") or "")


class EquipmentMatcher:
    """Matches by scan code; else by site, type and serial; else by system, type and location.

    Equal units are matched in walk order, and each stored unit matches one row at most.
    """

    def __init__(self, org_id: UUID, file_codes: set[str]) -> None:
        statement = (
            Equipment.select_in_organisation(org_id)
            .with_only_columns(*(getattr(Equipment, name) for name in StoredUnit._fields))
            .where(Equipment.retired_on.is_(None))
            .order_by(Equipment.sort_index, Equipment.id)
        )
        self._units_by_code: dict[str, StoredUnit] = {}
        self._units_by_identity: dict[Hashable, deque[StoredUnit]] = defaultdict(deque)
        self._matched_ids: set[UUID] = set()
        self.last_sort_indexes: dict[UUID, int] = {}
        for unit in map(StoredUnit._make, db.session.execute(statement)):
            values = unit._asdict()
            codes = list_codes(values)
            self._units_by_code.update(dict.fromkeys(codes, unit))
            self.last_sort_indexes[unit.site_id] = unit.sort_index
            if file_codes.isdisjoint(codes):
                identity = _get_identity(unit.site_id, unit.system_id, values)
                self._units_by_identity[identity].append(unit)

    def match_unit(
        self, site_id: UUID, system_id: UUID, values: dict[str, Any]
    ) -> StoredUnit | None:
        codes = list_codes(values)
        unit = self._match_by_code(site_id, codes, values)
        if unit is None:
            unit = self._match_by_identity(_get_identity(site_id, system_id, values), codes, values)
        if unit is not None:
            self._matched_ids.add(unit.id)
        return unit

    def _match_by_code(
        self, site_id: UUID, codes: dict[str, str], values: dict[str, Any]
    ) -> StoredUnit | None:
        """A code of a different unit is a typing error, and must not overwrite that unit."""
        unit = None
        for code, field_name in codes.items():
            if owner := self._units_by_code.get(code):
                is_taken = owner.id in self._matched_ids or unit not in (None, owner)
                if is_taken or not _is_same_unit(owner, site_id, values):
                    owner_name = " · ".join(
                        filter(None, (owner.type, owner.serial, owner.location))
                    )
                    raise CodeOwnedError(
                        field=field_name, value=values[field_name], owner_name=owner_name
                    )
                unit = owner
        return unit

    def _match_by_identity(
        self, identity: Hashable, codes: dict[str, str], values: dict[str, Any]
    ) -> StoredUnit | None:
        candidates = self._units_by_identity.get(identity)
        if not candidates:
            return None
        # Without a serial, a unit that carries another label is another unit.
        has_other_label = any(getattr(candidates[0], name) for name in codes.values())
        return None if has_other_label and not values.get("serial") else candidates.popleft()


def _is_same_unit(unit: StoredUnit, site_id: UUID, values: dict[str, Any]) -> bool:
    if unit.serial and values.get("serial"):
        return fold_text(unit.serial) == fold_text(values["serial"])
    return unit.site_id == site_id

"""Keeps each code of the equipment in service unique in its organisation."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select

from roundbook.database.base import db
from roundbook.database.models import Equipment, ScanCode, Site
from roundbook.domain.scan_codes import SCAN_CODE_FIELDS, normalize_scan_code
from roundbook.errors.sites import DuplicateCodeError
from roundbook.sync.context import WriteContext


def get_codes(equipment: Equipment) -> dict[str, str]:
    """Map each field that holds a code to that code."""
    return {field: code for field in SCAN_CODE_FIELDS if (code := getattr(equipment, field))}


class ScanCodeIndex:
    """A cache over `scan_codes`, shared by one write. A bulk write calls `preload` first."""

    def __init__(self, context: WriteContext) -> None:
        self._context = context
        self._owner_ids: dict[str, UUID | None] = context.caches["scan_code_owners"]

    def preload(self, codes: Iterable[str]) -> None:
        missing_codes = {normalize_scan_code(code) for code in codes} - self._owner_ids.keys()
        if not missing_codes:
            return
        statement = select(ScanCode.normalized_code, ScanCode.equipment_id).where(
            ScanCode.org_id == self._context.org_id, ScanCode.normalized_code.in_(missing_codes)
        )
        self._owner_ids.update(dict.fromkeys(missing_codes))
        self._owner_ids.update(db.session.execute(statement).all())

    def find_owner_id(self, code: str) -> UUID | None:
        self.preload([code])
        return self._owner_ids[normalize_scan_code(code)]

    def claim_codes(self, equipment: Equipment) -> list[DuplicateCodeError]:
        """Register the free codes of `equipment`. Clear the others, with an error for each."""
        errors = []
        for field, code in get_codes(equipment).items():
            owner_id = self.find_owner_id(code)
            if owner_id is None:
                self._register_code(normalize_scan_code(code), equipment.id)
            elif owner_id != equipment.id:
                errors.append(self._build_duplicate_error(field, code, owner_id))
                setattr(equipment, field, None)
        return errors

    def release_codes(self, equipment: Equipment) -> None:
        """Free the codes of `equipment`, which keeps them in its fields."""
        statement = (
            delete(ScanCode)
            .where(ScanCode.org_id == self._context.org_id, ScanCode.equipment_id == equipment.id)
            .returning(ScanCode.normalized_code)
        )
        self._owner_ids.update(dict.fromkeys(db.session.scalars(statement)))

    def _register_code(self, normalized_code: str, equipment_id: UUID) -> None:
        org_id = self._context.org_id
        db.session.add(
            ScanCode(normalized_code=normalized_code, org_id=org_id, equipment_id=equipment_id)
        )
        self._owner_ids[normalized_code] = equipment_id

    def _build_duplicate_error(self, field: str, code: str, owner_id: UUID) -> DuplicateCodeError:
        owner = self._context.get(Equipment, owner_id)
        return DuplicateCodeError(
            field=field,
            code=code,
            owner_id=owner_id,
            owner_name=" · ".join(filter(None, (owner.type, owner.serial, owner.location))),
            site_name=self._context.get(Site, owner.site_id).name,
        )

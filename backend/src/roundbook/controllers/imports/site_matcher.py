"""Matches an import's site and system names to stored rows, and writes the new ones."""

from collections import defaultdict
from typing import Any
from uuid import UUID, uuid4

from roundbook.controllers.imports.equipment_fields import SITE_FIELD_NAMES
from roundbook.database.base import db
from roundbook.database.models import Site, System
from roundbook.errors.imports import AmbiguousSiteError
from roundbook.spreadsheets.table import Record
from roundbook.spreadsheets.text_cells import fold_text
from roundbook.sync.context import WriteContext


class SiteMatcher:
    """A site is its name; the address tells apart sites that share one."""

    def __init__(self, org_id: UUID, records: list[Record]) -> None:
        self._stored_ids: dict[str, dict[str, UUID]] = defaultdict(dict)
        sites = Site.select_in_organisation(org_id).where(Site.retired_on.is_(None))
        for site in db.session.scalars(sites):
            self._stored_ids[fold_text(site.name)][fold_text(site.address or "")] = site.id
        systems = System.select_in_organisation(org_id).where(System.retired_on.is_(None))
        self.system_keys = {
            system.id: (system.site_id, fold_text(system.name))
            for system in db.session.scalars(systems)
        }
        self._system_ids = {key: system_id for system_id, key in self.system_keys.items()}
        self._file_addresses: dict[str, set[str]] = defaultdict(set)
        for record in records:
            if address := record.values.get("address"):
                self._file_addresses[fold_text(record.values["site"])].add(fold_text(address))
        self._new_site_ids: dict[tuple[str, str], UUID] = {}
        self._written_fields: set[tuple[UUID, str]] = set()

    def match_site(self, values: dict[str, Any]) -> UUID:
        name, address = fold_text(values["site"]), fold_text(values.get("address", ""))
        stored_ids, file_addresses = self._stored_ids[name], self._file_addresses[name]
        if address in stored_ids:
            return stored_ids[address]
        if len(stored_ids) == 1 and len(file_addresses) <= 1 and self._is_same_site(name):
            return next(iter(stored_ids.values()))
        if not address:
            if len(file_addresses | stored_ids.keys()) > 1:
                raise AmbiguousSiteError(field="address", value=values["site"])
            address = next(iter(file_addresses), "")
        return self._new_site_ids.setdefault((name, address), uuid4())

    def _is_same_site(self, name: str) -> bool:
        """Another address under the same name is another branch, not a correction."""
        return len((self._file_addresses[name] | self._stored_ids[name].keys()) - {""}) <= 1

    def match_system(self, site_id: UUID, name: str) -> UUID:
        key = (site_id, fold_text(name))
        if key not in self._system_ids:
            self._system_ids[key] = uuid4()
        return self._system_ids[key]

    def count_new_sites(self, site_ids: set[UUID]) -> int:
        return len(site_ids.intersection(self._new_site_ids.values()))

    def write_parents(
        self, context: WriteContext, site_id: UUID, system_id: UUID, values: dict[str, Any]
    ) -> None:
        """Create the row's site and system if they are new. A site field's first value wins."""
        site = context.find(Site, site_id) or context.add(Site(id=site_id, name=values["site"]))
        for name in SITE_FIELD_NAMES:
            if name in values and (site_id, name) not in self._written_fields:
                self._written_fields.add((site_id, name))
                setattr(site, name, values[name])
        if context.find(System, system_id) is None:
            context.add(System(id=system_id, site_id=site_id, name=get_system_name(values)))


def get_system_name(values: dict[str, Any]) -> str:
    """A file without systems gets one system per equipment type."""
    return str(values.get("system") or values["type"])

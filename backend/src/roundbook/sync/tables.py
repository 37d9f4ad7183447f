"""Which roles may read each synced table, and how its rows reach a device."""

from dataclasses import dataclass
from enum import Enum, auto

from roundbook.database import models
from roundbook.database.base import SyncedRow
from roundbook.domain.enums import ADMIN_ROLES, ALL_ROLES, OFFICE_ROLES, OPERATIONS_ROLES, Role


class Reach(Enum):
    # Every row reaches every device of a permitted role. A first sync omits old history.
    ORGANISATION = auto()
    # A row reaches the devices that work on its `intervention_id`, or all if that is null.
    INTERVENTION = auto()
    # A row is returned only by a request for it.
    ON_DEMAND = auto()


@dataclass(frozen=True)
class SyncedTable:
    model: type[SyncedRow]
    reach: Reach = Reach.ORGANISATION
    reader_roles: frozenset[Role] = ALL_ROLES
    # Nulled for the roles that may not read prices.
    price_columns: tuple[str, ...] = ()

    @property
    def name(self) -> str:
        return str(self.model.__tablename__)


SYNCED_TABLES = {
    table.name: table
    for table in (
        SyncedTable(models.Organisation, price_columns=("tax_rate_pct", "labour_rate_minor")),
        SyncedTable(models.User),
        SyncedTable(models.Invitation, reader_roles=ADMIN_ROLES),
        SyncedTable(models.Site),
        SyncedTable(models.System),
        SyncedTable(models.Equipment),
        SyncedTable(models.EquipmentDeadline),
        SyncedTable(models.FloorPlan),
        SyncedTable(models.FloorPlanRevision, Reach.ON_DEMAND),
        SyncedTable(models.ChecklistTemplate),
        SyncedTable(models.ChecklistVersion),
        SyncedTable(models.Part, reader_roles=OPERATIONS_ROLES),
        SyncedTable(models.Defect),
        SyncedTable(models.Round),
        SyncedTable(models.RoundStop),
        SyncedTable(models.Intervention),
        SyncedTable(models.Report),
        SyncedTable(models.Delivery),
        SyncedTable(models.PartOrder, reader_roles=OPERATIONS_ROLES),
        SyncedTable(models.Invoice, reader_roles=OPERATIONS_ROLES),
        SyncedTable(models.CreditNote, reader_roles=OPERATIONS_ROLES),
        SyncedTable(models.Collection, reader_roles=OPERATIONS_ROLES),
        SyncedTable(models.AttentionItem, reader_roles=OFFICE_ROLES),
        SyncedTable(models.Inspection, Reach.INTERVENTION),
        SyncedTable(models.ChecklistAnswer, Reach.INTERVENTION),
        SyncedTable(models.TimeEntry, Reach.INTERVENTION),
        SyncedTable(models.PartLine, Reach.INTERVENTION, OPERATIONS_ROLES),
        SyncedTable(models.Attachment, Reach.INTERVENTION),
        SyncedTable(models.ReportContent, Reach.INTERVENTION, price_columns=("billing",)),
    )
}

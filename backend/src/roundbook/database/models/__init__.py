"""Every model, so that importing this package completes the metadata."""

from roundbook.database.models.accounts import AuthSession, Passkey, PasskeyChallenge, SignInCode
from roundbook.database.models.attachments import Attachment
from roundbook.database.models.attention import AttentionItem
from roundbook.database.models.checklists import ChecklistTemplate, ChecklistVersion
from roundbook.database.models.deadlines import Defect, DigestDelivery, EquipmentDeadline
from roundbook.database.models.floor_plans import FloorPlan, FloorPlanRevision
from roundbook.database.models.interventions import (
    ChecklistAnswer,
    Inspection,
    Intervention,
    TimeEntry,
)
from roundbook.database.models.invoices import Collection, CreditNote, DocumentCounter, Invoice
from roundbook.database.models.organisations import Invitation, Organisation, User
from roundbook.database.models.parts import Part, PartLine, PartOrder
from roundbook.database.models.reports import Delivery, Report, ReportContent
from roundbook.database.models.rounds import Round, RoundStop, StopAssignment
from roundbook.database.models.sites import Equipment, ScanCode, Site, System
from roundbook.database.models.sync import EntryRecord, PushRecord, SyncCounter, Tombstone

__all__ = [
    "Attachment",
    "AttentionItem",
    "AuthSession",
    "ChecklistAnswer",
    "ChecklistTemplate",
    "ChecklistVersion",
    "Collection",
    "CreditNote",
    "Defect",
    "Delivery",
    "DigestDelivery",
    "DocumentCounter",
    "EntryRecord",
    "Equipment",
    "EquipmentDeadline",
    "FloorPlan",
    "FloorPlanRevision",
    "Inspection",
    "Intervention",
    "Invitation",
    "Invoice",
    "Organisation",
    "Part",
    "PartLine",
    "PartOrder",
    "Passkey",
    "PasskeyChallenge",
    "PushRecord",
    "Report",
    "ReportContent",
    "Round",
    "RoundStop",
    "ScanCode",
    "SignInCode",
    "Site",
    "StopAssignment",
    "SyncCounter",
    "System",
    "TimeEntry",
    "Tombstone",
    "User",
]

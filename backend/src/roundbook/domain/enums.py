"""Closed value sets shared by the database models and the API schemas."""

from enum import StrEnum, auto


class Role(StrEnum):
    ADMIN = auto()
    DISPATCHER = auto()
    TECHNICIAN = auto()
    SAFETY_MANAGER = auto()


ALL_ROLES = frozenset(Role)
ADMIN_ROLES = frozenset({Role.ADMIN})
OFFICE_ROLES = frozenset({Role.ADMIN, Role.DISPATCHER})
# The roles that carry out maintenance and may read prices.
OPERATIONS_ROLES = OFFICE_ROLES | {Role.TECHNICIAN}


class Language(StrEnum):
    EN = auto()
    AR = auto()


class InvitationStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    REVOKED = auto()


class RoundStatus(StrEnum):
    PLANNED = auto()
    IN_PROGRESS = auto()
    DONE = auto()


class InterventionStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    AWAITING_SIGNATURE = auto()
    CLOSED = auto()
    CANCELLED = auto()


UNFINISHED_STATUSES = (
    InterventionStatus.OPEN,
    InterventionStatus.IN_PROGRESS,
    InterventionStatus.AWAITING_SIGNATURE,
)


class Outcome(StrEnum):
    PASSED = auto()
    FAILED = auto()
    NOT_ACCESSIBLE = auto()
    NOT_FOUND = auto()


class Severity(StrEnum):
    MINOR = auto()
    MAJOR = auto()
    CRITICAL = auto()


class AttachmentKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    AUDIO = auto()
    DOCUMENT = auto()


class UploadState(StrEnum):
    """The server's view; `uploading` and `failed` exist only in a device's upload queue."""

    LOCAL = auto()
    UPLOADED = auto()


class DocumentType(StrEnum):
    REPORT = auto()
    INVOICE = auto()
    CREDIT_NOTE = auto()
    RECEIPT = auto()


class SendState(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class OrderStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    DELIVERED = auto()
    CANCELLED = auto()


class InvoiceStatus(StrEnum):
    ISSUED = auto()
    PARTLY_PAID = auto()
    PAID = auto()
    CREDITED = auto()


class PaymentMethod(StrEnum):
    CASH = auto()
    CHEQUE = auto()
    TRANSFER = auto()
    CARD_TERMINAL = auto()


class AttentionKind(StrEnum):
    REFUSED_ENTRY = auto()
    ADDITIONAL_REPORT = auto()
    UNBILLED_WORK = auto()


class Operation(StrEnum):
    INSERT = auto()
    UPDATE = auto()
    DELETE = auto()


class EntryStatus(StrEnum):
    ACCEPTED = auto()
    CONFLICT = auto()
    REJECTED = auto()


class FileFormat(StrEnum):
    XLSX = auto()
    CSV = auto()


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()

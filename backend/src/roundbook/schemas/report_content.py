"""What the signer saw. Unknown fields are dropped, so `SignedContent` can hold no price."""

from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    Field,
    PlainSerializer,
    StrictBool,
    StrictFloat,
    StrictInt,
    model_validator,
)

from roundbook.domain.checklists import MAX_PHOTOS_PER_ITEM
from roundbook.domain.enums import AttachmentKind, Outcome, Severity
from roundbook.schemas.common import (
    Day,
    LongText,
    MinorUnits,
    Name,
    RequestModel,
    ShortText,
    Timestamp,
)

MAX_ROW_COUNT = 5000

WireTimestamp = Annotated[
    Timestamp,
    PlainSerializer(
        lambda value: value.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
        when_used="json",
    ),
]
Quantity = Annotated[int, Field(gt=0, le=1_000_000)]
MinuteCount = Annotated[int, Field(ge=0, le=10_000_000)]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTOS_PER_ITEM)]


class SignedParty(RequestModel):
    name: ShortText
    address: LongText | None = None
    tax_id: ShortText | None = None


class SignedOrganisation(SignedParty):
    logo_attachment_id: UUID | None = None
    time_zone: Name


class SignedSite(RequestModel):
    name: Name
    address: LongText | None = None


class SignedEquipment(RequestModel):
    type: Name
    serial: ShortText | None = None
    code: LongText | None = None
    location: ShortText | None = None


class SignedAnswer(RequestModel):
    id: UUID
    item_key: Name
    value: StrictBool | StrictInt | StrictFloat | LongText | PhotoIds | None = None
    note: LongText | None = None
    is_not_applicable: bool = False


class SignedDeadline(RequestModel):
    id: UUID
    label: Name


class SignedInspection(RequestModel):
    id: UUID
    equipment_id: UUID
    equipment: SignedEquipment
    checklist_version_id: UUID | None = None
    outcome: Outcome
    note: LongText | None = None
    is_scanned: bool = False
    next_due: Day | None = Field(default=None, description="As printed. Null for a retired unit.")
    failure_description: LongText | None = Field(
        default=None, description="Describes the defect that a failed inspection raises."
    )
    answers: list[SignedAnswer] = Field(default=[], max_length=MAX_ROW_COUNT)
    fulfilled_deadlines: list[SignedDeadline] = Field(default=[], max_length=MAX_ROW_COUNT)

    @model_validator(mode="after")
    def check_failure_description(self) -> Self:
        if self.outcome is Outcome.FAILED and not self.failure_description:
            raise ValueError("failure_description is required for outcome failed.")
        return self


class SignedDefect(RequestModel):
    id: UUID
    equipment_id: UUID
    equipment: SignedEquipment
    severity: Severity
    description: LongText
    state: Literal["new", "open", "repaired"]
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_ROW_COUNT)


class SignedPartLine(RequestModel):
    id: UUID
    code: ShortText
    name: ShortText
    qty: Quantity


class SignedTimeEntry(RequestModel):
    id: UUID
    user_name: Name | None = None
    started_at: WireTimestamp
    stopped_at: WireTimestamp | None = None


class SignedAttachment(RequestModel):
    id: UUID
    kind: AttachmentKind
    file_name: ShortText


class SignedContent(RequestModel):
    organisation: SignedOrganisation
    site: SignedSite
    technician_names: list[Name] = Field(default=[], max_length=MAX_ROW_COUNT)
    started_at: WireTimestamp | None = None
    prepared_at: WireTimestamp = Field(description="Running clocks count until this time.")
    notes: LongText = ""
    inspections: list[SignedInspection] = Field(default=[], max_length=MAX_ROW_COUNT)
    defects: list[SignedDefect] = Field(default=[], max_length=MAX_ROW_COUNT)
    part_lines: list[SignedPartLine] = Field(default=[], max_length=MAX_ROW_COUNT)
    time_entries: list[SignedTimeEntry] = Field(default=[], max_length=MAX_ROW_COUNT)
    labour_minutes: MinuteCount = 0
    attachments: list[SignedAttachment] = Field(default=[], max_length=MAX_ROW_COUNT)


class BilledLine(SignedPartLine):
    """`id` is the part line's."""

    part_id: UUID
    unit_price_minor: MinorUnits


class SignedBilling(RequestModel):
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    seller: SignedParty
    customer: SignedParty
    lines: list[BilledLine] = Field(max_length=MAX_ROW_COUNT)
    labour_minutes: MinuteCount
    labour_rate_minor: MinorUnits
    tax_rate_pct: Decimal = Field(ge=0, le=100, decimal_places=3)
    net_minor: MinorUnits
    tax_minor: MinorUnits
    total_minor: MinorUnits

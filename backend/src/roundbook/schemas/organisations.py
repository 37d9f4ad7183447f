from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from roundbook.domain.regional_options import list_currencies, list_time_zones
from roundbook.schemas.attachments import AttachmentMetadata
from roundbook.schemas.common import OMITTED, MinorUnits, Name, RequestModel, ShortText


def validate_currency(currency: str) -> str:
    if currency not in list_currencies():
        raise ValueError("must be a current ISO 4217 code, such as EUR")
    return currency


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("must be an IANA time zone name, such as Europe/Rome")
    return time_zone


Currency = Annotated[str, AfterValidator(validate_currency)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
TaxRate = Annotated[Decimal, Field(ge=0, le=100, decimal_places=3)]


class OrganisationCreate(RequestModel):
    name: Name
    user_name: Name
    currency: Currency
    tax_rate_pct: TaxRate
    labour_rate_minor: MinorUnits
    time_zone: TimeZone


class LogoMetadata(AttachmentMetadata):
    mime_type: Literal["image/png", "image/jpeg"]


class OrganisationUpdate(RequestModel):
    name: Name = OMITTED
    currency: Currency = OMITTED
    tax_rate_pct: TaxRate = OMITTED
    labour_rate_minor: MinorUnits = OMITTED
    time_zone: TimeZone = OMITTED
    address: ShortText | None = None
    tax_id: ShortText | None = None
    logo: LogoMetadata | None = None


class OrganisationRow(BaseModel):
    """The rates are null for a role that may not read prices."""

    id: UUID
    name: str
    currency: str
    tax_rate_pct: str | None
    labour_rate_minor: int | None
    time_zone: str
    address: str | None
    tax_id: str | None
    logo_attachment_id: UUID | None
    created_at: str


class RegionalOptions(BaseModel):
    """Display names by currency code and by time zone name."""

    currencies: dict[str, str]
    time_zones: dict[str, str]

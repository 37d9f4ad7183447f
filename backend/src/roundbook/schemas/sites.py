from uuid import UUID

from roundbook.schemas.common import (
    OMITTED,
    Day,
    Email,
    Latitude,
    Longitude,
    LongText,
    Name,
    RequestModel,
    ShortText,
)


class SiteFields(RequestModel):
    address: ShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    contact_name: ShortText | None = None
    contact_email: Email | None = None
    contact_phone: ShortText | None = None
    access_notes: LongText | None = None
    billing_name: ShortText | None = None
    billing_address: ShortText | None = None
    billing_tax_id: ShortText | None = None


class SiteCreate(SiteFields):
    name: Name


class SiteUpdate(SiteFields):
    """`retired_on` also retires or restores the site's systems and equipment."""

    name: Name = OMITTED
    retired_on: Day | None = None


class SystemFields(RequestModel):
    kind: ShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class SystemCreate(SystemFields):
    site_id: UUID
    name: Name


class SystemUpdate(SystemFields):
    """`retired_on` also retires or restores the system's equipment."""

    name: Name = OMITTED
    retired_on: Day | None = None

"""Field types that carry the API's limits, and the base classes of requests."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)

# PostgreSQL cannot store a NUL character.
NO_NUL_PATTERN = r"^[^\x00]*$"
MAX_MINOR_UNITS = 10**12
MAX_NAME_LENGTH = 200
MAX_SHORT_TEXT_LENGTH = 500
MAX_INTERVAL_DAYS = 36_500


def normalize_timestamp(value: datetime) -> datetime:
    """Convert to UTC at the millisecond precision of the wire format."""
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=NO_NUL_PATTERN
    ),
]
ShortText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_SHORT_TEXT_LENGTH, pattern=NO_NUL_PATTERN
    ),
]
LongText = Annotated[str, StringConstraints(max_length=20_000, pattern=NO_NUL_PATTERN)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
MinorUnits = Annotated[int, Field(ge=0, le=MAX_MINOR_UNITS)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Day = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(normalize_timestamp),
]

# Default of an update's field that may be omitted but not null: `name: Name = OMITTED`.
OMITTED: Any = Field(default_factory=lambda: None)


class RequestModel(BaseModel):
    """Ignores unknown fields, which covers client values for server-owned columns."""

    model_config = ConfigDict(allow_inf_nan=False)

    def get_set_fields(self) -> dict[str, Any]:
        """The fields that the request carried, for an update of only those."""
        return {name: getattr(self, name) for name in self.model_fields_set}


class EmptyPayload(RequestModel):
    pass


class ErrorResponse(BaseModel):
    code: str
    message: str
    details: dict[str, Any]

"""The error envelope, and the errors that every resource shares."""

from typing import Any, ClassVar

from pydantic import ValidationError
from pydantic_core import to_jsonable_python


class ApiError(Exception):
    """`code` is stable. `message_template` is formatted with the keyword arguments, `details`."""

    code: ClassVar[str]
    message_template: ClassVar[str]
    status_code: ClassVar[int] = 422

    def __init__(self, **details: object) -> None:
        self.details: dict[str, Any] = to_jsonable_python(details)
        super().__init__(self.message_template.format(**self.details))

    def to_dict(self) -> dict[str, Any]:
        return {"code": self.code, "message": str(self), "details": self.details}


def _escape_nul(text: str) -> str:
    """A validation error may quote the input, and PostgreSQL cannot store a NUL character."""
    return text.replace("\x00", "\\0")


class InvalidRequestError(ApiError):
    """`fields` maps each dotted field path to its messages."""

    code = "invalid_request"
    message_template = "Validation failed: {fields}"

    @classmethod
    def from_validation_error(cls, error: ValidationError) -> "InvalidRequestError":
        items = error.errors(include_url=False, include_input=False)
        messages = {".".join(map(str, item["loc"])): item["msg"] for item in items}
        return cls(
            fields={_escape_nul(path): [_escape_nul(text)] for path, text in messages.items()}
        )


class UnauthenticatedError(ApiError):
    code = "unauthenticated"
    message_template = "The bearer token is missing, expired or revoked."
    status_code = 401


class ForbiddenError(ApiError):
    code = "forbidden"
    message_template = "This operation is not permitted for role {role}."
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for a row of another organisation, so that its existence stays unknown."""

    code = "not_found"
    message_template = "Table {table} has no row {row_id}."
    status_code = 404


class ServiceUnavailableError(ApiError):
    code = "service_unavailable"
    message_template = "The {service} is unavailable; retry later."
    status_code = 503


class InternalError(ApiError):
    code = "internal_error"
    message_template = "An unexpected error occurred and was logged."
    status_code = 500

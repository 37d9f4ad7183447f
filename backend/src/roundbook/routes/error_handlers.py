"""Turns every failure into `{code, message, details}`."""

import errno

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify
from werkzeug.exceptions import HTTPException

from roundbook.database.errors import is_transient_error
from roundbook.errors.base import (
    ApiError,
    InternalError,
    InvalidRequestError,
    ServiceUnavailableError,
)

CODES_BY_STATUS = {413: "payload_too_large", 429: "rate_limited"}
STORAGE_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


def _handle_api_error(error: ApiError) -> tuple[Response, int]:
    return jsonify(error.to_dict()), error.status_code


def _handle_validation_error(error: HTTPError) -> tuple[Response, int]:
    """APIFlask groups the field errors of `@input` by request location."""
    [fields] = error.detail.values()
    return _handle_api_error(InvalidRequestError(fields=fields))


def _handle_http_exception(error: HTTPException) -> Response:
    status_code = error.code or 500
    code = CODES_BY_STATUS.get(status_code, error.name.lower().replace(" ", "_"))
    response = jsonify({"code": code, "message": error.description, "details": {}})
    response.status_code = status_code
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_exception(error: Exception) -> tuple[Response, int]:
    current_app.logger.error("Request failed", exc_info=error)
    if is_transient_error(error):
        return _handle_api_error(ServiceUnavailableError(service="database"))
    # Werkzeug spools a large upload to a temporary file before the route runs.
    if isinstance(error, OSError) and error.errno in STORAGE_FULL_ERRNOS:
        return _handle_api_error(ServiceUnavailableError(service="temporary storage"))
    return _handle_api_error(InternalError())


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPError, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(Exception, _handle_exception)

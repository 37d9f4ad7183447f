"""Limits the nesting of JSON bodies, and reads chunked bodies within the usual size limit."""

from typing import Any
from wsgiref.types import WSGIEnvironment

from flask import Request
from werkzeug.exceptions import BadRequest

MAX_NESTING_DEPTH = 32


def _is_nested_too_deeply(document: Any) -> bool:
    """Iterates level by level, since recursion would itself overflow."""
    containers: list[Any] = [[document]]
    for _ in range(MAX_NESTING_DEPTH + 1):
        containers = [
            child
            for parent in containers
            for child in (parent.values() if isinstance(parent, dict) else parent)
            if isinstance(child, (dict, list))
        ]
    return bool(containers)


class ApiRequest(Request):
    def __init__(self, environ: WSGIEnvironment, *args: Any, **kwargs: Any) -> None:
        # uvicorn decodes the chunks, but a2wsgi does not tell Werkzeug, which would read nothing.
        if environ.get("HTTP_TRANSFER_ENCODING", "").lower() == "chunked":
            environ["wsgi.input_terminated"] = True
        super().__init__(environ, *args, **kwargs)

    def get_data(self, *args: Any, **kwargs: Any) -> Any:
        data = super().get_data(*args, **kwargs)
        # Werkzeug truncates a chunked body at the limit, and raises 413 only on the next read.
        self.stream.read(1)
        return data

    def get_json(self, *args: Any, **kwargs: Any) -> Any:
        document = super().get_json(*args, **kwargs)
        if _is_nested_too_deeply(document):
            raise BadRequest(f"The JSON body is nested deeper than {MAX_NESTING_DEPTH} levels.")
        return document

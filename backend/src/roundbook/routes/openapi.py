"""Adds to the generated OpenAPI document what APIFlask cannot see on the routes."""

from typing import Any

from apiflask import APIFlask
from pydantic.json_schema import models_json_schema

from roundbook.controllers.entry_handlers import HANDLER_REGISTRY
from roundbook.schemas.common import ErrorResponse

SCHEMA_REFERENCE = "#/components/schemas/{model}"


def _add_entry_payloads(spec: dict[str, Any]) -> None:
    """Publish each action's payload as its own schema, listed under `x-entry-payloads`."""
    handlers = sorted(HANDLER_REGISTRY.items())
    _, document = models_json_schema(
        [(handler.payload_schema, "validation") for _, handler in handlers],
        ref_template=SCHEMA_REFERENCE,
    )
    spec["components"]["schemas"].update(document["$defs"])
    spec["paths"]["/sync/push"]["post"]["x-entry-payloads"] = [
        {
            "table": table,
            "op": op.value,
            "roles": sorted(role.value for role in handler.roles),
            "schema": {"$ref": SCHEMA_REFERENCE.format(model=handler.payload_schema.__name__)},
        }
        for (table, op), handler in handlers
    ]


def _add_guards_and_errors(app: APIFlask, spec: dict[str, Any]) -> None:
    spec["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    error_schema = {"$ref": SCHEMA_REFERENCE.format(model="ErrorResponse")}
    views = {name.partition(".")[2]: view for name, view in app.view_functions.items()}
    for operations in spec["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_schema}},
            }
            attributes = vars(views[operation["operationId"]])
            if "required_roles" in attributes:
                operation["security"] = [{"BearerAuth": []}]
            if roles := attributes.get("required_roles"):
                operation["x-roles"] = sorted(role.value for role in roles)


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"BearerAuth": {"type": "http", "scheme": "bearer"}},
    )
    for endpoint, view in app.view_functions.items():
        if "." in endpoint and not endpoint.startswith("openapi."):
            app.doc(operation_id=view.__name__)(view)

    @app.spec_processor
    def complete_spec(spec: Any) -> Any:
        _add_entry_payloads(spec)
        _add_guards_and_errors(app, spec)
        return spec

"""Documents what request hooks add to every route: authentication, headers and errors."""

from typing import Any

from apiflask import APIFlask

from totealong.core.anonymous_access import is_anonymous_allowed
from totealong.core.errors import ErrorResponse
from totealong.core.idempotency import MAX_KEY_LENGTH, WRITE_METHODS

ERROR_RESPONSE = {
    "description": "The request was rejected or could not be served.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/HTTPError"}}},
}
WRITE_HEADERS = [
    {
        "in": "header",
        "name": "Idempotency-Key",
        "schema": {"type": "string", "maxLength": MAX_KEY_LENGTH, "pattern": "^[ -~]*$"},
    },
    {"in": "header", "name": "Edited-At", "schema": {"type": "string", "format": "date-time"}},
]


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_OPERATION_ID=True,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_404_RESPONSE=False,
        SECURITY_SCHEMES={"SessionToken": {"type": "http", "scheme": "bearer"}},
    )

    def add_shared_behavior(spec: dict[str, Any]) -> dict[str, Any]:
        anonymous_endpoints = {
            endpoint.replace(".", "_")
            for endpoint, view in app.view_functions.items()
            if is_anonymous_allowed(view)
        }
        spec["components"]["schemas"]["HTTPError"] = ErrorResponse.model_json_schema()
        for operations in spec["paths"].values():
            for method, operation in operations.items():
                operation["responses"] |= {"4XX": ERROR_RESPONSE, "503": ERROR_RESPONSE}
                _document_path_ids(operation)
                if operation["operationId"].removeprefix(f"{method}_") not in anonymous_endpoints:
                    _document_authenticated_operation(method, operation)
        return spec

    app.spec_processor(add_shared_behavior)  # type: ignore[arg-type]


def _document_path_ids(operation: dict[str, Any]) -> None:
    """APIFlask documents Flask's `uuid` converter as a plain string."""
    for parameter in operation["parameters"]:
        if parameter["in"] == "path" and parameter["name"].endswith("_id"):
            parameter["schema"]["format"] = "uuid"


def _document_authenticated_operation(method: str, operation: dict[str, Any]) -> None:
    operation["security"] = [{"SessionToken": []}]
    if method.upper() in WRITE_METHODS:
        operation["parameters"] = [*operation["parameters"], *WRITE_HEADERS]
        operation["responses"].setdefault("204", {"description": "Idempotency-Key replay."})

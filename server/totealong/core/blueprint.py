"""The blueprint class of every package."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from apiflask import APIBlueprint
from flask import Response

from totealong.core.schemas import ResponseSchema


def build_json_response(body: ResponseSchema, status_code: int = 200) -> Response:
    return Response(body.model_dump_json(), status_code, content_type="application/json")


class Blueprint(APIBlueprint):
    def output(  # type: ignore[override]
        self, schema: Any, status_code: int = 200, **options: Any
    ) -> Callable[[Callable[..., object]], Callable[..., Response]]:
        """Like APIFlask's, except that pydantic writes the JSON, in a third of the time."""
        declare_output = super().output(schema, status_code, **options)
        has_json_body = isinstance(schema, type) and issubclass(schema, ResponseSchema)

        def decorate_view(view: Callable[..., object]) -> Callable[..., Response]:
            @wraps(view)
            def serialize_result(**arguments: object) -> Any:
                result = view(**arguments)
                if has_json_body and not isinstance(result, Response):
                    return build_json_response(schema.model_validate(result), status_code)
                return result

            return declare_output(serialize_result)

        return decorate_view

"""The blueprint class of every package."""

from collections.abc import Callable
from typing import TYPE_CHECKING, Any

from apiflask import APIBlueprint
from flask import Response


class Blueprint(APIBlueprint):
    if TYPE_CHECKING:
        # APIFlask's annotation omits that `output` turns the view's return value into a response.
        def output(  # type: ignore[override]
            self, schema: Any, status_code: int = 200, **options: Any
        ) -> Callable[[Callable[..., object]], Callable[..., Response]]: ...

"""Reading and parsing of JSON request bodies."""

from typing import Any

from flask import Request, request
from werkzeug.exceptions import BadRequest


def read_json_body() -> None:
    """Buffer the body before the transaction starts, so a slow client holds no connection."""
    if request.is_json:
        request.get_data()


class JsonRequest(Request):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        """Ignore APIFlask's `force`, which would read a body that `read_json_body` skipped."""
        try:
            return super().get_json(silent=silent, cache=cache)
        except RecursionError as error:
            raise BadRequest from error

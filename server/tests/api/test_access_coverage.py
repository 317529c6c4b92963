"""A new route, socket event or id field fails here until access_matrix.py has a row for it."""

import json
import re
from uuid import uuid4

from tests.api.access_matrix import ROWS
from totealong.core.events import socketio

HTTP_ROWS = [row for row in ROWS if not row.call.startswith("EVENT")]


def get_operation_id(method, endpoint):
    return f"{method.lower()}_{endpoint.replace('.', '_')}"


def match_operation_id(app, row):
    method, url = row.call.split()
    path = re.sub(r"\{\w+\}", str(uuid4()), url).partition("?")[0]
    endpoint, _arguments = app.url_map.bind("localhost").match(path, method)
    return get_operation_id(method, endpoint)


def find_id_fields(schema, components, field_name=None):
    """Yield the name of each field of `schema`, at any depth, that holds one or more UUIDs."""
    if "$ref" in schema:
        schema = components[schema["$ref"].rpartition("/")[2]]
    if schema.get("format", "").startswith("uuid"):
        yield field_name
    if "items" in schema:
        yield from find_id_fields(schema["items"], components, field_name)
    for alternative in schema.get("anyOf", []):
        yield from find_id_fields(alternative, components, field_name)
    for name, field in schema.get("properties", {}).items():
        yield from find_id_fields(field, components, name)


def test_every_route_has_a_row(app):
    operation_ids = {
        get_operation_id(method, rule.endpoint)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert operation_ids == {match_operation_id(app, row) for row in HTTP_ROWS}


def test_every_socket_event_has_a_row():
    calls = {f"EVENT {name}" for name in socketio.server.handlers["/"] if name != "disconnect"}

    assert calls == {row.call for row in ROWS if row not in HTTP_ROWS}


def test_every_id_field_of_a_request_body_has_a_row(app):
    covered_fields = {
        (match_operation_id(app, row), field_name)
        for row in HTTP_ROWS
        for field_name in re.findall(r'"(\w+)":', json.dumps(row.body))
    }

    spec = app.spec
    id_fields = {
        (operation["operationId"], field_name)
        for operations in spec["paths"].values()
        for operation in operations.values()
        for content in operation.get("requestBody", {}).get("content", {}).values()
        for field_name in find_id_fields(content["schema"], spec["components"]["schemas"])
    }
    assert id_fields - covered_fields == set()

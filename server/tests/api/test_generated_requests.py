"""Schemathesis on the committed OpenAPI file. FUZZ_CASES is the number of cases per operation."""

import os
from pathlib import Path
from uuid import UUID

import hypothesis
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, strategies
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from totealong.core.rate_limits import limiter

CASE_COUNT = int(os.environ.get("FUZZ_CASES", "6"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))

schemathesis.openapi.format("uuid4", strategies.uuids(version=4).map(str))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

CALLER_ROLES = ["runner", "requester", "owner"]
ID_NAMES_BY_FIELD = {
    "board_pin_id": ["pin"],
    "buddy_uri": ["photo"],
    "circle_id": ["circle"],
    "circle_ids": ["circle"],
    "entry_id": ["entry"],
    "household_id": ["household"],
    "ids": ["entry", "notification"],
    "invitee_id": CALLER_ROLES,
    "item_id": ["item", "surprise"],
    "list_entry_id": ["entry"],
    "media_id": ["photo"],
    "message_id": ["circle_message"],
    "recipient_id": CALLER_ROLES,
    "request_id": ["receipt", "request", "surprise"],
    "requester_id": CALLER_ROLES,
    "run_id": ["run", "done_run"],
    "store_id": ["store"],
    "thread_id": ["circle", "run", "requester"],
    "user_id": CALLER_ROLES,
}


def insert_existing_ids(value, ids, field_name=""):
    """Replace the generated UUIDs in `value`, which would only ever get a 404."""
    if isinstance(value, dict):
        return {key: insert_existing_ids(item, ids, to_snake(key)) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_existing_ids(item, ids, field_name) for item in value]
    if field_name in ("token", "kind"):
        return {"token": ids["invite"], "kind": "photo"}[field_name]
    try:
        id_names = ID_NAMES_BY_FIELD[field_name]
        return ids[id_names[UUID(str(value)).int % len(id_names)]]
    except (KeyError, ValueError):
        return value


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gets_a_documented_response(app, scenario, monkeypatch, operation):
    monkeypatch.setattr(limiter, "enabled", False)

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=CASE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @hypothesis.given(
        case=strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]),
        role=strategies.sampled_from(CALLER_ROLES),
        uses_existing_ids=strategies.sampled_from([True, True, True, False]),
    )
    def check_case(case, role, uses_existing_ids):
        if uses_existing_ids:
            case.path_parameters, case.query, case.body = insert_existing_ids(
                [case.path_parameters, case.query, case.body], scenario.ids
            )
        client = scenario.clients[role]
        # Schemathesis does not decompress a WSGI response.
        headers = {"Authorization": f"Bearer {client.token}", "Accept-Encoding": "identity"}
        response = case.call(app=app, session=client, headers=headers, base_url="http://localhost")
        # Writes build on each other until their entity is gone or accepts no further change.
        if response.status_code == 409 or (case.method, response.status_code) == ("DELETE", 204):
            scenario.restore_state()
        case.validate_response(response, checks=CHECKS)

    check_case()

from uuid import uuid4

from sqlalchemy import text

from tests.support.responses import get_synced
from tests.support.run_api import post_items
from totealong.core.database import db
from totealong.runs.requests.models import MAX_REQUEST_ITEMS

COUNT_PREPARED_STATEMENTS = text("SELECT count(*) FROM pg_prepared_statements")


def test_rejected_write_is_rolled_back_on_a_connection_that_served_a_read(member_client, run, item):
    member_client.get("/me")

    post_items(member_client, run, *["Eggs"] * MAX_REQUEST_ITEMS)

    assert get_synced(member_client, "items") == [item]


def test_rejected_read_keeps_the_prepared_statements(member_client):
    for _ in range(2):
        member_client.get(f"/requests/{uuid4()}")

    assert db.session.scalar(COUNT_PREPARED_STATEMENTS) > 0

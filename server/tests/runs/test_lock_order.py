"""An item edit that waits for its run's lock, which the test's own transaction holds."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, text, update

from dev.production.clients import wait_until
from tests.support.responses import get_error
from tests.support.run_api import patch_item
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.runs.items.models import Item
from totealong.runs.models import Run
from totealong.runs.requests.models import Request

SELECT_BLOCKED_PID = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def blocked_edit(owner_client, item):
    db.session.execute(select(Run.id).with_for_update(key_share=True))
    with ThreadPoolExecutor() as executor:
        future = executor.submit(patch_item, owner_client, item, priceCents=100)
        wait_until(lambda: db.session.scalar(SELECT_BLOCKED_PID))
        yield future
        db.session.rollback()


def test_blocked_edit_has_not_locked_the_request_or_item(blocked_edit, item):
    unlocked_id = db.session.scalar(select(Item.id).join(Request).with_for_update(skip_locked=True))

    assert str(unlocked_id) == item["id"]


@pytest.mark.parametrize(
    ("statement", "expected_code"),
    [
        (update(Run).values(finished_at=get_current_time()), "runFinished"),
        (update(Request).values(status="declined"), "requestClosed"),
    ],
)
def test_blocked_edit_is_checked_against_the_committed_rows(blocked_edit, statement, expected_code):
    db.session.execute(statement)
    db.session.commit()

    assert get_error(blocked_edit.result()) == (409, expected_code)


def test_blocked_edit_returns_the_committed_item(blocked_edit):
    db.session.execute(update(Item).values(text="Bread"))
    db.session.commit()

    assert blocked_edit.result().json["text"] == "Bread"

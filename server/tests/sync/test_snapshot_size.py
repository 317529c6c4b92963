from sqlalchemy import select

from dev.demo_data import seed_demo_data
from tests.support.clients import create_client
from tests.support.settlements import create_done_run
from totealong.core.database import db
from totealong.users.models import User

MAX_COMPRESSED_BYTES = 20_000
RECEIPT_COUNT = 20
ITEM_PRICES = [129, 250, 349, 399, 475, 599, 849, 1299]


def get_demo_user(email):
    return db.session.scalars(select(User).filter_by(email=email)).one()


def test_typical_snapshot_is_under_20_kb_compressed():
    seed_demo_data()
    ana, dan = get_demo_user("ana@example.com"), get_demo_user("dan@example.com")
    for _ in range(RECEIPT_COUNT):
        create_done_run(dan, {ana: ITEM_PRICES})

    response = create_client(ana).get("/sync", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert len(response.data) < MAX_COMPRESSED_BYTES

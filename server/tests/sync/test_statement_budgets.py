import asyncio

from benchmarks import endpoints
from benchmarks.clients import create_http_session
from benchmarks.data_sets import Cohort, seed_data_set
from benchmarks.databases import Database
from benchmarks.object_store import run_object_store
from tests.support.clients import create_client
from tests.support.factories import UserFactory, create_circle
from tests.support.statements import count_statements


def test_sync_stays_within_budget(member):
    # A verified number adds the statement for pending invites.
    user = UserFactory(phone_hash="verified")
    create_circle(user, member)

    assert count_statements(create_client(user).get, "/sync") <= 22


def test_no_statement_count_grows_with_circles_members_or_history(app):
    small = Cohort("small", 1, receipt_count=1, message_count=5)
    large = Cohort(
        "large", 1, receipt_count=60, message_count=400, circle_count=4, first_circle_size=12
    )
    seed_data_set([small, large])

    async def count_cohort_statements():
        async with create_http_session() as session, run_object_store() as store_url:
            database = Database(app, store_url)
            return await asyncio.gather(
                *(
                    endpoints.count_statements(session, database, cohort)
                    for cohort in (small, large)
                )
            )

    expected_counts, large_counts = asyncio.run(count_cohort_statements())

    assert large_counts == expected_counts

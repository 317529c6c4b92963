"""A run in progress and two scheduled ones."""

from datetime import timedelta

from dev.demo_data.people import DemoPeople
from dev.demo_data.stores import get_demo_store
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.runs.items.models import Item
from totealong.runs.models import Run, RunCircle
from totealong.runs.requests.models import Request, get_request_id
from totealong.users.models import User


def seed_rows(people: DemoPeople) -> None:
    _seed_active_run(people)
    _seed_scheduled_runs(people)


def create_demo_run(people: DemoPeople, runner_name: str, chain_name: str, **fields: object) -> Run:
    run = Run(
        runner_id=people.users[runner_name].id,
        chain_name=chain_name,
        store_id=get_demo_store(chain_name).id,
        eta_minutes=20,
        **fields,
    )
    db.session.add(run)
    db.session.flush()
    db.session.add(
        RunCircle(
            run_id=run.id,
            circle_id=people.circles["Maple Street"].id,
            run_finished=run.finished_at is not None,
        )
    )
    return run


def create_demo_request(run: Run, requester: User, *items: Item, **fields: object) -> Request:
    request = Request(
        id=get_request_id(run.id, requester.id),
        run_id=run.id,
        runner_id=run.runner_id,
        requester_id=requester.id,
        added_item_count=len(items),
        seen_item_count=len(items),
        **fields,
    )
    db.session.add(request)
    db.session.flush()
    for position, item in enumerate(items):
        item.request_id = request.id
        item.position = position
    db.session.add_all(items)
    return request


def _seed_active_run(people: DemoPeople) -> None:
    current_time = get_current_time()
    run = create_demo_run(
        people,
        "dan",
        "Corner Market",
        status="shopping",
        started_at=current_time - timedelta(minutes=26),
        arrived_at=current_time - timedelta(minutes=8),
    )
    create_demo_request(
        run,
        people.users["rosa"],
        Item(text="Eggs", checked=True, price_cents=449),
        Item(text="Sourdough bread", checked=True, price_cents=599),
        Item(text="Oat milk", note="The barista one", sold_out_preference="ask"),
        Item(text="3 avocados", note="Ripe, for tonight"),
    )
    create_demo_request(
        run,
        people.users["maya"],
        Item(text="Bananas", checked=True, price_cents=179),
        Item(text="Strawberries", sold_out=True, sold_out_preference="skip"),
        Item(text="Cheddar cheese", sold_out_preference="similar"),
    )
    create_demo_request(
        run, people.users["theo"], Item(text="Coffee beans"), Item(text="Paper towels")
    )


def _seed_scheduled_runs(people: DemoPeople) -> None:
    # 17:00 UTC is daytime in every US time zone.
    midday = get_current_time().replace(hour=17, minute=0, second=0, microsecond=0)
    wholesale_run = create_demo_run(
        people,
        "maya",
        "Valley Wholesale",
        status="scheduled",
        scheduled_for=midday + timedelta(days=1),
    )
    create_demo_request(
        wholesale_run, people.users["rosa"], Item(text="Olive oil"), Item(text="Toilet paper")
    )
    create_demo_run(
        people,
        "june",
        "Oak Pharmacy",
        status="scheduled",
        scheduled_for=midday + timedelta(days=3, hours=4, minutes=30),
    )

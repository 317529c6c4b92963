"""Past runs. Ana owes Maya $18.00, and she and Rosa owe each other."""

from datetime import timedelta

from dev.demo_data.people import DemoPeople
from dev.demo_data.runs import create_demo_request, create_demo_run
from totealong.core.clock import get_current_time
from totealong.runs.items.models import Item
from totealong.runs.settlements.amounts import load_run_settlements
from totealong.runs.settlements.models import Settlement
from totealong.runs.settlements.persistence import save_settlements
from totealong.runs.settlements.run_lifecycle import open_settlements
from totealong.runs.settlements.transitions import record_payment, waive_settlement


def seed_rows(people: DemoPeople) -> None:
    _seed_open_receipts(people)
    _seed_closed_receipts(people)


def _seed_open_receipts(people: DemoPeople) -> None:
    (settlement,) = _create_done_run(
        people,
        "maya",
        "Valley Wholesale",
        age_days=2,
        ana=[
            *_build_items({"Eggs, 1 dozen": 449, "Sourdough bread": 599, "3 avocados": 453}),
            Item(text="Oat milk", substitute_text="Almond milk", checked=True, price_cents=499),
            Item(text="Blueberries", sold_out=True),
        ],
    )
    settlement.entered_tip_cents = 300
    settlement.entered_gift_cents = 500
    _create_done_run(
        people,
        "ana",
        "Corner Market",
        age_days=4,
        rosa=_build_items({"Corn tortillas": 329, "Tomatoes": 412, "Chicken thighs": 1099}),
        ana=_build_items({"Spinach": 299, "Orange juice": 549}),
    )
    _create_done_run(
        people, "rosa", "Oak Pharmacy", age_days=6, ana=_build_items({"Cough drops": 600})
    )


def _seed_closed_receipts(people: DemoPeople) -> None:
    (paid,) = _create_done_run(
        people,
        "dan",
        "Hill Hardware",
        age_days=11,
        ana=_build_items({"Light bulbs": 899, "AA batteries": 749}),
    )
    record_payment(paid, paid.requester_id, "venmo", paid.net_cents)
    paid.state_changed_at = get_current_time() - timedelta(days=10)
    (waived,) = _create_done_run(
        people, "june", "Sweet Pea Bakery", age_days=16, ana=_build_items({"2 croissants": 750})
    )
    waive_settlement(waived)
    waived.state_changed_at = get_current_time() - timedelta(days=16)
    save_settlements([paid, waived])


def _build_items(prices_by_text: dict[str, int]) -> list[Item]:
    return [
        Item(text=text, checked=True, price_cents=cents) for text, cents in prices_by_text.items()
    ]


def _create_done_run(
    people: DemoPeople,
    runner_name: str,
    chain_name: str,
    age_days: int,
    **items_by_name: list[Item],
) -> list[Settlement]:
    """Create a delivered run, and return the settlements of everyone but the runner."""
    done_at = get_current_time() - timedelta(days=age_days)
    started_at = done_at - timedelta(hours=1)
    run = create_demo_run(
        people, runner_name, chain_name, status="done", started_at=started_at, finished_at=done_at
    )
    delivery = {"status": "delivered", "completed_at": done_at, "delivered_at": done_at}
    for name, items in items_by_name.items():
        create_demo_request(run, people.users[name], *items, **delivery)
    open_settlements(run)
    return list(load_run_settlements(run))

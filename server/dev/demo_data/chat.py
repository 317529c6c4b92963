"""Demo conversations."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.demo_data.people import DemoPeople
from totealong.chat import access
from totealong.chat.models import Message, ThreadType
from totealong.chat.storage import store_message
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.runs.models import Run

# (minutes ago, sender, thread type, circle name or first name of the runner or recipient, body)
MESSAGES: list[tuple[int, str, ThreadType, str, str]] = [
    (2900, "luis", "circle", "Family", "Dinner at ours on Sunday. Who's bringing dessert?"),
    (2880, "june", "circle", "Family", "We will! Tres leches from Sweet Pea."),
    (2875, "ana", "circle", "Family", "It's on our list 🎂"),
    (1500, "theo", "circle", "Maple Street", "Does anyone have a ladder I could borrow?"),
    (1490, "ana", "circle", "Maple Street", "It's by the side gate. Help yourself!"),
    (1488, "theo", "circle", "Maple Street", "You're the best, thank you"),
    (190, "ana", "direct", "maya", "Thanks again for the Valley Wholesale run!"),
    (175, "maya", "direct", "ana", "Any time. I'm going again tomorrow if you need anything."),
    (42, "rosa", "circle", "Maple Street", "Our lemon tree has gone wild 🍋"),
    (41, "rosa", "circle", "Maple Street", "There's a box on the porch. Take as many as you like."),
    (9, "dan", "run", "dan", "The strawberries look great today, if anyone wants some."),
    (7, "maya", "run", "dan", "Yes please! They're on my list."),
]


def _find_thread_id(people: DemoPeople, thread_type: ThreadType, name: str) -> UUID:
    if thread_type == "circle":
        return people.circles[name].id
    if thread_type == "direct":
        return people.users[name].id
    runs = select(Run.id).filter_by(runner_id=people.users[name].id, finished_at=None)
    return db.session.scalars(runs).one()


def seed_rows(people: DemoPeople) -> None:
    for age_minutes, sender_name, thread_type, name, body in MESSAGES:
        thread_id = _find_thread_id(people, thread_type, name)
        thread = access.get_thread(people.users[sender_name], thread_type, thread_id)
        message = Message(body=body, created_at=get_current_time() - timedelta(minutes=age_minutes))
        store_message(thread, message, access.get_recipient_ids(thread))

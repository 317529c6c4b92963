"""Ana and June's shared list, and the pins of both circles."""

from uuid import uuid4

from dev.demo_data.people import DemoPeople
from totealong.board.models import BoardPin
from totealong.core.database import db
from totealong.shopping_list import households
from totealong.shopping_list.models import ListEntry

# (owner, text, store tag, done)
ENTRIES = [
    ("ana", "2% milk", "Corner Market", False),
    ("june", "4 lemons", "Corner Market", False),
    ("ana", "Spinach", "Corner Market", False),
    ("june", "Paper towels", None, False),
    ("ana", "AA batteries", None, False),
    ("ana", "Carrots", None, True),
    ("rosa", "Vitamin D", "Oak Pharmacy", False),
    ("rosa", "Black beans", None, False),
    ("maya", "Olive oil", "Valley Wholesale", False),
    ("dan", "Duct tape", "Hill Hardware", False),
]
# (circle, author, text, store tag)
PINS = [
    ("Maple Street", "rosa", "Light bulbs", "Hill Hardware"),
    ("Maple Street", "june", "Stamps", None),
    ("Maple Street", "ana", "Dog treats", None),
    ("Family", "luis", "Birthday candles", "Corner Market"),
]


def seed_rows(people: DemoPeople) -> None:
    users = people.users
    db.session.add_all(
        ListEntry(owner_id=users[owner].id, text=text, store_tag=store_tag, done=done)
        for owner, text, store_tag, done in ENTRIES
    )
    db.session.add_all(
        BoardPin(
            circle_id=people.circles[circle].id,
            user_id=users[author].id,
            text=text,
            store_tag=store_tag,
        )
        for circle, author, text, store_tag in PINS
    )
    household = households.invite_partner(users["ana"], uuid4(), users["june"].id)
    households.accept_invitation(users["june"], household.id)

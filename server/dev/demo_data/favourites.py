from dev.demo_data.people import DemoPeople
from dev.demo_data.stores import get_demo_store
from totealong.core.database import db
from totealong.favourites.models import Favourite

FAVOURITES = [
    ("ana", "drink", "Iced oat latte", "Bluebird Coffee"),
    ("ana", "food", "Two fish tacos", "La Cocina"),
    ("ana", "treat", "Almond croissant", "Sweet Pea Bakery"),
    ("rosa", "drink", "Cinnamon latte", "Bluebird Coffee"),
    ("rosa", "food", "Tacos al pastor", "La Cocina"),
    ("rosa", "treat", "Maple doughnut", "Sweet Pea Bakery"),
    ("rosa", "snack", "Salted pretzels", "Corner Market"),
    ("rosa", "pickmeup", "Pink tulips", "Petal Florist"),
    ("dan", "drink", "Green tea", "Bluebird Coffee"),
    ("dan", "food", "Bean burrito", "La Cocina"),
    ("dan", "treat", "Oatmeal cookies", "Sweet Pea Bakery"),
    ("dan", "snack", "Kettle popcorn", "Corner Market"),
]


def seed_rows(people: DemoPeople) -> None:
    for first_name, slot, item, chain_name in FAVOURITES:
        user, store = people.users[first_name], get_demo_store(chain_name)
        db.session.add(
            Favourite(
                user_id=user.id, slot=slot, item=item, chain_name=chain_name, store_id=store.id
            )
        )

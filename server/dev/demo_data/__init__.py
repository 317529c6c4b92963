"""A small neighbourhood for the first look at the app."""

from sqlalchemy import select

from dev.demo_data import chat, favourites, lists, people, receipts, runs, stores
from totealong.core.database import db
from totealong.core.transactions import commit_transaction
from totealong.users.models import User


def seed_demo_data() -> None:
    """Fill the database, unless it already has users."""
    if db.session.scalar(select(User.id).limit(1)):
        return
    demo_people = people.seed_people()
    for module in (stores, lists, favourites, receipts, runs, chat):
        module.seed_rows(demo_people)
        db.session.flush()
    commit_transaction()

"""This package's part of `GET /sync`."""

from totealong.core.schemas import ResponseSchema
from totealong.shopping_list import access
from totealong.shopping_list.schemas import HouseholdResponse, ListEntryResponse
from totealong.users.models import User


class Snapshot(ResponseSchema):
    list_entries: list[ListEntryResponse]
    households: list[HouseholdResponse]


def load_snapshot(user: User) -> dict[str, object]:
    return {
        "list_entries": access.entry_visibility.list_visible(user.id),
        "households": access.household_visibility.list_visible(user.id),
    }

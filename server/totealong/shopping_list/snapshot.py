"""This package's part of `GET /sync`."""

from totealong.core.schemas import ResponseSchema
from totealong.core.statements import aggregate_rows
from totealong.shopping_list import access
from totealong.shopping_list.schemas import HouseholdResponse, ListEntryResponse


class Snapshot(ResponseSchema):
    list_entries: list[ListEntryResponse]
    households: list[HouseholdResponse]


COLUMNS = [
    aggregate_rows(access.entry_visibility.select_all, ListEntryResponse).label("list_entries"),
    aggregate_rows(access.household_visibility.select_all, HouseholdResponse).label("households"),
]

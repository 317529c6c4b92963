from uuid import UUID

from totealong.core.blueprint import Blueprint
from totealong.shopping_list import access, households, service
from totealong.shopping_list.models import Household, ListEntry
from totealong.shopping_list.schemas import (
    HouseholdCreate,
    HouseholdResponse,
    ListEntriesCreate,
    ListEntriesDelete,
    ListEntriesResponse,
    ListEntryResponse,
    ListEntryUpdate,
)
from totealong.users.current_user import get_current_user

blueprint = Blueprint("shopping_list", __name__)


@blueprint.get("/list")
@blueprint.output(ListEntriesResponse)
def list_entries() -> dict[str, object]:
    """Return the caller's list, oldest entry first."""
    return {"entries": access.entry_visibility.list_visible(get_current_user().id)}


@blueprint.post("/list")
@blueprint.input(ListEntriesCreate)
@blueprint.output(ListEntriesResponse, status_code=201)
def create_entries(json_data: ListEntriesCreate) -> dict[str, object]:
    """Add entries to the caller's list."""
    return {"entries": service.create_entries(get_current_user(), json_data.entries)}


@blueprint.patch("/list/<uuid:entry_id>")
@blueprint.input(ListEntryUpdate)
@blueprint.output(ListEntryResponse)
def update_entry(entry_id: UUID, json_data: ListEntryUpdate) -> ListEntry:
    """Edit, check or uncheck an entry."""
    return service.update_entry(get_current_user(), entry_id, json_data.get_changes())


@blueprint.delete("/list/<uuid:entry_id>")
@blueprint.output({}, status_code=204)
def delete_entry(entry_id: UUID) -> None:
    """Delete an entry."""
    service.delete_entry(get_current_user(), entry_id)


@blueprint.post("/list/deletions")
@blueprint.input(ListEntriesDelete)
@blueprint.output({}, status_code=204)
def delete_entries(json_data: ListEntriesDelete) -> None:
    """Delete several entries. Ids that are not on the caller's list are ignored."""
    service.delete_entries(get_current_user(), json_data.ids)


@blueprint.post("/households")
@blueprint.input(HouseholdCreate)
@blueprint.output(HouseholdResponse, status_code=201)
def create_household(json_data: HouseholdCreate) -> Household:
    """Invite a friend to share one list."""
    return households.invite_partner(get_current_user(), json_data.id, json_data.invitee_id)


@blueprint.post("/households/<uuid:household_id>/accept")
@blueprint.output(HouseholdResponse)
def accept_household(household_id: UUID) -> Household:
    """Accept an invitation, which merges both lists."""
    return households.accept_invitation(get_current_user(), household_id)


@blueprint.delete("/households/<uuid:household_id>")
@blueprint.output({}, status_code=204)
def delete_household(household_id: UUID) -> None:
    """Withdraw or decline an invitation, or stop sharing. Each partner keeps a copy."""
    households.leave_household(get_current_user(), household_id)

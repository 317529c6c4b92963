from typing import Any
from uuid import UUID

from totealong.core.errors import ApiError, ForbiddenError
from totealong.media.service import reserve_media
from totealong.notifications.contents import SoldOutQuestion
from totealong.notifications.service import create_notifications
from totealong.runs.items.access import get_editable_item
from totealong.runs.items.events import emit_item_update
from totealong.runs.items.models import Item
from totealong.runs.items.schemas import ItemResponse, ProposalAnswer
from totealong.runs.lifecycle import advance_run
from totealong.runs.models import Run
from totealong.runs.serialization import emit_run_update
from totealong.users.models import User

RUNNER_ONLY_FIELDS = {"checked", "price_cents", "sold_out", "substitute_text", "proposal_text"}


def update_item(user: User, item_id: UUID, changes: dict[str, Any]) -> ItemResponse:
    item, request, run = get_editable_item(user.id, item_id)
    if user.id != request.runner_id and not RUNNER_ONLY_FIELDS.isdisjoint(changes):
        raise ForbiddenError("only the runner can check, price or substitute an item")
    if item.surprise and changes.get("price_cents") is not None:
        raise ForbiddenError("priceCents cannot be set on a surprise")
    if changes.get("photo_id") not in (None, item.photo_id):
        reserve_media(user.id, changes["photo_id"], "photo")

    if user.id != request.runner_id and changes.get("text", item.text) != item.text:
        # `sold_out` and `proposal_text` referred to the previous `text`.
        changes |= {"sold_out": False, "proposal_text": None}

    was_asking, previous_proposal_text = _is_asking_requester(item), item.proposal_text
    if "proposal_text" in item.apply_changes(changes):
        item.proposal_status = "pending" if item.proposal_text else None
    is_new_question = not was_asking or item.proposal_text != previous_proposal_text
    if run and _is_asking_requester(item) and is_new_question:
        create_notifications(user, {request.requester_id: _build_sold_out_question(item, run)})
    if run and changes.get("checked") and advance_run(user, run, "shopping"):
        emit_run_update(run)
    return emit_item_update(user, item, request, run)


def answer_proposal(user: User, item_id: UUID, answer: ProposalAnswer) -> ItemResponse:
    item, request, run = get_editable_item(user.id, item_id)
    if user.id != request.requester_id:
        raise ForbiddenError("only the requester can answer a proposal")
    if answer.proposal_text != item.proposal_text:
        raise ApiError(409, "proposalChanged", "proposalText is not the item's current proposal")
    item.apply_changes({"proposal_status": answer.proposal_status})
    return emit_item_update(user, item, request, run)


def _is_asking_requester(item: Item) -> bool:
    return item.sold_out and item.sold_out_preference == "ask"


def _build_sold_out_question(item: Item, run: Run) -> SoldOutQuestion:
    return SoldOutQuestion(
        run_id=run.id,
        chain_name=run.chain_name,
        item_text=item.text,
        proposal_text=item.proposal_text,
    )

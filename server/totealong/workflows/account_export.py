"""A copy of what one account has stored. Fields are listed, so a new one is private by default."""

from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select

from totealong.board.models import BoardPin
from totealong.chat.models import Message
from totealong.circles.access import circle_visibility
from totealong.circles.models import Block, Report
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.schemas import ResponseSchema
from totealong.favourites.models import Favourite
from totealong.media.models import Media
from totealong.runs.items.models import Item
from totealong.runs.models import Run
from totealong.runs.requests.access import request_visibility
from totealong.runs.settlements.models import OnMeRelation, Settlement
from totealong.shopping_list.access import entry_visibility
from totealong.stores.models import Store
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse


class AccountExport(ResponseSchema):
    exported_at: datetime
    profile: ProfileResponse
    records: dict[str, list[dict[str, Any]]]


def _load_records(statement: Select[Any], field_names: str) -> list[dict[str, Any]]:
    """Return the space-separated attributes `field_names` of each entity of `statement`."""
    return [
        {to_camel(name): getattr(entity, name) for name in field_names.split()}
        for entity in db.session.scalars(statement)
    ]


def export_account(user: User) -> AccountExport:
    # The visibility rule leaves out surprises that the user has not received yet.
    request_ids = request_visibility.select_visible_ids(user.id)
    records = {
        "circles": _load_records(circle_visibility.select_visible(user.id), "id name owner_id"),
        "listEntries": _load_records(
            entry_visibility.select_visible(user.id), "text store_tag done created_at"
        ),
        "boardPins": _load_records(
            select(BoardPin).filter_by(user_id=user.id), "circle_id text store_tag created_at"
        ),
        "favourites": _load_records(
            select(Favourite).filter_by(user_id=user.id), "slot item chain_name store_id"
        ),
        "stores": _load_records(
            select(Store).filter_by(creator_id=user.id), "id chain_name branch_name lat lon"
        ),
        "runs": _load_records(
            select(Run).filter_by(runner_id=user.id),
            "id chain_name status tax_cents scheduled_for started_at arrived_at finished_at",
        ),
        "requests": _load_records(
            request_visibility.select_visible(user.id),
            "id run_id runner_id requester_id status surprise created_at delivered_at",
        ),
        "items": _load_records(
            select(Item).where(Item.request_id.in_(request_ids)).order_by(Item.created_at),
            "request_id text note checked sold_out substitute_text price_cents",
        ),
        "settlements": _load_records(
            select(Settlement).where(Settlement.id.in_(request_ids)),
            "id total_cents tip_cents gift_cents net_cents paid_cents state method",
        ),
        "onMeRelations": _load_records(
            select(OnMeRelation).filter_by(giver_id=user.id), "receiver_id created_at"
        ),
        "messages": _load_records(
            select(Message).filter_by(sender_id=user.id).order_by(Message.created_at),
            "conversation_id body sent_at",
        ),
        "media": _load_records(
            select(Media).filter_by(owner_id=user.id, discarded=False), "id kind created_at"
        ),
        "blocks": _load_records(
            select(Block).filter_by(blocker_id=user.id), "blocked_id created_at"
        ),
        "reports": _load_records(
            select(Report).filter_by(reporter_id=user.id),
            "reported_user_id reason details created_at",
        ),
    }
    profile = ProfileResponse.model_validate(user)
    return AccountExport(exported_at=get_current_time(), profile=profile, records=records)

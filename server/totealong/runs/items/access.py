from sqlalchemy import select, union_all

from totealong.core.visibility import VisibilityRule
from totealong.runs.items.models import Item
from totealong.runs.requests.access import IS_VISIBLE_TO_REQUESTER
from totealong.runs.requests.models import Request

item_visibility = VisibilityRule(
    Item,
    union_all(
        select(Item.id, Request.runner_id).join(Request),
        select(Item.id, Request.requester_id).join(Request).where(IS_VISIBLE_TO_REQUESTER),
    ),
)

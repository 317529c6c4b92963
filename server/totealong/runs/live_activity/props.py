"""The Live Activity's props. The app builds the same ones in utils/liveActivityProps.js."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from totealong.core.database import db
from totealong.core.localization import MessageCatalog
from totealong.core.schemas import ResponseSchema
from totealong.runs.items.models import Item
from totealong.runs.models import Run
from totealong.runs.requests.models import Request
from totealong.users.models import User

# These keep the state under ActivityKit's 4 KB limit.
MAX_TEXT_LENGTH = 40
MAX_CART_ITEM_COUNT = 4

catalog = MessageCatalog("live_activity")


class LiveActivityProps(ResponseSchema):
    caption: str = ""
    headline: str = ""
    count_text: str = ""
    progress: float = 0
    cart_text: str = ""
    new_items_text: str = ""
    # Epoch milliseconds. Both are 0 once the runner has arrived.
    countdown_start_ms: int = 0
    countdown_end_ms: int = 0


def load_active_run_props(runner_id: UUID) -> LiveActivityProps | None:
    run = db.session.scalar(
        select(Run).where(
            Run.runner_id == runner_id, Run.started_at.is_not(None), Run.finished_at.is_(None)
        )
    )
    if run is None:
        return None
    language = db.session.get_one(User, runner_id).language
    # A surprise stays off the Lock Screen, where its recipient could see it.
    is_shown = (Request.run_id == run.id) & (Request.status == "open") & ~Request.surprise
    requests = db.session.scalars(select(Request).where(is_shown)).all()
    items = db.session.scalars(
        select(Item).join(Request).where(is_shown).order_by(Request.created_at, Item.position)
    ).all()
    checked_items = [item for item in items if item.checked]
    next_item = next((item for item in items if not item.checked and not item.sold_out), None)

    props = LiveActivityProps(
        caption=_build_caption(language, run, next_item),
        headline=_build_headline(language, items, next_item),
        cart_text=_build_cart_text(language, checked_items),
        new_items_text=_build_new_items_text(language, requests),
    )
    if items:
        props.count_text = f"{len(checked_items)}/{len(items)}"
        props.progress = len(checked_items) / len(items)
    if run.status == "live" and run.started_at is not None:
        props.countdown_start_ms = int(run.started_at.timestamp() * 1000)
        props.countdown_end_ms = props.countdown_start_ms + run.eta_minutes * 60_000
    return props


def _truncate_text(text: str) -> str:
    return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"


def _get_first_name(user_id: UUID) -> str:
    return db.session.get_one(User, user_id).display_name.split(" ")[0]


def _build_caption(language: str, run: Run, next_item: Item | None) -> str:
    store = _truncate_text(run.chain_name)
    if run.status == "live":
        return catalog.translate_text(language, "On the way to %(store)s", store=store)
    if next_item is None:
        return store
    requester_id = db.session.get_one(Request, next_item.request_id).requester_id
    if requester_id == run.runner_id:
        return catalog.translate_text(language, "%(store)s · next for you", store=store)
    return catalog.translate_text(
        language, "%(store)s · next for %(name)s", store=store, name=_get_first_name(requester_id)
    )


def _build_headline(language: str, items: Sequence[Item], next_item: Item | None) -> str:
    if next_item is not None:
        return _truncate_text(next_item.text)
    if items:
        return catalog.translate_text(language, "Ready to check out")
    return catalog.translate_text(language, "No lists yet")


def _build_cart_text(language: str, checked_items: Sequence[Item]) -> str:
    if not checked_items:
        return ""
    shown_items = reversed(checked_items[-MAX_CART_ITEM_COUNT:])
    texts = ", ".join(_truncate_text(item.substitute_text or item.text) for item in shown_items)
    return catalog.translate_text(language, "In the cart: %(items)s", items=texts)


def _build_new_items_text(language: str, requests: Sequence[Request]) -> str:
    unseen_requests = [
        request
        for request in requests
        if request.requester_id != request.runner_id
        and request.added_item_count > request.seen_item_count
    ]
    count = sum(request.added_item_count - request.seen_item_count for request in unseen_requests)
    if not unseen_requests:
        return ""
    if len(unseen_requests) > 1:
        return catalog.translate_text(
            language,
            "New: %(count)d items from %(people)d people",
            count=count,
            people=len(unseen_requests),
        )
    return catalog.translate_plural(
        language,
        "New: %(name)s added %(num)d item",
        "New: %(name)s added %(num)d items",
        count,
        name=_get_first_name(unseen_requests[0].requester_id),
    )

from flask import Response, request
from sqlalchemy import select

from totealong.board import snapshot as board
from totealong.chat import snapshot as chat
from totealong.circles import snapshot as circles
from totealong.core.blueprint import Blueprint, build_json_response
from totealong.core.database import db
from totealong.favourites import snapshot as favourites
from totealong.notifications import snapshot as notifications
from totealong.runs import snapshot as runs
from totealong.shopping_list import snapshot as shopping_list
from totealong.sync import store_snapshot as stores
from totealong.sync import user_snapshot as users
from totealong.users.current_user import get_current_user

blueprint = Blueprint("sync", __name__)

# The collections whose fields are all columns of a query.
SELECT_COLLECTIONS = select(
    *users.COLUMNS,
    *circles.COLUMNS,
    *runs.COLUMNS,
    *stores.COLUMNS,
    *shopping_list.COLUMNS,
    *board.COLUMNS,
    *notifications.COLUMNS,
)


class SyncResponse(
    users.Snapshot,
    circles.Snapshot,
    runs.Snapshot,
    stores.Snapshot,
    shopping_list.Snapshot,
    board.Snapshot,
    favourites.Snapshot,
    chat.Snapshot,
    notifications.Snapshot,
):
    pass


@blueprint.get("/sync")
@blueprint.output(SyncResponse)
@blueprint.doc(responses={304: "Unchanged since `If-None-Match`."})
def get_snapshot() -> Response:
    """Return everything that the caller's app shows offline."""
    user = get_current_user()
    fields = db.session.execute(SELECT_COLLECTIONS, {"viewer_id": user.id}).one()._asdict()
    for module in (users, circles, runs, favourites, chat):
        fields |= module.load_snapshot(user)
    response = build_json_response(SyncResponse.model_validate(fields))
    response.cache_control.no_store = True
    # A weak ETag stays valid whichever compression is applied to the body.
    response.add_etag(weak=True)
    response.make_conditional(request)
    return response

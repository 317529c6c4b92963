"""This package's part of `GET /sync`."""

from sqlalchemy import select

from totealong.core.database import db
from totealong.core.schemas import ResponseSchema
from totealong.core.statements import aggregate_rows
from totealong.runs.items.queries import load_item_rows
from totealong.runs.items.schemas import ItemResponse
from totealong.runs.requests.models import Request
from totealong.runs.requests.schemas import RequestResponse
from totealong.runs.requests.serialization import serialize_request
from totealong.runs.schemas import RunResponse
from totealong.runs.serialization import load_serialized_runs
from totealong.runs.settlements.access import on_me_visibility
from totealong.runs.settlements.schemas import OnMeResponse, SettlementResponse
from totealong.runs.settlements.serialization import load_serialized_settlements
from totealong.runs.working_set import SELECT_WORKING_SET_REQUEST_IDS, SELECT_WORKING_SET_RUN_IDS
from totealong.users.models import User

SELECT_REQUESTS = (
    select(Request)
    .where(Request.id.in_(SELECT_WORKING_SET_REQUEST_IDS))
    .order_by(Request.created_at, Request.id)
)


class Snapshot(ResponseSchema):
    runs: list[RunResponse]
    requests: list[RequestResponse]
    items: list[ItemResponse]
    settlements: list[SettlementResponse]
    on_me_relations: list[OnMeResponse]


COLUMNS = [aggregate_rows(on_me_visibility.select_all, OnMeResponse).label("on_me_relations")]


def load_snapshot(user: User) -> dict[str, object]:
    parameters = {"viewer_id": user.id}
    requests = db.session.scalars(SELECT_REQUESTS, parameters).all()
    request_ids = [request.id for request in requests]
    run_ids = db.session.scalars(SELECT_WORKING_SET_RUN_IDS, parameters)
    return {
        "runs": load_serialized_runs(run_ids, user.id),
        "requests": [serialize_request(request, user.id) for request in requests],
        "items": load_item_rows(request_ids),
        "settlements": load_serialized_settlements(request_ids, user.id),
    }

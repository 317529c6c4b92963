"""Runs as each viewer may see them, in responses and events."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Function, bindparam, func, select

from totealong.circles.models import Membership
from totealong.core.database import db
from totealong.core.events import emit_after_commit
from totealong.core.statements import match_any_id
from totealong.runs.access import RUN_VIEWER_PAIRS
from totealong.runs.models import Run, RunCircle
from totealong.runs.schemas import RunResponse


def _select_circle_ids(run_id: Any, viewer_id: ColumnElement[Any]) -> Function[Any]:
    """Select, as an array, the circles of the run that the viewer belongs to."""
    return func.array(
        select(RunCircle.circle_id)
        .join(Membership, Membership.circle_id == RunCircle.circle_id)
        .where(RunCircle.run_id == run_id, Membership.user_id == viewer_id)
        .order_by(RunCircle.circle_id)
        .scalar_subquery()
    )


_pair_run_id, _pair_viewer_id = RUN_VIEWER_PAIRS.subquery().columns

SELECT_CIRCLE_IDS_BY_VIEWER = (
    select(_pair_viewer_id, _select_circle_ids(_pair_run_id, _pair_viewer_id))
    .where(_pair_run_id == bindparam("run_id"))
    .distinct()
)

SELECT_RUNS = (
    select(Run, _select_circle_ids(Run.id, bindparam("viewer_id")))
    .where(match_any_id(Run.id, "run_ids"))
    .order_by(Run.created_at, Run.id)
)


def _serialize_run(run: Run, circle_ids: Iterable[UUID], *, is_runner: bool) -> RunResponse:
    response = RunResponse.model_validate(run)
    response.circle_ids = list(circle_ids)
    # The run's total tax would reveal other requesters' subtotals.
    response.tax_cents = run.tax_cents if is_runner else None
    return response


def load_serialized_runs(run_ids: Iterable[UUID], viewer_id: UUID) -> list[RunResponse]:
    """Load runs in one statement. The caller has checked that `viewer_id` may see them."""
    rows = db.session.execute(SELECT_RUNS, {"run_ids": list(run_ids), "viewer_id": viewer_id})
    return [
        _serialize_run(run, circle_ids, is_runner=run.runner_id == viewer_id)
        for run, circle_ids in rows
    ]


def emit_run_update(run: Run) -> RunResponse:
    """Emit one event per distinct payload, and return the runner's payload."""
    rows = db.session.execute(SELECT_CIRCLE_IDS_BY_VIEWER, {"run_id": run.id})
    circle_ids_by_viewer_id = {viewer_id: tuple(circle_ids) for viewer_id, circle_ids in rows}
    runner_payload = _serialize_run(run, circle_ids_by_viewer_id.pop(run.runner_id), is_runner=True)
    emit_after_commit("run:update", runner_payload, [run.runner_id])

    viewer_ids_by_circle_ids = defaultdict(list)
    for viewer_id, circle_ids in circle_ids_by_viewer_id.items():
        viewer_ids_by_circle_ids[circle_ids].append(viewer_id)
    for circle_ids, viewer_ids in viewer_ids_by_circle_ids.items():
        payload = _serialize_run(run, circle_ids, is_runner=False)
        emit_after_commit("run:update", payload, viewer_ids)
    return runner_payload

"""Factories that write runs, requests and items straight to the database."""

import factory

from tests.support.factories import ModelFactory
from totealong.core.clock import get_current_time
from totealong.runs.items.models import Item
from totealong.runs.models import Run, RunCircle
from totealong.runs.requests.models import Request, get_request_id


class RunFactory(ModelFactory):
    class Meta:
        model = Run

    chain_name = "Corner Market"
    eta_minutes = 30
    status = "live"
    started_at = factory.LazyAttribute(
        lambda run: None if run.status == "scheduled" else get_current_time()
    )
    finished_at = factory.LazyAttribute(
        lambda run: get_current_time() if run.status in ("done", "cancelled") else None
    )


class RunCircleFactory(ModelFactory):
    class Meta:
        model = RunCircle


class RequestFactory(ModelFactory):
    class Meta:
        model = Request

    status = "open"
    delivered_at = factory.LazyAttribute(
        lambda request: get_current_time() if request.status == "delivered" else None
    )
    completed_at = factory.SelfAttribute("delivered_at")


class ItemFactory(ModelFactory):
    class Meta:
        model = Item

    text = "Eggs"
    position = factory.Sequence(int)


def create_run(runner, *circles, **fields):
    run = RunFactory(runner_id=runner.id, **fields)
    for circle in circles:
        RunCircleFactory(
            run_id=run.id, circle_id=circle.id, run_finished=run.finished_at is not None
        )
    return run


def create_request(run, requester, **fields):
    fields.setdefault("completed_at", run.done_at)
    return RequestFactory(
        id=get_request_id(run.id, requester.id),
        run_id=run.id,
        runner_id=run.runner_id,
        requester_id=requester.id,
        **fields,
    )

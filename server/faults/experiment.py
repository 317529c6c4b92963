"""Applies one fault under write load, and measures what the deployment does about it."""

import time
from collections import Counter
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Event

import psycopg

from dev.production.clients import wait_until
from faults.background_work import BackgroundWork
from faults.deployment import Deployment
from faults.devices import RequesterDevice, RunnerDevice

RUN_COUNT = 4
DISCONNECT_SECONDS = 2
WARM_UP_SECONDS = 2


@dataclass(frozen=True)
class Fault:
    start: Callable[[], None]
    end: Callable[[], None]
    blocks_writes: bool = False


@dataclass(frozen=True)
class Result:
    write_count: int
    lost_count: int
    duplicate_count: int
    item_writes_during_fault: int
    max_item_write_seconds: float
    upload_status: int
    catch_up_seconds: float
    push_seconds: float
    push_count: int
    code_status: int


def measure_wait_seconds(get_result: Callable[[], object]) -> float:
    start_time = time.monotonic()
    wait_until(get_result)
    return time.monotonic() - start_time


class Experiment:
    def __init__(self, deployment: Deployment) -> None:
        self._deployment = deployment
        self._executor = ThreadPoolExecutor(max_workers=2 * RUN_COUNT + 2)
        self._work = BackgroundWork(deployment)
        self._runners = [
            RunnerDevice(deployment, RequesterDevice(deployment, index % 2))
            for index in range(RUN_COUNT)
        ]
        for runner in self._runners:
            runner.requester.start_socket()

    def run_fault(self, fault: Fault, duration_seconds: int) -> Result:
        """Raise TimeoutError if something does not recover."""
        submit, work, stop = self._executor.submit, self._work, Event()
        earlier_writes = self._count_acknowledged_writes()
        run_id = work.schedule_run(time.time() + 2 * WARM_UP_SECONDS)
        writers = [submit(runner.write_items, stop) for runner in self._runners]
        senders = [
            submit(runner.requester.send_messages, runner.run_id, stop) for runner in self._runners
        ]
        try:
            time.sleep(WARM_UP_SECONDS)
            fault.start()
            start_time = time.monotonic()
            upload = submit(work.upload_photo)
            # Redis hands tasks to a killed worker until it has seen that connection close.
            time.sleep(DISCONNECT_SECONDS)
            code_request = submit(work.request_sign_in_code)
            time.sleep(duration_seconds - DISCONNECT_SECONDS)
        finally:
            stop.set()
        end_time = time.monotonic()
        fault.end()

        push_wait = submit(measure_wait_seconds, lambda: work.count_run_pushes(run_id))
        catch_up_seconds = measure_wait_seconds(
            lambda: all(job.done() for job in writers + senders) and self._are_caches_current()
        )
        writes = [write for writer in writers for write in writer.result()]
        for job in [*senders, push_wait]:
            job.result()
        email, code_status = code_request.result()
        if code_status == 202:
            wait_until(lambda: self._deployment.smtp_server.list_subjects(email))
        work.sign_in_account()
        wait_until(lambda: work.upload_photo() == 204)
        work.cancel_run(run_id)

        acknowledged, stored = self._count_acknowledged_writes(), self._count_stored_writes()
        return Result(
            write_count=(acknowledged - earlier_writes).total(),
            lost_count=(acknowledged - stored).total(),
            duplicate_count=(stored - acknowledged).total(),
            item_writes_during_fault=sum(
                start_time < write.start_time and write.end_time < end_time for write in writes
            ),
            max_item_write_seconds=max(write.end_time - write.start_time for write in writes),
            upload_status=upload.result(),
            catch_up_seconds=catch_up_seconds,
            push_seconds=push_wait.result(),
            push_count=work.count_run_pushes(run_id),
            code_status=code_status,
        )

    def _are_caches_current(self) -> bool:
        return all(
            runner.requester.item_versions == runner.expected_versions for runner in self._runners
        )

    def _count_acknowledged_writes(self) -> Counter[str]:
        """Return the number of writes to each item and of each message."""
        counts: Counter[str] = Counter()
        for runner in self._runners:
            counts += runner.expected_versions + Counter(runner.requester.acknowledged_bodies)
        return counts

    def _count_stored_writes(self) -> Counter[str]:
        with psycopg.connect(self._deployment.direct_database_url) as connection:
            rows = connection.execute(
                "SELECT id::text, version FROM items "
                "UNION ALL SELECT body, count(*) FROM messages GROUP BY body"
            )
            return Counter(dict(rows.fetchall()))

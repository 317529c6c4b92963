import logging
import sys
from contextlib import ExitStack

import click

from faults.deployment import Deployment
from faults.experiment import Experiment, Fault, Result
from faults.proxy import Proxy

CELL_FORMAT_BY_HEADING = {
    "Writes": "{0.write_count}",
    "Lost": "{0.lost_count}",
    "Duplicated": "{0.duplicate_count}",
    "Ticks during": "{0.item_writes_during_fault}",
    "Slowest tick": "{0.max_item_write_seconds:.1f} s",
    "Upload": "{0.upload_status}",
    "Caught up": "{0.catch_up_seconds:.1f} s",
    "Run pushed": "{0.push_seconds:.1f} s",
    "Pushes": "{0.push_count}",
}


def create_stall(proxy: Proxy) -> Fault:
    return Fault(proxy.stall_connections, proxy.restore_connections)


def create_cut(proxy: Proxy, blocks_writes: bool = False) -> Fault:
    return Fault(proxy.cut_connections, proxy.restore_connections, blocks_writes)


def create_faults(deployment: Deployment) -> dict[str, Fault]:
    return {
        "kill-api": Fault(deployment.kill_first_server, deployment.restart_first_server),
        "kill-worker": Fault(deployment.kill_worker, deployment.restart_worker),
        "cut-redis": create_cut(deployment.proxies["redis_url"]),
        "cut-postgresql": create_cut(deployment.proxies["database_url"], blocks_writes=True),
        "stall-relay": create_stall(deployment.proxies["push_relay_url"]),
        "stall-smtp": create_stall(deployment.proxies["smtp_url"]),
        "stall-s3": create_stall(deployment.proxies["s3_endpoint_url"]),
    }


def has_passed(fault: Fault, result: Result) -> bool:
    is_exactly_once = (result.lost_count, result.duplicate_count, result.push_count) == (0, 0, 1)
    were_writes_blocked = result.item_writes_during_fault == 0
    return (
        is_exactly_once
        and were_writes_blocked == fault.blocks_writes
        and result.upload_status in (204, 503)
        and result.code_status in (202, 503)
    )


def print_row(*cells: str) -> None:
    print(f"| {' | '.join(cells)} |", flush=True)


@click.command()
@click.option("--seconds", default=20, type=click.IntRange(5, 25), help="Duration of each fault.")
def main(seconds: int) -> None:
    """Inject each fault in turn, and print a Markdown table."""
    # The socket clients would report every dropped connection.
    logging.getLogger("engineio.client").setLevel(logging.CRITICAL)
    with ExitStack() as stack:
        deployment = Deployment(stack)
        experiment = Experiment(deployment)
        print_row("Fault", *CELL_FORMAT_BY_HEADING)
        print_row("---", *("---:" for _ in CELL_FORMAT_BY_HEADING))
        for name, fault in create_faults(deployment).items():
            result = experiment.run_fault(fault, seconds)
            print_row(name, *(cell.format(result) for cell in CELL_FORMAT_BY_HEADING.values()))
            if not has_passed(fault, result):
                sys.exit(f"{name} failed: {result}")


if __name__ == "__main__":
    main()

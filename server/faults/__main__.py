import logging
import sys
from contextlib import ExitStack

import click

from faults.deployment import Deployment
from faults.experiment import Experiment, Fault, Result
from faults.proxy import Proxy

FAULT_NAMES = [
    "kill-api",
    "kill-worker",
    "cut-redis",
    "cut-postgresql",
    "stall-relay",
    "stall-smtp",
    "stall-s3",
]
CELL_FORMAT_BY_HEADING = {
    "Writes": "{0.write_count}",
    "Lost": "{0.lost_count}",
    "Duplicated": "{0.duplicate_count}",
    "Ticks during": "{0.ticks_during_fault}",
    "Slowest tick": "{0.slowest_tick_seconds:.1f} s",
    "Upload": "{0.upload_status}",
    "Code mailed": "{0.is_code_mailed}",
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
    return is_exactly_once and (result.ticks_during_fault == 0) == fault.blocks_writes


def print_row(*cells: str) -> None:
    print(f"| {' | '.join(cells)} |", flush=True)


@click.command()
@click.argument("names", nargs=-1, type=click.Choice(FAULT_NAMES))
@click.option("--seconds", default=20, type=click.IntRange(5, 25), help="Duration of each fault.")
def main(names: tuple[str, ...], seconds: int) -> None:
    """Inject the named faults, or all of them, and print a Markdown table."""
    # The socket clients would report every dropped connection.
    logging.getLogger("engineio.client").setLevel(logging.CRITICAL)
    with ExitStack() as stack:
        deployment = Deployment(stack)
        faults = create_faults(deployment)
        experiment = Experiment(deployment)
        print_row("Fault", *CELL_FORMAT_BY_HEADING)
        print_row("---", *("---:" for _ in CELL_FORMAT_BY_HEADING))
        for name in names or FAULT_NAMES:
            result = experiment.run_fault(faults[name], seconds)
            print_row(name, *(cell.format(result) for cell in CELL_FORMAT_BY_HEADING.values()))
            if not has_passed(faults[name], result):
                sys.exit(f"{name} failed: {result}")


if __name__ == "__main__":
    main()

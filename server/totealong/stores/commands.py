"""`flask stores seed` and `flask stores import`."""

import sys
from collections.abc import Sequence
from pathlib import Path

import click
from flask.cli import with_appcontext

from totealong.core.transactions import commit_transaction
from totealong.stores.catalogue import seed_chains
from totealong.stores.importing.files import (
    READER_BY_SUFFIX,
    BranchFile,
    get_format_suffix,
    read_branch_file,
)
from totealong.stores.importing.records import InvalidFileError
from totealong.stores.importing.upsert import upsert_branches

BRANCHES_DIRECTORY = Path(__file__).parents[2] / "data" / "branches"


@click.command("seed")
@with_appcontext
def seed_stores() -> None:
    """Load the bundled chain catalogue, and any branch files in data/branches/."""
    chain_count = seed_chains()
    commit_transaction()
    click.echo(f"Loaded {chain_count:,} chains.")
    paths = sorted(BRANCHES_DIRECTORY.glob("*"))
    branch_paths = [path for path in paths if get_format_suffix(path) in READER_BY_SUFFIX]
    if branch_paths:
        _import_paths(branch_paths)


@click.command("import")
@click.argument(
    "paths",
    metavar="FILE...",
    nargs=-1,
    required=True,
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
)
@with_appcontext
def import_stores(paths: Sequence[Path]) -> None:
    """Import branches from USDA CSV, All The Places or OpenStreetMap GeoJSON, gzipped or not."""
    _import_paths(paths)


def _import_paths(paths: Sequence[Path]) -> None:
    branch_files = [_read_file(path) for path in paths]
    click.echo("Matching chains and saving...", err=True)
    counts = upsert_branches(branch_files)
    commit_transaction()
    click.echo(
        f"Stores: {counts.added:,} added, {counts.updated:,} updated, "
        f"{counts.unchanged:,} unchanged, {counts.merged:,} merged with another source's, "
        f"{counts.closed:,} closed."
    )


def _read_file(path: Path) -> BranchFile:
    progress_bar = click.progressbar(
        length=path.stat().st_size, label=f"Reading {path.name}", file=sys.stderr
    )
    try:
        with progress_bar:
            branch_file = read_branch_file(path, progress_bar.update)
    except InvalidFileError as error:
        raise click.ClickException(f"{path}: {error}. No branches were imported.") from error
    click.echo(f"{path.name}: {len(branch_file.branches):,} read")
    for reason, count in branch_file.skip_counts.most_common():
        click.echo(f"  {count:,} skipped: {reason}")
    return branch_file

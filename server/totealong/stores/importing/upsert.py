"""Writes branch files to `stores` through a temporary table, in the caller's transaction."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import TextClause, text

from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.text import normalize_name
from totealong.stores.importing.chain_matcher import ChainMatcher
from totealong.stores.importing.files import BranchFile
from totealong.stores.importing.formatting import format_address, format_store_name
from totealong.stores.importing.records import BranchRecord
from totealong.stores.search_text import build_search_text

COLUMNS = "source_id, chain_name, normalized_name, search_text, branch_name, category, lat, lon"
STAGED_COLUMNS = "staged." + COLUMNS.replace(", ", ", staged.")
STORED_COLUMNS = "stores." + COLUMNS.replace(", ", ", stores.")

CREATE_STAGING_TABLE = text(
    f"CREATE TEMPORARY TABLE staged ON COMMIT DROP AS SELECT {COLUMNS} FROM stores WITH NO DATA"
)
CLOSE_STORES = text("""
    UPDATE stores SET closed = true, version = version + 1
    WHERE source_id = ANY(:source_ids) AND NOT closed
""")
UPDATE_CHANGED_STORES = text(f"""
    UPDATE stores SET ({COLUMNS}, closed, version) = ({STAGED_COLUMNS}, false, version + 1)
    FROM staged
    WHERE staged.source_id = stores.source_id
        AND (closed OR ({STORED_COLUMNS}) <> ({STAGED_COLUMNS}))
""")
UNSTAGE_KNOWN_STORES = text(
    "DELETE FROM staged USING stores WHERE staged.source_id = stores.source_id"
)
# Sources geocode one building differently, so an equal house number on a similarly spelled
# street allows a greater distance.
# Chains with small premises can have two branches a block apart.
UNSTAGE_STORES_OF_OTHER_SOURCES = text(r"""
    DELETE FROM staged
    WHERE starts_with(source_id, :source_prefix) AND (
        SELECT count(*) > 0 FROM stores
        WHERE point(stores.lon, stores.lat) <@ circle(point(staged.lon, staged.lat), 0.1)
            AND split_part(stores.search_text, ' ', 2) = split_part(staged.search_text, ' ', 2)
            AND NOT starts_with(stores.source_id, :source_prefix)
            AND NOT stores.closed
            AND 111195 * sqrt(
                (stores.lat - staged.lat) ^ 2 + ((stores.lon - staged.lon) * cosd(staged.lat)) ^ 2
            ) <= CASE
                WHEN substring(stores.branch_name, '^\d+') = substring(staged.branch_name, '^\d+')
                    AND split_part(stores.branch_name, ',', 1)
                        % split_part(staged.branch_name, ',', 1)
                    THEN :same_address_meters
                WHEN staged.category IN ('grocery', 'wholesale', 'hardware')
                    THEN :large_store_meters
                ELSE :small_store_meters
            END
    )
""").bindparams(same_address_meters=5000, large_store_meters=500, small_store_meters=150)
INSERT_NEW_STORES = text(f"""
    INSERT INTO stores (id, created_at, version, field_timestamps, closed, {COLUMNS})
    SELECT gen_random_uuid(), :created_at, 1, jsonb_build_object(), false, {COLUMNS} FROM staged
    WHERE starts_with(source_id, :source_prefix)
    ORDER BY normalized_name
""")


@dataclass
class UpsertCounts:
    added: int = 0
    updated: int = 0
    unchanged: int = 0
    merged: int = 0
    closed: int = 0


def upsert_branches(branch_files: Iterable[BranchFile]) -> UpsertCounts:
    """Add, update and close stores. A branch that another source already supplied is not added."""
    branches, closed_source_ids = _combine_files(branch_files)
    _stage_branches(branches.values())
    counts = UpsertCounts()
    counts.closed = _execute_statement(CLOSE_STORES, source_ids=list(closed_source_ids))
    counts.updated = _execute_statement(UPDATE_CHANGED_STORES)
    counts.unchanged = _execute_statement(UNSTAGE_KNOWN_STORES) - counts.updated
    for source in dict.fromkeys(source_id.partition(":")[0] for source_id in branches):
        source_prefix = f"{source}:"
        counts.merged += _execute_statement(
            UNSTAGE_STORES_OF_OTHER_SOURCES, source_prefix=source_prefix
        )
        counts.added += _execute_statement(
            INSERT_NEW_STORES, source_prefix=source_prefix, created_at=get_current_time()
        )
        db.session.execute(text("ANALYZE stores"))
    # Until this list is merged into the index, every search scans it.
    db.session.execute(text("SELECT gin_clean_pending_list('ix_stores_search_text')"))
    return counts


def _combine_files(branch_files: Iterable[BranchFile]) -> tuple[dict[str, BranchRecord], set[str]]:
    """A later file overrides an earlier one. Within a file, an open record overrides a closed."""
    branches: dict[str, BranchRecord] = {}
    closed_source_ids: set[str] = set()
    for branch_file in branch_files:
        for source_id in branch_file.closed_source_ids:
            branches.pop(source_id, None)
        branches |= branch_file.branches
        closed_source_ids |= branch_file.closed_source_ids
    return branches, closed_source_ids - branches.keys()


def _stage_branches(records: Iterable[BranchRecord]) -> None:
    matcher = ChainMatcher()
    db.session.execute(CREATE_STAGING_TABLE)
    cursor = db.session.connection().connection.cursor()
    with cursor.copy(f"COPY staged ({COLUMNS}) FROM STDIN") as copy:
        for record in records:
            copy.write_row(_build_row(record, matcher))
    db.session.execute(text("ANALYZE staged"))


def _build_row(record: BranchRecord, matcher: ChainMatcher) -> tuple[object, ...]:
    chain = matcher.find_chain(record)
    name = chain.name if chain else format_store_name(record.name)
    return (
        record.source_id,
        name,
        normalize_name(name),
        build_search_text(name),
        format_address(record.address),
        chain.category if chain else record.category,
        *record.position,
    )


def _execute_statement(statement: TextClause, **parameters: object) -> int:
    """Return the number of affected rows."""
    return db.session.connection().execute(statement, parameters).rowcount

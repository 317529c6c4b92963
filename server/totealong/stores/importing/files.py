"""Reads one branch file of any supported format."""

import csv
import zlib
from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from gzip import BadGzipFile, GzipFile
from pathlib import Path
from typing import IO, cast

import ijson

from totealong.stores.importing.geojson import read_geojson
from totealong.stores.importing.records import (
    BranchRecord,
    InvalidFileError,
    SkippedRecord,
    SkipReason,
)
from totealong.stores.importing.usda_csv import read_usda_csv

READER_BY_SUFFIX = {".csv": read_usda_csv, ".geojson": read_geojson, ".json": read_geojson}


@dataclass
class BranchFile:
    """`branches` is keyed by source id."""

    branches: dict[str, BranchRecord] = field(default_factory=dict)
    closed_source_ids: set[str] = field(default_factory=set)
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)

    def add_record(self, record: BranchRecord | SkippedRecord) -> None:
        if isinstance(record, SkippedRecord):
            self.skip_counts[record.reason] += 1
            if record.source_id:
                self.closed_source_ids.add(record.source_id)
        elif record.source_id in self.branches:
            self.skip_counts[SkipReason.DUPLICATE_ID] += 1
        else:
            self.branches[record.source_id] = record


def get_format_suffix(path: Path) -> str:
    return Path(path.name.lower().removesuffix(".gz")).suffix


def read_branch_file(path: Path, report_bytes_read: Callable[[int], object]) -> BranchFile:
    """Read the whole of `path`, or raise InvalidFileError."""
    branch_file = BranchFile()
    try:
        for record in _read_records(path, report_bytes_read):
            branch_file.add_record(record)
    except UnicodeDecodeError as error:
        raise InvalidFileError("the text is not UTF-8; save the file as UTF-8") from error
    except (BadGzipFile, EOFError, zlib.error) as error:
        raise InvalidFileError(f"invalid gzip data: {error}") from error
    except csv.Error as error:
        raise InvalidFileError(f"invalid CSV {_locate_error(branch_file)}: {error}") from error
    except ijson.JSONError as error:
        cause = str(error).splitlines()[0]
        raise InvalidFileError(f"invalid JSON {_locate_error(branch_file)}: {cause}") from error
    if not branch_file.branches and not branch_file.closed_source_ids:
        causes = [f"{count} skipped: {reason}" for reason, count in branch_file.skip_counts.items()]
        raise InvalidFileError("; ".join(["found no usable rows or GeoJSON features", *causes]))
    return branch_file


def _locate_error(branch_file: BranchFile) -> str:
    return f"after record {len(branch_file.branches) + branch_file.skip_counts.total()}"


def _read_records(
    path: Path, report_bytes_read: Callable[[int], object]
) -> Iterator[BranchRecord | SkippedRecord]:
    read_records = READER_BY_SUFFIX.get(get_format_suffix(path))
    if read_records is None:
        suffixes = ", ".join(READER_BY_SUFFIX)
        raise InvalidFileError(f"the file name must end in {suffixes}, or one of those and .gz")
    with path.open("rb") as file:
        stream = GzipFile(fileobj=file) if path.suffix.lower() == ".gz" else file
        reported_offset = 0
        for record in read_records(cast(IO[bytes], stream)):
            offset = file.tell()
            if offset > reported_offset:
                report_bytes_read(offset - reported_offset)
                reported_offset = offset
            yield record

"""Reads USDA's SNAP retailer files, in the current and the historical layout."""

import csv
import re
from collections.abc import Iterator
from io import TextIOWrapper
from itertools import islice
from typing import IO

from totealong.stores.importing.records import (
    BranchRecord,
    InvalidFileError,
    SkippedRecord,
    SkipReason,
    clean_text,
    parse_position,
)
from totealong.stores.models import StoreCategory
from totealong.stores.search_text import build_name_key

REQUIRED_COLUMNS = ["Record ID", "Store Name", "Latitude", "Longitude"]
DELIMITERS = ",;\t"
MAX_HEADER_LINE_NUMBER = 20
# A spreadsheet can save the id 253280 as "253280.0".
RECORD_ID_PATTERN = re.compile(r"(\d+)(?:\.0)?")
SUPERMARKET_TYPES = {"supermarket", "super store", "large grocery store"}
CATEGORY_BY_STORE_TYPE: dict[str, StoreCategory] = {
    "bakery specialty": "treats",
    "combination grocery/other": "general",
    "convenience store": "convenience",
    "other": "general",
    "restaurant meals program": "fastFood",
    "small grocery store": "convenience",
}


def read_usda_csv(stream: IO[bytes]) -> Iterator[BranchRecord | SkippedRecord]:
    with TextIOWrapper(stream, encoding="utf-8-sig", newline="") as lines:
        column_keys, delimiter = _read_header(lines)
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            values = [clean_text(cell) for cell in cells]
            if any(values[len(column_keys) :]):
                yield SkippedRecord(SkipReason.EXTRA_COLUMNS)
            elif any(values):
                yield _parse_row(dict(zip(column_keys, values, strict=False)))


def _read_header(lines: Iterator[str]) -> tuple[list[str], str]:
    """Consume `lines` through the header, and return its column keys and its delimiter."""
    for line in islice(lines, MAX_HEADER_LINE_NUMBER):
        delimiter = max(DELIMITERS, key=line.count)
        column_keys = [build_name_key(name) for name in line.split(delimiter)]
        missing = [name for name in REQUIRED_COLUMNS if build_name_key(name) not in column_keys]
        if not missing:
            return column_keys, delimiter
        if missing != REQUIRED_COLUMNS:
            raise InvalidFileError(f"the header lacks these columns: {', '.join(missing)}")
    raise InvalidFileError(f"found no header with the columns {', '.join(REQUIRED_COLUMNS)}")


def _parse_row(row: dict[str, str]) -> BranchRecord | SkippedRecord:
    record_id = RECORD_ID_PATTERN.fullmatch(row.get("recordid", ""))
    if not record_id:
        return SkippedRecord(SkipReason.INVALID_ID)
    source_id = f"usda:{record_id[1]}"
    store_type = row.get("storetype", "").lower()
    position = parse_position(row.get("latitude"), row.get("longitude"))
    # A date in any format has a digit, and a placeholder such as "N/A" has none.
    if re.search(r"\d", row.get("enddate", "")):
        return SkippedRecord(SkipReason.CLOSED, source_id)
    if store_type == "delivery route":
        return SkippedRecord(SkipReason.DELIVERY_ROUTE)
    if not row.get("storename"):
        return SkippedRecord(SkipReason.MISSING_NAME)
    if position is None:
        return SkippedRecord(SkipReason.INVALID_POSITION)
    return BranchRecord(
        source_id=source_id,
        name=row["storename"],
        address=_build_address(row),
        category=CATEGORY_BY_STORE_TYPE.get(store_type, "grocery"),
        is_supermarket=store_type in SUPERMARKET_TYPES,
        position=position,
    )


def _build_address(row: dict[str, str]) -> str:
    historical_street = f"{row.get('streetnumber', '')} {row.get('streetname', '')}".strip()
    street = row.get("storestreetaddress") or historical_street
    return ", ".join(filter(None, [street, row.get("city")]))

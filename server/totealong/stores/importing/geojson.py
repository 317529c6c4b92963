"""Reads the GeoJSON of All The Places and of OpenStreetMap's Overpass exports."""

import re
from codecs import EncodedFile
from collections.abc import Iterator
from typing import IO, Any

import ijson

from totealong.stores.catalogue import read_package_data
from totealong.stores.importing.records import (
    BranchRecord,
    SkippedRecord,
    SkipReason,
    clean_text,
    parse_position,
)
from totealong.stores.models import StoreCategory
from totealong.stores.search_text import build_name_key

CATEGORY_BY_TAG: dict[str, StoreCategory] = read_package_data("categories_by_tag.json")
OSM_ID_PATTERN = re.compile(r"(node|way|relation)/\d+")


def read_geojson(stream: IO[bytes]) -> Iterator[BranchRecord | SkippedRecord]:
    stream_without_bom = EncodedFile(stream, "utf-8", "utf-8-sig")
    for feature in ijson.items(stream_without_bom, "features.item", use_float=True):
        yield _parse_feature(_get_members(feature))


def _get_members(json_value: object) -> dict[str, Any]:
    return json_value if isinstance(json_value, dict) else {}


def _parse_feature(feature: dict[str, Any]) -> BranchRecord | SkippedRecord:
    properties = _get_members(feature.get("properties"))
    tags = {key: clean_text(str(value)) for key, value in properties.items() if value is not None}
    name = tags.get("brand") or tags.get("name", "")
    position = _find_center(_get_members(feature.get("geometry")).get("coordinates"))
    # Editors such as JOSM drop feature ids.
    derived_id = f"{build_name_key(name)}/{tags.get('ref') or position}"
    feature_id = tags.get("@id") or clean_text(str(feature.get("id") or derived_id))
    source = "osm" if "@id" in tags or OSM_ID_PATTERN.fullmatch(feature_id) else "atp"
    if tags.get("end_date"):
        return SkippedRecord(SkipReason.CLOSED, f"{source}:{feature_id}")
    if not name:
        return SkippedRecord(SkipReason.MISSING_NAME)
    if position is None:
        return SkippedRecord(SkipReason.INVALID_POSITION)
    main_tag = f"shop/{tags['shop']}" if "shop" in tags else f"amenity/{tags.get('amenity')}"
    return BranchRecord(
        source_id=f"{source}:{feature_id}",
        name=name,
        address=_build_address(tags),
        category=CATEGORY_BY_TAG.get(main_tag, "other"),
        is_supermarket=main_tag == "shop/supermarket",
        position=position,
    )


def _build_address(tags: dict[str, str]) -> str:
    street = tags.get("addr:street_address")
    if not street and tags.get("addr:street"):
        street = f"{tags.get('addr:housenumber', '')} {tags['addr:street']}".strip()
    if not street and tags.get("addr:full"):
        return tags["addr:full"]
    parts = [street or tags.get("branch"), tags.get("addr:city")]
    return ", ".join(dict.fromkeys(filter(None, parts)))


def _list_positions(coordinates: object) -> list[tuple[float, float]]:
    """Flatten the nested [lon, lat] pairs of any geometry type."""
    match coordinates:
        case [list(), *_] as parts:
            return [position for part in parts for position in _list_positions(part)]
        case [lon, lat, *_] if position := parse_position(lat, lon):
            return [position]
    return []


def _find_center(coordinates: object) -> tuple[float, float] | None:
    """Return the centre of the bounding box of `coordinates`."""
    positions = _list_positions(coordinates)
    if not positions:
        return None
    lats, lons = zip(*positions, strict=True)
    return (min(lats) + max(lats)) / 2, (min(lons) + max(lons)) / 2

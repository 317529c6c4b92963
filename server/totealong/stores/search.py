"""Finds branches by name and distance."""

import math
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Float,
    Select,
    Text,
    all_,
    any_,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import aliased

from totealong.core.database import db
from totealong.core.text import normalize_name
from totealong.stores.access import user_store_visibility
from totealong.stores.models import Chain, Store, build_full_text
from totealong.stores.schemas import BranchQuery, StoreQuery
from totealong.stores.search_text import (
    MIN_TYPO_KEY_LENGTH,
    build_typo_patterns,
    is_typo_match,
    split_words,
)

MAX_MATCHES = 20
# The position is rounded, so the app needs more rows than it shows to find the true nearest.
MAX_SUGGESTIONS = 60
# These are so numerous that they would displace every supermarket.
UNSUGGESTED_CATEGORIES = ("convenience", "fastFood")
MAX_TYPO_CANDIDATES = 100
NEARBY_SCAN_ROW_COUNT = 1000
# With fewer matches than this among the nearby rows, the whole table is searched.
MIN_MATCHES = 5
MIN_TRIGRAM_KEY_LENGTH = 3
# Orders the results of a caller who has no position: the centre of the contiguous United States.
DEFAULT_POSITION = (39.82, -98.58)

_lat, _lon = bindparam("lat", type_=Float), bindparam("lon", type_=Float)
_typo_patterns = any_(bindparam("typo_patterns", type_=ARRAY(Text)))
_visible_ids = user_store_visibility.select_visible_ids(bindparam("viewer_id"))
_is_searchable = ~Store.closed & (Store.creator_id.is_(None) | Store.id.in_(_visible_ids))
_any_store = aliased(Store, select(Store).where(_is_searchable).subquery())
# Filtering the nearest rows bounds the cost of a key, such as "mart", that matches many stores.
_nearby_store = aliased(
    Store,
    select(Store)
    .where(_is_searchable)
    .order_by(func.point(Store.lon, Store.lat).op("<->")(func.point(_lon, _lat)))
    # With a bound limit, PostgreSQL would plan the prepared statement again on each execution.
    .limit(literal_column(str(NEARBY_SCAN_ROW_COUNT)))
    .subquery(),
)


def _select_nearest(
    store: type[Store], condition: ColumnElement[bool], limit: int = MAX_MATCHES
) -> Select[Store]:
    north, east = store.lat - _lat, (store.lon - _lon) * bindparam("lon_scale", type_=Float)
    return select(store).where(condition).order_by(north * north + east * east).limit(limit)


def _match_name(store: type[Store]) -> ColumnElement[bool]:
    is_matched_chain = store.normalized_name == any_(bindparam("chain_names", type_=ARRAY(Text)))
    return store.search_text.like(bindparam("key_pattern")) | is_matched_chain


def _match_words(store: type[Store]) -> ColumnElement[bool]:
    """Match the first word in the name and the rest in the name or address: "costco burbank"."""
    full_text = build_full_text(store)
    has_all_words = full_text.like(all_(bindparam("word_patterns", type_=ARRAY(Text))))
    # Implied by `has_all_words`, but an index cannot serve LIKE ALL.
    has_last_word = full_text.like(bindparam("last_word_pattern"))
    return store.search_text.like(bindparam("first_word_pattern")) & has_last_word & has_all_words


SELECT_SUGGESTIONS = _select_nearest(
    _nearby_store, _nearby_store.category.not_in(UNSUGGESTED_CATEGORIES), MAX_SUGGESTIONS
)
SELECT_NEARBY_MATCHES = _select_nearest(
    _nearby_store, _match_name(_nearby_store) | _match_words(_nearby_store)
)
SELECT_TYPO_CANDIDATES = _select_nearest(
    _nearby_store, _nearby_store.search_text.like(_typo_patterns), MAX_TYPO_CANDIDATES
)
SELECT_NAME_MATCHES = _select_nearest(_any_store, _match_name(_any_store))
SELECT_WORD_MATCHES = _select_nearest(_any_store, _match_words(_any_store))
SELECT_BRANCHES = _select_nearest(_any_store, _any_store.normalized_name == bindparam("name"))


def search_stores(viewer_id: UUID, query: StoreQuery, chains: Sequence[Chain]) -> list[Store]:
    """Return the stores that match `query.q` or belong to `chains`, nearest first."""
    parameters = _build_position_parameters(viewer_id, query.lat, query.lon)
    if not query.q.strip():
        return [] if query.lat is None else _fetch_stores(SELECT_SUGGESTIONS, parameters)
    words = split_words(query.q)
    if not words:
        return []
    key = "".join(words)
    parameters |= {
        "key_pattern": f"% {key}%",
        "first_word_pattern": f"% {words[0]}%",
        "last_word_pattern": f"% {words[-1]}%",
        "word_patterns": [f"% {word}%" for word in words],
        "typo_patterns": build_typo_patterns(key),
        "chain_names": [normalize_name(chain.name) for chain in chains],
    }

    stores = _fetch_stores(SELECT_NEARBY_MATCHES, parameters)
    if not stores and not chains and len(key) >= MIN_TYPO_KEY_LENGTH:
        candidates = _fetch_stores(SELECT_TYPO_CANDIDATES, parameters)
        stores = [store for store in candidates if is_typo_match(key, store.search_text)]
    if len(stores) < MIN_MATCHES and chains:
        stores += _fetch_branches(chains[0].name, parameters)
    if len(stores) < MIN_MATCHES and len(key) >= MIN_TRIGRAM_KEY_LENGTH:
        stores += _fetch_stores(SELECT_NAME_MATCHES, parameters)
    if not stores and len(words) > 1:
        stores = _fetch_stores(SELECT_WORD_MATCHES, parameters)
    return _sort_by_distance(set(stores), parameters)[:MAX_MATCHES]


def list_nearest_branches(viewer_id: UUID, query: BranchQuery) -> list[Store]:
    parameters = _build_position_parameters(viewer_id, query.lat, query.lon)
    return _fetch_branches(query.chain_name, parameters)


def _build_position_parameters(
    viewer_id: UUID, lat: float | None, lon: float | None
) -> dict[str, Any]:
    if lat is None or lon is None:
        lat, lon = DEFAULT_POSITION
    lon_scale = math.cos(math.radians(lat))
    return {"viewer_id": viewer_id, "lat": lat, "lon": lon, "lon_scale": lon_scale}


def _fetch_stores(statement: Select[Store], parameters: dict[str, Any]) -> list[Store]:
    return list(db.session.scalars(statement, parameters))


def _fetch_branches(chain_name: str, parameters: dict[str, Any]) -> list[Store]:
    return _fetch_stores(SELECT_BRANCHES, parameters | {"name": normalize_name(chain_name)})


def _sort_by_distance(stores: set[Store], parameters: dict[str, Any]) -> list[Store]:
    lat, lon, lon_scale = parameters["lat"], parameters["lon"], parameters["lon_scale"]
    return sorted(
        stores, key=lambda store: math.hypot(store.lat - lat, (store.lon - lon) * lon_scale)
    )

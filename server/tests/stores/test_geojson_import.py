import pytest

from tests.support.branch_files import COSTCO_TAGS, build_feature, build_geojson, list_stored_values
from totealong.stores.models import Store


@pytest.fixture
def import_features(import_files):
    return lambda *features: import_files({"stores.geojson": build_geojson(*features)})


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"addr:housenumber": 12, "addr:street": "Elm St", "addr:city": "Troy"}, "12 Elm St, Troy"),
        ({"addr:street_address": "12 Elm St"}, "12 Elm St"),
        (
            {"addr:full": "12 Elm St, Troy, NY 12180", "addr:city": "Troy"},
            "12 Elm St, Troy, NY 12180",
        ),
        ({"addr:full": "12 Elm St, Fresno, CA 93722"}, "12 Elm St, Fresno, CA 93722"),
        ({"branch": "Troy", "addr:city": "Troy"}, "Troy"),
        ({}, ""),
    ],
)
def test_import_builds_the_branch_name_from_the_available_tags(import_features, tags, expected):
    import_features(build_feature({"name": "Oak Deli", **tags}))

    assert list_stored_values(Store.branch_name) == [(expected,)]


def test_import_prefers_brand_to_name(import_features):
    import_features(build_feature({"brand": "Peet's", "name": "Downtown", "amenity": "cafe"}))

    assert list_stored_values(Store.chain_name, Store.category) == [("Peet's Coffee", "coffee")]


def test_import_locates_an_openstreetmap_polygon_at_its_centre(import_features):
    ring = [[-90, 40], [-89, 40], [-89, 41], [-90, 41], [-90, 40]]
    geometry = {"type": "Polygon", "coordinates": [ring]}

    import_features(build_feature({"@id": "way/7", "name": "Oak Deli"}, geometry=geometry))

    assert list_stored_values(Store.source_id, Store.lat, Store.lon) == [("osm:way/7", 40.5, -89.5)]


def test_import_identifies_a_feature_without_an_id_by_its_ref(import_features):
    import_features(build_feature({**COSTCO_TAGS, "ref": "410"}, id=None))

    assert list_stored_values(Store.source_id) == [("atp:costco/410",)]


@pytest.mark.parametrize(
    ("feature", "expected_reason"),
    [
        (build_feature(COSTCO_TAGS, geometry=None), "missing or invalid coordinates"),
        (build_feature({**COSTCO_TAGS, "end_date": "yes"}), "closed"),
        (build_feature(None), "no name"),
        ("not a feature", "no name"),
    ],
)
def test_import_reports_why_it_skipped_a_feature(import_features, feature, expected_reason):
    result = import_features(build_feature(COSTCO_TAGS, id="valid"), feature)

    assert f"1 skipped: {expected_reason}" in result.stdout

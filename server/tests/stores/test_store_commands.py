import gzip

import pytest
from sqlalchemy import func, select

from tests.support.branch_files import (
    COSTCO_CSV,
    COSTCO_ROW,
    COSTCO_TAGS,
    USDA_HEADER,
    build_feature,
    build_geojson,
    build_usda_csv,
    list_stored_values,
)
from tests.support.stores import StoreFactory
from totealong.core.database import db
from totealong.stores import commands
from totealong.stores.catalogue import read_catalogue
from totealong.stores.models import Chain, Store

COSTCO_GEOJSON = build_geojson(build_feature(COSTCO_TAGS))


def run_seed(app):
    app.test_cli_runner().invoke(args=["stores", "seed"], catch_exceptions=False)


def test_seeding_twice_loads_each_chain_once(app, monkeypatch, tmp_path):
    monkeypatch.setattr(commands, "BRANCHES_DIRECTORY", tmp_path)

    run_seed(app)
    run_seed(app)

    assert db.session.scalar(select(func.count(Chain.name))) == len(read_catalogue())


def test_seed_imports_the_files_in_the_branches_directory(app, monkeypatch, tmp_path):
    monkeypatch.setattr(commands, "BRANCHES_DIRECTORY", tmp_path)
    (tmp_path / "usda.csv").write_text(COSTCO_CSV)
    (tmp_path / "README.md").write_text("Not a branch file")

    run_seed(app)

    assert list_stored_values(Store.chain_name) == [("Costco",)]


def test_importing_again_changes_nothing(import_files):
    files = {"usda.csv": COSTCO_CSV, "costco.geojson": COSTCO_GEOJSON}
    import_files(files)
    expected = list_stored_values(Store.__table__)

    import_files(files)

    assert list_stored_values(Store.__table__) == expected


def test_changed_row_keeps_its_id_and_increments_its_version(import_files):
    import_files({"usda.csv": COSTCO_CSV})
    [(store_id,)] = list_stored_values(Store.id)

    import_files({"usda.csv": COSTCO_CSV.replace("39.79", "39.8")})

    assert list_stored_values(Store.id, Store.version, Store.lat) == [(store_id, 2, 39.8)]


@pytest.mark.parametrize(
    "feature",
    [
        pytest.param(build_feature({"brand": "Costco"}, lat=39.792), id="220 m away"),
        pytest.param(build_feature(COSTCO_TAGS, lat=39.81), id="same address 2 km away"),
    ],
)
def test_one_branch_in_two_sources_is_one_store(import_files, feature):
    import_files({"usda.csv": COSTCO_CSV})

    import_files({"costco.geojson": build_geojson(feature)})

    assert list_stored_values(Store.source_id) == [("usda:1",)]


@pytest.mark.parametrize(
    "feature",
    [
        pytest.param(build_feature({"brand": "Starbucks"}), id="another chain"),
        pytest.param(
            build_feature({**COSTCO_TAGS, "addr:street": "Lake Avenue"}, lat=39.81),
            id="another street 2 km away",
        ),
    ],
)
def test_different_branches_in_two_sources_stay_separate(import_files, feature):
    import_files({"usda.csv": COSTCO_CSV, "stores.geojson": build_geojson(feature)})

    assert list_stored_values(Store.source_id) == [("atp:a1",), ("usda:1",)]


def test_user_created_store_does_not_suppress_an_imported_one(import_files, owner):
    StoreFactory(chain_name="Costco", lat=39.79, lon=-89.64, creator_id=owner.id)

    result = import_files({"usda.csv": COSTCO_CSV})

    assert "1 added" in result.stdout


@pytest.mark.parametrize(
    ("file_name", "content", "expected_cause"),
    [
        ("empty.csv", "", "found no header"),
        ("header.csv", USDA_HEADER, "found no usable rows"),
        (
            "columns.csv",
            "Record_ID,Store_Name\n1,Costco",
            "lacks these columns: Latitude, Longitude",
        ),
        ("quote.csv", build_usda_csv(COSTCO_ROW, '2,"Oak Deli'), "invalid CSV after record 1"),
        ("latin.csv", build_usda_csv("2,Peña,5 Oak St").encode("cp1252"), "not UTF-8"),
        (
            "truncated.csv.gz",
            gzip.compress(COSTCO_CSV.encode(), mtime=0)[:-12],
            "invalid gzip data",
        ),
        ("truncated.geojson", COSTCO_GEOJSON[:-2], "invalid JSON after record 1"),
        ("overpass.json", '{"elements": []}', "no usable rows or GeoJSON features"),
        ("stores.xlsx", "PK", "must end in .csv"),
    ],
)
def test_invalid_file_is_rejected_with_its_cause(import_files, file_name, content, expected_cause):
    result = import_files({file_name: content})

    assert result.exit_code == 1
    assert expected_cause in result.stderr


def test_invalid_file_prevents_the_import_of_the_others(import_files):
    import_files({"usda.csv": COSTCO_CSV, "truncated.geojson": COSTCO_GEOJSON[:-2]})

    assert list_stored_values(Store.id) == []

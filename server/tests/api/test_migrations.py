import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, inspect, select

from tests.support.responses import get_synced
from totealong.core.database import db

FIRST_RELEASED_REVISION = "0002"


def list_table_names():
    return sorted(set(inspect(db.engine).get_table_names()) - {"alembic_version"})


def reflect_tables():
    metadata = MetaData()
    metadata.reflect(db.engine, only=list_table_names())
    return metadata.tables.values()


def read_rows(tables):
    with db.engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for table in tables
        }


def patch_profile(client):
    return client.patch("/me", json={"displayName": "Pat"}, headers={"Idempotency-Key": "key-1"})


def test_upgrade_of_an_empty_database_creates_every_table():
    flask_migrate.downgrade(revision="base")
    assert list_table_names() == []

    flask_migrate.upgrade()

    assert list_table_names() == sorted(db.metadata.tables)


def test_migrated_schema_matches_the_models():
    with db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_upgrade_from_the_first_release_keeps_existing_rows(scenario):
    flask_migrate.downgrade(revision=FIRST_RELEASED_REVISION)
    released_tables = reflect_tables()
    expected = read_rows(released_tables)

    flask_migrate.upgrade()

    assert read_rows(released_tables) == expected


def test_upgraded_idempotency_key_still_counts_as_applied(owner_client):
    patch_profile(owner_client)
    flask_migrate.downgrade(revision=FIRST_RELEASED_REVISION)

    flask_migrate.upgrade()

    assert patch_profile(owner_client).headers["Idempotent-Replayed"] == "true"


def test_upgraded_favourite_has_the_name_of_its_store(scenario):
    flask_migrate.downgrade(revision=FIRST_RELEASED_REVISION)

    flask_migrate.upgrade()

    assert get_synced(scenario.clients["runner"], "favourites")[0]["chainName"] == "Farm Stand"

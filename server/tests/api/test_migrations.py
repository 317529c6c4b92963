import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from totealong.core.database import db

FIRST_RELEASED_REVISION = "0002"


def list_table_names():
    return sorted(set(inspect(db.engine).get_table_names()) - {"alembic_version"})


def count_rows(table_names):
    with db.engine.connect() as connection:
        return {
            name: connection.scalar(text(f"SELECT count(*) FROM {name}")) for name in table_names
        }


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
    expected = count_rows(list_table_names())

    flask_migrate.upgrade()

    assert count_rows(expected) == expected

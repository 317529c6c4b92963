"""SQLAlchemy setup and the base classes of all models."""

from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import psycopg
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Engine, MetaData, Text, event, literal_column, make_url
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column, registry

from totealong.core.clock import get_current_time
from totealong.core.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
# psycopg's default of 100 is below the number of distinct statements that the routes execute.
MAX_PREPARED_STATEMENTS = 500
CONNECTION_PARAMETERS = {
    "connect_timeout": 5,
    # Planning costs up to five times as much as executing, so prepare on the second execution.
    "prepare_threshold": 1,
    # Without these, a statement waits for hours on a database host that is unreachable.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
    # Likewise, PostgreSQL would keep the row locks of an API host that is unreachable.
    "options": "-c timezone=UTC -c jit=off "
    "-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=2",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


class Entity(Base):
    """A row that the app caches. Every UPDATE increments `version`."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def version(cls) -> Mapped[int]:
        return mapped_column(default=1, onupdate=literal_column(f"{cls.__tablename__}.version + 1"))

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, bool]:
        # Reads the new version with RETURNING instead of a second SELECT.
        return {"eager_defaults": True}


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


@event.listens_for(Engine, "connect")
def configure_connection(connection: psycopg.Connection, _record: object) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENTS


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": 10,
        "max_overflow": 0,
        # The most recently used connection has the most statements prepared.
        "pool_use_lifo": True,
        "hide_parameters": True,
        "connect_args": CONNECTION_PARAMETERS,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))

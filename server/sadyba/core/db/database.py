"""The SQLAlchemy session and the base classes of all tables."""

from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    Select,
    Text,
    func,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from sadyba.config import Settings
from sadyba.core.errors import NotFoundError
from sadyba.core.time.clock import get_now

MIGRATION_DIRECTORY = Path(__file__).parents[3] / "migrations"
CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_MILLISECONDS = 10_000


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class TownRecord(Record):
    __abstract__ = True

    town_id: Mapped[UUID] = mapped_column(ForeignKey("towns.id"), sort_order=-1)


class HouseholdRecord(TownRecord):
    """A record private to one household. Selling the house gives it a new `household_id`."""

    __abstract__ = True

    house_id: Mapped[UUID] = mapped_column(ForeignKey("houses.id"))
    household_id: Mapped[UUID]


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

ModelT = TypeVar("ModelT", bound=Base)


def get_one(statement: Select[ModelT]) -> ModelT:
    """Return the entity that `statement` selects, freshly loaded, or raise NotFoundError."""
    entity = db.session.scalar(statement, execution_options={"populate_existing": True})
    if entity is None:
        raise NotFoundError
    return entity


def acquire_lock(key: str) -> None:
    """Block until no other transaction holds `key`, then hold it until this one ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def init_database(app: Flask, settings: Settings) -> None:
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": 10,
        "max_overflow": 5,
        "pool_timeout": CONNECT_TIMEOUT_SECONDS,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": (
                f"-c timezone=UTC -c jit=off -c statement_timeout={STATEMENT_TIMEOUT_MILLISECONDS}"
            ),
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY), render_as_batch=False)

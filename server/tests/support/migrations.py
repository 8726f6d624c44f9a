"""Restores the databases of earlier releases, and migrates them."""

import gzip
from contextlib import contextmanager
from pathlib import Path

import psycopg
import pytest
from sqlalchemy import NullPool, create_engine, make_url

from tests.support.databases import create_temporary_database
from tests.support.live_server import run_module

DUMP_DIRECTORY = Path(__file__).parents[1] / "dumps"
RELEASED_REVISIONS = sorted(path.name.partition(".")[0] for path in DUMP_DIRECTORY.glob("*.sql.gz"))


def run_migration_command(settings, *arguments):
    with run_module(settings, "flask", "db", *arguments) as process:
        return process.wait()


@contextmanager
def restore_released_database(settings, revision):
    """Yield the engine of a database as `revision` stored it, and point `settings` at it."""
    with create_temporary_database() as database_url:
        settings.database_url = database_url
        assert run_migration_command(settings, "upgrade", revision) == 0
        with psycopg.connect(database_url) as connection:
            connection.execute(
                gzip.decompress((DUMP_DIRECTORY / f"{revision}.sql.gz").read_bytes())
            )
        yield create_engine(
            make_url(database_url).set(drivername="postgresql+psycopg"), poolclass=NullPool
        )


@pytest.fixture(params=["0001", "0002"])
def legacy_database(request, settings):
    """The engine of a database from before release 0.3.0. `settings` names that database."""
    with restore_released_database(settings, request.param) as engine:
        yield engine

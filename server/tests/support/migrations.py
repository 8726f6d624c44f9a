"""Restores the databases of earlier releases, and migrates them."""

import gzip
from contextlib import contextmanager
from pathlib import Path

import psycopg
from sqlalchemy import NullPool, create_engine, make_url

from tests.support.databases import create_temporary_database
from tests.support.live_server import run_module

DUMP_DIRECTORY = Path(__file__).parents[1] / "dumps"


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

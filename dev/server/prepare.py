"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import argparse

import psycopg
from flask_migrate import upgrade
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url, select

from dev.server.seed import seed_town
from sadyba.app import create_app
from sadyba.config import Settings, load_settings
from sadyba.core.db.database import db
from sadyba.features.towns.models import Town

DATABASE_COMMENT = "Created by the Sadyba development stack"


def check_redis(settings: Settings) -> None:
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=3).ping()
    except RedisError as error:
        raise SystemExit(f"Redis is not reachable. Start it or set REDIS_URL.\n{error}") from None


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False), autocommit=True, connect_timeout=3
        )
    except psycopg.OperationalError as error:
        message = f"PostgreSQL is not reachable. Start it or set DATABASE_URL.\n{error}"
        raise SystemExit(message) from None


def create_database(database_url: str, *, reset: bool) -> None:
    """Create the database unless it exists. `reset` first drops it, if this function created it."""
    name = str(make_url(database_url).database)
    identifier = sql.Identifier(name)
    with connect_to_server(database_url) as connection:
        row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [name],
        ).fetchone()
        if row and not reset:
            return
        if row and row[0] != DATABASE_COMMENT:
            raise SystemExit(
                f"The development stack did not create the database {name}, so it is not reset. "
                "Name another one in DATABASE_URL, or drop it yourself with dropdb."
            )
        for statement in (
            "DROP DATABASE IF EXISTS {name} WITH (FORCE)",
            "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'",
            "COMMENT ON DATABASE {name} IS {comment}",
        ):
            connection.execute(sql.SQL(statement).format(name=identifier, comment=DATABASE_COMMENT))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    settings = load_settings()
    check_redis(settings)
    create_database(settings.database_url, reset=parser.parse_args().reset)
    with create_app(settings).app_context():
        upgrade()
        if db.session.scalar(select(Town.id).limit(1)) is None:
            seed_town()


if __name__ == "__main__":
    main()

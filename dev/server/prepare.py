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
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if reset:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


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

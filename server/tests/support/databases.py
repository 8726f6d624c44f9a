"""Creates temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


def build_database_url(name):
    url = SERVER_URL.set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def execute_on_server(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database in the C locale, which has no Cyrillic case rules."""
    name = f"sadyba_test_{uuid4().hex[:12]}"
    execute_on_server(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
    execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield build_database_url(name)
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")

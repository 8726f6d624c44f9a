"""The trigger comes from the migrations, so these tests use a migrated database."""

import psycopg
import pytest
from psycopg.errors import RestrictViolation

from tests.support.databases import create_temporary_database
from tests.support.live_server import run_module


@pytest.fixture(scope="module")
def database_url(base_settings):
    with create_temporary_database() as url:
        settings = base_settings.model_copy(update={"database_url": url})
        for arguments in (
            ["db", "upgrade"],
            ["towns", "create", "--name", "Бір", "--timezone", "Europe/Kyiv"],
        ):
            with run_module(settings, "flask", *arguments) as process:
                assert process.wait() == 0
        yield url


@pytest.fixture
def connection(database_url):
    with psycopg.connect(database_url) as connection, connection.transaction(force_rollback=True):
        connection.execute(
            """
            INSERT INTO audit_entries
                (id, town_id, action, before, after, text, personal_values, created_at)
            SELECT gen_random_uuid(), id, 'house.updated', '{}', '{}', '{}', '{"after": {}}', now()
            FROM towns
            """
        )
        yield connection


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_entries SET action = 'house.deleted'",
        "UPDATE audit_entries SET personal_values = '{}'",
        "UPDATE audit_entries SET personal_values = NULL, after = '{\"number\": 1}'",
        "DELETE FROM audit_entries",
        "TRUNCATE audit_entries",
    ],
)
def test_database_refuses_a_change(statement, connection):
    with pytest.raises(RestrictViolation):
        connection.execute(statement)


def test_database_allows_erasing_personal_values(connection):
    connection.execute("UPDATE audit_entries SET personal_values = NULL")

    assert connection.execute("SELECT count(personal_values) FROM audit_entries").fetchone() == (0,)

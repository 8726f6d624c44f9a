import pytest

from tests.support.databases import create_temporary_database
from tests.support.live_server import run_module


@pytest.fixture
def run_migration_command(settings):
    """Return a function that runs `flask db` on an initially empty database."""
    with create_temporary_database() as database_url:
        settings.database_url = database_url

        def run_command(*arguments):
            with run_module(settings, "flask", "db", *arguments) as process:
                return process.wait()

        yield run_command


def test_migrations_from_an_empty_database_match_the_models(run_migration_command):
    assert run_migration_command("upgrade") == 0
    assert run_migration_command("check") == 0


def test_migrations_can_be_reverted(run_migration_command):
    assert run_migration_command("upgrade") == 0
    assert run_migration_command("downgrade", "base") == 0

from tests.support.databases import create_temporary_database
from tests.support.live_server import run_module


def run_migration_command(settings, command):
    with run_module(settings, "flask", "db", command) as process:
        return process.wait()


def test_migrations_from_an_empty_database_match_the_models(settings):
    with create_temporary_database() as database_url:
        settings.database_url = database_url

        assert run_migration_command(settings, "upgrade") == 0
        assert run_migration_command(settings, "check") == 0

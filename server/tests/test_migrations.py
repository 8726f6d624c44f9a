import pytest
from sqlalchemy import MetaData, select, text
from sqlalchemy.orm import Session

from sadyba.core.db.database import Base
from sadyba.features.accounts.authentication import select_actors
from sadyba.features.accounts.models import User
from tests.support.databases import create_temporary_database
from tests.support.migrations import (
    RELEASED_REVISIONS,
    restore_released_database,
    run_migration_command,
)


def test_migrations_from_an_empty_database_match_the_models(settings):
    with create_temporary_database() as database_url:
        settings.database_url = database_url

        assert run_migration_command(settings, "upgrade") == 0
        assert run_migration_command(settings, "check") == 0


def list_stored_ids(engine):
    """Read the ids from the tables as they are, without the current models."""
    metadata = MetaData()
    metadata.reflect(engine)
    with engine.connect() as connection:
        tables = [table for table in metadata.tables.values() if "id" in table.c]
        return {value for table in tables for value in connection.scalars(select(table.c.id))}


def load_record_ids(engine):
    models = [mapper.class_ for mapper in Base.registry.mappers if "id" in mapper.columns]
    with Session(engine) as session:
        return {record.id for model in models for record in session.scalars(select(model))}


@pytest.mark.parametrize("revision", RELEASED_REVISIONS)
def test_data_of_a_released_revision_loads_after_the_upgrade(revision, settings):
    with restore_released_database(settings, revision) as engine:
        stored_ids = list_stored_ids(engine)

        assert run_migration_command(settings, "upgrade") == 0

        assert stored_ids
        assert load_record_ids(engine) == stored_ids


def test_sessions_of_a_released_revision_keep_their_users(legacy_database, settings):
    with legacy_database.begin() as connection:
        connection.execute(
            text(
                "INSERT INTO sessions (id, user_id, created_at, last_used_at)"
                " SELECT gen_random_uuid(), id, now(), now() FROM users WHERE removed_at IS NULL"
            )
        )
        sessions = connection.execute(
            text(
                "SELECT sessions.id, user_id, email, display_name, phone, role FROM sessions"
                " JOIN users ON users.id = user_id"
            )
        ).all()

    assert run_migration_command(settings, "upgrade") == 0

    assert sessions
    with Session(legacy_database) as session:
        for session_id, *user_fields in sessions:
            actor = session.execute(select_actors(session_id)).one()
            assert [
                actor.id,
                actor.email,
                actor.display_name,
                actor.phone,
                actor.role,
            ] == user_fields


@pytest.mark.parametrize(
    ("stored_name", "expected_name"), [("Олена", "Олена"), ("Deleted account", None)]
)
def test_removed_user_keeps_a_name_but_not_a_stored_translation(
    legacy_database, settings, stored_name, expected_name
):
    with legacy_database.begin() as connection:
        connection.execute(
            text("UPDATE users SET removed_at = now(), email = NULL, display_name = :name"),
            {"name": stored_name},
        )

    assert run_migration_command(settings, "upgrade") == 0

    with Session(legacy_database) as session:
        assert set(session.scalars(select(User.former_name))) == {expected_name}

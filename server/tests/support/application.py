"""The application under test, on real PostgreSQL and Redis."""

from uuid import uuid4

import pytest
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from redis import Redis
from sqlalchemy import text

from sadyba.app import create_app
from sadyba.config import Settings
from sadyba.core.db.database import MIGRATION_DIRECTORY, db
from tests.support.databases import REDIS_URL, create_temporary_database


@pytest.fixture(scope="session")
def base_settings(tmp_path_factory):
    key_prefix = f"sadyba-test-{uuid4().hex}"
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=REDIS_URL,
            redis_key_prefix=key_prefix,
            secret_key=uuid4().hex,
            public_url="https://api.sadyba.test",
            upload_directory=tmp_path_factory.mktemp("uploads"),
            mail_server="127.0.0.1",
            mail_use_tls=False,
            mail_default_sender="sadyba@sadyba.test",
            push_gateway_url=None,
        )
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{key_prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def app(base_settings):
    app = create_app(base_settings)
    with app.app_context():
        db.session.execute(text("CREATE EXTENSION btree_gist"))
        migrations = ScriptDirectory(str(MIGRATION_DIRECTORY))
        MigrationContext.configure(db.session.connection()).stamp(migrations, "head")
        db.session.commit()
        db.create_all()
    return app


@pytest.fixture(autouse=True)
def settings(app, base_settings):
    """Give each test an application context, empty tables and settings that it may change."""
    app.config["SETTINGS"] = base_settings.model_copy()
    with app.app_context():
        yield app.config["SETTINGS"]
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()

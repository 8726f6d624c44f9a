"""Runs the migrations on the application's database, in one transaction."""

from alembic import context
from flask import current_app

from sadyba.core.db.database import db

with db.engine.begin() as connection:
    # A migration may rewrite a large table, which the API's statement timeout would abort.
    connection.exec_driver_sql("SET LOCAL statement_timeout = 0")
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    context.run_migrations()

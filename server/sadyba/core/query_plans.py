"""Lets pooled connections reuse their query plans.

Planning a read takes PostgreSQL longer than running it. psycopg prepares a statement after five
executions on a connection, but discards every prepared statement on a rollback, which is how a
session ends a transaction that nobody committed.
"""

from flask import Flask, Response, request
from psycopg import Connection
from sqlalchemy import event

from sadyba.core.database import db

# More than the application's distinct statements, so that none is evicted.
MAX_PREPARED_STATEMENTS = 500


def commit_read(response: Response) -> Response:
    if request.method == "GET" and response.status_code < 400 and db.session().in_transaction():
        db.session.commit()
    return response


def configure_connection(connection: Connection, _pool_entry: object) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENTS


def init_query_plans(app: Flask) -> None:
    app.after_request(commit_read)
    with app.app_context():
        event.listen(db.engine, "connect", configure_connection)

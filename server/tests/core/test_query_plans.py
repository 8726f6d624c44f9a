from sqlalchemy import text

from sadyba.core.db.database import db

# psycopg prepares a statement after this many executions on a connection.
PREPARE_THRESHOLD = 5


def test_repeated_read_stays_prepared_after_its_request(owner):
    db.session.close()
    db.engine.dispose()

    for _index in range(PREPARE_THRESHOLD + 1):
        owner.get("/posts")

    statements = db.session.scalars(text("SELECT statement FROM pg_prepared_statements"))
    assert any("FROM posts" in statement for statement in statements)

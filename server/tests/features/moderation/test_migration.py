import pytest
from sqlalchemy import text

from tests.support.migrations import restore_released_database, run_migration_command

UNCHANGED_DATA_QUERIES = [
    "SELECT id, title, body, pinned, hidden, comment_count FROM posts ORDER BY id",
    "SELECT id, kind, starts_at, expected_end_at, ended_at FROM outages ORDER BY id",
    "SELECT id, question, closes_at, final_eligible_count FROM polls ORDER BY id",
]
REPORTED_POSTS_QUERY = """
    SELECT reports.id, author_id, title, body FROM reports JOIN posts ON posts.id = post_id
    WHERE comment_id IS NULL ORDER BY reports.id
"""
REPORT_COPIES_QUERY = """
    SELECT id, author_id, post_title, text FROM reports WHERE comment_id IS NULL ORDER BY id
"""


def fetch_results(engine, queries):
    with engine.connect() as connection:
        return [connection.execute(text(query)).all() for query in queries]


@pytest.mark.parametrize("revision", ["0001", "0002"])
def test_upgrade_keeps_community_records_and_copies_reported_posts(settings, revision):
    with restore_released_database(settings, revision) as engine:
        expected_results = fetch_results(engine, [*UNCHANGED_DATA_QUERIES, REPORTED_POSTS_QUERY])

        assert run_migration_command(settings, "upgrade") == 0

        assert all(expected_results)
        assert fetch_results(engine, [*UNCHANGED_DATA_QUERIES, REPORT_COPIES_QUERY]) == (
            expected_results
        )

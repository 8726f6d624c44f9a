"""`npm run dev -- --reset` drops only a database that the development stack created."""

import os
import subprocess
import sys

import psycopg

from tests.support.databases import create_temporary_database
from tests.support.live_server import SERVER_DIRECTORY

RESET_SCRIPT = (
    "import sys; from dev.server.prepare import create_database;"
    "create_database(sys.argv[1], reset=True)"
)


def test_reset_refuses_a_database_that_the_stack_did_not_create():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute("CREATE TABLE bills (amount integer)")

        result = subprocess.run(
            [sys.executable, "-c", RESET_SCRIPT, database_url],
            cwd=SERVER_DIRECTORY.parent,
            env={**os.environ, "PYTHONPATH": str(SERVER_DIRECTORY)},
            capture_output=True,
            text=True,
        )

        assert "did not create the database" in result.stderr
        with psycopg.connect(database_url) as connection:
            assert connection.execute("SELECT count(*) FROM bills").fetchone() == (0,)

"""A PostgreSQL cluster of the test's own, which it may crash."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.stub_servers import find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


def find_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class DatabaseCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"

    def run_program(self, name, *arguments):
        command = [find_program(name), "--pgdata", "data", *arguments]
        subprocess.run(command, cwd=self.directory, user=SYSTEM_USER, check=True)

    def start_server(self):
        options = f"-p {self.port} -h 127.0.0.1 -k ''"
        self.run_program("pg_ctl", "start", "--options", options, "--log", "server.log")

    def crash_server(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--mode", "immediate")

    def copy_database(self, source_url):
        dump = subprocess.check_output([find_program("pg_dump"), "-Fc", source_url])
        command = [find_program("pg_restore"), "--no-owner", "--no-acl", "--dbname", self.url]
        subprocess.run(command, input=dump, check=True)


@contextmanager
def run_cluster():
    # SYSTEM_USER may have no access to the caller's TMPDIR.
    with TemporaryDirectory(prefix="sadyba-cluster-", dir="/tmp") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        cluster = DatabaseCluster(directory)
        cluster.run_program(
            "initdb", "--username=postgres", "--auth=trust", "--no-locale", "--encoding=UTF8"
        )
        cluster.start_server()
        try:
            yield cluster
        finally:
            if Path(directory, "data/postmaster.pid").exists():
                cluster.crash_server()

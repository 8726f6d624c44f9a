from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.heartbeats import record_heartbeat
from sadyba.core.messaging.jobs import enqueue_job
from sadyba.core.time.clock import get_now
from tests.support.live_server import run_module, wait_until
from tests.support.recorders import run_due_jobs

SOURCES = {"beat", "emergency", "celery"}


@pytest.fixture(autouse=True)
def isolate_heartbeats(settings):
    settings.redis_key_prefix += uuid4().hex


@pytest.fixture
def store_old_job(time_machine):
    """Return a function that stores a job 61 s in the past, with every process running."""

    def store_job(name, **options):
        for source in SOURCES:
            record_heartbeat(source)
        enqueue_job(name, {}, **options)
        commit_transaction()
        time_machine.move_to(get_now() + timedelta(seconds=61))

    return store_job


def get_job_problem(client):
    response = client.get("/health/jobs")
    return response.json["code"] if response.status_code == 503 else None


@pytest.mark.parametrize(("revision", "expected_status"), [("0001", 503), ("newer", 200)])
def test_health_fails_only_on_a_schema_that_is_behind(anonymous, revision, expected_status):
    update_revision = text("UPDATE alembic_version SET version_num = :revision")
    head = db.session.scalar(text("SELECT version_num FROM alembic_version"))
    db.session.execute(update_revision, {"revision": revision})
    db.session.commit()

    status = anonymous.get("/health").status_code
    db.session.execute(update_revision, {"revision": head})
    db.session.commit()

    assert status == expected_status


@pytest.mark.parametrize(
    ("silent_source", "expected_problem"),
    [
        (None, None),
        ("beat", "beat_silent"),
        ("emergency", "emergency_worker_silent"),
        ("celery", "default_worker_silent"),
    ],
)
def test_job_health_names_the_silent_process(anonymous, silent_source, expected_problem):
    for source in SOURCES - {silent_source}:
        record_heartbeat(source)

    assert get_job_problem(anonymous) == expected_problem


@pytest.mark.parametrize(
    ("name", "expected_problem"),
    [("forward_emergency", "emergency_job_overdue"), ("push_notifications", None)],
)
def test_only_an_emergency_job_is_overdue(anonymous, store_old_job, name, expected_problem):
    store_old_job(name)

    assert get_job_problem(anonymous) == expected_problem


def test_emergency_job_that_was_given_up_is_reported(anonymous, store_old_job):
    store_old_job("forward_emergency", max_age=timedelta(minutes=1))

    run_due_jobs()

    assert get_job_problem(anonymous) == "emergency_job_failed"


def test_ordinary_job_that_was_given_up_is_counted(anonymous, store_old_job):
    store_old_job("push_notifications", max_age=timedelta(minutes=1))

    run_due_jobs()

    assert anonymous.get("/health/jobs").json == {"status": "ok", "failedJobCount": 1}


def test_beat_and_a_plain_worker_make_job_health_pass(anonymous, settings, tmp_path):
    celery = ["celery", "-A", "sadyba.worker", "--quiet"]

    with (
        run_module(settings, *celery, "beat", "--schedule", str(tmp_path / "schedule")),
        run_module(settings, *celery, "worker", "--concurrency", "1"),
    ):
        assert wait_until(lambda: get_job_problem(anonymous) is None, timeout_seconds=90)

from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import Job, enqueue_job, job_handlers, lease_job, run_job
from sadyba.core.time.clock import get_now
from tests.support.live_server import run_module, wait_until
from tests.support.recorders import run_due_jobs


@pytest.fixture
def handler(monkeypatch, time_machine):
    time_machine.move_to(get_now(), tick=False)
    monkeypatch.setitem(job_handlers, "example", Mock())
    return job_handlers["example"]


def store_job(**options):
    enqueue_job("example", {"value": 1}, **options)
    commit_transaction()
    return db.session.scalar(select(Job.id))


def test_job_runs_once_despite_a_duplicate_message(handler):
    job_id = store_job()

    run_job(job_id)
    run_job(job_id)

    handler.assert_called_once_with(value=1)


def test_job_of_a_rolled_back_transaction_never_runs(handler):
    enqueue_job("example", {})
    db.session.rollback()

    run_due_jobs()

    handler.assert_not_called()


@pytest.mark.parametrize(("seconds", "expected_call_count"), [(1, 1), (2, 2)])
def test_failed_job_is_retried_after_a_delay(handler, time_machine, seconds, expected_call_count):
    handler.side_effect = [OSError, None]
    run_job(store_job())

    time_machine.shift(seconds)
    run_due_jobs()

    assert handler.call_count == expected_call_count


def test_retry_delay_is_at_most_a_minute(handler, time_machine):
    handler.side_effect = OSError
    store_job()

    for _index in range(10):
        run_due_jobs()
        time_machine.shift(60)

    assert handler.call_count == 10


@pytest.mark.parametrize(("seconds", "expected_call_count"), [(59, 0), (60, 1)])
def test_job_of_a_crashed_worker_runs_after_its_lease(
    handler, time_machine, seconds, expected_call_count
):
    lease_job(store_job())

    time_machine.shift(seconds)
    run_due_jobs()

    assert handler.call_count == expected_call_count


def test_expired_job_is_recorded_as_failed_without_running(handler, time_machine):
    store_job(max_age=timedelta(minutes=10))

    time_machine.shift(timedelta(minutes=10))
    run_due_jobs()

    handler.assert_not_called()
    assert db.session.scalar(select(Job.failed_at)) == get_now()


def test_new_job_runs_on_a_worker_whose_clock_is_behind(handler, time_machine):
    job_id = store_job()

    time_machine.shift(-60)
    run_job(job_id)

    handler.assert_called_once()


def test_celery_worker_runs_a_dispatched_job(anonymous, mail_inbox, settings):
    worker_arguments = ["-A", "sadyba.worker", "--quiet", "worker", "--pool", "solo"]
    anonymous.post("/auth/request", {"email": "new@sadyba.test"})

    with run_module(settings, "celery", *worker_arguments):
        wait_until(lambda: mail_inbox, timeout_seconds=90)

    assert mail_inbox[0]["To"] == "new@sadyba.test"

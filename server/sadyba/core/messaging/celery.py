"""The Celery application that runs stored jobs and periodic tasks."""

from collections.abc import Callable
from uuid import UUID

from celery import Celery
from flask import Flask

from sadyba.config import Settings
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.logs import log_exception
from sadyba.core.messaging.jobs import RUN_JOB_TASK, periodic_tasks, run_job
from sadyba.core.messaging.redis import REDIS_CLIENT_OPTIONS

TASK_TIMEOUT_SECONDS = 300


def add_task(celery: Celery, app: Flask, name: str, function: Callable[..., None]) -> None:
    @celery.task(name=name, shared=False)
    def run_task(*arguments: str) -> None:
        with app.app_context():
            try:
                function(*arguments)
                commit_transaction()
            except Exception as error:
                log_exception(f"Task {name}", error)


def init_celery(app: Flask, settings: Settings) -> None:
    celery = Celery("sadyba", broker=settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        task_time_limit=TASK_TIMEOUT_SECONDS,
        broker_connection_max_retries=None,
        broker_transport_options={
            **REDIS_CLIENT_OPTIONS,
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
        },
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    add_task(celery, app, RUN_JOB_TASK, lambda job_id: run_job(UUID(job_id)))
    for task, interval in periodic_tasks.items():
        name = f"{task.__module__}.{task.__name__}"
        add_task(celery, app, name, task)
        celery.conf.beat_schedule[name] = {
            "task": name,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
    app.extensions["celery"] = celery


def preload_producer(app: Flask) -> None:
    """Import, without connecting, what Celery otherwise loads during the first `send_task`."""
    celery = app.extensions["celery"]
    _ = celery.backend, celery.producer_pool, celery.connection_for_write().transport

"""The Celery application that runs stored jobs and periodic tasks."""

from collections.abc import Callable
from uuid import UUID

from celery import Celery, current_task
from flask import Flask
from kombu import Queue

from sadyba.config import Settings
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.logs import log_exception
from sadyba.core.messaging.heartbeats import record_heartbeat
from sadyba.core.messaging.jobs import RUN_JOB_TASK, JobQueue, periodic_tasks, run_job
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
            if delivery := current_task.request.delivery_info:
                record_heartbeat(str(delivery["routing_key"]))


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
        # A worker without `--queues` serves all of these.
        task_queues=[Queue(queue.value, routing_key=queue.value) for queue in JobQueue],
        # A busy worker must not reserve an emergency job that an idle one could start.
        worker_disable_prefetch=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    add_task(celery, app, RUN_JOB_TASK, lambda job_id: run_job(UUID(job_id)))
    for task, schedule in periodic_tasks.items():
        name = f"{task.__module__}.{task.__name__}"
        add_task(celery, app, name, task)
        celery.conf.beat_schedule[name] = {
            "task": name,
            "schedule": schedule.interval,
            "options": {
                "expires": schedule.interval.total_seconds(),
                "queue": schedule.queue.value,
            },
        }
    app.extensions["celery"] = celery


def preload_producer(app: Flask) -> None:
    """Import, without connecting, what Celery otherwise loads during the first `send_task`."""
    celery = app.extensions["celery"]
    _ = celery.backend, celery.producer_pool, celery.connection_for_write().transport

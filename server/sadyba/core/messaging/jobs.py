"""Background jobs, stored in the transaction that causes them and retried until they succeed.

PostgreSQL holds the job; Celery only carries its id. A job therefore survives a Redis or worker
outage, and its handler must tolerate running more than once.
"""

from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Record, db
from sadyba.core.db.transaction import commit_transaction, run_after_commit
from sadyba.core.logs import log_exception
from sadyba.core.time.clock import get_now

RUN_JOB_TASK = "run_job"
LEASE_DURATION = timedelta(seconds=60)
MAX_RETRY_DELAY_SECONDS = 60
DISPATCH_BATCH_SIZE = 500

JobHandler = Callable[..., None]
PeriodicTask = Callable[[], None]

job_handlers: dict[str, JobHandler] = {}
periodic_tasks: dict[PeriodicTask, timedelta] = {}


class Job(Record):
    __tablename__ = "jobs"

    name: Mapped[str]
    arguments: Mapped[dict[str, Any]] = mapped_column(JSONB)
    run_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)


def handle_job(name: str) -> Callable[[JobHandler], JobHandler]:
    """Register the handler of the job `name`. It fails by raising and is committed on return."""

    def register_handler(handler: JobHandler) -> JobHandler:
        job_handlers[name] = handler
        return handler

    return register_handler


def run_periodically(interval: timedelta) -> Callable[[PeriodicTask], PeriodicTask]:
    """Have Celery beat run a function every `interval`. It is committed on return."""

    def register_task(task: PeriodicTask) -> PeriodicTask:
        periodic_tasks[task] = interval
        return task

    return register_task


def enqueue_job(name: str, arguments: dict[str, Any], max_age: timedelta | None = None) -> None:
    """Store a job with JSON `arguments`. Without `max_age` it is retried indefinitely."""
    now = get_now()
    expires_at = now + max_age if max_age else None
    job = Job(id=uuid4(), name=name, arguments=arguments, run_at=now, expires_at=expires_at)
    db.session.add(job)
    run_after_commit(partial(dispatch_job, job.id))


def dispatch_job(job_id: UUID) -> None:
    current_app.extensions["celery"].send_task(RUN_JOB_TASK, [str(job_id)], retry=False)


def list_due_job_ids() -> list[UUID]:
    statement = select(Job.id).where(Job.run_at <= get_now()).order_by(Job.run_at)
    return list(db.session.scalars(statement.limit(DISPATCH_BATCH_SIZE)))


@run_periodically(timedelta(seconds=5))
def dispatch_due_jobs() -> None:
    for job_id in list_due_job_ids():
        dispatch_job(job_id)


def lease_job(job_id: UUID) -> Job | None:
    """Reserve a due job, so that a duplicate Celery message does not run it concurrently."""
    now = get_now()
    job = db.session.scalar(
        update(Job)
        .where(Job.id == job_id, Job.run_at <= now)
        .values(run_at=now + LEASE_DURATION, attempt_count=Job.attempt_count + 1)
        .returning(Job)
    )
    commit_transaction()
    return job


def run_job(job_id: UUID) -> None:
    job = lease_job(job_id)
    if job is None:
        return
    name = job.name
    retry_delay = timedelta(seconds=min(2**job.attempt_count, MAX_RETRY_DELAY_SECONDS))
    try:
        if job.expires_at is None or job.expires_at > get_now():
            job_handlers[name](**job.arguments)
        db.session.execute(delete(Job).where(Job.id == job_id))
    except Exception as error:
        log_exception(f"Job {name} with id {job_id}", error)
        db.session.rollback()
        retry_at = get_now() + retry_delay
        db.session.execute(update(Job).where(Job.id == job_id).values(run_at=retry_at))
    commit_transaction()

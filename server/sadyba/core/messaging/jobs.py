"""Background jobs, stored in the transaction that causes them and retried until they succeed.

PostgreSQL holds the job; Celery only carries its id. A job therefore survives a Redis or worker
outage, and its handler must tolerate running more than once.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import ColumnElement, and_, delete, or_, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Record, db
from sadyba.core.db.transaction import commit_transaction, run_after_commit
from sadyba.core.logs import log_error, log_exception
from sadyba.core.time.clock import get_now

RUN_JOB_TASK = "run_job"
LEASE_DURATION = timedelta(seconds=60)
MAX_RETRY_DELAY_SECONDS = 60
DISPATCH_INTERVAL = timedelta(seconds=5)
DISPATCH_BATCH_SIZE = 500
FAILED_JOB_RETENTION = timedelta(days=30)

JobHandler = Callable[..., None]
PeriodicTask = Callable[[], None]


class JobQueue(StrEnum):
    DEFAULT = "celery"
    # Has a worker of its own, so that no other job delays it.
    EMERGENCY = "emergency"


@dataclass(frozen=True)
class Schedule:
    interval: timedelta
    queue: JobQueue


job_handlers: dict[str, JobHandler] = {}
emergency_job_names: set[str] = set()
periodic_tasks: dict[PeriodicTask, Schedule] = {}


class Job(Record):
    __tablename__ = "jobs"

    name: Mapped[str]
    arguments: Mapped[dict[str, Any]] = mapped_column(JSONB)
    run_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set when the job is given up. A job that succeeds is deleted.
    failed_at: Mapped[datetime | None]


class IncompleteJobError(Exception):
    """Raised by a handler that has done part of its work. The retry gets `arguments`."""

    def __init__(self, arguments: dict[str, Any]) -> None:
        super().__init__()
        self.arguments = arguments


class PermanentJobError(Exception):
    """Gives the job up. The text is logged, so it must hold no user data."""


def handle_job(name: str, queue: JobQueue = JobQueue.DEFAULT) -> Callable[[JobHandler], JobHandler]:
    """Register the handler of the job `name`. It fails by raising and is committed on return."""

    def register_handler(handler: JobHandler) -> JobHandler:
        job_handlers[name] = handler
        if queue is JobQueue.EMERGENCY:
            emergency_job_names.add(name)
        return handler

    return register_handler


def run_periodically(
    interval: timedelta, queue: JobQueue = JobQueue.DEFAULT
) -> Callable[[PeriodicTask], PeriodicTask]:
    """Have Celery beat run a function every `interval`. It is committed on return."""

    def register_task(task: PeriodicTask) -> PeriodicTask:
        periodic_tasks[task] = Schedule(interval, queue)
        return task

    return register_task


def enqueue_job(
    name: str,
    arguments: dict[str, Any],
    max_age: timedelta | None = None,
    delay: timedelta = timedelta(0),
) -> None:
    """Store a job with JSON `arguments`. Without `max_age` it is retried indefinitely."""
    now = get_now()
    job = Job(
        id=uuid4(),
        name=name,
        arguments=arguments,
        created_at=now,
        run_at=now + delay,
        expires_at=None if max_age is None else now + max_age,
    )
    db.session.add(job)
    if not delay:
        queue = JobQueue.EMERGENCY if name in emergency_job_names else JobQueue.DEFAULT
        run_after_commit(partial(dispatch_job, job.id, queue))


def dispatch_job(job_id: UUID, queue: JobQueue) -> None:
    celery = current_app.extensions["celery"]
    celery.send_task(RUN_JOB_TASK, [str(job_id)], queue=queue.value, retry=False)


def match_due_jobs() -> ColumnElement[bool]:
    # A new job without a delay is due even if this clock is behind the one that stored it.
    return and_(Job.failed_at.is_(None), or_(Job.run_at <= get_now(), Job.run_at == Job.created_at))


def list_due_job_ids(*conditions: ColumnElement[bool]) -> list[UUID]:
    statement = select(Job.id).where(match_due_jobs(), *conditions).order_by(Job.run_at)
    return list(db.session.scalars(statement.limit(DISPATCH_BATCH_SIZE)))


@run_periodically(DISPATCH_INTERVAL)
def dispatch_due_jobs() -> None:
    for job_id in list_due_job_ids(Job.name.not_in(emergency_job_names)):
        dispatch_job(job_id, JobQueue.DEFAULT)


@run_periodically(DISPATCH_INTERVAL, JobQueue.EMERGENCY)
def dispatch_due_emergency_jobs() -> None:
    for job_id in list_due_job_ids(Job.name.in_(emergency_job_names)):
        dispatch_job(job_id, JobQueue.EMERGENCY)


@run_periodically(timedelta(hours=1))
def delete_old_failed_jobs() -> None:
    db.session.execute(delete(Job).where(Job.failed_at < get_now() - FAILED_JOB_RETENTION))


def lease_job(job_id: UUID) -> Job | None:
    """Reserve a due job, so that a duplicate Celery message does not run it concurrently."""
    job = db.session.scalar(
        update(Job)
        .where(Job.id == job_id, match_due_jobs())
        .values(run_at=get_now() + LEASE_DURATION, attempt_count=Job.attempt_count + 1)
        .returning(Job)
    )
    commit_transaction()
    return job


def update_job(job_id: UUID, **values: Any) -> None:
    db.session.execute(update(Job).where(Job.id == job_id).values(**values))


def run_job(job_id: UUID) -> None:
    job = lease_job(job_id)
    if job is None:
        return
    context = f"Job {job.name} with id {job_id}"
    retry_delay = timedelta(seconds=min(2**job.attempt_count, MAX_RETRY_DELAY_SECONDS))
    try:
        if job.expires_at and job.expires_at <= get_now():
            raise PermanentJobError(f"it expired after {job.attempt_count - 1} attempts")
        job_handlers[job.name](**job.arguments)
        db.session.execute(delete(Job).where(Job.id == job_id))
    except IncompleteJobError as error:
        update_job(job_id, arguments=error.arguments, run_at=get_now() + retry_delay)
    except PermanentJobError as error:
        log_error(f"{context} failed: {error}")
        update_job(job_id, failed_at=get_now())
    except Exception as error:
        log_exception(context, error)
        db.session.rollback()
        update_job(job_id, run_at=get_now() + retry_delay)
    commit_transaction()

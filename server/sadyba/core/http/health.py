"""The checks for load balancers and monitors. Their messages are for the operator."""

from datetime import timedelta
from functools import cache
from typing import Annotated, Literal

from alembic.script import ScriptDirectory
from pydantic import Field
from redis import RedisError
from sqlalchemy import ColumnElement, func, select, text
from sqlalchemy.exc import ProgrammingError

from sadyba.core.access import Anonymous
from sadyba.core.db.database import MIGRATION_DIRECTORY, db
from sadyba.core.errors import ApiError
from sadyba.core.http.router import Router
from sadyba.core.logs import log_error
from sadyba.core.messaging.heartbeats import BEAT_SOURCE, HEARTBEAT_TTL_SECONDS, has_heartbeat
from sadyba.core.messaging.jobs import Job, JobQueue, emergency_job_names
from sadyba.core.schemas import Schema
from sadyba.core.time.clock import get_now

MAX_EMERGENCY_JOB_AGE = timedelta(seconds=60)
# Long enough for a monitor that polls every minute to see a job that was given up.
FAILURE_REPORT_PERIOD = timedelta(minutes=5)

routes = Router("health")


class HealthResponse(Schema):
    status: Literal["ok"]


class JobHealthResponse(HealthResponse):
    failed_job_count: Annotated[int, Field(description="Jobs given up in the last 24 hours.")]


class HealthCheckError(ApiError):
    """`problems` maps each cause's code to its description. The first is the response's code."""

    status_code = 503

    def __init__(self, problems: dict[str, str]) -> None:
        super().__init__(next(iter(problems)), " ".join(problems.values()))
        log_error(f"Health check failed: {self.message}")


@cache
def list_superseded_revisions() -> list[str]:
    scripts = ScriptDirectory(str(MIGRATION_DIRECTORY)).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]


def get_schema_revision() -> str | None:
    try:
        return db.session.execute(text("SELECT version_num FROM alembic_version")).scalar()
    except ProgrammingError:
        return None


@routes.get("/health", access=Anonymous.PUBLIC)
def get_health() -> HealthResponse:
    """Answers 503 if the database is unreachable or its schema is behind."""
    revision = get_schema_revision()
    if revision is None or revision in list_superseded_revisions():
        message = f"The database is at revision {revision}. Run `flask db upgrade`."
        raise HealthCheckError({"schema_behind": message})
    return HealthResponse(status="ok")


def find_process_problems() -> dict[str, str]:
    period = f"in the last {HEARTBEAT_TTL_SECONDS} s"
    try:
        # Without beat, a running worker is idle and records no heartbeat.
        if not has_heartbeat(BEAT_SOURCE):
            return {"beat_silent": f"Celery beat has scheduled no task {period}."}
        return {
            f"{queue.name.lower()}_worker_silent": f"No worker has served queue {queue} {period}."
            for queue in (JobQueue.EMERGENCY, JobQueue.DEFAULT)
            if not has_heartbeat(queue)
        }
    except RedisError:
        return {"redis_unreachable": "Redis is unreachable."}


def join_emergency_job_names(*conditions: ColumnElement[bool]) -> str:
    statement = select(Job.name).where(Job.name.in_(emergency_job_names), *conditions).distinct()
    return ", ".join(sorted(db.session.scalars(statement)))


def find_job_problems() -> dict[str, str]:
    now = get_now()
    problems = {}
    is_old = Job.created_at < now - MAX_EMERGENCY_JOB_AGE
    if names := join_emergency_job_names(Job.failed_at.is_(None), is_old):
        problems["emergency_job_overdue"] = f"Emergency jobs are overdue: {names}."
    if names := join_emergency_job_names(Job.failed_at > now - FAILURE_REPORT_PERIOD):
        problems["emergency_job_failed"] = f"Emergency jobs were given up: {names}."
    return problems


@routes.get("/health/jobs", access=Anonymous.PUBLIC)
def get_job_health() -> JobHealthResponse:
    """Answers 503, with the cause as `code`, if background work would not reach its recipient."""
    if problems := find_process_problems() | find_job_problems():
        raise HealthCheckError(problems)
    failed_job_count = db.session.execute(
        select(func.count()).where(Job.failed_at > get_now() - timedelta(days=1))
    ).scalar_one()
    return JobHealthResponse(status="ok", failed_job_count=failed_job_count)

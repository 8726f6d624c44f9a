"""A request's priority and deadline. `statuses.set_status` pauses and resumes the deadline."""

from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.errors import InvalidFieldError
from sadyba.core.time.clock import get_now
from sadyba.features.service_requests.announcements import announce_deadline, publish_request_change
from sadyba.features.service_requests.jobs import load_linked_requests
from sadyba.features.service_requests.models import RequestPriority, ServiceRequest
from sadyba.features.service_requests.schemas import RequestDeadlineUpdate
from sadyba.features.service_requests.scopes import load_request
from sadyba.features.service_requests.statuses import reject_linked_request, require_open_request
from sadyba.features.towns.models import Town


def get_allowed_duration(town_id: UUID, priority: RequestPriority) -> timedelta:
    town = db.session.get_one(Town, town_id)
    is_urgent = priority is RequestPriority.URGENT
    return timedelta(hours=town.urgent_request_hours if is_urgent else town.normal_request_hours)


def load_open_job(actor: Actor, request_id: UUID) -> ServiceRequest:
    request = load_request(actor, request_id, lock=True)
    require_open_request(request)
    reject_linked_request(request)
    return request


def set_deadline(job: ServiceRequest, actor: Actor, due_at: datetime, reason: str | None) -> None:
    """The reason stays on `job`: it may name that household's circumstances."""
    now = get_now()
    job.due_at, job.due_reason, job.updated_at = due_at, reason, now
    job.is_late_notified = job.is_late_notified and due_at <= now
    if job.paused_at:
        # Otherwise the part of the pause that has passed would be added to `due_at`.
        job.paused_at = now
    for request in (job, *load_linked_requests(job)):
        announce_deadline(request, job, actor)


def move_deadline(actor: Actor, request_id: UUID, fields: RequestDeadlineUpdate) -> None:
    job = load_open_job(actor, request_id)
    if (job.due_at, job.due_reason) == (fields.due_at, fields.reason):
        return
    if fields.due_at <= get_now():
        raise InvalidFieldError("dueAt", _("This time has already passed."))
    set_deadline(job, actor, fields.due_at, fields.reason)


def update_priority(actor: Actor, request_id: UUID, priority: RequestPriority) -> None:
    """Raising the priority never postpones the deadline, and lowering it never advances it."""
    job = load_open_job(actor, request_id)
    if job.priority is priority:
        return
    job.priority = priority
    now = get_now()
    duration = get_allowed_duration(job.town_id, priority)
    current_due_at = job.due_at + (now - (job.paused_at or now))
    if priority is RequestPriority.URGENT:
        due_at = min(current_due_at, now + duration)
    else:
        due_at = max(current_due_at, job.created_at + duration)
    if due_at == current_due_at:
        publish_request_change(job)
    else:
        set_deadline(job, actor, due_at, None)

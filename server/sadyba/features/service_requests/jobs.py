"""A job is a main request together with the requests that are linked to it."""

from collections.abc import Sequence

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.features.service_requests.announcements import publish_request_change
from sadyba.features.service_requests.models import ServiceRequest

JOB_COLUMNS = ("assignee_id", "priority", "due_at", "is_late_notified")


def load_linked_requests(job: ServiceRequest) -> Sequence[ServiceRequest]:
    """Lock the open requests that are linked to `job`, which the caller has locked."""
    statement = (
        select(ServiceRequest)
        .where(ServiceRequest.parent_id == job.id, ServiceRequest.is_open)
        .order_by(ServiceRequest.number)
        .with_for_update(key_share=True)
    )
    return db.session.scalars(statement).all()


def publish_linked_changes(job: ServiceRequest) -> None:
    for request in load_linked_requests(job):
        publish_request_change(request)


def unlink_request(request: ServiceRequest) -> None:
    """Make `request` a job of its own, with the assignee and deadline that it showed."""
    if request.parent_id:
        job = db.session.get_one(ServiceRequest, request.parent_id)
        for name in JOB_COLUMNS:
            setattr(request, name, getattr(job, name))
        request.parent_id = None


def hand_over_job(job: ServiceRequest) -> None:
    """Make the oldest linked request the main one, because `job` closes with the work undone."""
    if linked_requests := load_linked_requests(job):
        successor, *others = linked_requests
        unlink_request(successor)
        for request in others:
            request.parent_id = successor.id
        for request in linked_requests:
            publish_request_change(request)

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select, update

from sadyba.core.access import MANAGERS, Actor, Role, require_role
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.text.normalization import normalize_search_text, truncate_text
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.assignments import check_assignee
from sadyba.features.accounts.models import User, UserSession
from sadyba.features.accounts.sessions import close_sockets
from sadyba.features.service_requests import announcements
from sadyba.features.service_requests.deadlines import get_allowed_duration
from sadyba.features.service_requests.jobs import (
    load_linked_requests,
    publish_linked_changes,
    unlink_request,
)
from sadyba.features.service_requests.messages import append_message
from sadyba.features.service_requests.models import RequestPriority, RequestStatus, ServiceRequest
from sadyba.features.service_requests.schemas import (
    MessageCreate,
    RequestCreate,
    RequestRatingUpdate,
)
from sadyba.features.service_requests.scopes import load_request
from sadyba.features.service_requests.statuses import (
    change_status,
    reject_closed_request,
    reject_linked_request,
    require_open_request,
    set_status,
)
from sadyba.features.towns.operations import load_active_house

MAX_TITLE_LENGTH = 80


def build_title(description: str) -> str:
    first_line = next((line for line in description.splitlines() if line.strip()), description)
    return truncate_text(first_line, MAX_TITLE_LENGTH)


def allocate_request_number(town_id: UUID) -> int:
    acquire_lock(f"request_number:{town_id}")
    statement = select(func.max(ServiceRequest.number)).where(ServiceRequest.town_id == town_id)
    return (db.session.scalar(statement) or 0) + 1


def get_household_ids(actor: Actor, house_id: UUID | None) -> tuple[UUID | None, UUID | None]:
    """Return the house and household of a new request, or two nulls for a common area."""
    if house_id in (None, actor.house_id):
        return actor.house_id, actor.household_id
    require_role(actor, MANAGERS)
    house = load_active_house(actor, house_id, lock=True)
    return house.id, house.household_id


def create_request(actor: Actor, fields: RequestCreate) -> UUID:
    claim = claim_record_id(ServiceRequest, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    if fields.caller_name or fields.caller_phone:
        require_role(actor, MANAGERS)
    house_id, household_id = get_household_ids(actor, fields.house_id)
    now = get_now()
    searched_texts = [fields.description, fields.location]
    request = ServiceRequest(
        **fields.model_dump(by_alias=False, exclude={"client_id", "file_ids", "house_id"}),
        id=claim.record_id,
        town_id=actor.town_id,
        house_id=house_id,
        household_id=household_id,
        number=allocate_request_number(actor.town_id),
        user_id=actor.id,
        title=build_title(fields.description),
        search_text=normalize_search_text(" ".join(filter(None, searched_texts))),
        status=RequestStatus.NEW,
        due_at=now + get_allowed_duration(actor.town_id, fields.priority),
        created_at=now,
        updated_at=now,
    )
    db.session.add(request)
    db.session.flush()
    set_status(request, actor, RequestStatus.NEW)
    first_message = MessageCreate(
        client_id=fields.client_id, text=fields.description, file_ids=fields.file_ids
    )
    append_message(request, actor, request.id, first_message)
    announcements.announce_request(request, actor)
    return request.id


def set_assignee(request: ServiceRequest, assignee_id: UUID | None) -> None:
    """Disconnect the previous technician, whose socket then cannot rejoin the request's room."""
    if request.assignee_id:
        is_technician = (User.id == request.assignee_id, User.role == Role.TECHNICIAN)
        close_sockets(UserSession.account_id.in_(select(User.account_id).where(*is_technician)))
    request.assignee_id = assignee_id


def assign_request(actor: Actor, request_id: UUID, assignee_id: UUID | None) -> None:
    request = load_request(actor, request_id, lock=True)
    previous_id = request.assignee_id
    if previous_id == assignee_id:
        return
    reject_closed_request(request)
    reject_linked_request(request)
    if assignee_id:
        check_assignee(request.town_id, assignee_id)
    set_assignee(request, assignee_id)
    request.updated_at = get_now()
    announcements.announce_assignment(request, actor, previous_id)
    publish_linked_changes(request)


def add_to_job(request: ServiceRequest, job: ServiceRequest, actor: Actor) -> None:
    """The job takes the earlier deadline and the higher priority, and any missing assignee."""
    if request.id == job.id:
        raise InvalidFieldError("parentId", _("Choose a request from another job."))
    require_open_request(job)
    if request.parent_id is None:
        job.due_at = min(job.due_at, request.due_at)
        job.assignee_id = job.assignee_id or request.assignee_id
        if request.priority is RequestPriority.URGENT:
            job.priority = request.priority
    for linked_request in (request, *load_linked_requests(request)):
        linked_request.parent_id = job.id
        announcements.publish_request_change(linked_request)
    set_assignee(request, None)
    request.due_reason = None
    if request.status is RequestStatus.NEW:
        change_status(request, actor, RequestStatus.IN_PROGRESS)
    announcements.publish_request_change(job)


def link_request(actor: Actor, request_id: UUID, parent_id: UUID | None) -> None:
    """Add the request to the job that `parent_id` is part of, or with None make it its own job."""
    # Prevents two concurrent links from forming a cycle.
    acquire_lock(f"request_links:{actor.town_id}")
    job = None
    if parent_id:
        job_id = load_request(actor, parent_id).parent_id or parent_id
        job = load_request(actor, job_id, lock=True)
    request = load_request(actor, request_id, lock=True)
    if request.parent_id == (job.id if job else None):
        return
    require_open_request(request)
    if job:
        add_to_job(request, job, actor)
    else:
        unlink_request(request)
        announcements.publish_request_change(request)


def rate_request(actor: Actor, request_id: UUID, rating: RequestRatingUpdate) -> None:
    request = load_request(actor, request_id, lock=True)
    if request.resolved_at is None:
        raise ConflictError("request_not_resolved", _("You can rate the work once it's done."))
    request.rating_score, request.rating_comment = rating.score, rating.comment or None
    announcements.publish_request_change(request)


def end_member_assignments(user_ids: list[UUID]) -> None:
    """Return the unfinished requests of removed staff to the unassigned queue."""
    statement = (
        update(ServiceRequest)
        .where(
            ServiceRequest.town_id.in_(select(User.town_id).where(User.id.in_(user_ids))),
            ServiceRequest.assignee_id.in_(user_ids),
            ServiceRequest.status != RequestStatus.CLOSED,
        )
        .values(assignee_id=None)
    )
    for request in db.session.scalars(statement.returning(ServiceRequest)):
        announcements.publish_request_change(request)

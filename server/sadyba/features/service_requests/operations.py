from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import build_household_scope, load_record
from sadyba.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from sadyba.core.text.normalization import truncate_text
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.files.attachments import set_attachments
from sadyba.features.files.models import AttachmentTarget
from sadyba.features.notifications.operations import mark_path_read
from sadyba.features.service_requests import announcements
from sadyba.features.service_requests.models import (
    RequestMessage,
    RequestRead,
    RequestStatus,
    RequestStatusChange,
    ServiceRequest,
)
from sadyba.features.service_requests.schemas import MessageCreate, RequestCreate
from sadyba.features.service_requests.transitions import OPEN_STATUSES, get_allowed_statuses

MAX_TITLE_LENGTH = 80
REOPENING_PERIOD = timedelta(days=7)


def load_request(actor: Actor, request_id: UUID, *, lock: bool = False) -> ServiceRequest:
    scope = build_household_scope(ServiceRequest, actor)
    return load_record(ServiceRequest, ServiceRequest.id == request_id, scope, lock=lock)


def load_request_message(actor: Actor, message_id: UUID) -> RequestMessage:
    return load_record(
        RequestMessage,
        RequestMessage.id == message_id,
        RequestMessage.request_id == ServiceRequest.id,
        build_household_scope(ServiceRequest, actor),
    )


def reject_closed_status(status: RequestStatus) -> None:
    if status is RequestStatus.CLOSED:
        raise ConflictError(
            "request_closed", _("This request is closed. A new one is needed to continue.")
        )


def build_title(description: str) -> str:
    first_line = next((line for line in description.splitlines() if line.strip()), description)
    return truncate_text(first_line, MAX_TITLE_LENGTH)


def allocate_request_number(town_id: UUID) -> int:
    acquire_lock(f"request_number:{town_id}")
    statement = select(func.max(ServiceRequest.number)).where(ServiceRequest.town_id == town_id)
    return (db.session.scalar(statement) or 0) + 1


def record_activity(request: ServiceRequest, actor: Actor) -> None:
    """Record a message or status change by `actor`, and which side has to answer next."""
    request.updated_at = get_now()
    if actor.is_manager:
        request.answered_message_count = request.household_message_count
    if actor.is_manager or request.status not in OPEN_STATUSES:
        request.unanswered_since = None
    elif request.unanswered_since is None:
        request.unanswered_since = request.updated_at


def set_status(request: ServiceRequest, status: RequestStatus) -> None:
    now = get_now()
    request.status = status
    if status is RequestStatus.CLOSED:
        request.closes_at = now
    else:
        request.closes_at = now + REOPENING_PERIOD if status is RequestStatus.RESOLVED else None
        db.session.add(RequestStatusChange(request_id=request.id, status=status, created_at=now))


def append_message(
    request: ServiceRequest, actor: Actor, message_id: UUID, fields: MessageCreate
) -> RequestMessage:
    if actor.is_manager:
        request.manager_message_count += 1
    else:
        request.household_message_count += 1
    record_activity(request, actor)
    message = RequestMessage(
        id=message_id,
        town_id=request.town_id,
        request_id=request.id,
        position=request.manager_message_count + request.household_message_count,
        author_id=actor.id,
        client_id=fields.client_id,
        text=fields.text,
    )
    db.session.add(message)
    set_attachments(actor, AttachmentTarget.REQUEST_MESSAGE, message.id, fields.file_ids)
    return message


def create_request(actor: Actor, fields: RequestCreate) -> UUID:
    claim = claim_record_id(ServiceRequest, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    request = ServiceRequest(
        id=claim.record_id,
        town_id=actor.town_id,
        house_id=actor.house_id,
        household_id=actor.household_id,
        number=allocate_request_number(actor.town_id),
        user_id=actor.id,
        category=fields.category,
        title=build_title(fields.description),
        description=fields.description,
        status=RequestStatus.NEW,
        updated_at=get_now(),
    )
    db.session.add(request)
    db.session.flush()
    set_status(request, RequestStatus.NEW)
    first_message = MessageCreate(
        client_id=fields.client_id, text=fields.description, file_ids=fields.file_ids
    )
    append_message(request, actor, request.id, first_message)
    announcements.announce_request(request, actor)
    return request.id


def create_message(actor: Actor, request_id: UUID, fields: MessageCreate) -> UUID:
    request = load_request(actor, request_id, lock=True)
    claim = claim_record_id(RequestMessage, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    if not fields.text and not fields.file_ids:
        raise InvalidFieldError("text", _("Write a message or attach a file."))
    status = request.current_status
    reject_closed_status(status)
    if status is RequestStatus.WAITING_RESIDENT and not actor.is_manager:
        set_status(request, RequestStatus.IN_PROGRESS)
        announcements.publish_request_change(request)
    message = append_message(request, actor, claim.record_id, fields)
    announcements.announce_message(request, message, actor)
    return message.id


def check_transition(role: Role, current_status: RequestStatus, status: RequestStatus) -> None:
    reject_closed_status(current_status)
    if status not in get_allowed_statuses(Role.MANAGER, current_status):
        raise ConflictError("invalid_transition", _("The request can't move to this status now."))
    if status not in get_allowed_statuses(role, current_status):
        raise ForbiddenError("manager_only", _("Only the management company can set this status."))


def update_status(actor: Actor, request_id: UUID, status: RequestStatus) -> None:
    request = load_request(actor, request_id, lock=True)
    current_status = request.current_status
    if status is current_status:
        return
    check_transition(actor.role, current_status, status)
    set_status(request, status)
    record_activity(request, actor)
    if current_status is RequestStatus.RESOLVED and status is RequestStatus.IN_PROGRESS:
        announcements.announce_reopening(request, actor)
    else:
        announcements.announce_status(request, actor)


def check_assignee(town_id: UUID, assignee_id: UUID) -> None:
    # The lock makes a concurrent removal of this manager wait, and then see the assignment.
    statement = (
        select(User.id)
        .where(User.id == assignee_id, User.town_id == town_id, User.role == Role.MANAGER)
        .where(IS_MEMBER)
        .with_for_update(read=True)
    )
    if db.session.scalar(statement) is None:
        raise InvalidFieldError("assigneeId", _("Choose one of the town's managers."))


def assign_request(actor: Actor, request_id: UUID, assignee_id: UUID | None) -> None:
    request = load_request(actor, request_id, lock=True)
    if request.assignee_id == assignee_id:
        return
    reject_closed_status(request.current_status)
    if assignee_id:
        check_assignee(request.town_id, assignee_id)
    request.assignee_id = assignee_id
    request.updated_at = get_now()
    announcements.announce_assignment(request, actor)


def mark_request_read(actor: Actor, request_id: UUID) -> None:
    request = load_request(actor, request_id)
    reply_count = (
        request.household_message_count if actor.is_manager else request.manager_message_count
    )
    db.session.execute(
        insert(RequestRead)
        .values(request_id=request.id, user_id=actor.id, reply_count=reply_count)
        .on_conflict_do_update(
            index_elements=[RequestRead.request_id, RequestRead.user_id],
            set_={"reply_count": func.greatest(RequestRead.reply_count, reply_count)},
        )
    )
    mark_path_read(actor, announcements.get_request_path(request.id))


def end_member_assignments(user_ids: list[UUID]) -> None:
    """Return the unclosed requests of removed managers to the unassigned queue."""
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

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, func, or_, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, build_json_array, require_row, select_count
from sadyba.core.text.normalization import normalize_search_text
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.assignments import select_house_phone
from sadyba.features.accounts.models import User
from sadyba.features.files.queries import select_attachments
from sadyba.features.service_requests.models import (
    RequestPriority,
    RequestRead,
    RequestStatus,
    RequestStatusChange,
    ServiceRequest,
)
from sadyba.features.service_requests.schemas import (
    RequestAssignment,
    RequestDetailResponse,
    RequestListQuery,
    RequestResponse,
)
from sadyba.features.service_requests.scopes import (
    build_request_scope,
    is_staff,
)
from sadyba.features.service_requests.transitions import OPEN_STATUSES, get_allowed_statuses
from sadyba.features.towns.house_numbers import normalize_house_number, normalize_street
from sadyba.features.towns.models import House

REPLY_TIMEOUT = timedelta(hours=24)
MAX_NUMBER_LENGTH = 9

Assignee = aliased(User, name="assignees")
Member = aliased(User, name="members")
# The main request of a linked request, and any other request itself.
Job = aliased(ServiceRequest, name="jobs")
Linked = aliased(ServiceRequest, name="linked_requests")
LinkedHouse = aliased(House, name="linked_houses")

IS_OWN_JOB = Job.id == func.coalesce(ServiceRequest.parent_id, ServiceRequest.id)
IS_URGENT = ServiceRequest.priority == RequestPriority.URGENT
HAS_HOUSEHOLD_LEFT = or_(
    House.household_id.is_distinct_from(ServiceRequest.household_id),
    (House.vacated_at >= ServiceRequest.created_at).is_(True),
)
HAS_MEMBERS = exists().where(Member.house_id == House.id, Member.removed_at.is_(None))
HAS_RECIPIENTS = case(
    (House.id.is_(None), and_(User.role == Role.GUARD, User.removed_at.is_(None))),
    else_=and_(~HAS_HOUSEHOLD_LEFT, HAS_MEMBERS),
)
RATING = case(
    (
        ServiceRequest.rating_score.is_not(None),
        func.json_build_object(
            "score", ServiceRequest.rating_score, "comment", ServiceRequest.rating_comment
        ),
    )
)
TIMELINE = build_json_array(
    select(RequestStatusChange.status, RequestStatusChange.created_at)
    .where(RequestStatusChange.request_id == ServiceRequest.id)
    .order_by(RequestStatusChange.id)
    .correlate(ServiceRequest)
)
REQUESTS = (
    select(
        ServiceRequest.id,
        ServiceRequest.number,
        ServiceRequest.house_id,
        House.address.label("house_number"),
        ServiceRequest.location,
        HAS_HOUSEHOLD_LEFT.label("has_household_left"),
        ServiceRequest.user_id,
        User.display_name.label("user_name"),
        ServiceRequest.category,
        ServiceRequest.title,
        ServiceRequest.description,
        ServiceRequest.parent_id,
        Job.assignee_id,
        Assignee.display_name.label("assignee_name"),
        Job.priority,
        Job.due_at,
        Job.paused_at,
        ServiceRequest.due_reason,
        ServiceRequest.resolved_at,
        RATING.label("rating"),
        ServiceRequest.unanswered_since.is_not(None).label("is_unanswered"),
        ServiceRequest.closes_at,
        ServiceRequest.created_at,
        ServiceRequest.updated_at,
    )
    .join_from(ServiceRequest, Job, IS_OWN_JOB)
    .join(User, User.id == ServiceRequest.user_id)
    .outerjoin(House, House.id == ServiceRequest.house_id)
    .outerjoin(Assignee, Assignee.id == Job.assignee_id)
)
STAFF_REQUESTS = REQUESTS.add_columns(
    ServiceRequest.caller_name,
    ServiceRequest.caller_phone,
    func.coalesce(
        ServiceRequest.caller_phone,
        case((User.role != Role.MANAGER, User.phone)),
        select_house_phone(ServiceRequest.household_id),
    ).label("contact_phone"),
    select_count(Linked.parent_id == ServiceRequest.id).label("linked_count"),
)


def match_overdue() -> ColumnElement[bool]:
    """Match an open request whose job is late. The enclosing statement must join Job."""
    return and_(ServiceRequest.is_open, Job.due_at <= func.coalesce(Job.paused_at, get_now()))


def match_long_unanswered() -> ColumnElement[bool]:
    return ServiceRequest.unanswered_since <= get_now() - REPLY_TIMEOUT


def select_unread_count(actor: Actor) -> ColumnElement[int]:
    """Count the other side's unread messages, and for staff the unread internal ones."""
    is_own_read = and_(RequestRead.request_id == ServiceRequest.id, RequestRead.user_id == actor.id)
    reply_count = select(RequestRead.reply_count).where(is_own_read).scalar_subquery()
    if is_staff(actor):
        internal_count = select(RequestRead.internal_count).where(is_own_read).scalar_subquery()
        # A colleague's answer clears the reporter's messages.
        seen_count = func.greatest(reply_count, ServiceRequest.answered_message_count)
        unread_count = (ServiceRequest.household_message_count - seen_count) + (
            ServiceRequest.internal_message_count - func.coalesce(internal_count, 0)
        )
        return case((ServiceRequest.is_closed, 0), else_=unread_count)
    joined_at = select(Member.created_at).where(Member.id == actor.id).scalar_subquery()
    unread_count = ServiceRequest.manager_message_count - func.coalesce(reply_count, 0)
    return case((ServiceRequest.closes_at < joined_at, 0), else_=unread_count)


def select_requests(actor: Actor) -> AnySelect:
    statement = STAFF_REQUESTS if is_staff(actor) else REQUESTS
    return statement.add_columns(
        ServiceRequest.current_status.label("status"),
        match_overdue().label("is_late"),
        select_unread_count(actor).label("unread_count"),
        match_long_unanswered().is_(True).label("is_long_unanswered"),
    ).where(build_request_scope(actor))


def match_status(status: RequestStatus) -> ColumnElement[bool]:
    """Match `current_status` by a condition on stored columns, which an index can serve."""
    if status is RequestStatus.CLOSED:
        return and_(~ServiceRequest.is_open, ServiceRequest.is_closed)
    return and_(ServiceRequest.status == status, ~ServiceRequest.is_closed)


def match_search_word(word: str) -> ColumnElement[bool]:
    """A number names a request or a house. Any word may be in the text or the street."""
    conditions = [
        ServiceRequest.search_text.contains(word, autoescape=True),
        House.normalized_number == normalize_house_number(word),
    ]
    if street := normalize_street(word):
        conditions.append(House.normalized_street.contains(street, autoescape=True))
    if word.isdecimal() and len(word) <= MAX_NUMBER_LENGTH:
        conditions.append(ServiceRequest.number == int(word))
    return or_(*conditions)


def list_filters(actor: Actor, query: RequestListQuery) -> list[ColumnElement[bool]]:
    exact_values: list[tuple[Any, object]] = [
        (ServiceRequest.category, query.category),
        (ServiceRequest.house_id, query.house_id),
        (ServiceRequest.assignee_id, query.assignee_id),
        (ServiceRequest.priority, query.priority),
    ]
    filters = [column == value for column, value in exact_values if value]
    if query.status:
        filters.append(match_status(query.status))
    if query.is_open and is_staff(actor) and not query.house_id:
        filters.append(ServiceRequest.is_queued.expression)
    elif query.is_open is not None:
        filters.append(ServiceRequest.is_open == query.is_open)
    if query.assignment is RequestAssignment.MINE:
        filters.append(ServiceRequest.assignee_id == actor.id)
    if query.assignment is RequestAssignment.UNASSIGNED:
        filters += [ServiceRequest.assignee_id.is_(None), ServiceRequest.parent_id.is_(None)]
    if query.is_long_unanswered:
        filters.append(match_long_unanswered())
    if query.is_late:
        filters.append(ServiceRequest.is_late.expression)
    words = normalize_search_text(query.search.replace("№", " ")).split()
    return [*filters, *map(match_search_word, words)]


def list_requests(actor: Actor, query: RequestListQuery) -> Page[RequestResponse]:
    sort_keys: SortKeys = [ServiceRequest.updated_at, ServiceRequest.id]
    is_queue = query.is_open or query.is_late or query.status in OPEN_STATUSES
    if is_staff(actor) and is_queue:
        # No index serves this order, but the unfinished requests are few.
        sort_keys = [ServiceRequest.is_late, IS_URGENT, *sort_keys]
    statement = select_requests(actor).where(*list_filters(actor, query))
    return fetch_page(Page[RequestResponse], statement, sort_keys, query)


def select_linked_requests() -> ColumnElement[Any]:
    # A new alias, because one keeps the time at which `current_status` was first read.
    linked = aliased(ServiceRequest, name="linked_requests")
    return build_json_array(
        select(
            linked.id,
            linked.number,
            linked.title,
            LinkedHouse.address.label("house_number"),
            linked.current_status.label("status"),
        )
        .outerjoin_from(linked, LinkedHouse, LinkedHouse.id == linked.house_id)
        .where(or_(linked.id == Job.id, linked.parent_id == Job.id), linked.id != ServiceRequest.id)
        .order_by(linked.parent_id.is_not(None), linked.number)
        .correlate(ServiceRequest, Job)
    )


def get_request(actor: Actor, request_id: UUID) -> RequestDetailResponse:
    statement = select_requests(actor).add_columns(
        select_attachments(ServiceRequest.id).label("attachments"),
        TIMELINE.label("timeline"),
        HAS_RECIPIENTS.label("has_recipients"),
    )
    if actor.is_manager:
        statement = statement.add_columns(select_linked_requests().label("linked_requests"))
    row = require_row(statement.where(ServiceRequest.id == request_id))
    status = RequestStatus(row["status"])
    if status is RequestStatus.CLOSED:
        row["timeline"].append({"status": status, "created_at": row["closes_at"]})
    row["allowed_statuses"] = get_allowed_statuses(actor.role, status)
    return RequestDetailResponse.model_validate(row)

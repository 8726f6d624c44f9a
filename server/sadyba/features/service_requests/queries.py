from datetime import timedelta
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, case, func, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import (
    ACTOR_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    build_enum_literal,
    build_household_scope,
    build_json_array,
    fetch_one,
    require_row,
    select_by_id,
)
from sadyba.features.accounts.models import User
from sadyba.features.files.queries import select_attachments
from sadyba.features.service_requests.models import (
    RequestMessage,
    RequestRead,
    RequestStatus,
    RequestStatusChange,
    ServiceRequest,
)
from sadyba.features.service_requests.schemas import (
    MessageResponse,
    RequestAssignment,
    RequestDetailResponse,
    RequestListQuery,
    RequestResponse,
)
from sadyba.features.service_requests.transitions import get_allowed_statuses
from sadyba.features.towns.models import House

ANSWER_TIMEOUT = timedelta(hours=24)

IS_CLOSED = ServiceRequest.closes_at <= NOW
REQUEST_STATUS = case((IS_CLOSED, RequestStatus.CLOSED.value), else_=ServiceRequest.status)
IS_LONG_UNANSWERED = ServiceRequest.unanswered_since <= NOW - ANSWER_TIMEOUT

READ_REPLY_COUNT = (
    select(RequestRead.reply_count)
    .where(RequestRead.request_id == ServiceRequest.id, RequestRead.user_id == ACTOR_ID)
    .scalar_subquery()
)
TIMELINE = build_json_array(
    select(RequestStatusChange.status, RequestStatusChange.created_at)
    .where(RequestStatusChange.request_id == ServiceRequest.id)
    .order_by(RequestStatusChange.id)
    .correlate(ServiceRequest)
)


def select_unread_count(role: Role) -> ColumnElement[int]:
    """Count the other side's unread messages. For a manager, a colleague's answer clears them."""
    if role is Role.MANAGER:
        seen_count = func.greatest(READ_REPLY_COUNT, ServiceRequest.answered_message_count)
        unread_count = ServiceRequest.household_message_count - seen_count
    else:
        unread_count = ServiceRequest.manager_message_count - func.coalesce(READ_REPLY_COUNT, 0)
    return case((IS_CLOSED, 0), else_=unread_count)


def select_requests(role: Role) -> AnySelect:
    return select(
        ServiceRequest.id,
        ServiceRequest.number,
        ServiceRequest.house_id,
        select_by_id(House.number, ServiceRequest.house_id).label("house_number"),
        ServiceRequest.user_id,
        select_by_id(User.display_name, ServiceRequest.user_id).label("user_name"),
        ServiceRequest.category,
        ServiceRequest.title,
        ServiceRequest.description,
        REQUEST_STATUS.label("status"),
        ServiceRequest.assignee_id,
        select_by_id(User.display_name, ServiceRequest.assignee_id).label("assignee_name"),
        select_unread_count(role).label("unread_count"),
        IS_LONG_UNANSWERED.is_(True).label("is_long_unanswered"),
        ServiceRequest.closes_at,
        ServiceRequest.created_at,
        ServiceRequest.updated_at,
    ).where(build_household_scope(ServiceRequest, role))


def match_status(status: RequestStatus) -> ColumnElement[bool]:
    """Match the derived `status`, with a condition on stored columns that an index can serve."""
    if status is RequestStatus.CLOSED:
        return and_(~ServiceRequest.is_open, IS_CLOSED)
    return and_(ServiceRequest.status == build_enum_literal(status), IS_CLOSED.is_not(True))


class RequestFilters(NamedTuple):
    """The parts of a RequestListQuery that change the statement, and so its cache key."""

    status: RequestStatus | None
    is_open: bool | None
    assignment: RequestAssignment | None
    is_long_unanswered: bool
    has_category: bool
    has_house: bool
    has_assignee: bool


@cache
def build_request_paginator(role: Role, filters: RequestFilters) -> Paginator[RequestResponse]:
    statement = select_requests(role)
    if filters.status:
        statement = statement.where(match_status(filters.status))
    if filters.is_open is not None:
        statement = statement.where(ServiceRequest.is_open == filters.is_open)
    if filters.assignment is RequestAssignment.MINE:
        statement = statement.where(ServiceRequest.assignee_id == ACTOR_ID)
    if filters.assignment is RequestAssignment.UNASSIGNED:
        statement = statement.where(ServiceRequest.assignee_id.is_(None))
    if filters.is_long_unanswered:
        statement = statement.where(IS_LONG_UNANSWERED)
    if filters.has_category:
        statement = statement.where(ServiceRequest.category == bindparam("category"))
    if filters.has_house:
        statement = statement.where(ServiceRequest.house_id == bindparam("house_id", type_=Uuid()))
    if filters.has_assignee:
        assignee_id = bindparam("assignee_id", type_=Uuid())
        statement = statement.where(ServiceRequest.assignee_id == assignee_id)
    return Paginator(
        Page[RequestResponse], statement, [ServiceRequest.updated_at, ServiceRequest.id]
    )


def list_requests(actor: Actor, query: RequestListQuery) -> Page[RequestResponse]:
    filters = RequestFilters(
        status=query.status,
        is_open=query.is_open,
        assignment=query.assignment,
        is_long_unanswered=query.is_long_unanswered,
        has_category=query.category is not None,
        has_house=query.house_id is not None,
        has_assignee=query.assignee_id is not None,
    )
    return build_request_paginator(actor.role, filters).fetch_page(
        actor,
        query,
        category=query.category,
        house_id=query.house_id,
        assignee_id=query.assignee_id,
    )


@cache
def build_request_detail(role: Role) -> AnySelect:
    return (
        select_requests(role)
        .add_columns(
            select_attachments(ServiceRequest.id).label("attachments"), TIMELINE.label("timeline")
        )
        .where(ServiceRequest.id == RECORD_ID)
    )


def get_request(actor: Actor, request_id: UUID) -> RequestDetailResponse:
    row = require_row(build_request_detail(actor.role), actor, record_id=request_id)
    status = RequestStatus(row["status"])
    if status is RequestStatus.CLOSED:
        row["timeline"].append({"status": status, "created_at": row["closes_at"]})
    row["allowed_statuses"] = get_allowed_statuses(actor.role, status)
    return RequestDetailResponse.model_validate(row)


@cache
def build_status_query(role: Role) -> AnySelect:
    return select(REQUEST_STATUS.label("status")).where(
        ServiceRequest.id == RECORD_ID, build_household_scope(ServiceRequest, role)
    )


def get_request_status(actor: Actor, request_id: UUID) -> RequestStatus:
    """Return the derived status, or raise NotFoundError if `actor` may not see the request."""
    row = require_row(build_status_query(actor.role), actor, record_id=request_id)
    return RequestStatus(row["status"])


MESSAGE_ROWS = select(
    RequestMessage.id,
    RequestMessage.client_id,
    RequestMessage.request_id,
    RequestMessage.author_id,
    User.display_name.label("author_name"),
    User.role.label("author_role"),
    RequestMessage.text,
    select_attachments(RequestMessage.id).label("attachments"),
    RequestMessage.created_at,
).join_from(RequestMessage, User, User.id == RequestMessage.author_id)
OWN_MESSAGE_DETAIL = MESSAGE_ROWS.where(
    RequestMessage.id == RECORD_ID, RequestMessage.author_id == ACTOR_ID
)
REQUEST_MESSAGES = Paginator(
    Page[MessageResponse],
    MESSAGE_ROWS.where(RequestMessage.request_id == RECORD_ID),
    [RequestMessage.position],
)


def list_messages(actor: Actor, request_id: UUID, query: PageQuery) -> Page[MessageResponse]:
    require_row(build_status_query(actor.role), actor, record_id=request_id)
    return REQUEST_MESSAGES.fetch_page(actor, query, record_id=request_id)


def get_own_message(actor: Actor, message_id: UUID) -> MessageResponse:
    return fetch_one(MessageResponse, OWN_MESSAGE_DETAIL, actor, record_id=message_id)

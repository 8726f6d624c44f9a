from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_household_scope,
    build_json_array,
    fetch_one,
    require_row,
)
from sadyba.core.time.clock import get_now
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

REPLY_TIMEOUT = timedelta(hours=24)

Assignee = aliased(User, name="assignees")

TIMELINE = build_json_array(
    select(RequestStatusChange.status, RequestStatusChange.created_at)
    .where(RequestStatusChange.request_id == ServiceRequest.id)
    .order_by(RequestStatusChange.id)
    .correlate(ServiceRequest)
)


def match_long_unanswered() -> ColumnElement[bool]:
    return ServiceRequest.unanswered_since <= get_now() - REPLY_TIMEOUT


def select_unread_count(actor: Actor) -> ColumnElement[int]:
    """Count the other side's unread messages. For a manager, a colleague's reply clears them."""
    read_count = (
        select(RequestRead.reply_count)
        .where(RequestRead.request_id == ServiceRequest.id, RequestRead.user_id == actor.id)
        .scalar_subquery()
    )
    if actor.is_manager:
        seen_count = func.greatest(read_count, ServiceRequest.answered_message_count)
        unread_count = ServiceRequest.household_message_count - seen_count
    else:
        unread_count = ServiceRequest.manager_message_count - func.coalesce(read_count, 0)
    return case((ServiceRequest.is_closed, 0), else_=unread_count)


def select_requests(actor: Actor) -> AnySelect:
    return (
        select(
            ServiceRequest.id,
            ServiceRequest.number,
            ServiceRequest.house_id,
            House.address.label("house_number"),
            ServiceRequest.user_id,
            User.display_name.label("user_name"),
            ServiceRequest.category,
            ServiceRequest.title,
            ServiceRequest.description,
            ServiceRequest.current_status.label("status"),
            ServiceRequest.assignee_id,
            Assignee.display_name.label("assignee_name"),
            select_unread_count(actor).label("unread_count"),
            match_long_unanswered().is_(True).label("is_long_unanswered"),
            ServiceRequest.closes_at,
            ServiceRequest.created_at,
            ServiceRequest.updated_at,
        )
        .join_from(ServiceRequest, House, House.id == ServiceRequest.house_id)
        .join(User, User.id == ServiceRequest.user_id)
        .outerjoin(Assignee, Assignee.id == ServiceRequest.assignee_id)
        .where(build_household_scope(ServiceRequest, actor))
    )


def match_status(status: RequestStatus) -> ColumnElement[bool]:
    """Match `current_status` by a condition on stored columns, which an index can serve."""
    if status is RequestStatus.CLOSED:
        return and_(~ServiceRequest.is_open, ServiceRequest.is_closed)
    return and_(ServiceRequest.status == status, ~ServiceRequest.is_closed)


def list_requests(actor: Actor, query: RequestListQuery) -> Page[RequestResponse]:
    statement = select_requests(actor)
    if query.status:
        statement = statement.where(match_status(query.status))
    if query.is_open is not None:
        statement = statement.where(ServiceRequest.is_open == query.is_open)
    if query.assignment is RequestAssignment.MINE:
        statement = statement.where(ServiceRequest.assignee_id == actor.id)
    if query.assignment is RequestAssignment.UNASSIGNED:
        statement = statement.where(ServiceRequest.assignee_id.is_(None))
    if query.is_long_unanswered:
        statement = statement.where(match_long_unanswered())
    if query.category:
        statement = statement.where(ServiceRequest.category == query.category)
    if query.house_id:
        statement = statement.where(ServiceRequest.house_id == query.house_id)
    if query.assignee_id:
        statement = statement.where(ServiceRequest.assignee_id == query.assignee_id)
    sort_keys: SortKeys = [ServiceRequest.updated_at, ServiceRequest.id]
    return fetch_page(Page[RequestResponse], statement, sort_keys, query)


def get_request(actor: Actor, request_id: UUID) -> RequestDetailResponse:
    attachments = select_attachments(ServiceRequest.id)
    row = require_row(
        select_requests(actor)
        .add_columns(attachments.label("attachments"), TIMELINE.label("timeline"))
        .where(ServiceRequest.id == request_id)
    )
    status = RequestStatus(row["status"])
    if status is RequestStatus.CLOSED:
        row["timeline"].append({"status": status, "created_at": row["closes_at"]})
    row["allowed_statuses"] = get_allowed_statuses(actor.role, status)
    return RequestDetailResponse.model_validate(row)


def select_messages() -> AnySelect:
    return select(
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


def list_messages(actor: Actor, request_id: UUID, query: PageQuery) -> Page[MessageResponse]:
    scope = build_household_scope(ServiceRequest, actor)
    require_row(select(ServiceRequest.id).where(ServiceRequest.id == request_id, scope))
    statement = select_messages().where(RequestMessage.request_id == request_id)
    return fetch_page(Page[MessageResponse], statement, [RequestMessage.position], query)


def get_own_message(actor: Actor, message_id: UUID) -> MessageResponse:
    statement = select_messages().where(
        RequestMessage.id == message_id, RequestMessage.author_id == actor.id
    )
    return fetch_one(MessageResponse, statement)

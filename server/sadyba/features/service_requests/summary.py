"""The request counts on Home and Services."""

from typing import Any

from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Role
from sadyba.core.db.queries import (
    build_capped_count,
    build_enum_literal,
    build_household_scope,
    build_json_object,
    build_limit,
)
from sadyba.core.schemas import Schema
from sadyba.features.service_requests.models import RequestStatus, ServiceRequest
from sadyba.features.service_requests.queries import IS_LONG_UNANSWERED, select_unread_count
from sadyba.features.service_requests.transitions import OPEN_STATUSES

# Each count reads at most this many requests, which bounds its cost.
MAX_COUNTED_REQUESTS = 100


class RequestSummary(Schema):
    """`unreadReplyCount` is 0 for a manager; `newCount` and `longUnansweredCount` for a house."""

    open_count: int
    unread_reply_count: int = 0
    new_count: int = 0
    long_unanswered_count: int = 0


def match_stored_status(*statuses: RequestStatus) -> ColumnElement[bool]:
    return ServiceRequest.status.in_([build_enum_literal(status) for status in statuses])


def select_request_count(role: Role, condition: ColumnElement[bool]) -> ColumnElement[int]:
    scope = build_household_scope(ServiceRequest, role)
    requests = select(ServiceRequest.town_id).where(scope, condition)
    return build_capped_count(requests, MAX_COUNTED_REQUESTS)


def select_unread_reply_count(role: Role) -> ColumnElement[int]:
    requests = (
        select(select_unread_count(role).label("unread_count"))
        .where(
            build_household_scope(ServiceRequest, role),
            match_stored_status(*OPEN_STATUSES, RequestStatus.RESOLVED),
        )
        .limit(build_limit(MAX_COUNTED_REQUESTS))
        .subquery()
    )
    return select(func.coalesce(func.sum(requests.c.unread_count), 0)).scalar_subquery()


def select_request_summary(role: Role) -> ColumnElement[Any]:
    """Return a column with a RequestSummary, for a manager or a household member."""
    if role is Role.MANAGER:
        counts = [
            select_request_count(role, ServiceRequest.is_open.expression).label("open_count"),
            select_request_count(role, match_stored_status(RequestStatus.NEW)).label("new_count"),
            select_request_count(role, IS_LONG_UNANSWERED).label("long_unanswered_count"),
        ]
    else:
        counts = [
            select_request_count(role, match_stored_status(*OPEN_STATUSES)).label("open_count"),
            select_unread_reply_count(role).label("unread_reply_count"),
        ]
    return build_json_object(select(*counts))

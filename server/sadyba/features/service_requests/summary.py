"""The request counts on Home and Services."""

from typing import Any

from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Actor
from sadyba.core.db.queries import AnySelect, build_json_object
from sadyba.core.schemas import Schema
from sadyba.features.service_requests.models import RequestStatus, ServiceRequest
from sadyba.features.service_requests.queries import match_long_unanswered, select_unread_count
from sadyba.features.service_requests.scopes import build_request_scope


class RequestSummary(Schema):
    """A manager's counts are of the queue. A household has `openCount` and `unreadReplyCount`."""

    open_count: int
    unread_reply_count: int = 0
    new_count: int = 0
    long_unanswered_count: int = 0
    late_count: int = 0


def select_request_summary(actor: Actor) -> ColumnElement[Any]:
    """Return a column with a RequestSummary, for a manager or a household member."""
    if actor.is_manager:
        statement: AnySelect = select(
            func.count().label("open_count"),
            func.count().filter(ServiceRequest.status == RequestStatus.NEW).label("new_count"),
            func.count().filter(match_long_unanswered()).label("long_unanswered_count"),
            func.count().filter(ServiceRequest.is_late).label("late_count"),
        ).where(ServiceRequest.is_queued)
    else:
        statement = select(
            func.count().filter(ServiceRequest.is_open).label("open_count"),
            func.coalesce(func.sum(select_unread_count(actor)), 0).label("unread_reply_count"),
        )
    return build_json_object(statement.where(build_request_scope(actor)))

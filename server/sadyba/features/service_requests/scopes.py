"""Who may read a request and its messages.

A request has two sides. Staff are the managers and the assigned technician. The reporter is the
household, or the guard who reported a fault.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, select, true

from sadyba.core.access import Actor, Role
from sadyba.core.db.queries import load_record
from sadyba.features.accounts.assignments import ASSIGNEES
from sadyba.features.service_requests.models import RequestMessage, ServiceRequest


def is_staff(actor: Actor) -> bool:
    return actor.role in ASSIGNEES


def build_request_scope(actor: Actor) -> ColumnElement[bool]:
    in_town = ServiceRequest.town_id == actor.town_id
    match actor.role:
        case Role.MANAGER:
            return in_town
        case Role.TECHNICIAN:
            return and_(in_town, ServiceRequest.assignee_id == actor.id)
        case Role.GUARD:
            is_common_area = ServiceRequest.house_id.is_(None)
            return and_(in_town, is_common_area, ServiceRequest.user_id == actor.id)
        case Role.OWNER | Role.RESIDENT:
            return ServiceRequest.household_id == actor.household_id
        case _:
            return false()


def match_readable_messages(actor: Actor) -> ColumnElement[bool]:
    return true() if is_staff(actor) else RequestMessage.internal_position == 0


def load_request(actor: Actor, request_id: UUID, *, lock: bool = False) -> ServiceRequest:
    scope = build_request_scope(actor)
    return load_record(ServiceRequest, ServiceRequest.id == request_id, scope, lock=lock)


def load_request_message(actor: Actor, message_id: UUID) -> RequestMessage:
    return load_record(
        RequestMessage,
        RequestMessage.id == message_id,
        RequestMessage.request_id.in_(select(ServiceRequest.id).where(build_request_scope(actor))),
        match_readable_messages(actor),
    )

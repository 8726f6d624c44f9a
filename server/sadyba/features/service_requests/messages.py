"""The chat of a request."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import Actor, require_role
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one, require_row
from sadyba.core.errors import InvalidFieldError
from sadyba.features.accounts.assignments import ASSIGNEES
from sadyba.features.accounts.models import User
from sadyba.features.files.attachments import set_attachments
from sadyba.features.files.models import AttachmentTarget
from sadyba.features.files.queries import select_attachments
from sadyba.features.notifications.operations import mark_path_read
from sadyba.features.service_requests import announcements
from sadyba.features.service_requests.models import (
    RequestMessage,
    RequestRead,
    RequestStatus,
    ServiceRequest,
)
from sadyba.features.service_requests.schemas import MessageCreate, MessageResponse
from sadyba.features.service_requests.scopes import (
    build_request_scope,
    is_staff,
    load_request,
    match_readable_messages,
)
from sadyba.features.service_requests.statuses import (
    change_status,
    record_activity,
    reject_closed_request,
    set_status,
)


def select_messages(actor: Actor) -> AnySelect:
    return (
        select(
            RequestMessage.id,
            RequestMessage.client_id,
            RequestMessage.request_id,
            RequestMessage.author_id,
            User.display_name.label("author_name"),
            User.role.label("author_role"),
            RequestMessage.text,
            (RequestMessage.internal_position > 0).label("is_internal"),
            select_attachments(RequestMessage.id).label("attachments"),
            RequestMessage.created_at,
        )
        .join_from(RequestMessage, User, User.id == RequestMessage.author_id)
        .where(match_readable_messages(actor))
    )


def list_messages(actor: Actor, request_id: UUID, query: PageQuery) -> Page[MessageResponse]:
    scope = build_request_scope(actor)
    require_row(select(ServiceRequest.id).where(ServiceRequest.id == request_id, scope))
    statement = select_messages(actor).where(RequestMessage.request_id == request_id)
    sort_keys: SortKeys = [RequestMessage.position, RequestMessage.internal_position]
    return fetch_page(Page[MessageResponse], statement, sort_keys, query)


def get_own_message(actor: Actor, message_id: UUID) -> MessageResponse:
    statement = select_messages(actor).where(
        RequestMessage.id == message_id, RequestMessage.author_id == actor.id
    )
    return fetch_one(MessageResponse, statement)


def record_read(request: ServiceRequest, actor: Actor) -> None:
    counts = {
        "reply_count": (
            request.household_message_count if is_staff(actor) else request.manager_message_count
        ),
        "internal_count": request.internal_message_count if is_staff(actor) else 0,
    }
    db.session.execute(
        insert(RequestRead)
        .values(request_id=request.id, user_id=actor.id, **counts)
        .on_conflict_do_update(
            index_elements=[RequestRead.request_id, RequestRead.user_id],
            set_={
                name: func.greatest(getattr(RequestRead, name), count)
                for name, count in counts.items()
            },
        )
    )


def count_message(request: ServiceRequest, actor: Actor, *, is_internal: bool) -> None:
    """An internal message changes nothing that the reporter can read, and is not an answer."""
    if is_internal:
        request.internal_message_count += 1
        record_read(request, actor)
        return
    if is_staff(actor):
        request.manager_message_count += 1
    else:
        request.household_message_count += 1
    record_activity(request, actor)


def append_message(
    request: ServiceRequest, actor: Actor, message_id: UUID, fields: MessageCreate
) -> RequestMessage:
    count_message(request, actor, is_internal=fields.is_internal)
    message = RequestMessage(
        id=message_id,
        town_id=request.town_id,
        request_id=request.id,
        position=request.manager_message_count + request.household_message_count,
        internal_position=request.internal_message_count if fields.is_internal else 0,
        author_id=actor.id,
        client_id=fields.client_id,
        text=fields.text,
    )
    db.session.add(message)
    set_attachments(actor, AttachmentTarget.REQUEST_MESSAGE, message.id, fields.file_ids)
    return message


def create_message(actor: Actor, request_id: UUID, fields: MessageCreate) -> UUID:
    request = load_request(actor, request_id, lock=True)
    claim = claim_record_id(RequestMessage, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    if fields.is_internal:
        require_role(actor, ASSIGNEES)
    if not fields.text and not fields.file_ids:
        raise InvalidFieldError("text", _("Write a message or attach a file."))
    reject_closed_request(request)
    if request.status is RequestStatus.WAITING_RESIDENT and not is_staff(actor):
        set_status(request, actor, RequestStatus.IN_PROGRESS)
    message = append_message(request, actor, claim.record_id, fields)
    if fields.is_internal:
        announcements.announce_internal_message(request, message, actor)
    else:
        announcements.announce_message(request, message, actor)
    if fields.status:
        change_status(request, actor, fields.status)
    return message.id


def mark_request_read(actor: Actor, request_id: UUID) -> None:
    record_read(load_request(actor, request_id), actor)
    mark_path_read(actor, announcements.get_request_path(request_id))

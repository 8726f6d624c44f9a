"""Nests the other features' summaries, so that each screen costs one statement."""

from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, and_, func, select

from sadyba.core.access import HOUSEHOLD, Actor, Role
from sadyba.core.db.database import TownRecord
from sadyba.core.db.queries import (
    ACTOR_TOWN_ID,
    AnySelect,
    build_json_object,
    fetch_one,
    require_row,
)
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.alarms.summary import select_alarm_summary
from sadyba.features.bills.summary import (
    select_bill_summary,
    select_has_bills,
    select_payment_review_count,
)
from sadyba.features.bookings.models import Facility
from sadyba.features.cameras.models import Camera
from sadyba.features.events.summary import select_next_event_summary
from sadyba.features.faq.models import FaqItem
from sadyba.features.home.schemas import (
    HomeResponse,
    SecurityOverviewResponse,
    ServicesOverviewResponse,
)
from sadyba.features.moderation.summary import select_open_report_count
from sadyba.features.notifications.queries import UNREAD_NOTIFICATION_COUNT
from sadyba.features.outages.summary import select_outage_summary
from sadyba.features.passes.summary import select_pass_summary
from sadyba.features.polls.summary import select_pending_poll_count
from sadyba.features.posts.summary import select_unread_post_count
from sadyba.features.service_orders.models import ServiceItem
from sadyba.features.service_orders.summary import select_service_order_summary
from sadyba.features.service_requests.summary import select_request_summary
from sadyba.features.sharing.summary import select_sharing_summary
from sadyba.features.towns.models import House, Town


def select_columns(**columns: ColumnElement[Any]) -> AnySelect:
    return select(*(column.label(name) for name, column in columns.items()))


def select_has_records(
    model: type[TownRecord], *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    return select(model.town_id).where(model.town_id == ACTOR_TOWN_ID, *conditions).exists()


def select_setup_checklist() -> ColumnElement[Any]:
    checklist = select_columns(
        has_phones=and_(Town.office_phone.is_not(None), Town.guard_phone.is_not(None)),
        has_houses=select_has_records(House),
        has_owners=select_has_records(User, User.role == Role.OWNER, IS_MEMBER),
        has_guards=select_has_records(User, User.role == Role.GUARD, IS_MEMBER),
        has_bills=select_has_bills(),
        has_services=select_has_records(ServiceItem),
        has_facilities=select_has_records(Facility),
        has_cameras=select_has_records(Camera),
        has_faq=select_has_records(FaqItem),
    )
    return build_json_object(checklist.where(Town.id == ACTOR_TOWN_ID))


def select_queue_summary() -> ColumnElement[Any]:
    return build_json_object(
        select_columns(
            orders=select_service_order_summary(Role.MANAGER),
            sharing=select_sharing_summary(Role.MANAGER),
            payment_review_count=select_payment_review_count(),
            open_report_count=select_open_report_count(),
        )
    )


@cache
def build_home_statement(role: Role) -> AnySelect:
    columns = {
        "unread_notification_count": UNREAD_NOTIFICATION_COUNT,
        "alarm": select_alarm_summary(role),
    }
    if role is not Role.GUARD:
        columns["unread_post_count"] = select_unread_post_count(role)
        columns["requests"] = select_request_summary(role)
        columns["next_event"] = select_next_event_summary(role)
        columns["outages"] = select_outage_summary()
    if role in HOUSEHOLD:
        columns["bills"] = select_bill_summary()
        columns["pending_poll_count"] = select_pending_poll_count(role)
    if role is Role.MANAGER:
        columns["queues"] = select_queue_summary()
        columns["setup"] = select_setup_checklist()
    return select_columns(**columns)


def get_home(actor: Actor) -> HomeResponse:
    house = {"id": actor.house_id, "number": actor.house_number} if actor.house_id else None
    summaries = require_row(build_home_statement(actor.role), actor)
    return HomeResponse.model_validate({"town_name": actor.town_name, "house": house, **summaries})


@cache
def build_services_statement(role: Role) -> AnySelect:
    columns = {
        "requests": select_request_summary(role),
        "sharing": select_sharing_summary(role),
        "orders": select_service_order_summary(role),
    }
    if role is Role.MANAGER:
        columns["payment_review_count"] = select_payment_review_count()
    else:
        columns["bills"] = select_bill_summary()
    return select_columns(**columns)


def get_services_overview(actor: Actor) -> ServicesOverviewResponse:
    return fetch_one(ServicesOverviewResponse, build_services_statement(actor.role), actor)


@cache
def build_security_statement(role: Role) -> AnySelect:
    camera_count = select(func.count()).where(Camera.town_id == ACTOR_TOWN_ID)
    return select_columns(
        alarm=select_alarm_summary(role),
        passes=select_pass_summary(role),
        camera_count=camera_count.scalar_subquery(),
    )


def get_security_overview(actor: Actor) -> SecurityOverviewResponse:
    return fetch_one(SecurityOverviewResponse, build_security_statement(actor.role), actor)

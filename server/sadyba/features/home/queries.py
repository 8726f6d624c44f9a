"""Nests the other features' summaries, so that each screen costs one statement."""

from typing import Any

from sqlalchemy import ColumnElement, and_, exists, select

from sadyba.core.access import COMMUNITY, HOUSEHOLD, Actor, Role
from sadyba.core.db.database import TownRecord
from sadyba.core.db.queries import (
    AnySelect,
    build_json_object,
    fetch_one,
    require_row,
    select_count,
)
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.alarms.summary import select_alarm_summary
from sadyba.features.bank_accounts.queries import select_has_bank_account
from sadyba.features.bank_statements.queries import select_unmatched_count
from sadyba.features.bills.summary import select_bill_summary
from sadyba.features.bookings.models import Facility
from sadyba.features.cameras.models import Camera
from sadyba.features.events.summary import select_next_event_summary
from sadyba.features.faq.models import FaqItem
from sadyba.features.home.schemas import (
    HomeResponse,
    SecurityOverviewResponse,
    ServicesOverviewResponse,
)
from sadyba.features.ledger.models import Bill
from sadyba.features.moderation.summary import select_open_report_count
from sadyba.features.notifications.queries import (
    select_unread_notification_count,
)
from sadyba.features.outages.summary import select_outage_summary
from sadyba.features.passes.summary import select_pass_summary
from sadyba.features.payments.summary import select_payment_review_count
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
    actor: Actor, model: type[TownRecord], *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    return exists().where(model.town_id == actor.town_id, *conditions)


def select_setup_checklist(actor: Actor) -> ColumnElement[Any]:
    checklist = select_columns(
        has_phones=and_(Town.office_phone.is_not(None), Town.guard_phone.is_not(None)),
        has_houses=select_has_records(actor, House),
        has_owners=select_has_records(actor, User, User.role == Role.OWNER, IS_MEMBER),
        has_guards=select_has_records(actor, User, User.role == Role.GUARD, IS_MEMBER),
        has_bank_account=select_has_bank_account(actor),
        has_bills=select_has_records(actor, Bill),
        has_services=select_has_records(actor, ServiceItem),
        has_facilities=select_has_records(actor, Facility),
        has_cameras=select_has_records(actor, Camera),
        has_faq=select_has_records(actor, FaqItem),
    )
    return build_json_object(checklist.where(Town.id == actor.town_id))


def select_queue_summary(actor: Actor) -> ColumnElement[Any]:
    return build_json_object(
        select_columns(
            orders=select_service_order_summary(actor),
            sharing=select_sharing_summary(actor),
            payment_review_count=select_payment_review_count(actor),
            unmatched_credit_count=select_unmatched_count(actor),
            open_report_count=select_open_report_count(actor),
        )
    )


def get_home(actor: Actor) -> HomeResponse:
    columns = {
        "unread_notification_count": select_unread_notification_count(actor),
        "alarm": select_alarm_summary(actor),
    }
    if actor.role in COMMUNITY:
        columns["unread_post_count"] = select_unread_post_count(actor)
        columns["requests"] = select_request_summary(actor)
        columns["next_event"] = select_next_event_summary(actor)
        columns["outages"] = select_outage_summary(actor)
    if actor.role in HOUSEHOLD:
        columns["bills"] = select_bill_summary(actor)
        columns["pending_poll_count"] = select_pending_poll_count(actor)
    if actor.is_manager:
        columns["queues"] = select_queue_summary(actor)
        columns["setup"] = select_setup_checklist(actor)
    house = {"id": actor.house_id, "number": actor.house_number} if actor.house_id else None
    summaries = require_row(select_columns(**columns))
    return HomeResponse.model_validate({"town_name": actor.town_name, "house": house, **summaries})


def get_services_overview(actor: Actor) -> ServicesOverviewResponse:
    columns = {
        "requests": select_request_summary(actor),
        "sharing": select_sharing_summary(actor),
        "orders": select_service_order_summary(actor),
    }
    if actor.is_manager:
        columns["payment_review_count"] = select_payment_review_count(actor)
    else:
        columns["bills"] = select_bill_summary(actor)
    return fetch_one(ServicesOverviewResponse, select_columns(**columns))


def get_security_overview(actor: Actor) -> SecurityOverviewResponse:
    statement = select_columns(
        alarm=select_alarm_summary(actor),
        passes=select_pass_summary(actor),
        camera_count=select_count(Camera.town_id == actor.town_id),
    )
    return fetch_one(SecurityOverviewResponse, statement)

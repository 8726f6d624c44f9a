from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.queries import build_household_scope, build_json_array, load_record, require_row
from sadyba.core.errors import NotFoundError
from sadyba.features.accounts.models import User
from sadyba.features.ledger.balances import select_balance, select_debt
from sadyba.features.ledger.models import Adjustment, Bill, ClosedAccount, Payment, PaymentItem
from sadyba.features.ledger.schemas import AccountQuery, AdjustmentResponse, HouseAccountResponse
from sadyba.features.ledger.status import IS_OPEN, IS_VOID, match_open_checkouts
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def resolve_household_id(actor: Actor, house: House, household_id: UUID | None) -> UUID:
    """Return the house's present household, or the closed account that the office asked for."""
    if household_id in (None, house.household_id):
        return house.household_id
    if not actor.is_office:
        raise NotFoundError
    return load_record(
        ClosedAccount, ClosedAccount.id == household_id, ClosedAccount.house_id == house.id
    ).id


def match_awaited_checkouts() -> ColumnElement[bool]:
    """Match the checkouts whose bills are not all paid, or that name no bill."""
    items = select(PaymentItem.bill_id).where(PaymentItem.payment_id == Payment.id)
    open_items = items.join(Bill, Bill.id == PaymentItem.bill_id).where(IS_OPEN)
    return or_(~items.correlate(Payment).exists(), open_items.correlate(Payment).exists())


def select_pending_payments(household_id: UUID | None) -> ColumnElement[Any]:
    """Select a list of CheckoutSummary, latest first."""
    return build_json_array(
        select(Payment.id, Payment.amount, Payment.created_at)
        .where(
            Payment.household_id == household_id, match_open_checkouts(), match_awaited_checkouts()
        )
        .order_by(Payment.created_at.desc())
    )


def get_house_account(actor: Actor, house_id: UUID, query: AccountQuery) -> HouseAccountResponse:
    house = load_house(actor, house_id)
    household_id = resolve_household_id(actor, house, query.household_id)
    closed_accounts = (
        select(
            ClosedAccount.id.label("household_id"),
            User.display_name.label("owner_name"),
            ClosedAccount.created_at.label("closed_at"),
            select_balance(ClosedAccount.id).label("balance"),
        )
        .outerjoin_from(ClosedAccount, User, User.id == ClosedAccount.owner_id)
        .where(ClosedAccount.house_id == house.id)
        .order_by(ClosedAccount.created_at.desc())
    )
    row = require_row(
        select(
            select_balance(household_id).label("balance"),
            select_debt(household_id, actor.today).label("debt"),
            select_pending_payments(household_id).label("pending_payments"),
            build_json_array(closed_accounts).label("closed_accounts"),
        )
    )
    return HouseAccountResponse(
        house_id=house.id,
        household_id=household_id,
        is_closed=household_id != house.household_id,
        house_number=house.address,
        **row,
    )


def get_adjustment(actor: Actor, adjustment_id: UUID) -> AdjustmentResponse:
    return AdjustmentResponse.model_validate(
        load_adjustment(actor, adjustment_id), from_attributes=True
    )


def load_adjustment(actor: Actor, adjustment_id: UUID) -> Adjustment:
    return load_record(
        Adjustment, Adjustment.id == adjustment_id, build_household_scope(Adjustment, actor, OFFICE)
    )


def build_bill_scope(actor: Actor) -> ColumnElement[bool]:
    scope = build_household_scope(Bill, actor, OFFICE)
    return scope if actor.is_office else and_(scope, ~IS_VOID)

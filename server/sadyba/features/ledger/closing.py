"""Closes a household's account when its house changes hands. The caller holds `lock_ledger`."""

from datetime import date
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import exists, or_, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.database import db
from sadyba.core.errors import ConflictError
from sadyba.core.text.formatting import format_money
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.ledger.adjustments import NewAdjustment, add_adjustments, store_adjustments
from sadyba.features.ledger.announcements import publish_bill_change
from sadyba.features.ledger.balances import get_balance
from sadyba.features.ledger.models import Adjustment, AdjustmentReason, Bill, ClosedAccount, Payment
from sadyba.features.ledger.schemas import BalanceHolder
from sadyba.features.towns.models import House


def build_transfer(
    house: House, account: ClosedAccount, amount: int, day: date
) -> list[NewAdjustment]:
    """Return the two lines that pass `amount` from `account` to its successor."""
    batch_id = uuid4()
    return [
        NewAdjustment(
            house=house,
            household_id=household_id,
            amount=signed_amount,
            reason=AdjustmentReason.TRANSFER,
            effective_on=day,
            batch_id=batch_id,
        )
        for household_id, signed_amount in ((account.id, -amount), (account.successor_id, amount))
    ]


def has_ledger_records(household_id: UUID) -> bool:
    conditions = (
        exists().where(model.household_id == household_id) for model in (Bill, Payment, Adjustment)
    )
    return bool(db.session.scalar(select(or_(*conditions))))


def find_last_owner_id(house: House) -> UUID | None:
    owners = select(User.id).where(User.house_id == house.id, User.role == Role.OWNER)
    if house.vacated_at is None:
        owners = owners.where(IS_MEMBER)
    return db.session.scalar(owners.order_by(User.removed_at.desc().nulls_first()).limit(1))


def close_account(actor: Actor, house: House, balance_holder: BalanceHolder | None) -> None:
    """Give `house` a new household. A balance other than zero needs a `balance_holder`."""
    household_id, balance = house.household_id, get_balance(house.household_id)
    if balance and balance_holder is None:
        message = _(
            "The house's balance is %(amount)s. "
            "Choose whether it stays with the seller or passes to the buyer.",
            amount=format_money(balance),
        )
        raise ConflictError("balance_not_settled", message)
    owner_id = find_last_owner_id(house)
    house.household_id = uuid4()
    house.vacated_at = None
    if not has_ledger_records(household_id):
        return
    is_passed = balance != 0 and balance_holder is BalanceHolder.BUYER
    account = ClosedAccount(
        id=household_id,
        town_id=house.town_id,
        house_id=house.id,
        owner_id=owner_id,
        successor_id=house.household_id if is_passed else None,
    )
    db.session.add(account)
    change = AuditChange(
        "account.closed",
        lambda: _(
            "The previous owner's account was closed with a balance of %(amount)s",
            amount=format_money(balance),
        ),
        account.id,
        house.id,
        before={"balance": balance},
        after={"balanceHolder": balance_holder},
    )
    record_change(actor, change)
    if is_passed:
        add_adjustments(actor, build_transfer(house, account, balance, actor.today))
    publish_bill_change(house.town_id, [])


def forward_late_payment(payment: Payment, day: date) -> None:
    """Pass a checkout that succeeded after a sale to the household that took over the debt."""
    account = db.session.get(ClosedAccount, payment.household_id)
    while account and account.successor_id:
        house = db.session.get_one(House, account.house_id)
        store_adjustments(
            account.town_id, None, build_transfer(house, account, -payment.amount, day)
        )
        account = db.session.get(ClosedAccount, account.successor_id)

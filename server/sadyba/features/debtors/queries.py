from datetime import datetime

from sqlalchemy import ColumnElement, Subquery, and_, case, exists, func, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, require_row
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.debtors.models import DebtReminder
from sadyba.features.debtors.schemas import DebtorListResponse, DebtorResponse
from sadyba.features.ledger.balances import OPEN_DEBITS
from sadyba.features.ledger.models import ClosedAccount
from sadyba.features.ledger.status import sum_kopecks
from sadyba.features.towns.models import House, Town

Owner = aliased(User)
ClosedOwner = aliased(User)


def build_debts(actor: Actor) -> Subquery:
    """One row for each account that has something past due."""
    debits = OPEN_DEBITS.c
    return (
        select(
            debits.house_id,
            debits.household_id,
            sum_kopecks(debits.amount).label("debt"),
            func.count().label("overdue_count"),
            func.min(debits.due_date).label("oldest_due_date"),
        )
        .where(debits.town_id == actor.town_id, debits.due_date < actor.today)
        .group_by(debits.house_id, debits.household_id)
        .subquery("debts")
    )


def select_debtors(debts: Subquery) -> AnySelect:
    is_closed = debts.c.household_id != House.household_id
    has_members = exists().where(User.house_id == House.id, IS_MEMBER).correlate(House)
    is_owner = and_(
        Owner.house_id == House.id, Owner.role == Role.OWNER, Owner.removed_at.is_(None)
    )
    return (
        select(
            debts,
            debts.c.debt.label("overdue_amount"),
            House.address.label("house_number"),
            is_closed.label("is_closed"),
            case(
                (is_closed, ClosedOwner.display_name),
                else_=func.coalesce(Owner.display_name, House.contact_name),
            ).label("name"),
            case((~is_closed, func.coalesce(Owner.phone, House.contact_phone))).label("phone"),
            and_(~is_closed, has_members).label("has_members"),
            DebtReminder.reminded_at,
        )
        .join_from(debts, House, House.id == debts.c.house_id)
        .outerjoin(Owner, is_owner)
        .outerjoin(ClosedAccount, ClosedAccount.id == debts.c.household_id)
        .outerjoin(ClosedOwner, ClosedOwner.id == ClosedAccount.owner_id)
        .outerjoin(DebtReminder, DebtReminder.household_id == debts.c.household_id)
    )


def select_statement_imported_at(actor: Actor) -> ColumnElement[datetime | None]:
    return select(Town.statement_imported_at).where(Town.id == actor.town_id).scalar_subquery()


def list_debtors(actor: Actor, query: PageQuery) -> DebtorListResponse:
    debts = build_debts(actor)
    sort_keys: SortKeys = [House.sort_key, debts.c.household_id]
    page = fetch_page(
        Page[DebtorResponse], select_debtors(debts), sort_keys, query, descending=False
    )
    totals = select(
        sum_kopecks(debts.c.debt).label("total_debt"),
        func.count().label("debtor_count"),
        select_statement_imported_at(actor).label("statement_imported_at"),
    )
    return DebtorListResponse(**dict(page), **require_row(totals))

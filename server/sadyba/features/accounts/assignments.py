"""What requests and service orders share: who may do the work, and whom that person calls."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select

from sadyba.core.access import MANAGERS, TECHNICIANS, Role, Roles
from sadyba.core.db.database import db
from sadyba.core.errors import InvalidFieldError
from sadyba.features.accounts.models import Account, User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.towns.models import House

ASSIGNEES: Roles = MANAGERS | TECHNICIANS

MEMBER_PHONE = (
    select(Account.phone)
    .join_from(User, Account, Account.id == User.account_id)
    .where(User.house_id == House.id, IS_MEMBER, Account.phone.is_not(None))
    .order_by(User.role != Role.OWNER, User.created_at)
    .limit(1)
    .correlate(House)
    .scalar_subquery()
)


def check_assignee(town_id: UUID, assignee_id: UUID) -> None:
    # The lock makes a concurrent removal of the assignee wait, and then see the assignment.
    statement = (
        select(User.id)
        .where(User.id == assignee_id, User.town_id == town_id, IS_MEMBER)
        .where(User.role.in_(sorted(ASSIGNEES)))
        .with_for_update(read=True)
    )
    if db.session.scalar(statement) is None:
        raise InvalidFieldError(
            "assigneeId", _("Choose one of the town's managers or technicians.")
        )


def select_house_phone(household_id: SQLColumnExpression[UUID | None]) -> ColumnElement[str | None]:
    """Select a member's phone, the owner's first, else the register's. Null after a sale.

    The enclosing statement must join House.
    """
    phone = func.coalesce(MEMBER_PHONE, House.contact_phone)
    return case((House.household_id == household_id, phone))

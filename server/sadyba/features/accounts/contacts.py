"""The phones that staff see while a household needs them, in an incident or at the gate."""

from typing import Any

from sqlalchemy import JSON, ColumnElement, and_, case, literal_column, select

from sadyba.core.access import Role
from sadyba.core.db.database import HouseholdRecord
from sadyba.core.db.queries import build_json_array
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.towns.models import House

NO_CONTACTS = literal_column("'[]'::json", JSON)


def select_household_contacts(
    model: type[HouseholdRecord],
    is_open: ColumnElement[bool],
    *leading_sort_keys: ColumnElement[Any],
    name_key: str,
) -> ColumnElement[Any]:
    """Return a column with a `{<name_key>, phone}` list, by `leading_sort_keys`, then owner first.

    The list is empty unless `is_open` and the record's household still lives in the house.
    The enclosing statement must join House.
    """
    contacts = (
        select(User.display_name.label(name_key), User.phone)
        .where(User.house_id == model.house_id, IS_MEMBER, User.phone.is_not(None))
        .order_by(*leading_sort_keys, User.role != Role.OWNER, User.created_at)
        .correlate_except(User)
    )
    is_visible = and_(is_open, House.household_id == model.household_id)
    return case((is_visible, build_json_array(contacts)), else_=NO_CONTACTS)

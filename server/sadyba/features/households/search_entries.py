"""Keeps the summary table `house_search_entries` current."""

from uuid import UUID

from sqlalchemy import (
    RowMapping,
    Uuid,
    and_,
    any_,
    delete,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.core.summaries import Summary
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.households.models import HouseSearchEntry
from sadyba.features.towns.models import House

MEMBER_NAMES = func.string_agg(User.search_name, aggregate_order_by(literal("\n"), User.id))


def list_bigrams(text: str) -> list[str]:
    return [text[index : index + 2] for index in range(len(text) - 1)]


def list_terms(house: RowMapping) -> list[str]:
    """List the number's prefixes, the account number, and the names' characters and bigrams."""
    number, names = house["normalized_number"], house["member_names"] or ""
    prefixes = [number[: index + 1] for index in range(len(number))]
    return sorted(
        {*prefixes, house["lowercase_account_number"], *names, *list_bigrams(names)} - {None}
    )


def refresh_search_entries(_town_id: UUID, house_ids: set[UUID]) -> None:
    # One array, because an import can hold more houses than a statement has parameters.
    any_house_id = any_(literal(list(house_ids), ARRAY(Uuid)))
    houses = db.session.execute(
        select(
            House.id.label("house_id"),
            House.town_id,
            House.sort_key,
            House.normalized_number,
            func.lower(House.account_number).label("lowercase_account_number"),
            MEMBER_NAMES.label("member_names"),
            (func.count().filter(User.role == Role.OWNER) > 0).label("has_owner"),
        )
        .outerjoin(User, and_(User.house_id == House.id, IS_MEMBER))
        .where(House.id == any_house_id)
        .group_by(House.id)
        .order_by(House.sort_key)
    ).mappings()
    entries = [{**house, "terms": list_terms(house)} for house in houses]
    db.session.execute(delete(HouseSearchEntry).where(HouseSearchEntry.house_id == any_house_id))
    if entries:
        db.session.connection().execute(insert(HouseSearchEntry), entries)


HOUSE_SEARCH = Summary(HouseSearchEntry.house_id, refresh_search_entries)
HOUSE_SEARCH.track_columns(House.id, House.sort_key, House.normalized_number, House.account_number)
HOUSE_SEARCH.track_columns(User.house_id, User.search_name, User.role, User.removed_at)

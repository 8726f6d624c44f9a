"""Filters houses through the summary table `house_search_entries`.

Scanning in the list's order fills a page soonest if the town is small or the matches are many.
Otherwise a scan would read the whole town, so the search uses the index on `terms`.
"""

from enum import Enum, auto
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Subquery,
    Text,
    and_,
    bindparam,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, array

from sadyba.core.access import Actor, Role
from sadyba.core.db.queries import ACTOR_TOWN_ID, build_capped_count, build_limit, require_row
from sadyba.core.text.normalization import normalize_search_text
from sadyba.features.households.models import HouseSearchEntry
from sadyba.features.households.search_entries import list_bigrams
from sadyba.features.towns.house_numbers import normalize_house_number

MAX_SCAN_HOUSE_COUNT = 600
MIN_SCAN_CANDIDATE_COUNT = 200

SEARCH_TEXT = bindparam("search_text", type_=Text())
SEARCH_NUMBER = bindparam("search_number", type_=Text())
SEARCH_NGRAMS = bindparam("search_ngrams", type_=ARRAY(Text))


class SearchMethod(Enum):
    SCAN = auto()
    INDEX = auto()


def has_terms(terms: ColumnElement[Any]) -> ColumnElement[bool]:
    # A subquery hides the terms from the planner, so one plan serves every search.
    return HouseSearchEntry.terms.contains(select(cast(terms, ARRAY(Text))).scalar_subquery())


IS_TOWN_ENTRY = HouseSearchEntry.town_id == ACTOR_TOWN_ID
# True for every match of `build_house_search`, and for a few other houses.
IS_CANDIDATE = or_(
    has_terms(array([SEARCH_NUMBER])), has_terms(array([SEARCH_TEXT])), has_terms(SEARCH_NGRAMS)
)
CANDIDATES = select(HouseSearchEntry.house_id).where(IS_TOWN_ENTRY, IS_CANDIDATE)
HAS_FEW_CANDIDATES = (
    build_capped_count(CANDIDATES, MIN_SCAN_CANDIDATE_COUNT) < MIN_SCAN_CANDIDATE_COUNT
)
IS_LARGE_TOWN = (
    select(HouseSearchEntry.house_id)
    .where(IS_TOWN_ENTRY)
    .offset(build_limit(MAX_SCAN_HOUSE_COUNT))
    .exists()
)
USES_INDEX = select(and_(IS_LARGE_TOWN, HAS_FEW_CANDIDATES).label("uses_index"))


def build_search_parameters(search: str) -> dict[str, object]:
    text = normalize_search_text(search)
    return {
        "search_text": text,
        "search_number": normalize_house_number(search),
        "search_ngrams": list_bigrams(text) or [text],
    }


def choose_search_method(actor: Actor, parameters: dict[str, object]) -> SearchMethod:
    uses_index = require_row(USES_INDEX, actor, **parameters)["uses_index"]
    return SearchMethod.INDEX if uses_index else SearchMethod.SCAN


def build_house_search(role: Role) -> ColumnElement[bool]:
    """Match the start of the number, and for a manager an account number or a member's name."""
    matches_number = and_(
        SEARCH_NUMBER != "", func.starts_with(HouseSearchEntry.normalized_number, SEARCH_NUMBER)
    )
    if role is not Role.MANAGER:
        return matches_number
    return or_(
        matches_number,
        HouseSearchEntry.lowercase_account_number == SEARCH_TEXT,
        func.strpos(HouseSearchEntry.member_names, SEARCH_TEXT) > 0,
    )


def select_matching_entries(
    role: Role, search_method: SearchMethod | None, has_owner: bool | None
) -> Subquery:
    sort_keys = (HouseSearchEntry.sort_key, HouseSearchEntry.house_id)
    entries = select(*sort_keys).where(IS_TOWN_ENTRY)
    if has_owner is not None:
        entries = entries.where(HouseSearchEntry.has_owner == has_owner)
    if search_method:
        entries = entries.where(build_house_search(role))
    if search_method is SearchMethod.INDEX:
        # Sorting the matches here leaves only one page of them to be joined.
        entries = entries.where(IS_CANDIDATE).order_by(*sort_keys)
    return entries.subquery()

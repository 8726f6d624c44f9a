"""Tells the credits that an earlier statement had from new ones.

No export has a unique key, so equal credits are counted: two in the file and one stored leave one
new. A detail that both records have, such as the time, tells them apart.
"""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import select

from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.queries import fetch_rows
from sadyba.core.text.normalization import normalize_code
from sadyba.features.bank_statements.models import BankTransaction
from sadyba.features.bank_statements.rows import Credit

DETAIL_NAMES = ("payer_iban", "operation_id", "document_number", "paid_time")

Values = dict[str, Any]
CreditKey = tuple[date, int, str]


def build_key(values: Values) -> CreditKey:
    return values["paid_on"], values["amount"], normalize_code(values["purpose"])


def has_equal_details(credit: Values, stored: Values) -> bool:
    return all(credit[name] == stored[name] for name in DETAIL_NAMES)


def has_compatible_details(credit: Values, stored: Values) -> bool:
    if credit["operation_id"] and stored["operation_id"]:
        return bool(credit["operation_id"] == stored["operation_id"])
    return all(
        not credit[name] or not stored[name] or credit[name] == stored[name]
        for name in DETAIL_NAMES
    )


def drop_repeated_operations(credit_rows: Sequence[Credit]) -> list[Credit]:
    """A file that joins overlapping statements has an operation twice."""
    credits_by_key = {
        (credit.operation_id or credit.row, credit.paid_on, credit.amount, credit.purpose): credit
        for credit in credit_rows
    }
    return list(credits_by_key.values())


class DuplicateFilter:
    """After `list_new_credits`, `added_details` has the rows for `update_rows`."""

    def __init__(self, town_id: UUID, credit_rows: Sequence[Credit]) -> None:
        self.credit_rows = drop_repeated_operations(credit_rows)
        self.added_details: list[Values] = []
        self.stored_by_key: defaultdict[CreditKey, list[Values]] = defaultdict(list)
        names = ("id", "paid_on", "amount", "purpose", *DETAIL_NAMES)
        statement = select(*(getattr(BankTransaction, name) for name in names)).where(
            BankTransaction.town_id == town_id,
            BankTransaction.paid_on.in_({credit.paid_on for credit in credit_rows}),
        )
        for stored in iterate_cooperatively(fetch_rows(statement)):
            self.stored_by_key[build_key(stored)].append(stored)

    def take_stored(self, credit: Values, is_match: Callable[[Values, Values], bool]) -> bool:
        """Remove the stored record of `credit`, if any, so that it matches only once."""
        candidates = self.stored_by_key[build_key(credit)]
        stored = next((stored for stored in candidates if is_match(credit, stored)), None)
        if stored is None:
            return False
        candidates.remove(stored)
        details = {name: stored[name] or credit[name] for name in DETAIL_NAMES}
        if not has_equal_details(details, stored):
            self.added_details.append({"id": stored["id"], **details})
        return True

    def list_new_credits(self) -> list[Credit]:
        credit_rows = self.credit_rows
        for is_match in (has_equal_details, has_compatible_details):
            credit_rows = [
                credit
                for credit in iterate_cooperatively(credit_rows)
                if not self.take_stored(vars(credit), is_match)
            ]
        return credit_rows

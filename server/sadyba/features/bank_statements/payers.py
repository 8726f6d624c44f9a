"""Suggests houses by a payer's name and account. A suggestion never posts a credit."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal, select

from sadyba.core.db.database import db
from sadyba.core.text.normalization import normalize_code
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.bank_statements.models import BankPosting, BankTransaction
from sadyba.features.bank_statements.purposes import WORD, fold_text
from sadyba.features.bank_statements.rows import Credit
from sadyba.features.ledger.balances import IS_RECEIVED
from sadyba.features.ledger.models import Payment
from sadyba.features.towns.models import House

# An IBAN that paid for more houses is a bank's transit account.
MAX_HOUSES_PER_PAYER = 3


def build_payer_key(credit: Credit) -> str | None:
    """Includes the name, because the payers of one bank can share its transit account."""
    name = normalize_code(credit.payer_name)
    return f"{credit.payer_iban or ''}:{name}" if name else None


def build_name_key(name: str) -> str:
    """Map `Олена Коваль` and `КОВАЛЬ ОЛЕНА ПЕТРIВНА` to one value."""
    return " ".join(sorted(WORD.findall(fold_text(name).replace("'", ""))[:2]))


class PayerIndex:
    def __init__(
        self, town_id: UUID, houses: Sequence[House], credit_rows: Iterable[Credit]
    ) -> None:
        self.house_ids_by_name: defaultdict[str, set[UUID]] = defaultdict(set)
        self.house_ids_by_iban: defaultdict[str | None, set[UUID]] = defaultdict(set)
        members = select(User.display_name, User.house_id).where(User.town_id == town_id, IS_MEMBER)
        contacts = [(house.contact_name, house.id) for house in houses]
        for name, house_id in [*db.session.execute(members), *contacts]:
            if house_id and (key := build_name_key(name or "")):
                self.house_ids_by_name[key].add(house_id)
        ibans = list({credit.payer_iban for credit in credit_rows})
        postings = (
            select(BankTransaction.payer_iban, Payment.house_id)
            .join_from(BankTransaction, BankPosting)
            .join(Payment, Payment.id == BankPosting.payment_id)
            .where(BankTransaction.town_id == town_id, IS_RECEIVED)
            .where(BankTransaction.payer_iban == any_(literal(ibans, ARRAY(Text))))
        )
        for iban, house_id in db.session.execute(postings.distinct()):
            self.add_posting(iban, house_id)

    def add_posting(self, payer_iban: str | None, house_id: UUID) -> None:
        if payer_iban:
            self.house_ids_by_iban[payer_iban].add(house_id)

    def list_house_ids(self, credit: Credit) -> list[UUID]:
        groups = (
            self.house_ids_by_iban[credit.payer_iban],
            self.house_ids_by_name[build_name_key(credit.payer_name)],
        )
        return [value for group in groups if len(group) <= MAX_HOUSES_PER_PAYER for value in group]

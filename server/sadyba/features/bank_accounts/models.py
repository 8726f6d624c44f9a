from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from sadyba.core.db.database import TownRecord


class BankAccount(TownRecord):
    """The account to which a town's residents transfer money."""

    __tablename__ = "bank_accounts"
    __table_args__ = (UniqueConstraint("town_id"),)

    recipient_name: Mapped[str]
    iban: Mapped[str]
    tax_code: Mapped[str]

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.ordering import OrderedRecord


class Contact(OrderedRecord):
    __tablename__ = "contacts"
    __table_args__ = (Index(None, "town_id", "position", "id"),)

    name: Mapped[str]
    phone: Mapped[str]
    note: Mapped[str] = mapped_column(default="")

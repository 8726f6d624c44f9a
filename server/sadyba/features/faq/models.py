from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.ordering import OrderedRecord


class FaqItem(OrderedRecord):
    """`question` and `answer` map the same languages to their text."""

    __tablename__ = "faq_items"
    __table_args__ = (Index(None, "town_id", "position", "id"),)

    question: Mapped[dict[str, str]] = mapped_column(JSONB)
    answer: Mapped[dict[str, str]] = mapped_column(JSONB)

from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base


class HouseSearchEntry(Base):
    """What the house list filters by. A summary table; see search_entries.py."""

    __tablename__ = "house_search_entries"
    __table_args__ = (
        Index(None, "town_id", "sort_key", "house_id"),
        Index(
            "ix_house_search_entries_without_owner",
            *("town_id", "sort_key", "house_id"),
            postgresql_where=text("NOT has_owner"),
        ),
        # Without a pending list, which every search would have to scan.
        Index(None, "terms", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    house_id: Mapped[UUID] = mapped_column(primary_key=True)
    town_id: Mapped[UUID]
    sort_key: Mapped[str] = mapped_column(Text(collation="C"))
    normalized_number: Mapped[str] = mapped_column(Text(collation="C"))
    lowercase_account_number: Mapped[str | None]
    # Each member's User.search_name on a line of its own. Null without members.
    member_names: Mapped[str | None]
    terms: Mapped[list[str]] = mapped_column(ARRAY(Text(collation="C")))
    has_owner: Mapped[bool]

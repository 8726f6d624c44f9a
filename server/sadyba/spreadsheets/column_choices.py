"""Remembers the type that a town chose for a heading, so that it is asked once."""

from uuid import UUID

from sqlalchemy import UniqueConstraint, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped

from sadyba.core.db.database import TownRecord, db
from sadyba.spreadsheets.columns import TableFormat
from sadyba.spreadsheets.headings import ColumnTypeT, normalize_heading
from sadyba.spreadsheets.tables import Table

KEY_COLUMNS = ("town_id", "format_name", "heading")


class ColumnChoice(TownRecord):
    __tablename__ = "column_choices"
    __table_args__ = (UniqueConstraint(*KEY_COLUMNS),)

    format_name: Mapped[str]
    # From `normalize_heading`.
    heading: Mapped[str]
    column_type: Mapped[str]


def load_column_choices(
    town_id: UUID, table_format: TableFormat[ColumnTypeT]
) -> dict[str, ColumnTypeT]:
    statement = select(ColumnChoice.heading, ColumnChoice.column_type).where(
        ColumnChoice.town_id == town_id,
        ColumnChoice.format_name == table_format.name,
        ColumnChoice.column_type.in_([member.value for member in table_format.column_types]),
    )
    rows = db.session.execute(statement)
    return {heading: table_format.column_types(value) for heading, value in rows}


def save_column_choices(town_id: UUID, table: Table[ColumnTypeT]) -> None:
    """Store the request's mapping, except for a heading that does not identify one column."""
    headings = [normalize_heading(column.heading) for column in table.columns]
    choices = [
        {
            "town_id": town_id,
            "format_name": table.format.name,
            "heading": heading,
            "column_type": str(column.type),
        }
        for heading, column in zip(headings, table.columns, strict=True)
        if column.index in table.column_mapping and heading and headings.count(heading) == 1
    ]
    if choices:
        statement = insert(ColumnChoice)
        changes = {"column_type": statement.excluded.column_type}
        db.session.execute(
            statement.on_conflict_do_update(index_elements=KEY_COLUMNS, set_=changes), choices
        )

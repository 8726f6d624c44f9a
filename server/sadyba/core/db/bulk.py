"""Reads and writes thousands of rows with one parameter, at a fraction of the ORM's cost."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    cast,
    column,
    func,
    insert,
    literal,
    select,
    update,
)

from sadyba.core.db.database import Base, Record, db

Rows = Sequence[Mapping[str, Any]]

# Encoding one statement's rows blocks the event loop, and with it any panic.
CHUNK_ROW_COUNT = 2000


def match_ids(id_column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def split_rows(rows: Rows) -> list[Rows]:
    return [rows[start : start + CHUNK_ROW_COUNT] for start in range(0, len(rows), CHUNK_ROW_COUNT)]


def build_row_source(model: type[Base], rows: Rows) -> TableValuedAlias:
    """Present `rows`, which all have the same keys, as a table with the column types of `model`."""
    columns = [column(name, model.__table__.c[name].type) for name in rows[0]]
    document = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)


def insert_rows(model: type[Base], rows: Rows) -> None:
    for chunk in split_rows(rows):
        source = select(build_row_source(model, chunk))
        db.session.execute(insert(model).from_select(list(rows[0]), source))


def update_rows(model: type[Record], rows: Rows) -> None:
    """Write each of `rows` to the record with its `id`. Loaded entities are not refreshed."""
    for chunk in split_rows(rows):
        source = build_row_source(model, chunk)
        values = {name: source.c[name] for name in rows[0] if name != "id"}
        statement = update(model).where(model.id == source.c.id).values(values)
        db.session.execute(statement.execution_options(synchronize_session=False))


def list_existing_ids(model: type[Record], ids: Iterable[UUID]) -> set[UUID]:
    return set(db.session.scalars(select(model.id).where(match_ids(model.id, ids))))

"""Runs read statements and maps their rows to response schemas."""

from typing import Any, TypeVar

from pydantic import BaseModel
from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    SQLColumnExpression,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import Mapped

from sadyba.core.access import MANAGERS, Actor, Roles
from sadyba.core.db.database import HouseholdRecord, ModelT, db, get_one
from sadyba.core.errors import NotFoundError
from sadyba.core.text.i18n import Language

SchemaT = TypeVar("SchemaT", bound=BaseModel)
AnySelect = Select[*tuple[Any, ...]]


def build_household_scope(
    model: type[HouseholdRecord], actor: Actor, staff_roles: Roles = MANAGERS
) -> ColumnElement[bool]:
    """Match the whole town for `staff_roles`, and the actor's own household for anyone else."""
    if actor.role in staff_roles:
        return model.town_id == actor.town_id
    return model.household_id == actor.household_id


def select_count(*conditions: SQLColumnExpression[bool]) -> ColumnElement[int]:
    """Return a column with the number of rows that match `conditions`."""
    return select(func.count()).where(*conditions).scalar_subquery()


def select_translation(actor: Actor, texts: Mapped[dict[str, str]]) -> ColumnElement[str]:
    """Select the text in the actor's language, or else in the first language that has one."""
    languages = [actor.language, *Language]
    return func.coalesce(*(texts[language.value].as_string() for language in languages), "")


def build_json_object(statement: AnySelect) -> ColumnElement[Any]:
    """Nest the only row of `statement` in another statement, as a JSON object or null."""
    row = statement.subquery()
    return select(func.to_json(row.table_valued(), type_=JSON)).scalar_subquery()


def build_json_array(statement: AnySelect) -> ColumnElement[Any]:
    """Nest the rows of `statement` in another statement, as a JSON array in the same order."""
    rows = statement.subquery()
    array = func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"), type_=JSON)
    return select(array).scalar_subquery()


def fetch_rows(statement: AnySelect) -> list[dict[str, Any]]:
    return [row._asdict() for row in db.session.execute(statement)]


def require_row(statement: AnySelect) -> dict[str, Any]:
    """Return the first row of `statement`, or raise NotFoundError."""
    rows = fetch_rows(statement)
    if not rows:
        raise NotFoundError
    return rows[0]


def fetch_one(schema: type[SchemaT], statement: AnySelect) -> SchemaT:
    return schema.model_validate(require_row(statement))


def load_record(
    model: type[ModelT], *conditions: ColumnElement[bool], lock: bool = False
) -> ModelT:
    """Load the entity that matches `conditions`, or raise NotFoundError.

    With `lock`, other writers of the row wait until this transaction ends.
    """
    statement = select(model).where(*conditions)
    if lock:
        statement = statement.with_for_update(key_share=True, of=model)
    return get_one(statement)

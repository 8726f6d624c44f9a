"""Runs read statements for an actor and maps their rows to response schemas.

Statements refer to the caller through the bind parameters below instead of embedding values, so
a feature builds each statement once (at import or under `functools.cache`) and not per request.
"""

from enum import StrEnum
from typing import Any, TypeVar

from pydantic import BaseModel
from sqlalchemy import (
    JSON,
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    String,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from sadyba.config import get_settings
from sadyba.core.access import Actor, Role
from sadyba.core.db.database import HouseholdRecord, ModelT, db, get_one
from sadyba.core.errors import NotFoundError
from sadyba.core.time.clock import get_now

ACTOR_ID = bindparam("actor_id", type_=Uuid())
ACTOR_TOWN_ID = bindparam("actor_town_id", type_=Uuid())
ACTOR_HOUSE_ID = bindparam("actor_house_id", type_=Uuid())
ACTOR_HOUSEHOLD_ID = bindparam("actor_household_id", type_=Uuid())
ACTOR_LANGUAGE = bindparam("actor_language", type_=String())
NOW = bindparam("now", type_=DateTime(timezone=True))
# The current date in the actor's town.
TODAY = bindparam("today", type_=Date())
RECORD_ID = bindparam("record_id", type_=Uuid())
PUBLIC_URL = bindparam("public_url", type_=String())

SchemaT = TypeVar("SchemaT", bound=BaseModel)
ValueT = TypeVar("ValueT")
AnySelect = Select[*tuple[Any, ...]]


def build_parameters(actor: Actor, **parameters: Any) -> dict[str, Any]:
    now = get_now()
    return {
        "actor_id": actor.id,
        "actor_town_id": actor.town_id,
        "actor_house_id": actor.house_id,
        "actor_household_id": actor.household_id,
        "actor_language": actor.language.value,
        "now": now,
        "public_url": get_settings().public_url,
        "today": now.astimezone(actor.timezone).date(),
        **parameters,
    }


def build_household_scope(model: type[HouseholdRecord], role: Role) -> ColumnElement[bool]:
    """Match the whole town for a manager, and the actor's own household for anyone else."""
    if role is Role.MANAGER:
        return model.town_id == ACTOR_TOWN_ID
    return model.household_id == ACTOR_HOUSEHOLD_ID


def build_limit(row_count: int) -> ColumnElement[int]:
    """Write a LIMIT as a literal. PostgreSQL plans a bound one anew on every execution."""
    return literal_column(f"{row_count:d}", Integer())


def select_by_id(
    column: InstrumentedAttribute[ValueT], record_id: SQLColumnExpression[Any]
) -> ColumnElement[ValueT]:
    """Look up `column` of the record with `record_id`.

    Unlike a join, it runs only for the rows of the page, even if the planner sorts all matches.
    """
    table = column.table
    return select(column).where(table.c.id == record_id).correlate_except(table).scalar_subquery()


def build_capped_count(statement: AnySelect, max_count: int) -> ColumnElement[int]:
    """Count the rows of `statement` up to `max_count`, which bounds the cost."""
    rows = statement.limit(build_limit(max_count)).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()


def build_enum_literal(member: StrEnum) -> ColumnElement[Any]:
    """Write `member` as a literal, which a reused plan can match to statistics and indexes."""
    return literal_column(f"'{member.value}'")


def build_json_object(statement: AnySelect) -> ColumnElement[Any]:
    """Nest the only row of `statement` in another statement, as a JSON object or null."""
    row = statement.subquery()
    return select(func.to_json(row.table_valued(), type_=JSON)).scalar_subquery()


def build_json_array(statement: AnySelect) -> ColumnElement[Any]:
    """Nest the rows of `statement` in another statement, as a JSON array in the same order."""
    rows = statement.subquery()
    array = func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"), type_=JSON)
    return select(array).scalar_subquery()


def fetch_rows(statement: AnySelect, actor: Actor, **parameters: Any) -> list[dict[str, Any]]:
    """Run a statement of plain columns without the ORM's loading overhead."""
    session = db.session()
    session.flush()
    result = session.connection().execute(statement, build_parameters(actor, **parameters))
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def require_row(statement: AnySelect, actor: Actor, **parameters: Any) -> dict[str, Any]:
    """Return the first row of `statement`, or raise NotFoundError."""
    rows = fetch_rows(statement, actor, **parameters)
    if not rows:
        raise NotFoundError
    return rows[0]


def fetch_one(
    schema: type[SchemaT], statement: AnySelect, actor: Actor, **parameters: Any
) -> SchemaT:
    return schema.model_validate(require_row(statement, actor, **parameters))


def load_record(
    model: type[ModelT], actor: Actor, *conditions: ColumnElement[bool], lock: bool = False
) -> ModelT:
    """Load the entity that matches `conditions`, or raise NotFoundError.

    With `lock`, other writers of the row wait until this transaction ends.
    """
    statement = select(model).where(*conditions)
    if lock:
        statement = statement.with_for_update(key_share=True, of=model)
    return get_one(statement, build_parameters(actor))

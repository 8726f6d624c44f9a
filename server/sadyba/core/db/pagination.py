"""Keyset pagination: a page costs the same at any depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from types import GenericAlias
from typing import Annotated, Any, Generic

from flask_babel import gettext as _
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, SQLColumnExpression, tuple_

from sadyba.core.db.queries import AnySelect, SchemaT, fetch_rows
from sadyba.core.errors import InvalidFieldError
from sadyba.core.schemas import TEXT_PATTERN, Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 200

SortKeys = list[SQLColumnExpression[Any]]

# Narrows the Python type of a sort key to the values that its column can be compared with.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    str: Annotated[str, Field(pattern=TEXT_PATTERN)],
    datetime: AwareDatetime,
}


class PageQuery(Schema):
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
    cursor: Annotated[str, Field(max_length=2000)] | None = None


class Page(Schema, Generic[SchemaT]):
    items: list[SchemaT]
    next_cursor: str | None


def build_cursor_adapter(sort_keys: SortKeys) -> TypeAdapter[tuple[Any, ...]]:
    python_types = [key.label(None).type.python_type for key in sort_keys]
    value_types = tuple(CURSOR_VALUE_TYPES.get(type_, type_) for type_ in python_types)
    cursor_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(cursor_type)


def encode_cursor(values: list[Any]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_keys: SortKeys) -> tuple[Any, ...]:
    try:
        return build_cursor_adapter(sort_keys).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError("cursor", _("This list is out of date. Refresh it.")) from None


def fetch_page(
    page_schema: type[Page[SchemaT]],
    statement: AnySelect,
    sort_keys: SortKeys,
    query: PageQuery,
    *,
    descending: bool = True,
) -> Page[SchemaT]:
    """Return one page of `statement`, whose column names are the fields of the page's items.

    `sort_keys` must be non-null, unique together, and follow the filter columns in an index.
    """
    if query.cursor:
        row_key, cursor_key = tuple_(*sort_keys), decode_cursor(query.cursor, sort_keys)
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    key_columns: list[Label[Any]] = [
        key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
    ]
    rows = fetch_rows(
        statement.add_columns(*key_columns)
        .order_by(*(key.desc() if descending else key.asc() for key in sort_keys))
        .limit(query.limit + 1)
    )
    items = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = encode_cursor([items[-1][column.name] for column in key_columns])
    return page_schema.model_validate({"items": items, "next_cursor": next_cursor})

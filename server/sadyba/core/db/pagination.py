"""Keyset pagination: a page costs the same at any depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from types import GenericAlias
from typing import Annotated, Any, Generic

from flask_babel import gettext as _
from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Integer, Label, SQLColumnExpression, bindparam, select, tuple_

from sadyba.core.access import Actor
from sadyba.core.db.queries import AnySelect, SchemaT, fetch_rows
from sadyba.core.errors import InvalidFieldError
from sadyba.core.schemas import TEXT_PATTERN, Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 200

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


class Paginator(Generic[SchemaT]):
    """Pages through `statement`, whose column names are the fields of the page's items.

    `sort_keys` must be non-null, unique together, and follow the filter columns in an index.
    """

    def __init__(
        self,
        page_schema: type[Page[SchemaT]],
        statement: AnySelect,
        sort_keys: list[SQLColumnExpression[Any]],
        *,
        descending: bool = True,
    ) -> None:
        self.page_schema = page_schema
        columns: list[Label[Any]] = [
            key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
        ]
        self.key_names = [column.name for column in columns]
        python_types = [column.type.python_type for column in columns]
        value_types = tuple(CURSOR_VALUE_TYPES.get(type_, type_) for type_ in python_types)
        cursor_type: Any = GenericAlias(tuple, value_types)
        self.cursor_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(cursor_type)

        self.first_page_statement = (
            statement.add_columns(*columns)
            .order_by(*(key.desc() if descending else key.asc() for key in sort_keys))
            .limit(bindparam("row_limit", type_=Integer(), literal_execute=True))
        )
        row_key = tuple_(*sort_keys)
        # Subqueries hide the cursor's values from the planner, so one plan serves every depth.
        cursor_values = (bindparam(column.name, type_=column.type) for column in columns)
        cursor_key = tuple_(*(select(value).scalar_subquery() for value in cursor_values))
        self.next_page_statement = self.first_page_statement.where(
            row_key < cursor_key if descending else row_key > cursor_key
        )

    def fetch_page(self, actor: Actor, query: PageQuery, **parameters: Any) -> Page[SchemaT]:
        statement = self.first_page_statement
        if query.cursor:
            statement = self.next_page_statement
            parameters.update(self.decode_cursor(query.cursor))
        rows = fetch_rows(statement, actor, row_limit=query.limit + 1, **parameters)
        items = rows[: query.limit]
        next_cursor = self.encode_cursor(items[-1]) if len(rows) > query.limit else None
        return self.page_schema.model_validate({"items": items, "next_cursor": next_cursor})

    def encode_cursor(self, row: dict[str, Any]) -> str:
        values = tuple(row[name] for name in self.key_names)
        return urlsafe_b64encode(self.cursor_adapter.dump_json(values)).decode()

    def decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            values = self.cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidFieldError("cursor", _("This value isn't valid.")) from None
        return dict(zip(self.key_names, values, strict=True))

"""Lists that a phone stores whole and then updates with only the changed rows."""

from typing import Annotated, Any, TypeVar

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, SQLColumnExpression

from sadyba.core.db.change_tracking import take_snapshot
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect

ItemT = TypeVar("ItemT", bound=BaseModel)


class SyncQuery(PageQuery):
    changed_since: Annotated[int, Field(ge=0, lt=2**53)] | None = Field(
        default=None,
        description="An earlier `syncToken`. Lists the records changed since, in any state.",
    )


class SyncPage(Page[ItemT]):
    sync_token: int | None = Field(
        default=None, description="On the first page. Send it as `changedSince` next time."
    )
    is_delta: bool = Field(
        default=False, description="False if `changedSince` was missing or could not be used."
    )


PageT = TypeVar("PageT", bound=SyncPage[Any])


def fetch_sync_page(
    page_schema: type[PageT],
    statement: AnySelect,
    sort_keys: SortKeys,
    query: SyncQuery,
    *,
    is_listed: ColumnElement[bool],
    transaction_id: SQLColumnExpression[int],
    descending: bool = True,
) -> PageT:
    """Return a page of the rows changed since `query.changed_since`, or else of `is_listed`."""
    snapshot = take_snapshot()
    token = query.changed_since
    is_delta = False
    condition = is_listed
    if token is not None and snapshot.is_valid_token(token):
        is_delta, condition = True, snapshot.match_changes(transaction_id, token)
    page = fetch_page(
        page_schema, statement.where(condition), sort_keys, query, descending=descending
    )
    sync_token = None if query.cursor else snapshot.sync_token
    return page_schema(
        items=page.items, next_cursor=page.next_cursor, sync_token=sync_token, is_delta=is_delta
    )

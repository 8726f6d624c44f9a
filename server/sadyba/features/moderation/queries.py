from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import select_account_user_ids
from sadyba.features.moderation.models import Report, ReportStatus
from sadyba.features.moderation.schemas import (
    BlockedAuthorResponse,
    ReportListQuery,
    ReportReceiptResponse,
    ReportResponse,
)
from sadyba.features.posts.models import AuthorBlock, Post
from sadyba.features.posts.queries import AUTHOR_COLUMNS, IS_AUTHOR_HOUSE
from sadyba.features.towns.models import House

Reporter = aliased(User, name="reporters")


def build_report_scope(actor: Actor) -> ColumnElement[bool]:
    """Nobody reviews a report of what they wrote, in any of their memberships."""
    is_own_content = Report.author_id.in_(select_account_user_ids(actor))
    return and_(Report.town_id == actor.town_id, ~is_own_content)


def select_receipts(actor: Actor) -> AnySelect:
    return select(
        Report.id,
        Report.post_id,
        Report.comment_id,
        Report.reason,
        Report.details,
        Report.status,
        Report.created_at,
    ).where(Report.town_id == actor.town_id)


def select_reports(actor: Actor) -> AnySelect:
    is_edited = and_(Report.comment_id.is_(None), Post.edited_at > Report.created_at)
    return (
        select_receipts(actor)
        .add_columns(
            Reporter.display_name.label("reporter_name"),
            Report.post_title,
            Report.text,
            is_edited.is_(True).label("is_edited"),
            Report.author_id,
            *AUTHOR_COLUMNS,
            Report.resolved_at,
        )
        .join_from(Report, Reporter, Reporter.id == Report.reporter_id)
        .join(Post, Post.id == Report.post_id)
        .join(User, User.id == Report.author_id)
        .outerjoin(House, IS_AUTHOR_HOUSE)
        .where(build_report_scope(actor))
    )


def list_reports(actor: Actor, query: ReportListQuery) -> Page[ReportResponse]:
    statement = select_reports(actor)
    if query.status:
        statement = statement.where(Report.status == query.status)
    sort_keys: SortKeys = [Report.created_at, Report.id]
    descending = query.status is not ReportStatus.OPEN
    return fetch_page(Page[ReportResponse], statement, sort_keys, query, descending=descending)


def get_report(actor: Actor, report_id: UUID) -> ReportResponse:
    return fetch_one(ReportResponse, select_reports(actor).where(Report.id == report_id))


def get_report_receipt(actor: Actor, report_id: UUID) -> ReportReceiptResponse:
    statement = select_receipts(actor).where(Report.id == report_id, Report.reporter_id == actor.id)
    return fetch_one(ReportReceiptResponse, statement)


def list_blocked_authors(actor: Actor, query: PageQuery) -> Page[BlockedAuthorResponse]:
    statement = (
        select(AuthorBlock.author_id, *AUTHOR_COLUMNS, AuthorBlock.created_at)
        .join_from(AuthorBlock, User, User.id == AuthorBlock.author_id)
        .outerjoin(House, IS_AUTHOR_HOUSE)
        .where(AuthorBlock.user_id == actor.id)
    )
    sort_keys: SortKeys = [AuthorBlock.created_at, AuthorBlock.author_id]
    return fetch_page(Page[BlockedAuthorResponse], statement, sort_keys, query)

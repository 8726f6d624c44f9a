from functools import cache
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import ACTOR_ID, ACTOR_TOWN_ID, RECORD_ID, fetch_one
from sadyba.features.accounts.models import User
from sadyba.features.moderation.models import Report, ReportStatus
from sadyba.features.moderation.schemas import (
    BlockedAuthorResponse,
    ReportListQuery,
    ReportReceiptResponse,
    ReportResponse,
)
from sadyba.features.posts.models import AuthorBlock, Comment, Post
from sadyba.features.posts.queries import AUTHOR_COLUMNS, IS_AUTHOR_HOUSE
from sadyba.features.towns.models import House

Reporter = aliased(User, name="reporters")

RECEIPT_ROWS = select(
    Report.id,
    Report.post_id,
    Report.comment_id,
    Report.reason,
    Report.details,
    Report.status,
    Report.created_at,
).where(Report.town_id == ACTOR_TOWN_ID)
RECEIPT_DETAIL = RECEIPT_ROWS.where(Report.id == RECORD_ID, Report.reporter_id == ACTOR_ID)

REPORT_ROWS = (
    RECEIPT_ROWS.add_columns(
        Reporter.display_name.label("reporter_name"),
        Post.title.label("post_title"),
        func.coalesce(Comment.text, Post.body).label("text"),
        User.id.label("author_id"),
        *AUTHOR_COLUMNS,
        Report.resolved_at,
    )
    .join_from(Report, Reporter, Reporter.id == Report.reporter_id)
    .join(Post, Post.id == Report.post_id)
    .outerjoin(Comment, Comment.id == Report.comment_id)
    .join(User, User.id == func.coalesce(Comment.author_id, Post.author_id))
    .outerjoin(House, IS_AUTHOR_HOUSE)
)
REPORT_DETAIL = REPORT_ROWS.where(Report.id == RECORD_ID)

BLOCKED_AUTHORS = Paginator(
    Page[BlockedAuthorResponse],
    select(AuthorBlock.author_id, *AUTHOR_COLUMNS, AuthorBlock.created_at)
    .join_from(AuthorBlock, User, User.id == AuthorBlock.author_id)
    .outerjoin(House, IS_AUTHOR_HOUSE)
    .where(AuthorBlock.user_id == ACTOR_ID),
    [AuthorBlock.created_at, AuthorBlock.author_id],
)


@cache
def build_report_paginator(status: ReportStatus | None) -> Paginator[ReportResponse]:
    statement = REPORT_ROWS.where(Report.status == status) if status else REPORT_ROWS
    return Paginator(
        Page[ReportResponse],
        statement,
        [Report.created_at, Report.id],
        descending=status is not ReportStatus.OPEN,
    )


def list_reports(actor: Actor, query: ReportListQuery) -> Page[ReportResponse]:
    return build_report_paginator(query.status).fetch_page(actor, query)


def get_report(actor: Actor, report_id: UUID) -> ReportResponse:
    return fetch_one(ReportResponse, REPORT_DETAIL, actor, record_id=report_id)


def get_report_receipt(actor: Actor, report_id: UUID) -> ReportReceiptResponse:
    return fetch_one(ReportReceiptResponse, RECEIPT_DETAIL, actor, record_id=report_id)


def list_blocked_authors(actor: Actor, query: PageQuery) -> Page[BlockedAuthorResponse]:
    return BLOCKED_AUTHORS.fetch_page(actor, query)

from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select

from sadyba.core.access import Actor, Role
from sadyba.core.pagination import Page, PageQuery, Paginator
from sadyba.core.queries import (
    ACTOR_ID,
    ACTOR_TOWN_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    fetch_one,
    require_row,
)
from sadyba.features.accounts.models import User
from sadyba.features.files.queries import select_attachments
from sadyba.features.posts.models import Comment, Post, PostRead
from sadyba.features.posts.schemas import CommentResponse, PostListQuery, PostResponse, PostSource
from sadyba.features.towns.models import House

# An older post is no longer news, so a new member does not start with years of unread posts.
UNREAD_PERIOD = timedelta(days=14)
MAX_UNREAD_COUNT = 100

IS_RECENT = Post.created_at > NOW - UNREAD_PERIOD
READ_MARK = (
    select(PostRead.post_id)
    .where(PostRead.post_id == Post.id, PostRead.user_id == ACTOR_ID)
    .scalar_subquery()
)
IS_UNREAD = and_(IS_RECENT, Post.author_id != ACTOR_ID, ~Post.hidden, READ_MARK.is_(None))

AUTHOR_COLUMNS = (User.display_name.label("author_name"), House.number.label("author_house_number"))


def build_post_scope(role: Role) -> ColumnElement[bool]:
    in_town = Post.town_id == ACTOR_TOWN_ID
    if role is Role.MANAGER:
        return in_town
    return and_(in_town, or_(~Post.hidden, Post.author_id == ACTOR_ID))


def select_posts(role: Role) -> AnySelect:
    return (
        select(
            Post.id,
            Post.author_id,
            Post.author_role,
            *AUTHOR_COLUMNS,
            Post.title,
            Post.body,
            select_attachments(Post.id).label("images"),
            Post.pinned,
            Post.hidden,
            IS_UNREAD.label("is_unread"),
            Post.comment_count,
            Post.created_at,
            Post.edited_at,
        )
        .join_from(Post, User, User.id == Post.author_id)
        .outerjoin(House, House.id == User.house_id)
        .where(build_post_scope(role))
    )


@cache
def build_feed_paginator(role: Role, source: PostSource | None) -> Paginator[PostResponse]:
    statement = select_posts(role)
    if source:
        statement = statement.where(Post.is_management == (source is PostSource.MANAGEMENT))
    return Paginator(Page[PostResponse], statement, [Post.rank, Post.created_at, Post.id])


@cache
def build_post_detail(role: Role) -> AnySelect:
    return select_posts(role).where(Post.id == RECORD_ID)


def list_posts(actor: Actor, query: PostListQuery) -> Page[PostResponse]:
    return build_feed_paginator(actor.role, query.source).fetch_page(actor, query)


def get_post(actor: Actor, post_id: UUID) -> PostResponse:
    return fetch_one(PostResponse, build_post_detail(actor.role), actor, record_id=post_id)


def select_unread_post_count(role: Role) -> ColumnElement[int]:
    """Count the unread among the newest MAX_UNREAD_COUNT posts, which bounds the cost."""
    newest_posts = (
        select(IS_UNREAD.label("is_unread"))
        .where(build_post_scope(role), IS_RECENT)
        .order_by(Post.created_at.desc())
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return select(func.count()).where(newest_posts.c.is_unread).scalar_subquery()


COMMENT_ROWS = (
    select(
        Comment.id,
        Comment.post_id,
        Comment.author_id,
        User.role.label("author_role"),
        *AUTHOR_COLUMNS,
        Comment.text,
        Comment.created_at,
    )
    .join_from(Comment, User, User.id == Comment.author_id)
    .outerjoin(House, House.id == User.house_id)
    .where(Comment.town_id == ACTOR_TOWN_ID)
)
COMMENT_DETAIL = COMMENT_ROWS.where(Comment.id == RECORD_ID)
POST_COMMENTS = Paginator(
    Page[CommentResponse],
    COMMENT_ROWS.where(Comment.post_id == RECORD_ID),
    [Comment.created_at, Comment.id],
    descending=False,
)


@cache
def build_post_check(role: Role) -> AnySelect:
    return select(Post.id).where(Post.id == RECORD_ID, build_post_scope(role))


def list_comments(actor: Actor, post_id: UUID, query: PageQuery) -> Page[CommentResponse]:
    require_row(build_post_check(actor.role), actor, record_id=post_id)
    return POST_COMMENTS.fetch_page(actor, query, record_id=post_id)


def get_comment(actor: Actor, comment_id: UUID) -> CommentResponse:
    return fetch_one(CommentResponse, COMMENT_DETAIL, actor, record_id=comment_id)

from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import (
    ACTOR_ID,
    ACTOR_TOWN_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    fetch_one,
    require_row,
)
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.files.queries import select_attachments
from sadyba.features.posts.models import AuthorBlock, Comment, Post, PostRead
from sadyba.features.posts.schemas import CommentResponse, PostListQuery, PostResponse, PostSource
from sadyba.features.towns.models import House

# An older post counts as read, so a new member does not start with years of unread posts.
UNREAD_PERIOD = timedelta(days=14)

IS_RECENT = Post.created_at > NOW - UNREAD_PERIOD
READ_MARK = (
    select(PostRead.post_id)
    .where(PostRead.post_id == Post.id, PostRead.user_id == ACTOR_ID)
    .scalar_subquery()
)
IS_UNREAD = and_(IS_RECENT, Post.author_id != ACTOR_ID, ~Post.hidden, READ_MARK.is_(None))

AUTHOR_COLUMNS = (User.display_name.label("author_name"), House.number.label("author_house_number"))
# A former member has no house number, since another family may live there now.
IS_AUTHOR_HOUSE = and_(House.id == User.house_id, IS_MEMBER)
BLOCKED_AUTHOR_IDS = select(AuthorBlock.author_id).where(AuthorBlock.user_id == ACTOR_ID)


def build_content_scope(model: type[Post] | type[Comment], role: Role) -> ColumnElement[bool]:
    """Match the town's posts or comments; a hidden one only for its author and managers."""
    if role is Role.GUARD:
        return false()
    in_town = model.town_id == ACTOR_TOWN_ID
    if role is Role.MANAGER:
        return in_town
    return and_(in_town, or_(~model.hidden, model.author_id == ACTOR_ID))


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
        .outerjoin(House, IS_AUTHOR_HOUSE)
        .where(build_content_scope(Post, role))
    )


@cache
def build_feed_paginator(role: Role, source: PostSource | None) -> Paginator[PostResponse]:
    statement = select_posts(role).where(Post.author_id.not_in(BLOCKED_AUTHOR_IDS))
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


def select_comments(role: Role) -> AnySelect:
    return (
        select(
            Comment.id,
            Comment.post_id,
            Comment.author_id,
            User.role.label("author_role"),
            *AUTHOR_COLUMNS,
            Comment.text,
            Comment.hidden,
            Comment.created_at,
        )
        .join_from(Comment, User, User.id == Comment.author_id)
        .outerjoin(House, IS_AUTHOR_HOUSE)
        .where(build_content_scope(Comment, role))
    )


@cache
def build_comment_paginator(role: Role) -> Paginator[CommentResponse]:
    statement = select_comments(role).where(
        Comment.post_id == RECORD_ID, Comment.author_id.not_in(BLOCKED_AUTHOR_IDS)
    )
    return Paginator(
        Page[CommentResponse], statement, [Comment.created_at, Comment.id], descending=False
    )


@cache
def build_comment_detail(role: Role) -> AnySelect:
    return select_comments(role).where(Comment.id == RECORD_ID)


@cache
def build_post_check(role: Role) -> AnySelect:
    return select(Post.id).where(Post.id == RECORD_ID, build_content_scope(Post, role))


def list_comments(actor: Actor, post_id: UUID, query: PageQuery) -> Page[CommentResponse]:
    require_row(build_post_check(actor.role), actor, record_id=post_id)
    return build_comment_paginator(actor.role).fetch_page(actor, query, record_id=post_id)


def get_comment(actor: Actor, comment_id: UUID) -> CommentResponse:
    return fetch_one(CommentResponse, build_comment_detail(actor.role), actor, record_id=comment_id)

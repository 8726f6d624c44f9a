from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    and_,
    any_,
    case,
    exists,
    false,
    func,
    or_,
    select,
    tuple_,
    union_all,
)

from sadyba.core.access import COMMUNITY, Actor
from sadyba.core.db.pagination import Page, SortKeys, decode_cursor, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_json_object,
    fetch_one,
    require_row,
    select_count,
)
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.files.queries import select_attachments
from sadyba.features.posts.models import AuthorBlock, Comment, Post, PostRead
from sadyba.features.posts.schemas import (
    CommentListQuery,
    CommentResponse,
    PostListQuery,
    PostResponse,
    PostSource,
)
from sadyba.features.town_documents.models import TownDocument
from sadyba.features.town_documents.queries import IS_TOWN_WIDE
from sadyba.features.towns.models import House

# An older post counts as read, so a new member does not start with years of unread posts.
UNREAD_DURATION = timedelta(days=14)
# A manager's post stays above the residents' posts for this long.
PROMOTION_DURATION = timedelta(days=30)
ORDINARY_RANK = 0

AUTHOR_COLUMNS = (
    User.display_name.label("author_name"),
    House.address.label("author_house_number"),
)
# A former member has no house number, since another family may live there now.
IS_AUTHOR_HOUSE = and_(House.id == User.house_id, IS_MEMBER)


DOCUMENT_COLUMN = build_json_object(
    select(TownDocument.id, TownDocument.title)
    .where(TownDocument.id == Post.document_id, IS_TOWN_WIDE)
    .correlate(Post)
).label("document")


def select_blocked_author_ids(actor: Actor) -> AnySelect:
    return select(AuthorBlock.author_id).where(AuthorBlock.user_id == actor.id)


def match_unread_posts(actor: Actor) -> ColumnElement[bool]:
    is_recent = Post.created_at > get_now() - UNREAD_DURATION
    is_read = exists().where(PostRead.post_id == Post.id, PostRead.user_id == actor.id)
    return and_(is_recent, Post.author_id != actor.id, ~Post.hidden, ~is_read)


def build_content_scope(model: type[Post] | type[Comment], actor: Actor) -> ColumnElement[bool]:
    """Match the town's posts or comments; a hidden one only for its author and managers."""
    if actor.role not in COMMUNITY:
        return false()
    in_town = model.town_id == actor.town_id
    if actor.is_manager:
        return in_town
    return and_(in_town, or_(~model.hidden, model.author_id == actor.id))


def select_comment_count(actor: Actor) -> ColumnElement[int]:
    """Count the visible comments, without those of the authors that `actor` has blocked."""
    blocked_ids = select_blocked_author_ids(actor)
    blocked_count = select_count(
        Comment.post_id == Post.id, ~Comment.hidden, Comment.author_id.in_(blocked_ids)
    )
    return Post.comment_count - case((blocked_ids.exists(), blocked_count), else_=0)


def select_posts(actor: Actor) -> AnySelect:
    return (
        select(
            Post.id,
            Post.author_id,
            Post.author_role,
            *AUTHOR_COLUMNS,
            Post.title,
            Post.body,
            select_attachments(Post.id).label("images"),
            DOCUMENT_COLUMN,
            Post.pinned,
            Post.hidden,
            match_unread_posts(actor).label("is_unread"),
            select_comment_count(actor).label("comment_count"),
            Post.created_at,
            Post.edited_at,
        )
        .join_from(Post, User, User.id == Post.author_id)
        .outerjoin(House, IS_AUTHOR_HOUSE)
        .where(build_content_scope(Post, actor))
    )


def list_posts(actor: Actor, query: PostListQuery) -> Page[PostResponse]:
    conditions = [
        build_content_scope(Post, actor),
        Post.author_id.not_in(select_blocked_author_ids(actor)),
    ]
    if query.source:
        conditions.append(Post.is_management == (query.source is PostSource.MANAGEMENT))
    is_promoted = and_(Post.is_management, Post.created_at > get_now() - PROMOTION_DURATION)
    rank = case((Post.pinned, 2), (is_promoted, 1), else_=ORDINARY_RANK)
    sort_keys: SortKeys = [rank, Post.created_at, Post.id]

    # The rank depends on the clock, so no index holds it. A page is sorted from a few candidates
    # that indexes do find: all pinned or promoted posts, and the next page of the others.
    post_ids = select(Post.id).where(*conditions).correlate(None)
    ordinary_ids = post_ids.where(~Post.pinned, ~is_promoted)
    if query.cursor:
        cursor_rank, *position = decode_cursor(query.cursor, sort_keys)
        if cursor_rank == ORDINARY_RANK:
            ordinary_ids = ordinary_ids.where(tuple_(Post.created_at, Post.id) < tuple(position))
    candidate_ids = union_all(
        post_ids.where(or_(Post.pinned, is_promoted)),
        ordinary_ids.order_by(Post.created_at.desc(), Post.id.desc()).limit(query.limit + 1),
    )
    statement = select_posts(actor).where(
        Post.id == any_(func.array(candidate_ids.scalar_subquery()))
    )
    return fetch_page(Page[PostResponse], statement, sort_keys, query)


def get_post(actor: Actor, post_id: UUID) -> PostResponse:
    return fetch_one(PostResponse, select_posts(actor).where(Post.id == post_id))


def select_comments(actor: Actor) -> AnySelect:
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
        .where(build_content_scope(Comment, actor))
    )


def list_comments(actor: Actor, post_id: UUID, query: CommentListQuery) -> Page[CommentResponse]:
    require_row(select(Post.id).where(Post.id == post_id, build_content_scope(Post, actor)))
    statement = select_comments(actor).where(
        Comment.post_id == post_id, Comment.author_id.not_in(select_blocked_author_ids(actor))
    )
    sort_keys: SortKeys = [Comment.created_at, Comment.id]
    return fetch_page(
        Page[CommentResponse], statement, sort_keys, query, descending=query.is_newest_first
    )


def get_comment(actor: Actor, comment_id: UUID) -> CommentResponse:
    return fetch_one(CommentResponse, select_comments(actor).where(Comment.id == comment_id))

from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Role
from sadyba.core.db.queries import build_limit
from sadyba.features.posts.models import Post
from sadyba.features.posts.queries import (
    BLOCKED_AUTHOR_IDS,
    IS_RECENT,
    IS_UNREAD,
    build_content_scope,
)

MAX_UNREAD_COUNT = 100


def select_unread_post_count(role: Role) -> ColumnElement[int]:
    """Count the unread among the newest MAX_UNREAD_COUNT posts, which bounds the cost."""
    newest_posts = (
        select(IS_UNREAD.label("is_unread"))
        .where(
            build_content_scope(Post, role), IS_RECENT, Post.author_id.not_in(BLOCKED_AUTHOR_IDS)
        )
        .order_by(Post.created_at.desc())
        .limit(build_limit(MAX_UNREAD_COUNT))
        .subquery()
    )
    return select(func.count()).where(newest_posts.c.is_unread).scalar_subquery()

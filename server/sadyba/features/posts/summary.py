from sqlalchemy import ColumnElement

from sadyba.core.access import Actor
from sadyba.core.db.queries import select_count
from sadyba.features.posts.models import Post
from sadyba.features.posts.queries import (
    build_content_scope,
    match_unread_posts,
    select_blocked_author_ids,
)


def select_unread_post_count(actor: Actor) -> ColumnElement[int]:
    return select_count(
        build_content_scope(Post, actor),
        match_unread_posts(actor),
        Post.author_id.not_in(select_blocked_author_ids(actor)),
    )

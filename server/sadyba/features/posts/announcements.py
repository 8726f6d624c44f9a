"""The socket events and notifications of posts and comments."""

from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import HOUSEHOLD, Actor
from sadyba.core.db.database import db
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.notifications.audiences import match_roles, match_users
from sadyba.features.notifications.models import Notification, NotificationCategory
from sadyba.features.notifications.operations import (
    NotificationContent,
    delete_notifications,
    notify_users,
    rewrite_notifications,
)
from sadyba.features.posts.models import AuthorBlock, Comment, Post


def get_post_path(post_id: UUID) -> str:
    return f"/posts/{post_id}"


def publish_post_change(post: Post) -> None:
    publish_event("post:changed", [get_town_room(post.town_id)], postId=post.id)


def publish_comment_change(post: Post) -> None:
    publish_event("comment:changed", [get_town_room(post.town_id)], postId=post.id)


def notify_residents(post: Post) -> None:
    content = NotificationContent(
        NotificationCategory.NEWS,
        get_post_path(post.id),
        lambda: post.title,
        lambda: post.body,
        post.id,
    )
    notify_users(post.town_id, match_roles(HOUSEHOLD), content)


def notify_author(
    author_id: UUID, post: Post, render_title: Callable[[], str], comment_id: UUID | None = None
) -> None:
    content = NotificationContent(
        NotificationCategory.NEWS,
        get_post_path(post.id),
        render_title,
        lambda: post.title,
        comment_id,
    )
    notify_users(post.town_id, match_users([author_id]), content)


def notify_new_comment(post: Post, comment: Comment) -> None:
    block = db.session.get(AuthorBlock, (post.author_id, comment.author_id))
    if not block and comment.author_id != post.author_id:
        notify_author(post.author_id, post, lambda: _("New comment on your post"), comment.id)


def correct_post_notifications(post: Post) -> None:
    """The announcement quotes the title and the body; the other notifications quote the title."""
    path = get_post_path(post.id)
    rewrite_notifications(
        path, Notification.subject_id == post.id, title=post.title, body=post.body
    )
    rewrite_notifications(path, Notification.subject_id.is_distinct_from(post.id), body=post.title)


def announce_post_visibility(actor: Actor, post: Post) -> None:
    delete_notifications(get_post_path(post.id))
    if post.hidden and post.author_id != actor.id:
        notify_author(post.author_id, post, lambda: _("A manager hid your post"))


def announce_comment_visibility(actor: Actor, post: Post, comment: Comment) -> None:
    delete_notifications(get_post_path(post.id), comment.id)
    if comment.hidden and comment.author_id != actor.id:
        notify_author(comment.author_id, post, lambda: _("A manager hid your comment"), comment.id)
    publish_comment_change(post)

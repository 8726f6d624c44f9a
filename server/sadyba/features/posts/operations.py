from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor, require_role
from sadyba.core.clock import get_now
from sadyba.core.database import db
from sadyba.core.errors import ForbiddenError
from sadyba.core.idempotency import claim_record_id
from sadyba.core.queries import ACTOR_ID, build_parameters, load_record
from sadyba.core.realtime import get_town_room, publish_event
from sadyba.core.updates import apply_changes
from sadyba.features.files.models import AttachmentTarget
from sadyba.features.files.operations import set_attachments
from sadyba.features.notifications.audiences import match_roles, match_users
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import (
    NotificationContent,
    delete_notifications,
    mark_path_read,
    notify_users,
)
from sadyba.features.posts.models import Comment, Post, PostRead
from sadyba.features.posts.queries import IS_UNREAD, build_post_scope
from sadyba.features.posts.schemas import CommentCreate, PostCreate, PostUpdate

CONTENT_FIELDS = {"title", "body", "file_ids"}
MODERATION_FIELDS = {"pinned", "hidden"}


def get_post_path(post_id: UUID) -> str:
    return f"/posts/{post_id}"


def load_post(actor: Actor, post_id: UUID, *, lock: bool = False) -> Post:
    return load_record(Post, actor, Post.id == post_id, build_post_scope(actor.role), lock=lock)


def require_author(actor: Actor, record: Post | Comment) -> None:
    if record.author_id != actor.id:
        raise ForbiddenError("not_author", _("Only the author can change this."))


def publish_post_change(post: Post) -> None:
    publish_event("post:changed", [get_town_room(post.town_id)], postId=post.id)


def create_post(actor: Actor, fields: PostCreate) -> UUID:
    claim = claim_record_id(Post, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    post = Post(
        id=claim.record_id,
        town_id=actor.town_id,
        author_id=actor.id,
        author_role=actor.role,
        title=fields.title,
        body=fields.body,
    )
    db.session.add(post)
    set_attachments(actor, AttachmentTarget.POST, post.id, fields.file_ids, images_only=True)
    publish_event("post:new", [get_town_room(actor.town_id)], postId=post.id)
    if actor.is_manager:
        content = NotificationContent(
            NotificationCategory.NEWS, get_post_path(post.id), lambda: post.title, lambda: post.body
        )
        notify_users(actor.town_id, match_roles(HOUSEHOLD), content)
    return post.id


def update_post(actor: Actor, post_id: UUID, changes: PostUpdate) -> None:
    post = load_post(actor, post_id, lock=True)
    if changes.model_fields_set & MODERATION_FIELDS:
        require_role(actor, MANAGERS)
    if changes.model_fields_set & CONTENT_FIELDS:
        require_author(actor, post)
        post.edited_at = get_now()
    apply_changes(post, changes, exclude={"file_ids"})
    if changes.file_ids is not None:
        set_attachments(actor, AttachmentTarget.POST, post.id, changes.file_ids, images_only=True)
    if changes.hidden:
        delete_notifications(get_post_path(post.id))
    publish_post_change(post)


def delete_post(actor: Actor, post_id: UUID) -> None:
    post = load_post(actor, post_id, lock=True)
    require_author(actor, post)
    set_attachments(actor, AttachmentTarget.POST, post.id, [])
    delete_notifications(get_post_path(post.id))
    db.session.delete(post)
    publish_post_change(post)


def mark_posts_read(actor: Actor, *conditions: ColumnElement[bool]) -> None:
    unread_posts = select(Post.id, ACTOR_ID).where(
        build_post_scope(actor.role), IS_UNREAD, *conditions
    )
    statement = insert(PostRead).from_select(["post_id", "user_id"], unread_posts)
    db.session.connection().execute(statement.on_conflict_do_nothing(), build_parameters(actor))


def mark_post_read(actor: Actor, post_id: UUID) -> None:
    post = load_post(actor, post_id)
    mark_posts_read(actor, Post.id == post.id)
    mark_path_read(actor, get_post_path(post.id))


def create_comment(actor: Actor, post_id: UUID, fields: CommentCreate) -> UUID:
    post = load_post(actor, post_id, lock=True)
    claim = claim_record_id(Comment, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    comment = Comment(
        id=claim.record_id,
        town_id=actor.town_id,
        post_id=post.id,
        author_id=actor.id,
        text=fields.text,
    )
    db.session.add(comment)
    post.comment_count += 1
    publish_event("comment:changed", [get_town_room(post.town_id)], postId=post.id)
    content = NotificationContent(
        NotificationCategory.NEWS,
        get_post_path(post.id),
        lambda: _("New comment on your post"),
        lambda: post.title,
    )
    notify_users(actor.town_id, match_users([post.author_id]), content, except_user_id=actor.id)
    return comment.id


def delete_comment(actor: Actor, post_id: UUID, comment_id: UUID) -> None:
    post = load_post(actor, post_id, lock=True)
    comment = load_record(Comment, actor, Comment.id == comment_id, Comment.post_id == post.id)
    require_author(actor, comment)
    db.session.delete(comment)
    post.comment_count -= 1
    publish_event("comment:changed", [get_town_room(post.town_id)], postId=post.id)

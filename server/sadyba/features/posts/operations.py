from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, and_, delete, literal, or_, select, union
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import MANAGERS, Actor, require_role
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ForbiddenError, InvalidFieldError
from sadyba.core.messaging.jobs import enqueue_job
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.files.attachments import detach_files, set_attachments
from sadyba.features.files.models import AttachmentTarget, File
from sadyba.features.notifications.operations import (
    delete_notifications,
    mark_path_read,
)
from sadyba.features.posts.announcements import (
    announce_comment_visibility,
    announce_post_visibility,
    correct_post_notifications,
    get_post_path,
    notify_new_comment,
    publish_comment_change,
    publish_post_change,
)
from sadyba.features.posts.models import AuthorBlock, Comment, Post, PostRead
from sadyba.features.posts.queries import build_content_scope, match_unread_posts
from sadyba.features.posts.schemas import CommentCreate, PostCreate, PostUpdate
from sadyba.features.town_documents.operations import load_document

ANNOUNCE_POST_JOB = "announce_post"
CONTENT_FIELDS = {"title", "body", "file_ids", "document_id"}
MODERATION_FIELDS = {"pinned", "hidden"}

# Takes the post's id, the comment's id if a comment is removed, and whether it is a deletion.
RemovalHandler = Callable[[UUID, UUID | None, bool], None]
removal_handlers: list[RemovalHandler] = []


def run_on_removal(handler: RemovalHandler) -> RemovalHandler:
    """Register a higher feature's function to run when a post or comment is hidden or deleted."""
    removal_handlers.append(handler)
    return handler


def call_removal_handlers(post_id: UUID, comment_id: UUID | None, *, is_deleted: bool) -> None:
    for handler in removal_handlers:
        handler(post_id, comment_id, is_deleted)


def load_post(actor: Actor, post_id: UUID, *, lock: bool = False) -> Post:
    return load_record(Post, Post.id == post_id, build_content_scope(Post, actor), lock=lock)


def load_comment(actor: Actor, post_id: UUID, comment_id: UUID) -> Comment:
    is_target = and_(Comment.id == comment_id, Comment.post_id == load_post(actor, post_id).id)
    return load_record(Comment, is_target, build_content_scope(Comment, actor))


def require_author(actor: Actor, record: Post | Comment) -> None:
    if record.author_id != actor.id:
        raise ForbiddenError("not_author", _("Only the author can change this."))


def is_own_content(actor: Actor, record: Post | Comment) -> bool:
    """Return whether any membership of the actor's account wrote `record`."""
    return db.session.get_one(User, record.author_id).account_id == actor.account_id


def check_document(actor: Actor, document_id: UUID | None) -> UUID | None:
    """Return `document_id` if `actor` may attach it. The lock makes its deletion wait."""
    if document_id:
        require_role(actor, MANAGERS)
        if load_document(actor, document_id, lock=True).household_id:
            message = _("A post goes to the whole town, so it can't carry one house's document.")
            raise InvalidFieldError("documentId", message, "private_document")
    return document_id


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
        document_id=check_document(actor, fields.document_id),
    )
    db.session.add(post)
    set_attachments(actor, AttachmentTarget.POST, post.id, fields.file_ids, images_only=True)
    publish_event("post:new", [get_town_room(actor.town_id)], postId=post.id)
    if actor.is_manager:
        # An inbox entry for each resident would delay the commit, and so `post:new`.
        enqueue_job(ANNOUNCE_POST_JOB, {"post_id": str(post.id)})
    return post.id


def get_content(post: Post) -> tuple[object, ...]:
    file_ids = select(File.id).where(File.target_id == post.id).order_by(File.position)
    return post.title, post.body, post.document_id, db.session.scalars(file_ids).all()


def edit_content(actor: Actor, post: Post, changes: PostUpdate) -> None:
    previous_content = get_content(post)
    if changes.document_id != post.document_id:
        check_document(actor, changes.document_id)
    apply_changes(post, changes, exclude={"file_ids", *MODERATION_FIELDS})
    if changes.file_ids is not None:
        set_attachments(actor, AttachmentTarget.POST, post.id, changes.file_ids, images_only=True)
    if get_content(post) != previous_content:
        post.edited_at = get_now()
        # A manager pinned what the post said before. Only a manager's own edit keeps the pin.
        post.pinned = post.pinned and actor.is_manager
        correct_post_notifications(post)


def update_post(actor: Actor, post_id: UUID, changes: PostUpdate) -> None:
    post = load_post(actor, post_id, lock=True)
    sent_fields = changes.model_dump(exclude_none=True, by_alias=False).keys()
    if sent_fields & MODERATION_FIELDS:
        require_role(actor, MANAGERS)
    if sent_fields & CONTENT_FIELDS or "document_id" in changes.model_fields_set:
        require_author(actor, post)
        edit_content(actor, post, changes)
    was_hidden = post.hidden
    apply_changes(post, changes, exclude=CONTENT_FIELDS)
    if post.hidden != was_hidden:
        announce_post_visibility(actor, post)
    # Otherwise a manager could close a report of their own post by hiding and restoring it.
    if changes.hidden and not is_own_content(actor, post):
        call_removal_handlers(post.id, None, is_deleted=False)
    publish_post_change(post)


def remove_post(post: Post) -> None:
    call_removal_handlers(post.id, None, is_deleted=True)
    detach_files(File.target_id == post.id)
    delete_notifications(get_post_path(post.id))
    db.session.delete(post)
    publish_post_change(post)


def delete_post(actor: Actor, post_id: UUID) -> None:
    post = load_post(actor, post_id, lock=True)
    require_author(actor, post)
    remove_post(post)


def mark_posts_read(actor: Actor, *conditions: ColumnElement[bool]) -> None:
    unread_posts = select(Post.id, literal(actor.id)).where(
        build_content_scope(Post, actor), match_unread_posts(actor), *conditions
    )
    # The lock skips a concurrently deleted post, which would violate the foreign key.
    locked_posts = unread_posts.with_for_update(read=True, key_share=True, of=Post)
    statement = insert(PostRead).from_select(["post_id", "user_id"], locked_posts)
    db.session.execute(statement.on_conflict_do_nothing())


def mark_post_read(actor: Actor, post_id: UUID) -> None:
    post = load_post(actor, post_id)
    mark_posts_read(actor, Post.id == post.id)
    mark_path_read(actor, get_post_path(post.id))


def create_comment(actor: Actor, post_id: UUID, fields: CommentCreate) -> UUID:
    claim = claim_record_id(Comment, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    post = load_post(actor, post_id, lock=True)
    comment = Comment(
        id=claim.record_id,
        town_id=actor.town_id,
        post_id=post.id,
        author_id=actor.id,
        text=fields.text,
    )
    db.session.add(comment)
    post.comment_count += 1
    publish_comment_change(post)
    notify_new_comment(post, comment)
    return comment.id


def set_comment_hidden(actor: Actor, post_id: UUID, comment_id: UUID, *, is_hidden: bool) -> None:
    post = load_post(actor, post_id, lock=True)
    comment = load_comment(actor, post.id, comment_id)
    if comment.hidden != is_hidden:
        comment.hidden = is_hidden
        post.comment_count += -1 if is_hidden else 1
        announce_comment_visibility(actor, post, comment)
    if is_hidden and not is_own_content(actor, comment):
        call_removal_handlers(post.id, comment.id, is_deleted=False)


def remove_comment(post: Post, comment: Comment) -> None:
    call_removal_handlers(post.id, comment.id, is_deleted=True)
    delete_notifications(get_post_path(post.id), comment.id)
    db.session.delete(comment)
    if not comment.hidden:
        post.comment_count -= 1
    publish_comment_change(post)


def delete_comment(actor: Actor, post_id: UUID, comment_id: UUID) -> None:
    post = load_post(actor, post_id, lock=True)
    comment = load_comment(actor, post.id, comment_id)
    require_author(actor, comment)
    remove_comment(post, comment)


def erase_member_posts(user_id: UUID) -> None:
    """Delete the user's comments, posts, read marks and blocks. Management's posts stay."""
    is_own_comment = Comment.author_id == user_id
    is_own_post = and_(Post.author_id == user_id, ~Post.is_management)
    post_ids = union(
        select(Post.id).where(is_own_post), select(Comment.post_id).where(is_own_comment)
    )
    statement = select(Post).where(Post.id.in_(post_ids)).order_by(Post.id).with_for_update(of=Post)
    posts = {post.id: post for post in db.session.scalars(statement)}

    for comment in db.session.scalars(select(Comment).where(is_own_comment)).all():
        remove_comment(posts[comment.post_id], comment)
    for post in db.session.scalars(select(Post).where(is_own_post)).all():
        remove_post(post)
    db.session.execute(delete(PostRead).where(PostRead.user_id == user_id))
    db.session.execute(
        delete(AuthorBlock).where(
            or_(AuthorBlock.user_id == user_id, AuthorBlock.author_id == user_id)
        )
    )

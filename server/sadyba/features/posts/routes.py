from uuid import UUID

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.posts import operations, queries
from sadyba.features.posts.schemas import (
    CommentCreate,
    CommentListQuery,
    CommentResponse,
    CommentUpdate,
    PostCreate,
    PostListQuery,
    PostResponse,
    PostUpdate,
)

READERS = HOUSEHOLD | MANAGERS

routes = Router("posts")


@routes.get("/posts", access=READERS)
def list_posts(actor: Actor, query: PostListQuery) -> Page[PostResponse]:
    """Pinned posts, then management's of the last 30 days, then the rest, each newest first."""
    return queries.list_posts(actor, query)


@routes.post("/posts", access=READERS, status=201)
def create_post(actor: Actor, json: PostCreate) -> PostResponse:
    return queries.get_post(actor, operations.create_post(actor, json))


@routes.post("/posts/read", access=READERS)
def mark_all_posts_read(actor: Actor) -> None:
    operations.mark_posts_read(actor)


@routes.get("/posts/<uuid:post_id>", access=READERS)
def get_post(actor: Actor, post_id: UUID) -> PostResponse:
    return queries.get_post(actor, post_id)


@routes.patch("/posts/<uuid:post_id>", access=READERS)
def update_post(actor: Actor, post_id: UUID, json: PostUpdate) -> PostResponse:
    operations.update_post(actor, post_id, json)
    return queries.get_post(actor, post_id)


@routes.delete("/posts/<uuid:post_id>", access=READERS)
def delete_post(actor: Actor, post_id: UUID) -> None:
    operations.delete_post(actor, post_id)


@routes.post("/posts/<uuid:post_id>/read", access=READERS)
def mark_post_read(actor: Actor, post_id: UUID) -> None:
    operations.mark_post_read(actor, post_id)


@routes.get("/posts/<uuid:post_id>/comments", access=READERS)
def list_comments(actor: Actor, post_id: UUID, query: CommentListQuery) -> Page[CommentResponse]:
    return queries.list_comments(actor, post_id, query)


@routes.post("/posts/<uuid:post_id>/comments", access=READERS, status=201)
def create_comment(actor: Actor, post_id: UUID, json: CommentCreate) -> CommentResponse:
    return queries.get_comment(actor, operations.create_comment(actor, post_id, json))


@routes.patch(
    "/posts/<uuid:post_id>/comments/<uuid:comment_id>",
    access=MANAGERS,
    scope=operations.load_comment,
)
def update_comment(
    actor: Actor, post_id: UUID, comment_id: UUID, json: CommentUpdate
) -> CommentResponse:
    operations.set_comment_hidden(actor, post_id, comment_id, is_hidden=json.hidden)
    return queries.get_comment(actor, comment_id)


@routes.delete("/posts/<uuid:post_id>/comments/<uuid:comment_id>", access=READERS)
def delete_comment(actor: Actor, post_id: UUID, comment_id: UUID) -> None:
    operations.delete_comment(actor, post_id, comment_id)

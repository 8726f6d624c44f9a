from tests.features.posts.factories import CommentFactory, PostFactory
from tests.support.access import MEMBERS, AccessCase


def create_post(community):
    return PostFactory(author=community.owner.user)


def create_comment(community):
    return CommentFactory(post=create_post(community), author=community.owner.user)


def build_comment_path(comment):
    return {"post_id": comment.post_id, "comment_id": comment.id}


CASES = [
    AccessCase("listPosts", MEMBERS, create_post),
    AccessCase(
        "createPost", MEMBERS, build_request=lambda _record: {"json": {"title": "A", "body": "B"}}
    ),
    AccessCase("getPost", MEMBERS, create_post),
    AccessCase(
        "updatePost", ("owner",), create_post, build_request=lambda _post: {"json": {"title": "A"}}
    ),
    AccessCase(
        "updatePost",
        ("manager",),
        create_post,
        build_request=lambda _post: {"json": {"hidden": True}},
    ),
    AccessCase("deletePost", ("owner",), create_post),
    AccessCase("markPostRead", MEMBERS, create_post),
    AccessCase("markAllPostsRead", MEMBERS),
    AccessCase("listComments", MEMBERS, create_post),
    AccessCase(
        "createComment", MEMBERS, create_post, build_request=lambda _post: {"json": {"text": "A"}}
    ),
    AccessCase(
        "deleteComment",
        ("owner",),
        create_comment,
        build_path=build_comment_path,
    ),
    AccessCase(
        "updateComment",
        ("manager",),
        create_comment,
        build_path=build_comment_path,
        build_request=lambda _comment: {"json": {"hidden": True}},
    ),
]

from factory import LazyAttribute, Sequence

from sadyba.features.posts.models import Comment, Post
from tests.support.factories import RecordFactory


class PostFactory(RecordFactory):
    """Takes `author`."""

    class Meta:
        model = Post

    class Params:
        author = None

    town_id = LazyAttribute(lambda post: post.author.town_id)
    author_id = LazyAttribute(lambda post: post.author.id)
    author_role = LazyAttribute(lambda post: post.author.role)
    title = Sequence(lambda index: f"Post {index}")
    body = "Body"


class CommentFactory(RecordFactory):
    """Takes `post` and `author`."""

    class Meta:
        model = Comment

    class Params:
        post = None
        author = None

    town_id = LazyAttribute(lambda comment: comment.post.town_id)
    post_id = LazyAttribute(lambda comment: comment.post.id)
    author_id = LazyAttribute(lambda comment: comment.author.id)
    text = "Comment"

import pytest

from sadyba.features.posts.summary import select_unread_post_count
from tests.features.posts.factories import CommentFactory, PostFactory
from tests.support.summaries import fetch_summary


@pytest.fixture
def blocked_author(owner, neighbour):
    owner.put(f"/blocked-authors/{neighbour.id}")
    return neighbour


def test_blocked_authors_posts_leave_only_the_blockers_feed(blocked_author, owner, resident):
    PostFactory(author=blocked_author.user)

    assert owner.list_items("/posts") == []
    assert len(resident.list_items("/posts")) == 1


def test_blocked_authors_posts_are_not_unread(blocked_author, owner):
    PostFactory(author=blocked_author.user)

    assert fetch_summary(owner, select_unread_post_count) == 0


def test_blocked_authors_comments_are_not_listed(blocked_author, owner):
    post = PostFactory(author=owner.user)
    CommentFactory(post=post, author=blocked_author.user)

    assert owner.list_items(f"/posts/{post.id}/comments") == []


def test_blocked_authors_comment_does_not_notify(blocked_author, owner):
    post = PostFactory(author=owner.user)

    blocked_author.post(f"/posts/{post.id}/comments", {"text": "Hello"})

    assert owner.list_items("/notifications") == []


def test_repeated_block_lists_the_author_once(blocked_author, owner):
    assert owner.put(f"/blocked-authors/{blocked_author.id}").status_code == 204

    assert [item["authorHouseNumber"] for item in owner.list_items("/blocked-authors")] == ["14"]


def test_unblocking_restores_the_posts(blocked_author, owner):
    PostFactory(author=blocked_author.user)

    owner.delete(f"/blocked-authors/{blocked_author.id}")

    assert len(owner.list_items("/posts")) == 1


@pytest.mark.parametrize("author", ["owner", "manager"])
def test_blocking_oneself_or_a_manager_returns_409(community, author):
    author_id = getattr(community, author).id

    assert community.owner.put(f"/blocked-authors/{author_id}").status_code == 409

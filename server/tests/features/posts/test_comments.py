import pytest

from tests.features.posts.factories import PostFactory


@pytest.fixture
def post_path(owner):
    return f"/posts/{PostFactory(author=owner.user).id}"


def test_comments_are_listed_oldest_first(post_path, neighbour):
    for text in ("first", "second"):
        neighbour.post(f"{post_path}/comments", {"text": text})

    comments = neighbour.list_items(f"{post_path}/comments")

    assert [comment["text"] for comment in comments] == ["first", "second"]


def test_comment_count_follows_additions_and_deletions(post_path, neighbour):
    neighbour.post(f"{post_path}/comments", {"text": "kept"})
    comment_id = neighbour.post(f"{post_path}/comments", {"text": "deleted"}).json["id"]

    neighbour.delete(f"{post_path}/comments/{comment_id}")

    assert neighbour.get(post_path).json["commentCount"] == 1


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 201), (1001, 422)])
def test_comment_length_limit(post_path, neighbour, length, expected_status):
    response = neighbour.post(f"{post_path}/comments", {"text": "я" * length})

    assert response.status_code == expected_status


def test_author_is_notified_of_others_comments_only(post_path, owner, neighbour):
    owner.post(f"{post_path}/comments", {"text": "own"})
    neighbour.post(f"{post_path}/comments", {"text": "other"})

    assert [item["path"] for item in owner.list_items("/notifications")] == [post_path]


def test_comments_of_a_hidden_post_return_404(post_path, neighbour, manager):
    manager.patch(post_path, {"hidden": True})

    assert neighbour.get(f"{post_path}/comments").status_code == 404

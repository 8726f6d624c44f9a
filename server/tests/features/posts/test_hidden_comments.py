import pytest

from tests.features.posts.factories import PostFactory


@pytest.fixture
def post_path(owner):
    return f"/posts/{PostFactory(author=owner.user).id}"


@pytest.fixture
def hidden_comment_path(post_path, neighbour, manager):
    comment_id = neighbour.post(f"{post_path}/comments", {"text": "Rude"}).json["id"]
    comment_path = f"{post_path}/comments/{comment_id}"
    manager.patch(comment_path, {"hidden": True})
    return comment_path


@pytest.mark.usefixtures("hidden_comment_path")
@pytest.mark.parametrize(
    ("viewer", "expected_flags"), [("neighbour", [True]), ("manager", [True]), ("owner", [])]
)
def test_hidden_comment_is_listed_for_its_author_and_managers_only(
    community, post_path, viewer, expected_flags
):
    comments = getattr(community, viewer).list_items(f"{post_path}/comments")

    assert [comment["hidden"] for comment in comments] == expected_flags


def test_repeated_hiding_decrements_the_count_once(post_path, hidden_comment_path, manager):
    manager.patch(hidden_comment_path, {"hidden": True})

    assert manager.get(post_path).json["commentCount"] == 0


def test_restored_comment_is_counted_again(post_path, hidden_comment_path, manager):
    manager.patch(hidden_comment_path, {"hidden": False})

    assert manager.get(post_path).json["commentCount"] == 1


def test_deleting_a_hidden_comment_keeps_the_count(post_path, hidden_comment_path, neighbour):
    neighbour.delete(hidden_comment_path)

    assert neighbour.get(post_path).json["commentCount"] == 0


def test_author_cannot_restore_a_hidden_comment(hidden_comment_path, neighbour):
    assert neighbour.patch(hidden_comment_path, {"hidden": False}).status_code == 403


def test_hidden_comment_returns_404_to_others(hidden_comment_path, owner):
    assert owner.delete(hidden_comment_path).status_code == 404

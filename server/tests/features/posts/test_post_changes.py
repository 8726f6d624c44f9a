import pytest

from tests.features.files.factories import upload_photo
from tests.features.notifications.factories import list_notification_titles
from tests.features.posts.factories import PostFactory
from tests.support.recorders import run_due_jobs


def list_inbox_texts(client):
    return [(item["title"], item["body"]) for item in client.list_items("/notifications")]


def add_comment(client, post, text="Hello"):
    return client.post(f"/posts/{post.id}/comments", {"text": text}).json["id"]


@pytest.mark.parametrize("field", ["title", "body", "fileIds"])
def test_residents_edit_drops_the_pin(owner, field):
    post = PostFactory(author=owner.user, pinned=True)
    value = [upload_photo(owner)] if field == "fileIds" else "BUY MY FIREWOOD"

    assert not owner.patch(f"/posts/{post.id}", {field: value}).json["pinned"]


def test_saving_unchanged_content_keeps_the_pin(owner):
    post = PostFactory(author=owner.user, pinned=True)

    assert owner.patch(f"/posts/{post.id}", {"title": post.title, "fileIds": []}).json["pinned"]


def test_managers_own_edit_keeps_the_pin(manager):
    post = PostFactory(author=manager.user, pinned=True)

    assert manager.patch(f"/posts/{post.id}", {"title": "Corrected"}).json["pinned"]


def test_correction_rewrites_the_announcement(manager, owner):
    post = manager.post("/posts", {"title": "Meeting on Monday", "body": "At 10"}).json
    run_due_jobs()

    manager.patch(f"/posts/{post['id']}", {"title": "Meeting on Friday", "body": "At 12"})

    assert list_inbox_texts(owner) == [("Meeting on Friday", "At 12")]


def test_correction_rewrites_the_title_in_a_comment_notification(owner, neighbour):
    post = PostFactory(author=owner.user)
    add_comment(neighbour, post)

    owner.patch(f"/posts/{post.id}", {"title": "Corrected"})

    assert list_inbox_texts(owner) == [("New comment on your post", "Corrected")]


def test_author_is_told_once_that_the_post_is_hidden(owner, manager):
    post = PostFactory(author=owner.user)

    manager.patch(f"/posts/{post.id}", {"hidden": True})
    manager.patch(f"/posts/{post.id}", {"hidden": True})

    assert list_notification_titles(owner) == ["A manager hid your post"]


def test_restoring_a_post_removes_the_hiding_notification(owner, manager):
    post = PostFactory(author=owner.user)
    manager.patch(f"/posts/{post.id}", {"hidden": True})

    manager.patch(f"/posts/{post.id}", {"hidden": False})

    assert list_notification_titles(owner) == []


def test_hiding_a_comment_tells_its_author_and_clears_the_post_authors_inbox(
    owner, neighbour, manager
):
    post = PostFactory(author=owner.user)

    manager.patch(f"/posts/{post.id}/comments/{add_comment(neighbour, post)}", {"hidden": True})

    assert list_notification_titles(neighbour) == ["A manager hid your comment"]
    assert list_notification_titles(owner) == []


def test_deleting_a_comment_removes_only_its_notification(owner, neighbour):
    post = PostFactory(author=owner.user)
    add_comment(neighbour, post)

    neighbour.delete(f"/posts/{post.id}/comments/{add_comment(neighbour, post)}")

    assert list_notification_titles(owner) == ["New comment on your post"]


def test_comments_can_be_listed_newest_first(owner):
    post = PostFactory(author=owner.user)
    add_comment(owner, post, "first")
    add_comment(owner, post, "latest")

    [comment] = owner.list_items(f"/posts/{post.id}/comments", isNewestFirst="true", limit=1)

    assert comment["text"] == "latest"


def test_comment_count_excludes_blocked_authors(owner, resident, neighbour):
    post = PostFactory(author=resident.user)
    add_comment(neighbour, post)
    add_comment(resident, post)

    owner.put(f"/blocked-authors/{neighbour.id}")

    assert [client.list_items("/posts")[0]["commentCount"] for client in (owner, resident)] == [
        1,
        2,
    ]

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.posts.operations import erase_member_posts
from tests.features.files.factories import upload_photo
from tests.features.posts.factories import CommentFactory, PostFactory


def erase_posts(client):
    erase_member_posts(client.id)
    db.session.commit()


def test_erasure_deletes_posts_with_their_comments(owner, neighbour):
    post = PostFactory(author=owner.user)
    CommentFactory(post=post, author=owner.user)
    CommentFactory(post=post, author=neighbour.user)

    erase_posts(owner)

    assert neighbour.list_items("/posts") == []


def test_erasure_makes_images_unreadable(owner, neighbour):
    file_id = upload_photo(owner)
    owner.post("/posts", {"title": "A", "body": "B", "fileIds": [file_id]})

    erase_posts(owner)

    assert neighbour.get(f"/files/{file_id}").status_code == 404


def test_erasure_deletes_comments_on_other_posts(owner, neighbour):
    post_path = f"/posts/{PostFactory(author=neighbour.user).id}"
    owner.post(f"{post_path}/comments", {"text": "erased"})
    neighbour.post(f"{post_path}/comments", {"text": "kept"})

    erase_posts(owner)

    assert [item["text"] for item in neighbour.list_items(f"{post_path}/comments")] == ["kept"]
    assert neighbour.get(post_path).json["commentCount"] == 1


def test_erasure_keeps_managements_posts(manager, owner):
    PostFactory(author=manager.user)

    erase_posts(manager)

    assert len(owner.list_items("/posts")) == 1


def test_former_members_post_has_no_house_number(owner, neighbour):
    PostFactory(author=owner.user)

    owner.user.removed_at = get_now()
    db.session.commit()

    assert neighbour.list_items("/posts")[0]["authorHouseNumber"] is None

import pytest

from tests.features.files.factories import upload_pdf, upload_photo
from tests.features.posts.factories import PostFactory
from tests.support.client import run_concurrently
from tests.support.recorders import run_due_jobs

FIELDS = {"title": "Знайшовся кіт", "body": "Рудий, біля озера."}


def test_post_keeps_its_images_in_order(owner):
    file_ids = [upload_photo(owner) for _index in range(3)][::-1]

    post = owner.post("/posts", {**FIELDS, "fileIds": file_ids}).json

    assert [image["id"] for image in post["images"]] == file_ids
    assert post["imageUrls"][0] == f"https://api.sadyba.test/files/{file_ids[0]}"


@pytest.mark.parametrize(("field", "limit"), [("title", 120), ("body", 4000)])
@pytest.mark.parametrize(("excess_length", "expected_status"), [(0, 201), (1, 422)])
def test_text_length_limit(owner, field, limit, excess_length, expected_status):
    response = owner.post("/posts", {**FIELDS, field: "я" * (limit + excess_length)})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("image_count", "expected_status"), [(6, 201), (7, 422)])
def test_post_holds_six_images(owner, image_count, expected_status):
    file_ids = [upload_photo(owner) for _index in range(image_count)]

    assert owner.post("/posts", {**FIELDS, "fileIds": file_ids}).status_code == expected_status


def test_pdf_cannot_be_attached_to_a_post(owner):
    assert owner.post("/posts", {**FIELDS, "fileIds": [upload_pdf(owner)]}).status_code == 422


def test_concurrent_retries_create_one_post(owner):
    fields = {**FIELDS, "clientId": "form-1", "fileIds": [upload_photo(owner)]}

    responses = run_concurrently([lambda: owner.post("/posts", fields)] * 10)

    assert len({response.json["id"] for response in responses}) == 1
    assert len(owner.list_items("/posts")) == 1


def test_client_id_is_scoped_to_its_user(owner, neighbour):
    for client in (owner, neighbour):
        client.post("/posts", {**FIELDS, "clientId": "form-1"})

    assert len(owner.list_items("/posts")) == 2


def test_new_post_is_announced_to_the_town_by_id(owner, town, socket_events):
    post_id = owner.post("/posts", FIELDS).json["id"]

    assert socket_events == [("post:new", {"postId": post_id}, [f"town:{town.id}"])]


def test_only_a_management_post_notifies_residents(owner, neighbour, manager):
    neighbour.post("/posts", FIELDS)
    manager.post("/posts", {**FIELDS, "title": "Збори"})
    run_due_jobs()

    assert [item["title"] for item in owner.list_items("/notifications")] == ["Збори"]


def test_post_hidden_before_its_job_runs_notifies_nobody(owner, manager):
    post_id = manager.post("/posts", FIELDS).json["id"]
    manager.patch(f"/posts/{post_id}", {"hidden": True})

    run_due_jobs()

    assert owner.list_items("/notifications") == []


def test_hiding_a_post_removes_its_notifications(owner, manager):
    post_id = manager.post("/posts", FIELDS).json["id"]
    run_due_jobs()

    manager.patch(f"/posts/{post_id}", {"hidden": True})

    assert owner.list_items("/notifications") == []


def test_hiding_a_post_hides_its_images(owner, neighbour, manager):
    file_id = upload_photo(owner)
    post_id = owner.post("/posts", {**FIELDS, "fileIds": [file_id]}).json["id"]
    assert neighbour.get(f"/files/{file_id}").status_code == 200

    manager.patch(f"/posts/{post_id}", {"hidden": True})

    assert neighbour.get(f"/files/{file_id}").status_code == 404


def test_author_cannot_restore_a_hidden_post(owner):
    post = PostFactory(author=owner.user, hidden=True)

    assert owner.patch(f"/posts/{post.id}", {"hidden": False}).status_code == 403


def test_edit_replaces_images(owner):
    kept_id, removed_id, added_id = (upload_photo(owner) for _index in range(3))
    post_id = owner.post("/posts", {**FIELDS, "fileIds": [kept_id, removed_id]}).json["id"]

    post = owner.patch(f"/posts/{post_id}", {"fileIds": [added_id, kept_id]}).json

    assert [image["id"] for image in post["images"]] == [added_id, kept_id]


def test_deleted_post_returns_404(owner):
    post_id = owner.post("/posts", FIELDS).json["id"]
    owner.post(f"/posts/{post_id}/comments", {"text": "Дякую"})

    owner.delete(f"/posts/{post_id}")

    assert owner.get(f"/posts/{post_id}").status_code == 404


def test_null_fields_do_not_mark_a_post_edited(owner):
    post = PostFactory(author=owner.user)

    assert owner.patch(f"/posts/{post.id}", {"title": None}).json["editedAt"] is None

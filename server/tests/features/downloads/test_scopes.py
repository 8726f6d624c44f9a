from sadyba.features.downloads.operations import TARGET_SCOPES
from sadyba.features.files.models import AttachmentTarget
from tests.features.files.factories import upload_pdf, upload_photo
from tests.features.meters.factories import MeterFactory, submit_reading
from tests.features.service_requests.factories import create_request, send_message
from tests.support.access import EVERYONE, HOUSE_12, MEMBERS
from tests.support.community import Community


def list_readers(community, file_id):
    """Return the members who may download the file, having checked that no other town may."""
    path = f"/files/{file_id}"
    assert Community().manager.get(path).status_code == 404
    return tuple(name for name in EVERYONE if getattr(community, name).get(path).status_code == 200)


def create_post(client, file_id):
    return client.post("/posts", {"title": "A", "body": "B", "fileIds": [file_id]}).json["id"]


def test_unattached_file_is_readable_by_its_uploader_only(community, owner):
    assert list_readers(community, upload_pdf(owner)) == ("owner",)


def test_post_image_is_readable_by_the_town(community, owner):
    file_id = upload_photo(owner)
    create_post(owner, file_id)

    assert list_readers(community, file_id) == MEMBERS


def test_hidden_posts_image_is_readable_by_its_author_and_managers(community, owner, manager):
    file_id = upload_photo(owner)
    manager.patch(f"/posts/{create_post(owner, file_id)}", {"hidden": True})

    assert list_readers(community, file_id) == ("owner", "manager")


def test_request_attachment_is_readable_by_the_house_and_managers(community, owner):
    file_id = upload_pdf(owner)
    create_request(owner, fileIds=[file_id])

    assert list_readers(community, file_id) == (*HOUSE_12, "manager")


def test_message_attachment_is_readable_by_the_house_and_managers(community, owner, manager):
    file_id = upload_pdf(manager)
    send_message(manager, create_request(owner), fileIds=[file_id])

    assert list_readers(community, file_id) == (*HOUSE_12, "manager")


def test_shared_item_photo_is_readable_by_the_town(community, manager):
    file_id = upload_photo(manager)
    manager.post("/shared-items", {"kind": "tool", "name": "Дриль", "fileIds": [file_id]})

    assert list_readers(community, file_id) == MEMBERS


def test_meter_photo_is_readable_by_the_house_and_the_office(community, owner, house):
    file_id = upload_photo(owner)
    submit_reading(owner, MeterFactory(house=house), 10, fileIds=[file_id])

    assert list_readers(community, file_id) == (*HOUSE_12, "manager", "accountant")


def test_every_attachment_target_has_a_scope():
    assert set(TARGET_SCOPES) == set(AttachmentTarget)

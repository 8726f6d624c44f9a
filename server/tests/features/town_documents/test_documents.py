import pytest

from tests.features.files.factories import upload_pdf, upload_photo
from tests.features.households.factories import sell_house
from tests.features.notifications.factories import list_notification_titles
from tests.features.town_documents.factories import build_document_fields, create_document


def replace_file(manager, document, **fields):
    body = {"fileId": upload_photo(manager), "datedOn": "2027-03-01", **fields}
    return manager.post(f"/documents/{document.id}/versions", body)


def create_post(client, document):
    return client.post("/posts", {"title": "A", "body": "B", "documentId": document.id})


def test_replaced_version_stays_readable(manager, owner):
    document = create_document(manager)

    response = replace_file(manager, document).json

    assert response["currentVersion"]["datedOn"] == "2027-03-01"
    assert [version["file"]["id"] for version in response["replacedVersions"]] == [document.file_id]
    assert owner.get(f"/files/{document.file_id}").status_code == 200


def test_each_listed_document_has_its_own_file(manager, owner):
    documents = [create_document(manager), create_document(manager)]

    file_ids = {
        item["id"]: item["currentVersion"]["file"]["id"] for item in owner.list_items("/documents")
    }

    assert file_ids == {document.id: document.file_id for document in documents}


def test_repeated_replacement_adds_one_version(manager):
    document = create_document(manager)
    fields = {"clientId": "same", "fileId": upload_pdf(manager)}
    replace_file(manager, document, **fields)

    assert len(replace_file(manager, document, **fields).json["replacedVersions"]) == 1


def test_corrected_date_applies_to_the_current_version_only(manager):
    document = create_document(manager)
    replace_file(manager, document)

    response = manager.patch(f"/documents/{document.id}", {"datedOn": "2027-04-01"}).json

    assert response["currentVersion"]["datedOn"] == "2027-04-01"
    assert response["replacedVersions"][0]["datedOn"] == "2027-01-05"


def test_file_of_a_house_document_cannot_be_reused_for_the_town(manager, house):
    document = create_document(manager, houseId=house.id)

    response = manager.post("/documents", build_document_fields(manager, fileId=document.file_id))

    assert response.json["code"] == "file_unavailable"


def test_deletion_closes_the_file_link(manager, owner):
    document = create_document(manager)

    manager.delete(f"/documents/{document.id}")

    assert owner.get(f"/files/{document.file_id}").status_code == 404


def test_house_document_notifies_only_its_household(manager, house, owner, neighbour):
    create_document(manager, houseId=house.id)

    assert list_notification_titles(owner) == ["New document for your house"]
    assert list_notification_titles(neighbour) == []


def test_house_document_sends_no_event_to_the_town(manager, house, town, socket_events):
    create_document(manager, houseId=house.id)

    [event] = [event for event in socket_events if event.name == "document:changed"]
    assert event.rooms == [f"household:{house.household_id}", f"town:{town.id}:manager"]


@pytest.mark.parametrize("path", ["/documents/{0.id}", "/files/{0.file_id}"])
def test_next_household_cannot_read_a_house_document(manager, house, path):
    document = create_document(manager, houseId=house.id)

    buyer = sell_house(manager, house)

    assert buyer.get(path.format(document)).status_code == 404


def test_manager_keeps_a_document_after_the_sale(manager, house):
    document = create_document(manager, houseId=house.id)

    sell_house(manager, house)

    assert manager.get(f"/documents/{document.id}").json["isForFormerHousehold"]


def test_post_carries_a_document(manager, owner):
    document = create_document(manager)

    create_post(manager, document)

    assert owner.list_items("/posts")[0]["document"] == {"id": document.id, "title": "Town rules"}


def test_new_post_cannot_carry_a_house_document(manager, house):
    document = create_document(manager, houseId=house.id)

    assert create_post(manager, document).json["code"] == "private_document"


def test_edited_post_cannot_carry_a_house_document(manager, house):
    post = create_post(manager, create_document(manager)).json
    document = create_document(manager, houseId=house.id)

    response = manager.patch(f"/posts/{post['id']}", {"documentId": document.id})

    assert response.json["code"] == "private_document"


def test_resident_cannot_attach_a_document(manager, owner):
    assert create_post(owner, create_document(manager)).status_code == 403


def test_post_outlives_its_document(manager):
    document = create_document(manager)
    create_post(manager, document)

    manager.delete(f"/documents/{document.id}")

    assert [post["document"] for post in manager.list_items("/posts")] == [None]

from types import SimpleNamespace

from tests.features.files.factories import upload_pdf


def build_document_fields(manager, **fields):
    return {
        "title": "Town rules",
        "group": "rules",
        "datedOn": "2027-01-05",
        "fileId": upload_pdf(manager),
        **fields,
    }


def create_document(manager, **fields):
    response = manager.post("/documents", build_document_fields(manager, **fields))
    assert response.status_code == 201, response.json
    return SimpleNamespace(
        id=response.json["id"], file_id=response.json["currentVersion"]["file"]["id"]
    )

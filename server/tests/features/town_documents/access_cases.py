from tests.features.files.factories import upload_pdf
from tests.features.town_documents.factories import build_document_fields, create_document
from tests.support.access import HOUSE_12, MEMBERS, MEMBERS_AND_GUARD, AccessCase

MANAGER = ("manager",)


def create_rules(community):
    document = create_document(community.manager)
    document.version_fields = {"fileId": upload_pdf(community.manager), "datedOn": "2027-02-01"}
    return document


def create_minutes(community):
    return create_document(community.manager, group="minutes")


def create_house_document(community):
    return create_document(community.manager, houseId=community.house.id)


def prepare_document(community):
    house = community.house
    house.document_fields = build_document_fields(community.manager, houseId=house.id)
    return house


READ_CASES = [
    (MEMBERS_AND_GUARD, create_rules),
    (MEMBERS, create_minutes),
    ((*HOUSE_12, "manager"), create_house_document),
]

CASES = [
    *(
        AccessCase(operation_id, allowed, create_record)
        for operation_id in ("listDocuments", "getDocument")
        for allowed, create_record in READ_CASES
    ),
    *(
        AccessCase(
            "downloadFile", allowed, create_record, lambda record: {"file_id": record.file_id}
        )
        for allowed, create_record in READ_CASES
    ),
    AccessCase(
        "createDocument",
        MANAGER,
        prepare_document,
        build_request=lambda house: {"json": house.document_fields},
        is_record_in_request=True,
    ),
    AccessCase(
        "updateDocument",
        MANAGER,
        create_rules,
        build_request=lambda _document: {"json": {"title": "Rules"}},
    ),
    AccessCase(
        "createDocumentVersion",
        MANAGER,
        create_rules,
        build_request=lambda document: {"json": document.version_fields},
    ),
    AccessCase("deleteDocument", MANAGER, create_rules),
]

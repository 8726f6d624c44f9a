from tests.features.contacts.factories import CONTACT_FIELDS, create_contact
from tests.support.access import EVERYONE, AccessCase


def create_plumber(community):
    return create_contact(community.manager)


def build_contact_request(_contact):
    return {"json": CONTACT_FIELDS}


CASES = [
    AccessCase("listContacts", EVERYONE, create_plumber),
    AccessCase("createContact", ("manager",), build_request=build_contact_request),
    AccessCase("updateContact", ("manager",), create_plumber, build_request=build_contact_request),
    AccessCase("deleteContact", ("manager",), create_plumber),
    AccessCase(
        "updateContactOrder",
        ("manager",),
        create_plumber,
        build_request=lambda contact: {"json": {"ids": [contact.id]}},
        is_record_in_request=True,
    ),
]

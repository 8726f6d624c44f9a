import pytest

from tests.features.contacts.factories import CONTACT_FIELDS, create_contact


def list_names(client):
    return [contact["name"] for contact in client.list_items("/contacts")]


def test_new_contact_goes_last(manager, owner):
    create_contact(manager, name="Vet")
    create_contact(manager, name="Ambulance")

    assert list_names(owner) == ["Vet", "Ambulance"]


def test_contacts_follow_the_managers_order(manager, guard):
    *_others, last = [create_contact(manager, name=name) for name in "ABC"]

    manager.put("/contacts/order", {"ids": [last.id]})

    assert list_names(guard) == ["C", "A", "B"]


@pytest.mark.parametrize(
    ("phone", "expected_status"), [("104", 201), ("0 800 501 000", 201), ("call me", 422)]
)
def test_phone_may_be_a_short_number(manager, phone, expected_status):
    assert (
        manager.post("/contacts", {**CONTACT_FIELDS, "phone": phone}).status_code == expected_status
    )

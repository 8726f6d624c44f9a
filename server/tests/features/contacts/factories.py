from types import SimpleNamespace

CONTACT_FIELDS = {"name": "Plumber", "phone": "+380 67 000 00 31"}


def create_contact(manager, **fields):
    response = manager.post("/contacts", {**CONTACT_FIELDS, **fields})
    assert response.status_code == 201, response.json
    return SimpleNamespace(**response.json)

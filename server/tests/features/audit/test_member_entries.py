from tests.features.audit.factories import get_last_entry, list_sentences
from tests.features.households.factories import join_house


def test_invite_is_recorded_without_its_code(manager):
    invite = manager.post("/invites", {"role": "accountant"}).json

    entry = get_last_entry(manager)

    assert entry["text"] == "An invite was issued (accountant)"
    assert invite["code"] not in str(entry)


def test_repeated_revocation_is_recorded_once(manager):
    invite = manager.post("/invites", {"role": "guard"}).json

    for _index in range(2):
        manager.post(f"/invites/{invite['id']}/revoke")

    assert list_sentences(manager)[1:] == ["An invite was revoked (guard)"]


def test_sentence_has_the_current_name_of_the_member(house, manager):
    join_house(manager, house).patch("/me", {"displayName": "Зоряна"})

    assert get_last_entry(manager)["text"] == "Зоряна joined (owner, house 12)"


def test_handover_records_both_roles(owner, resident, manager):
    owner.post(f"/members/{resident.id}/ownership")

    assert list_sentences(manager) == [
        f"{owner.user.display_name} has a new role: resident, house 12",
        f"{resident.user.display_name} has a new role: owner, house 12",
    ]


def test_removal_names_the_member_and_who_removed_them(guard, manager):
    name = guard.user.display_name

    manager.delete(f"/members/{guard.id}")

    entry = get_last_entry(manager)
    assert (entry["text"], entry["actorId"]) == (f"{name} was removed (guard)", str(manager.id))


def test_sale_clears_the_contact_and_records_it(house, manager):
    manager.patch(f"/houses/{house.id}", {"contactName": "Олена"})

    response = manager.post(f"/houses/{house.id}/transfer")

    assert response.json["contactName"] is None
    assert get_last_entry(manager)["before"] == {"contactName": "Олена"}


def test_account_deletion_erases_the_name_and_keeps_the_fact(owner, manager):
    owner.delete("/me")

    entry = get_last_entry(manager)

    assert entry["text"] == "Deleted account left (owner, house 12)"
    assert entry["actorName"] == "Deleted account"


def test_account_deletion_erases_the_contact_and_keeps_other_values(house, owner, manager):
    manager.patch(f"/houses/{house.id}", {"contactPhone": "+380670000010", "residentCount": 2})

    owner.delete("/me")

    [entry] = manager.list_items("/audit-entries", recordId=house.id)
    assert entry["after"] == {"residentCount": 2}


def test_account_deletion_keeps_the_contact_of_another_house(house, neighbour, manager):
    manager.patch(f"/houses/{house.id}", {"contactName": "Олена"})

    neighbour.delete("/me")

    [entry] = manager.list_items("/audit-entries", recordId=house.id)
    assert entry["after"] == {"contactName": "Олена"}

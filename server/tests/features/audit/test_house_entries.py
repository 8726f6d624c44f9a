from tests.features.audit.factories import get_last_entry, list_sentences
from tests.support.community import Community


def test_change_records_who_and_both_values(house, accountant, manager):
    accountant.patch(f"/houses/{house.id}", {"number": "12", "residentCount": 4})

    entry = get_last_entry(manager)

    assert (entry["actorId"], entry["actorName"]) == (
        str(accountant.id),
        accountant.user.display_name,
    )
    assert (entry["before"], entry["after"]) == ({"residentCount": None}, {"residentCount": 4})


def test_change_reads_as_a_sentence(house, manager):
    manager.patch(f"/houses/{house.id}", {"street": "Липова", "plotArea": "850.5"})

    assert list_sentences(manager) == [
        "House 12, Липова was changed — street: — → Липова; plot area, m²: — → 850.5"
    ]


def test_sentence_is_in_the_language_of_the_reader(manager):
    manager.post("/houses", {"number": "7"})

    manager.patch("/me", {"language": "uk"})

    assert list_sentences(manager) == ["Будинок 7 додано"]


def test_contact_is_in_the_values_but_not_in_the_sentence(house, manager):
    manager.patch(f"/houses/{house.id}", {"contactName": "Олена"})

    entry = get_last_entry(manager)

    assert entry["text"] == "House 12 was changed — contact name"
    assert entry["after"] == {"contactName": "Олена"}


def test_saving_the_same_values_records_nothing(house, manager):
    manager.patch(f"/houses/{house.id}", {"number": "12"})

    assert list_sentences(manager) == []


def test_refused_change_records_nothing(neighbour, house, manager):
    manager.patch(f"/houses/{house.id}", {"number": "14"})

    assert list_sentences(manager) == []


def test_entries_outlive_a_deleted_house(manager):
    house_id = manager.post("/houses", {"number": "7"}).json["id"]
    for action in ("archive", "archive", "restore", "restore"):
        manager.post(f"/houses/{house_id}/{action}")

    manager.delete(f"/houses/{house_id}")

    assert list_sentences(manager, houseId=house_id) == [
        f"House 7 was {verb}" for verb in ("added", "archived", "restored", "deleted")
    ]


def test_house_filter_omits_other_houses(house, manager):
    manager.post("/houses", {"number": "7"})

    assert list_sentences(manager, houseId=house.id) == []


def test_manager_of_another_town_reads_nothing(house, manager):
    manager.patch(f"/houses/{house.id}", {"number": "7"})

    assert list_sentences(Community().manager, houseId=house.id) == []

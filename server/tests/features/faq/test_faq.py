from functools import partial

import pytest

from tests.features.faq.factories import FAQ_FIELDS, FaqItemFactory
from tests.support.client import run_concurrently


def list_ids(client):
    return [item["id"] for item in client.list_items("/faq", limit=200)]


def test_list_carries_every_translation(manager, owner):
    manager.post("/faq", FAQ_FIELDS)

    [item] = owner.list_items("/faq")

    assert {"question": item["question"], "answer": item["answer"]} == FAQ_FIELDS


def test_patch_keeps_the_texts_that_are_not_sent(manager):
    item = manager.post("/faq", FAQ_FIELDS).json

    response = manager.patch(f"/faq/{item['id']}", {"answer": {"uk": "У середу."}})

    assert response.json == item | {"answer": item["answer"] | {"uk": "У середу."}}


def test_blank_translation_is_removed(manager, town):
    item = FaqItemFactory(town=town)
    fields = {"question": {"uk": "Де?", "en": " "}, "answer": {"uk": "Тут.", "en": ""}}

    assert manager.put(f"/faq/{item.id}", fields).json["question"] == {"uk": "Де?", "en": None}


@pytest.mark.parametrize(
    ("question", "answer", "expected_field"),
    [
        ({}, {}, "question.uk"),
        ({"uk": "Де?", "en": "Where?"}, {"uk": "Тут."}, "answer.en"),
        ({"en": "Where?"}, {"uk": "Тут.", "en": "Here."}, "question.uk"),
    ],
)
def test_incomplete_translation_names_its_field(manager, question, answer, expected_field):
    response = manager.post("/faq", {"question": question, "answer": answer})

    assert list(response.json["fields"]) == [expected_field]


def test_new_item_is_listed_last(manager, town):
    FaqItemFactory.create_batch(2, town=town)

    item_id = manager.post("/faq", FAQ_FIELDS).json["id"]

    assert list_ids(manager)[-1] == item_id


def test_retried_create_returns_the_first_item(manager):
    for _attempt in range(2):
        manager.post("/faq", {**FAQ_FIELDS, "clientId": "form-1"})

    assert len(list_ids(manager)) == 1


def test_reordering_puts_omitted_items_last(manager, town):
    first, second, third = (str(item.id) for item in FaqItemFactory.create_batch(3, town=town))

    manager.put("/faq/order", {"ids": [third, first]})

    assert list_ids(manager) == [third, first, second]


def test_deleted_item_is_not_listed(manager, town):
    manager.delete(f"/faq/{FaqItemFactory(town=town).id}")

    assert list_ids(manager) == []


def test_concurrent_creates_stop_at_200_items(manager, town):
    FaqItemFactory.create_batch(199, town=town)

    responses = run_concurrently([partial(manager.post, "/faq", FAQ_FIELDS)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(("field", "limit"), [("question", 300), ("answer", 10_000)])
@pytest.mark.parametrize(("excess_length", "expected_status"), [(0, 201), (1, 422)])
def test_text_length_limit(manager, field, limit, excess_length, expected_status):
    translations = {**FAQ_FIELDS[field], "uk": "я" * (limit + excess_length)}

    assert manager.post("/faq", {**FAQ_FIELDS, field: translations}).status_code == expected_status

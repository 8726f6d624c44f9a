from sadyba.core.db.idempotency import REPLAY_HEADER

POST = {"clientId": "form-1", "title": "Apples", "body": "Two crates."}


def test_first_create_is_not_marked_as_a_replay(owner):
    response = owner.post("/posts", POST)

    assert response.status_code == 201
    assert REPLAY_HEADER not in response.headers


def test_repeat_with_other_values_returns_the_first_record_marked_as_a_replay(owner):
    first_post = owner.post("/posts", POST).json

    response = owner.post("/posts", {**POST, "title": "Pears"})

    assert response.json == first_post
    assert response.headers[REPLAY_HEADER] == "true"


def test_repeat_after_a_refusal_is_not_marked_as_a_replay(owner):
    owner.post("/posts", {**POST, "fileIds": [str(owner.id)]})

    response = owner.post("/posts", POST)

    assert response.status_code == 201
    assert REPLAY_HEADER not in response.headers

import json

import httpx
import pytest

MEBIBYTE = 2**20


def post_body(client, body, content_type="application/json"):
    return client.post("/posts", data=body, content_type=content_type)


@pytest.mark.parametrize(
    "body",
    ["{", "{'title': 1}", b'{"title": "\xff"}', "[" * 100_000],
    ids=["truncated", "single_quotes", "invalid_utf8", "deep_nesting"],
)
def test_malformed_json_returns_400(owner, body):
    response = post_body(owner, body)

    assert (response.status_code, response.json["code"]) == (400, "malformed_json")


def test_body_of_another_content_type_returns_400(owner):
    assert post_body(owner, '{"title": "A", "body": "B"}', "text/plain").status_code == 400


@pytest.mark.parametrize("body", ["", "[]", "1", '"text"', "null"])
def test_body_that_is_not_an_object_returns_422(owner, body):
    assert post_body(owner, body).status_code == 422


@pytest.mark.parametrize(("size", "expected_status"), [(MEBIBYTE, 201), (MEBIBYTE + 1, 413)])
def test_json_size_limit(owner, size, expected_status):
    body = json.dumps({"title": "A", "body": "B"}).ljust(size)

    assert post_body(owner, body).status_code == expected_status


@pytest.mark.parametrize(("size", "expected_status"), [(MEBIBYTE, 201), (MEBIBYTE + 1, 413)])
def test_chunked_json_size_limit(owner, live_server_url, size, expected_status):
    body = json.dumps({"title": "A", "body": "B"}).ljust(size).encode()
    headers = {"Authorization": f"Bearer {owner.token}", "Content-Type": "application/json"}

    response = httpx.post(f"{live_server_url}/posts", content=iter([body]), headers=headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize("field", ["title", "clientId"])
@pytest.mark.parametrize("text", ["a\x00b", "a\ud83db"], ids=["nul", "lone_surrogate"])
def test_text_that_postgresql_cannot_store_returns_422(owner, field, text):
    response = post_body(owner, json.dumps({"title": "A", "body": "B", field: text}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_text_is_stored_as_typed(owner):
    text = "<b>Мар’яна</b> 100% %(name)s {0} 👨‍👩‍👧\nдругий рядок"

    assert owner.post("/posts", {"title": "A", "body": text}).json["body"] == text


def test_validation_error_names_each_field_and_its_limit(owner):
    assert owner.post("/posts", {"title": "я" * 121}).json == {
        "code": "invalid_input",
        "message": "The limit is 120 characters.",
        "fields": {"title": "The limit is 120 characters.", "body": "Fill in this field."},
    }


def test_json_size_error_names_the_limit(owner):
    assert "1 MB" in post_body(owner, " " * 2 * MEBIBYTE).json["message"]

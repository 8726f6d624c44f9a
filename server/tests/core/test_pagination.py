import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from sadyba.core.time.clock import get_now
from tests.features.posts.factories import PostFactory

POST_ID = str(uuid4())


def encode_cursor(*values):
    return urlsafe_b64encode(json.dumps(values).encode()).decode()


def test_default_page_holds_20_items(owner):
    PostFactory.create_batch(21, author=owner.user)

    assert len(owner.list_items("/posts")) == 20


def test_full_last_page_has_no_cursor(owner):
    PostFactory.create_batch(2, author=owner.user)

    assert owner.get("/posts?limit=2").json["nextCursor"] is None


def test_pages_cover_records_with_one_timestamp_exactly_once(owner):
    posts = PostFactory.create_batch(4, author=owner.user, created_at=get_now())

    first_page = owner.get("/posts?limit=2").json
    items = first_page["items"] + owner.list_items("/posts", cursor=first_page["nextCursor"])

    assert sorted(item["id"] for item in items) == sorted(str(post.id) for post in posts)


@pytest.mark.parametrize(
    ("limit", "expected_status"), [(0, 422), (1, 200), (200, 200), (201, 422), ("ten", 422)]
)
def test_page_size_limit(owner, limit, expected_status):
    assert owner.get(f"/posts?limit={limit}").status_code == expected_status


@pytest.mark.parametrize(
    "cursor",
    [
        "text",
        "курсор",
        "\x00",
        "A" * 2001,
        encode_cursor(),
        encode_cursor(0, None, POST_ID),
        encode_cursor(0, "2027-01-01T00:00:00", POST_ID),
        encode_cursor(2**31, "2027-01-01T00:00:00Z", POST_ID),
    ],
    ids=["text", "cyrillic", "nul", "long", "empty", "null", "naive_instant", "integer_overflow"],
)
def test_invalid_cursor_returns_422(owner, cursor):
    response = owner.get("/posts", query_string={"cursor": cursor})

    assert (response.status_code, list(response.json["fields"])) == (422, ["cursor"])


@pytest.mark.parametrize("instant", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_cursor_with_an_extreme_instant_returns_a_page(owner, instant):
    assert owner.list_items("/posts", cursor=encode_cursor(0, instant, POST_ID)) == []

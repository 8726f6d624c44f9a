import pytest


@pytest.fixture
def limited_owner(owner, settings):
    """The owner, after making the three requests that a lowered limit allows."""
    settings.user_requests_per_minute = 3
    for path in ("/me", "/town", "/posts"):
        owner.get(path)
    return owner


def test_user_gets_1200_requests_a_minute(owner):
    statuses = [owner.get("/me").status_code for _index in range(1201)]

    assert statuses == [200] * 1200 + [429]


def test_limit_is_shared_by_all_routes(limited_owner):
    assert limited_owner.get("/notifications").status_code == 429


def test_limit_is_per_user(limited_owner, resident):
    assert resident.get("/me").status_code == 200


def test_error_names_the_limit(limited_owner):
    assert "the limit is 3" in limited_owner.get("/me").json["message"]

import pytest


@pytest.fixture(autouse=True)
def lower_rate_limit(settings):
    settings.user_requests_per_minute = 3


def exhaust_limit(client):
    return [client.get(path).status_code for path in ("/me", "/town", "/posts")]


def test_default_limit_is_1200_a_minute(base_settings):
    assert base_settings.user_requests_per_minute == 1200


def test_limit_is_shared_by_all_routes(owner):
    assert exhaust_limit(owner) == [200, 200, 200]
    assert owner.get("/notifications").status_code == 429


def test_limit_is_per_user(owner, resident):
    exhaust_limit(owner)

    assert resident.get("/me").status_code == 200


def test_error_names_the_limit(owner):
    exhaust_limit(owner)

    assert "the limit is 3" in owner.get("/me").json["message"]

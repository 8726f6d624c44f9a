import pytest
from sqlalchemy.exc import OperationalError

from sadyba.core.db.database import db


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [("GET", "/unknown", 404), ("GET", "/posts/1", 404), ("PUT", "/posts", 405)],
)
def test_routing_error_has_the_error_shape(owner, method, path, expected_status):
    response = owner.send_request(method, path)

    assert (response.status_code, set(response.json)) == (expected_status, {"code", "message"})


@pytest.mark.parametrize(
    ("header", "expected_message"),
    [("en-GB", "Please sign in again."), ("uk", "Увійдіть ще раз."), ("pl", "Увійдіть ще раз.")],
)
def test_anonymous_error_follows_accept_language(anonymous, header, expected_message):
    response = anonymous.get("/me", headers={"Accept-Language": header})

    assert response.json["message"] == expected_message


def test_members_error_follows_their_profile_language(resident):
    resident.patch("/me", {"language": "uk"})

    assert resident.get("/invites").json["message"] == "У вас немає прав на цю дію."


def test_unexpected_error_is_neither_returned_nor_logged_verbatim(owner, monkeypatch, caplog):
    def raise_error(actor):
        raise ValueError(actor.email)

    monkeypatch.setattr("sadyba.features.towns.queries.get_town", raise_error)

    response = owner.get("/town")

    assert (response.status_code, "ValueError" in caplog.text) == (500, True)
    assert owner.user.email not in response.text + caplog.text


def test_health_returns_200(anonymous):
    assert anonymous.get("/health").json == {"status": "ok"}


def test_health_returns_503_without_the_database(anonymous, monkeypatch):
    def raise_error(_statement):
        raise OperationalError(None, None, ConnectionRefusedError())

    with monkeypatch.context() as patch:
        patch.setattr(db.session, "execute", raise_error)

        assert anonymous.get("/health").status_code == 503

import pytest

from sadyba.core.http.app_version import UPDATE_HEADER, VERSION_HEADER


@pytest.mark.parametrize(
    ("app_version", "expected_header"),
    [("0.9.5", "true"), ("0.10.0", None), ("1.0.0", None), ("", None), ("latest", None)],
)
def test_only_an_older_app_is_told_to_update(owner, settings, app_version, expected_header):
    settings.minimum_app_version = "0.10.0"

    response = owner.get("/me", headers={VERSION_HEADER: app_version})

    assert response.headers.get(UPDATE_HEADER) == expected_header


def test_no_app_is_told_to_update_by_default(owner):
    assert UPDATE_HEADER not in owner.get("/me", headers={VERSION_HEADER: "0.0.1"}).headers


def test_outdated_app_can_raise_a_panic(owner, settings):
    settings.minimum_app_version = "0.10.0"

    assert owner.post("/security/panic", {}, headers={VERSION_HEADER: "0.3.0"}).status_code == 201

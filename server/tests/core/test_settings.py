import pytest

from sadyba.config import Settings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///sadyba",
    "REDIS_URL": "redis://redis.sadyba.test",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://api.sadyba.test/",
    "UPLOAD_DIRECTORY": "uploads",
    "MAIL_SERVER": "mail.sadyba.test",
    "MAIL_DEFAULT_SENDER": "sadyba@sadyba.test",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_empty_variable_counts_as_missing(monkeypatch):
    monkeypatch.setenv("MAIL_SERVER", "")

    with pytest.raises(SystemExit, match="MAIL_SERVER"):
        load_settings()


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "k" * 31)

    with pytest.raises(SystemExit, match="SECRET_KEY") as error:
        load_settings()

    assert "kkk" not in str(error.value)


def test_mail_uses_tls_by_default():
    assert load_settings().mail_use_tls


def test_public_url_loses_its_trailing_slash():
    assert load_settings().public_url == "https://api.sadyba.test"

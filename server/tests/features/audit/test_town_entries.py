import pytest

from tests.features.audit.factories import get_last_entry, list_sentences

SECRET_URL = "https://desk:password@security.sadyba.test/token?key=token"


@pytest.fixture
def configure_town(app, town):
    runner = app.test_cli_runner()
    return lambda *options: runner.invoke(args=["towns", "configure", str(town.id), *options])


def test_renaming_the_town_is_recorded(manager):
    manager.patch("/town", {"name": "Бір"})

    assert list_sentences(manager) == [
        "The town's settings were changed — town name: Сосновий Бір → Бір"
    ]


def test_change_by_the_operator_has_no_actor(configure_town, manager):
    configure_town("--timezone", "Europe/Warsaw")

    entry = get_last_entry(manager)

    assert (entry["actorId"], entry["after"]) == (None, {"timezone": "Europe/Warsaw"})


def test_url_is_recorded_without_its_secrets(configure_town, manager):
    configure_town("--security-company-url", SECRET_URL)

    entry = get_last_entry(manager)

    assert entry["after"] == {"securityCompanyUrl": "security.sadyba.test/…"}
    assert entry["text"].endswith("security company: — → security.sadyba.test/…")


def test_new_token_on_the_same_host_is_recorded(configure_town, manager):
    for url in (SECRET_URL, f"{SECRET_URL}2"):
        configure_town("--security-company-url", url)

    assert len(list_sentences(manager)) == 2

import re

import pytest

from sadyba.features.public_pages.notices import load_texts
from tests.features.accounts.factories import create_invite

PAGE_PATHS = ["/privacy", "/delete-account", "/join/K7MQ2XHD"]
FINGERPRINTS = [":".join(["AB"] * 32), ":".join(["0C"] * 32)]


def describe_structure(value):
    if isinstance(value, dict):
        return [(key, describe_structure(child)) for key, child in value.items()]
    return len(value) if isinstance(value, list) else re.findall(r"{\w+}", value)


def test_languages_have_the_same_paragraphs_and_placeholders():
    assert describe_structure(load_texts("uk")) == describe_structure(load_texts("en"))


@pytest.mark.parametrize("path", PAGE_PATHS)
@pytest.mark.parametrize(
    ("query", "accepted_language", "expected_language"),
    [("", "en-GB", "en"), ("", "pl", "uk"), ("?lang=uk", "en", "uk"), ("?lang=xx", "en", "en")],
)
def test_page_language(anonymous, path, query, accepted_language, expected_language):
    response = anonymous.get(path + query, headers={"Accept-Language": accepted_language})

    assert f'<html lang="{expected_language}">' in response.text


@pytest.mark.parametrize("path", ["/privacy", "/delete-account"])
def test_operator_is_named_as_text(anonymous, settings, path):
    settings.operator_name = "<b>Bir & Co</b>"
    settings.operator_contact = "office@sadyba.test"

    html = anonymous.get(path).text

    assert "operated by &lt;b&gt;Bir &amp; Co&lt;/b&gt;." in html
    assert "Contact: office@sadyba.test" in html


def test_notice_without_operator_settings_refers_to_the_office(anonymous):
    contact_section = anonymous.get("/privacy-notice").json["sections"][-1]

    assert contact_section["paragraphs"][1:] == [load_texts("en")["operator"]["default_contact"]]


def test_page_has_every_paragraph_of_the_notice(anonymous):
    sections = anonymous.get("/privacy-notice").json["sections"]
    paragraphs = [paragraph for section in sections for paragraph in section["paragraphs"]]

    html = anonymous.get("/privacy").text

    assert [paragraph for paragraph in paragraphs if paragraph not in html] == []


def test_join_page_is_the_same_for_any_code(anonymous, house):
    codes = [create_invite(house).code, "AAAAAAAA", "%3Cscript%3E"]

    responses = [anonymous.get(f"/join/{code}") for code in codes]

    assert {response.status_code for response in responses} == {200}
    assert len({(response.text, str(response.headers)) for response in responses}) == 1


def test_join_page_sends_no_referrer(anonymous):
    assert anonymous.get("/join/K7MQ2XHD").headers["Referrer-Policy"] == "no-referrer"


def test_join_page_links_only_the_configured_stores(anonymous, settings):
    settings.app_store_url = "https://store.sadyba.test/app"

    html = anonymous.get("/join/K7MQ2XHD").text

    assert re.findall(r'href="(http[^"]+)"', html) == [settings.app_store_url]


def test_every_referenced_asset_is_served(anonymous):
    names = re.findall(r'"/assets/([^"]+)"', anonymous.get("/join/K7MQ2XHD").text)
    names += re.findall(r"url\('(.+?)'\)", anonymous.get("/assets/pages.css").text)

    assert {anonymous.get(f"/assets/{name}").status_code for name in names} == {200}


def test_unknown_asset_returns_404(anonymous):
    assert anonymous.get("/assets/routes.py").status_code == 404


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_association_without_its_setting_returns_404(anonymous, name):
    assert anonymous.get(f"/.well-known/{name}").status_code == 404


def test_apple_association_covers_only_invite_links(anonymous, settings):
    settings.apple_team_id = "ABCDE12345"

    association = anonymous.get("/.well-known/apple-app-site-association").json

    assert association["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.ua.sadyba.app"], "components": [{"/": "/join/*"}]}
    ]


def test_android_association_lists_every_certificate(anonymous, settings):
    settings.android_cert_fingerprints = ",".join(FINGERPRINTS)

    [statement] = anonymous.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "ua.sadyba.app",
        "sha256_cert_fingerprints": FINGERPRINTS,
    }

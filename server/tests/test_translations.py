import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po

from sadyba.core.text.i18n import PACKAGE_DIRECTORY, read_catalog

CATALOG = read_catalog("uk")
SOURCE_TEXTS = {text for _path, _line, text, *_details in extract_from_dir(PACKAGE_DIRECTORY)}


def test_every_message_has_a_ukrainian_translation():
    translated_texts = {message.id for message in CATALOG if message.id and message.string}

    assert SOURCE_TEXTS - translated_texts == set()


def test_every_translation_is_used():
    assert {message.id for message in CATALOG if message.id} - SOURCE_TEXTS == set()


def test_translations_keep_their_placeholders():
    assert [(message.id, errors) for message, errors in CATALOG.check()] == []


@pytest.mark.parametrize(
    "path", sorted(PACKAGE_DIRECTORY.rglob("uk.po")), ids=lambda path: path.parent.name
)
def test_catalogs_agree_on_shared_messages(path):
    with path.open("rb") as file:
        messages = [message for message in read_po(file, locale="uk") if message.id]

    assert [
        message.id for message in messages if message.string != CATALOG[message.id].string
    ] == []

"""User-facing text. The source text is English; each package keeps a `uk.po` beside its code."""

from collections.abc import Callable
from enum import StrEnum
from functools import cache
from io import BytesIO
from pathlib import Path

from babel.messages import Catalog
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import Translations
from flask import Flask, g, has_request_context, request
from flask_babel import Babel, Domain, force_locale, get_locale

PACKAGE_DIRECTORY = Path(__file__).parents[2]


class Language(StrEnum):
    UK = "uk"
    EN = "en"


def read_catalog(language: str) -> Catalog:
    """Merge every `<language>.po` file of the package."""
    catalog = Catalog(locale=language, fuzzy=False)
    for path in sorted(PACKAGE_DIRECTORY.rglob(f"{language}.po")):
        with path.open("rb") as file:
            for message in read_po(file, locale=language, abort_invalid=True):
                if message.id:
                    catalog[message.id] = message
    return catalog


@cache
def load_translations(language: str) -> Translations:
    compiled_catalog = BytesIO()
    write_mo(compiled_catalog, read_catalog(language))
    compiled_catalog.seek(0)
    return Translations(compiled_catalog)


class SourceDomain(Domain):
    """Compiles the `.po` files in memory, so a deployment has no translation build step."""

    def get_translations(self) -> Translations:
        return load_translations(get_locale().language)


class SourceBabel(Babel):
    @property
    def domain_instance(self) -> Domain:
        return SourceDomain()


def select_language() -> str:
    """Return the signed-in user's language, else the best match for `Accept-Language`."""
    if "language" in g:
        return str(g.language)
    if has_request_context():
        return request.accept_languages.best_match(list(Language), default=Language.UK)
    return Language.UK


def render_in_all_languages(render_text: Callable[[], str]) -> dict[str, str]:
    translations = {}
    for language in Language:
        with force_locale(language):
            translations[language.value] = render_text()
    return translations


def init_i18n(app: Flask) -> None:
    SourceBabel(app, locale_selector=select_language)

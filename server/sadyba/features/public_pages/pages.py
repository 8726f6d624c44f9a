"""Renders the HTML pages and serves their assets."""

from pathlib import Path

from flask import Response, g, request, send_file
from jinja2 import Environment, PackageLoader, StrictUndefined

from sadyba.config import get_settings
from sadyba.core.errors import NotFoundError
from sadyba.core.text.i18n import PACKAGE_DIRECTORY, Language, select_language
from sadyba.features.public_pages.notices import load_texts

ASSET_MAX_AGE_SECONDS = 3600
ASSET_PATHS = {
    path.name: path
    for directory in (Path(__file__).parent / "assets", PACKAGE_DIRECTORY / "documents/fonts")
    for path in directory.iterdir()
}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; "
        "img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    # The address of the join page holds an invite code.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
}

templates = Environment(
    loader=PackageLoader("sadyba.features.public_pages"), autoescape=True, undefined=StrictUndefined
)


def apply_language_parameter() -> None:
    """Let `?lang=` override `Accept-Language`. An unknown value is ignored."""
    if language := request.args.get("lang", type=Language):
        g.language = language


def render_page(template_name: str, **context: object) -> Response:
    language = select_language()
    html = templates.get_template(template_name).render(
        language=language,
        texts=load_texts(language),
        other_languages={
            other: load_texts(other)["language_name"] for other in Language if other != language
        },
        settings=get_settings(),
        **context,
    )
    return Response(html, headers=PAGE_HEADERS)


def send_asset(name: str) -> Response:
    if name not in ASSET_PATHS:
        raise NotFoundError
    return send_file(ASSET_PATHS[name], max_age=ASSET_MAX_AGE_SECONDS)

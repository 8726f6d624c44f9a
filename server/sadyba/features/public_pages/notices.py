"""Builds the notices from `texts/<language>.toml`, where long prose is easier to review."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from sadyba.config import get_settings
from sadyba.core.text.i18n import select_language
from sadyba.features.public_pages.schemas import NoticeResponse, NoticeSection

TEXT_DIRECTORY = Path(__file__).parent / "texts"


@cache
def load_texts(language: str) -> dict[str, Any]:
    return tomllib.loads((TEXT_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def describe_operator() -> list[str]:
    settings = get_settings()
    texts = load_texts(select_language())["operator"]
    paragraphs = []
    if settings.operator_name:
        paragraphs.append(texts["name"].format(name=settings.operator_name))
    if settings.operator_contact:
        paragraphs.append(texts["contact"].format(contact=settings.operator_contact))
    else:
        paragraphs.append(texts["default_contact"])
    return paragraphs


def build_notice(notice_name: str) -> NoticeResponse:
    """Return the table `notice_name`, with the operator's details in its `contact` section."""
    texts = load_texts(select_language())[notice_name]
    sections = [NoticeSection(name=name, **fields) for name, fields in texts["sections"].items()]
    for section in sections:
        if section.name == "contact":
            section.paragraphs = [*section.paragraphs, *describe_operator()]
    return NoticeResponse(
        title=texts["title"], introduction=texts["introduction"], sections=sections
    )


def build_privacy_notice() -> NoticeResponse:
    return build_notice("privacy")


def build_deletion_notice() -> NoticeResponse:
    notice = build_notice("account_deletion")
    notice.sections += [
        section for section in build_privacy_notice().sections if section.name == "deletion"
    ]
    return notice

"""Compares and orders house numbers as people write them."""

import re

from sadyba.core.text.normalization import LATIN_TO_CYRILLIC, normalize_search_text

NUMBER_PREFIX = re.compile(r"^(?:(?:будинок|буд|house|no|#)[.\s]*)+(?=\d)")
STREET_WORD = re.compile(r"\b(?:вулиця|вул|улица|ул|street|st)\b|[.,\"«»“”]")
SEPARATOR = re.compile(r"[\s.,\-‐-―−]+")
# Sorts after every letter, which puts 12/1 after 12А.
SORT_SEPARATOR = "\u2044"
UKRAINIAN_ALPHABET = "АБВГҐДЕЄЖЗИІЇЙКЛМНОПРСТУФХЦЧШЩЬЮЯ"
# The code points of Ґ, Є, І and Ї are out of alphabetical order.
TO_ALPHABETICAL_ORDER = str.maketrans(UKRAINIAN_ALPHABET, "".join(sorted(UKRAINIAN_ALPHABET)))


def normalize_house_number(number: str) -> str:
    """Map `12А`, `12-а`, `№ 12 A` and `012а` to one value, distinct from `12/1` and `121`."""
    text = NUMBER_PREFIX.sub("", normalize_search_text(number))
    text = re.sub(r"[\"'«»“”]", "", text).upper().translate(LATIN_TO_CYRILLIC).replace("\\", "/")
    text = SEPARATOR.sub("-", text)
    text = re.sub(r"(?<!\d)-|-(?!\d)", "", text)
    return re.sub(r"(?<!\d)0+(?=\d)", "", text)


def build_sort_key(normalized_number: str) -> str:
    """Return a key whose code point order is 2, 12, 12А, 12/1, 100."""
    padded_number = re.sub(r"\d+", lambda match: match[0].zfill(8), normalized_number)
    return re.sub(r"[/-]", SORT_SEPARATOR, padded_number).translate(TO_ALPHABETICAL_ORDER)


def normalize_street(street: str) -> str:
    """Map `вул. Липова`, `Липова вулиця` and `липова` to one value. A lane stays distinct."""
    return " ".join(STREET_WORD.sub(" ", normalize_search_text(street)).split())

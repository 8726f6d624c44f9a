"""Compares and orders house numbers, streets and account numbers as people write them."""

import re

from sadyba.core.text.normalization import LATIN_TO_CYRILLIC, normalize_code, normalize_search_text

NUMBER_PREFIX = re.compile(r"^(?:(?:будинок|буд|house|no|#)[.\s]*)+(?=\d)")
# The label before the number in `вул. Липова, буд. № 12`, but not the letter in `12 б 1`.
NUMBER_LABEL = re.compile(r"\b(?:(?:будин(?:ок|ку)|буд|дом|house|no)[.\s]*|[бд]\.\s*)+(?=\d)")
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


def normalize_street(street: str) -> str:
    """Map `вул. Липова`, `Липова вулиця` and `липова` to one value. A lane stays distinct."""
    text = re.sub(r"\b(?:провулок|переулок|пер)\b", "пров", normalize_search_text(street))
    return " ".join(STREET_WORD.sub(" ", text).split())


def list_address_words(address: str) -> list[str]:
    """Split `вул. Липова, буд. 12` into `липова` and `12`."""
    return normalize_street(NUMBER_LABEL.sub(" ", normalize_search_text(address))).split()


def normalize_address(address: str) -> str:
    """Map `вул. Липова, буд. 12-а` and `Липова 12А` to one value. The word order counts."""
    return normalize_house_number(" ".join(list_address_words(address)))


def build_address_keys(number: str, street: str | None) -> set[str]:
    """Return what `normalize_address` gives for the house, with the street first and last."""
    if not street:
        return {normalize_address(number)}
    return {normalize_address(f"{street} {number}"), normalize_address(f"{number} {street}")}


def normalize_account_number(number: str) -> str:
    """Drop leading zeros too, as a spreadsheet does."""
    return normalize_code(number).lstrip("0")


def encode_natural_order(text: str) -> str:
    padded_text = re.sub(r"\d+", lambda match: match[0].zfill(8), text)
    return re.sub(r"[/-]", SORT_SEPARATOR, padded_text).translate(TO_ALPHABETICAL_ORDER)


def build_sort_key(normalized_number: str, normalized_street: str = "") -> str:
    """Return a key that orders by street, then 2, 12, 12А, 12/1, 100. No street sorts first."""
    number_key = encode_natural_order(normalized_number)
    if not normalized_street:
        return number_key
    return f"{SORT_SEPARATOR}{encode_natural_order(normalized_street.upper())}\t{number_key}"

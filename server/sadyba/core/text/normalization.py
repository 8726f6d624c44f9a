"""Normalizes text as people type it, independently of the database's locale."""

import re
import unicodedata

CYRILLIC_HOMOGLYPHS = "АВЕІКМНОРСТХУ"
LATIN_HOMOGLYPHS = "ABEIKMHOPCTXY"
CYRILLIC_TO_LATIN = str.maketrans(CYRILLIC_HOMOGLYPHS, LATIN_HOMOGLYPHS)
LATIN_TO_CYRILLIC = str.maketrans(LATIN_HOMOGLYPHS, CYRILLIC_HOMOGLYPHS)
LOWERCASE_LATIN_TO_CYRILLIC = str.maketrans("aceiopxy", "асеіорху")
APOSTROPHES = str.maketrans("’ʼ‘`´", "'''''")
# Soft hyphens, zero-width characters, direction marks and byte-order marks, which arrive with
# pasted text. U+200D stays between two symbols, where it joins them into one emoji.
INVISIBLE_CHARACTER = re.compile(
    r"[\u00ad\u061c\u180e\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufff9-\ufffb]"
    r"|(?<![^\w\x00-\u200f])\u200d|\u200d(?![^\w\x00-\u200f])"
)


def normalize_input_text(text: str) -> str:
    """Drop invisible format characters and compose letters, so that equal-looking text is equal."""
    if text.isascii():
        return text
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTER.sub("", text))


def normalize_search_text(text: str) -> str:
    """Fold letter case, apostrophe style and whitespace."""
    visible_text = normalize_input_text(text).translate(APOSTROPHES)
    return " ".join(unicodedata.normalize("NFKC", visible_text).casefold().split())


def normalize_code(code: str) -> str:
    """Keep the letters and digits of a typed or pasted `code`, in Latin capitals."""
    characters = unicodedata.normalize("NFKC", code).upper().translate(CYRILLIC_TO_LATIN)
    return "".join(filter(str.isalnum, characters))


def normalize_plate(plate: str) -> str:
    """Like `normalize_code`, and the letter O equals the digit 0."""
    return normalize_code(plate).replace("O", "0")


def truncate_text(text: str, max_length: int) -> str:
    """Return `text` on one line, ending in an ellipsis if it exceeds `max_length`."""
    line = " ".join(text.split())
    return line if len(line) <= max_length else line[: max_length - 1].rstrip() + "…"

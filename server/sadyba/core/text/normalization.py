"""Normalizes text as people type it, independently of the database's locale."""

import unicodedata

CYRILLIC_HOMOGLYPHS = "АВЕІКМНОРСТХУ"
LATIN_HOMOGLYPHS = "ABEIKMHOPCTXY"
CYRILLIC_TO_LATIN = str.maketrans(CYRILLIC_HOMOGLYPHS, LATIN_HOMOGLYPHS)
LATIN_TO_CYRILLIC = str.maketrans(LATIN_HOMOGLYPHS, CYRILLIC_HOMOGLYPHS)
APOSTROPHES = str.maketrans("’ʼ‘`´", "'''''")


def normalize_search_text(text: str) -> str:
    """Fold letter case, apostrophe style and whitespace."""
    folded_text = unicodedata.normalize("NFKC", text.translate(APOSTROPHES)).casefold()
    return " ".join(folded_text.split())


def normalize_code(code: str) -> str:
    """Keep the letters and digits of a typed or pasted `code`, in Latin capitals."""
    characters = unicodedata.normalize("NFKC", code).upper().translate(CYRILLIC_TO_LATIN)
    return "".join(filter(str.isalnum, characters))


def truncate_text(text: str, max_length: int) -> str:
    """Return `text` on one line, ending in an ellipsis if it exceeds `max_length`."""
    line = " ".join(text.split())
    return line if len(line) <= max_length else line[: max_length - 1].rstrip() + "…"

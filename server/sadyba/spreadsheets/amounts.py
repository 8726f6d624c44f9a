"""Parses sums of money as accountants write them."""

import re
from decimal import ROUND_HALF_UP, Decimal
from math import isfinite

from sadyba.spreadsheets.cells import Cell

MAX_AMOUNT_TEXT_LENGTH = 40
CURRENCY = r"(?:грн|гривень|гривні|гривня|uah|₴)\.?"
CURRENCY_AFFIX = re.compile(rf"^(-?)\s*{CURRENCY}|{CURRENCY}(?=\)?$)", re.IGNORECASE)
PUNCTUATION = str.maketrans("‐‑‒–—―−’ʼ", "-------''")
# A minus on either side, or an accountant's parentheses.
NEGATIVE = re.compile(r"-(.+)|(.+)-|\((.+)\)")
# 1,234 and 1.234 are a thousand or one, depending on who wrote them.
AMBIGUOUS_NUMBER = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
NUMBER = re.compile(
    r"(?P<integer>[0-9]*|[1-9][0-9]{0,2}(?P<group>[ '.,])[0-9]{3}(?:(?P=group)[0-9]{3})*)"
    r"(?:(?!(?P=group))[.,](?P<fraction>[0-9]+))?"
)
SCIENTIFIC_NUMBER = re.compile(r"[0-9][.,](?P<fraction>[0-9]+)[eE]\+?(?P<exponent>[0-9]{1,2})")
# Below this, a difference is the error of binary floating point, not a fraction of a kopeck.
FLOAT_TOLERANCE = Decimal("1e-6")


class InvalidAmountError(ValueError):
    pass


class AmbiguousAmountError(InvalidAmountError):
    def __init__(self, text: str) -> None:
        super().__init__(f"The text {text!r} has more than one reading")
        # The value if the separator is a decimal one.
        self.fractional_value = Decimal(text.replace(",", "."))


def parse_unsigned_number(text: str) -> Decimal:
    if AMBIGUOUS_NUMBER.fullmatch(text):
        raise AmbiguousAmountError(text)
    if match := SCIENTIFIC_NUMBER.fullmatch(text):
        # 1.38240E+03 has its kopecks; 1.38E+03 lost them when the file was saved.
        if len(match["fraction"]) < int(match["exponent"]) + 2:
            raise AmbiguousAmountError(text)
        return Decimal(text.replace(",", "."))
    match = NUMBER.fullmatch(text)
    if not text or not match:
        raise InvalidAmountError
    integer_digits = re.sub(r"\D", "", match["integer"])
    return Decimal(f"0{integer_digits}.{match['fraction'] or 0}")


def parse_hryvnias(cell: Cell) -> Decimal:
    """Return the value of `cell`, or raise InvalidAmountError. An empty cell or a dash is zero."""
    if isinstance(cell, float) and isfinite(cell):
        return Decimal(repr(cell))
    if not isinstance(cell, str) or len(cell) > MAX_AMOUNT_TEXT_LENGTH:
        raise InvalidAmountError
    text = " ".join(cell.translate(PUNCTUATION).removeprefix("'").split())
    text = CURRENCY_AFFIX.sub(r"\1", text).strip()
    if not text.strip("- "):
        return Decimal(0)
    if negative := NEGATIVE.fullmatch(text):
        return -parse_unsigned_number("".join(negative.groups(default="")).strip())
    return parse_unsigned_number(text.removeprefix("+").strip())


def round_to_kopecks(hryvnias: Decimal) -> int:
    return int((hryvnias * 100).to_integral_value(ROUND_HALF_UP))


def has_kopeck_fraction(hryvnias: Decimal) -> bool:
    return abs(hryvnias * 100 - round_to_kopecks(hryvnias)) > FLOAT_TOLERANCE

"""Identifies a service across tariffs, imports and bills, and prices a bill's arithmetic."""

import re
from collections.abc import Iterable
from decimal import Decimal
from functools import lru_cache

from sadyba.core.text.normalization import normalize_search_text
from sadyba.features.ledger.schemas import CalculationTerm
from sadyba.spreadsheets.amounts import round_to_kopecks

CURRENCY_SUFFIX = re.compile(r"(?<=\w)[ ,(]+(грн|uah|₴)[.)]*$")


@lru_cache(maxsize=1024)
def normalize_label(label: str | None) -> str:
    """Map the tariff «Охорона» and the column «ОХОРОНА, грн» to one value."""
    return CURRENCY_SUFFIX.sub("", normalize_search_text(label or ""))


def strip_zeros(number: Decimal) -> Decimal:
    """Return `number` without trailing zeros or an exponent: 150.000 is 150."""
    return Decimal(f"{number.normalize():f}")


def compute_amount(terms: Iterable[CalculationTerm]) -> int:
    """Return the kopecks that `terms` add up to, rounded half up once."""
    return round_to_kopecks(sum((term.quantity * term.rate for term in terms), Decimal(0)))
